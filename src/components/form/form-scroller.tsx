import { type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Room under the focused field for its error, or for the first suggestions.
const CLEARANCE = 120;

export function FormScroller(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />;
}
