import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { type Text } from 'react-native';

import { Heading, type HeadingProps } from '@/components/ui/heading';
import { moveFocus } from '@/lib/focus';

interface LeadHeadingProps extends HeadingProps {
  children: string;
}

/** Takes the focus, and so is spoken, when its screen comes to the front or its text changes. */
export function LeadHeading(props: LeadHeadingProps) {
  const heading = useRef<Text>(null);
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront) return moveFocus(heading.current);
  }, [inFront, props.children]);
  return <Heading ref={heading} tabIndex={-1} {...props} />;
}
