import { AccessibilityInfo, type HostInstance, Platform } from 'react-native';

// A phone's screen reader picks a focus of its own at the end of a screen's transition.
const TRANSITION_MS = 400;

export function moveFocus(element: HostInstance | null): void {
  if (!element) return;
  if (Platform.OS === 'web') element.focus();
  else setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'), TRANSITION_MS);
}
