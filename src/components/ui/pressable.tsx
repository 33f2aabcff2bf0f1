import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { type KeyboardEvent, type Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativeProps,
  type View,
} from 'react-native';

import { variants } from './variants';

// gluestack forwards the ref to the view, but declares it as a ref to the props.
const Surface = createPressable({
  Root: (props: NativeProps) => <NativePressable {...props} />,
}) as typeof NativePressable;

const surfaceClasses = variants({
  base: 'active:opacity-70 web:outline-2 web:outline-offset-2 web:outline-primary web:focus-visible:outline',
});

export interface PressableProps extends Omit<NativeProps, 'onPress'> {
  ref?: Ref<View>;
  onPress: () => void;
}

export function Pressable({ role = 'button', className, onPress, ...props }: PressableProps) {
  // A browser gives the space bar to buttons only, but people also tick and choose with it.
  const keys = {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Surface
      role={role}
      className={surfaceClasses({ class: className })}
      onPress={() => onPress()}
      {...(keys as object)}
      {...props}
    />
  );
}
