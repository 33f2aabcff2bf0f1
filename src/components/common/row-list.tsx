import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A card of rows with a rule between them. */
export function RowList({ children }: PropsWithChildren) {
  return (
    <View className="rounded-xl border border-border bg-card px-4">
      {Children.map(children, (row, position) => (
        <View className={position > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </View>
  );
}
