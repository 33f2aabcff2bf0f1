import { type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { type ScrollViewProps, useWindowDimensions, View } from 'react-native';

import { ScrollArea } from '@/components/ui/scroll-area';
import { useTextScale } from '@/hooks/use-text-scale';

// Below this window height, multiplied by the text scale, pinned actions would hide the content.
const MIN_HEIGHT_FOR_PINNED_ACTIONS = 560;
const CONTENT = { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingTop: 6, paddingBottom: 12 };

export interface ScreenBodyProps
  extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  /** The screen's actions, at the bottom within a thumb's reach. */
  actions?: ReactNode;
  scroller?: ComponentType<ScrollViewProps>;
}

export function ScreenBody({ actions, scroller, refreshControl, children }: ScreenBodyProps) {
  const { height } = useWindowDimensions();
  const isPinned = height >= MIN_HEIGHT_FOR_PINNED_ACTIONS * useTextScale();

  return (
    <>
      <ScrollArea
        as={scroller}
        tabIndex={0}
        contentContainerStyle={CONTENT}
        refreshControl={refreshControl}
      >
        {children}
        {actions && !isPinned ? <View className="mt-auto gap-2">{actions}</View> : null}
      </ScrollArea>
      {actions && isPinned ? <View className="gap-2 px-4 pt-1">{actions}</View> : null}
    </>
  );
}
