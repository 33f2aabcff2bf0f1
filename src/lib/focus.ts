import { AccessibilityInfo, type HostInstance, Platform } from 'react-native';

// A phone's screen reader picks a focus of its own at the end of a screen's transition.
const TRANSITION_MS = 400;

/** Returns a function that cancels the focus change while it is still pending. */
export function moveFocus(element: HostInstance | null): (() => void) | undefined {
  if (!element) return;
  if (Platform.OS === 'web') {
    element.focus();
    return;
  }
  const timer = setTimeout(
    () => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    TRANSITION_MS
  );
  return () => clearTimeout(timer);
}
