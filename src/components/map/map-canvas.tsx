import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Size } from './projection';
import { useMapColors } from './use-map-colors';

interface MapCanvasProps {
  children: (size: Size) => ReactNode;
}

/** Fills its parent with a picture: a finger on it scrolls the page, and screen readers skip it. */
export function MapCanvas({ children }: MapCanvasProps) {
  const { land } = useMapColors();
  const [size, setSize] = useState<Size>();
  return (
    <View
      aria-hidden
      testID="map"
      style={[styles.canvas, { backgroundColor: land }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size ? children(size) : null}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
