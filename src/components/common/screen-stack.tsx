import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { usePalette } from '@/hooks/use-palette';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

// Swiping these away would skip a step back, or the question asked before typed text is lost.
const WITHOUT_SWIPE_BACK = ['check', 'questions', 'departments/[id]/announce', 'settings/profile'];

export function ScreenStack() {
  const { ground } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } };
  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={({ route }) => ({
          animation,
          headerShown: false,
          gestureEnabled: !WITHOUT_SWIPE_BACK.includes(route.name),
        })}
      />
    </ThemeProvider>
  );
}
