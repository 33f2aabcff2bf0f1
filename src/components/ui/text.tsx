import { type ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';

import { TYPE_SCALE } from '@/lib/type-scale';

import { variants } from './variants';

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  white: 'text-white',
  night: 'text-night',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  caution: 'text-caution',
  saturated: 'text-saturated',
};
const WEIGHTS = { regular: 'font-regular', strong: 'font-strong', heavy: 'font-heavy' };

const textClasses = variants({
  variants: {
    size: {
      footnote: 'text-footnote',
      caption: 'text-caption',
      body: 'text-body',
      bar: 'text-bar',
      lead: 'text-lead',
      title: 'text-title',
      display: 'text-display',
      code: 'text-code',
    },
    weight: WEIGHTS,
    tone: TONES,
  },
});

export type Tone = keyof typeof TONES;

export interface TextProps extends ComponentProps<typeof NativeText> {
  ref?: React.Ref<NativeText>;
  size?: keyof typeof TYPE_SCALE;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  className,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE_SCALE[size].maxScale}
      className={textClasses({ size, weight, tone, class: className })}
      {...props}
    />
  );
}
