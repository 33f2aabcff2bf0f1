import { View, type ViewProps } from 'react-native';

import { Heading } from './heading';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, className = '', children, ...props }: CardProps) {
  return (
    <View className={`gap-3 rounded-xl border border-border bg-card p-4 ${className}`} {...props}>
      {title ? (
        <Heading size="body" weight="strong">
          {title}
        </Heading>
      ) : null}
      {children}
    </View>
  );
}
