import { AppState } from 'react-native';

import { type Lifecycle } from '../lifecycle';

export function createLifecycle(): Lifecycle {
  return {
    watch(listener) {
      // iOS is `inactive` behind a system prompt, with the app still in view.
      const report = (state: string) => listener(state !== 'background');
      report(AppState.currentState);
      const subscription = AppState.addEventListener('change', report);
      return () => subscription.remove();
    },
  };
}
