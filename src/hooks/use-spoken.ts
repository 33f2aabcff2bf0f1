import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say a new text. A browser's does so from the element's role. */
export function useSpoken(text: string | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!text || Platform.OS === 'web') return;
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }, [text])
  );
}
