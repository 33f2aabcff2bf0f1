import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ComponentType, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { Icon } from './icon';

// Overflow up to this height is only the content's bottom padding.
const OVERFLOW_TOLERANCE = 16;

interface ScrollAreaProps extends ScrollViewProps {
  as?: ComponentType<ScrollViewProps>;
}

/** Shows an arrow while content is hidden below, because phones hide their scroll indicators. */
export function ScrollArea({ as: Scroller = ScrollView, ...props }: ScrollAreaProps) {
  const metrics = useRef({ contentHeight: 0, viewportHeight: Infinity, offset: 0 });
  const [canScrollDown, setCanScrollDown] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    metrics.current = { ...metrics.current, ...changes };
    const { contentHeight, viewportHeight, offset } = metrics.current;
    setCanScrollDown(contentHeight - viewportHeight - offset > OVERFLOW_TOLERANCE);
  }

  return (
    <View className="shrink grow">
      <Scroller
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        {...props}
      />
      {canScrollDown ? (
        <View className="pointer-events-none absolute inset-x-0 bottom-0 items-center border-t border-border bg-ground">
          <Icon as={ChevronDown} tone="primary" size={22} />
        </View>
      ) : null}
    </View>
  );
}
