import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useStored } from './use-stored';

/** Reads permission and position again whenever the screen comes to the front. Never prompts. */
export function usePosition() {
  const position = useStored('position', (state) => state);
  const foreground = useStored('device', (device) => device.foreground);
  const { refresh } = position;
  useFocusEffect(
    useCallback(() => {
      if (foreground) void refresh();
    }, [foreground, refresh])
  );
  return position;
}
