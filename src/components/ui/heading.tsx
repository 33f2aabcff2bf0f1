import { Text, type TextProps } from './text';

export interface HeadingProps extends TextProps {
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, className = '', ...props }: HeadingProps) {
  return (
    <Text
      role="heading"
      aria-level={level}
      size="title"
      weight="heavy"
      className={`web:outline-none ${className}`}
      {...props}
    />
  );
}
