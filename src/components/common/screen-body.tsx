import { type ComponentType, type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, useWindowDimensions, View } from 'react-native';

const MAX_PINNED_SHARE = 0.3;
const CONTENT = { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingTop: 6, paddingBottom: 12 };

export interface ScreenBodyProps
  extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  /** The screen's actions, at the bottom within a thumb's reach. */
  actions?: ReactNode;
  scroller?: ComponentType<ScrollViewProps>;
}

export function ScreenBody({
  actions,
  scroller: Scroller = ScrollView,
  refreshControl,
  children,
}: ScreenBodyProps) {
  const window = useWindowDimensions();
  // With large text on a small phone, pinned actions would leave no room to read.
  const [oversize, setOversize] = useState(0);
  const limit = window.height * MAX_PINNED_SHARE;
  const pinned = oversize <= limit;
  return (
    <>
      <Scroller
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT}
        refreshControl={refreshControl}
      >
        {children}
        {actions && !pinned ? <View className="mt-auto gap-2">{actions}</View> : null}
      </Scroller>
      {actions && pinned ? (
        <View
          className="gap-2 px-4 pt-2"
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > limit) setOversize(layout.height);
          }}
        >
          {actions}
        </View>
      ) : null}
    </>
  );
}
