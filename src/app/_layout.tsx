import { StatusBar } from 'expo-status-bar';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ScreenStack } from '@/components/common/screen-stack';

export { CrashScreen as ErrorBoundary } from '@/components/common/crash-screen';

export const unstable_settings = { anchor: 'index' };

export default function AppLayout() {
  return (
    <KeyboardProvider preload={false}>
      <StatusBar style="auto" />
      <ScreenStack />
    </KeyboardProvider>
  );
}
