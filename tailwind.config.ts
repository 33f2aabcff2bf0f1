import path from 'node:path';

// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewind from 'nativewind/preset';
import { type Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { PALETTES } from './src/lib/palette';
import { INPUT_FONT, TYPE_SCALE } from './src/lib/type-scale';

const forBrowser = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

// A phone scales text and nothing else. Text in rem and spacing in pixels do so in a browser.
const textLength = (pixels: number, maxScale: number) =>
  forBrowser ? `min(${pixels / 16}rem, ${Math.round(pixels * maxScale)}px)` : `${pixels}px`;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 32, 48, 56];

const variablesOf = (palette: Record<string, string>) =>
  Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));

export default {
  content: [path.join(__dirname, 'src/{app,components}/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [nativewind],
  theme: {
    colors: {
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
      scrim: '#020617b3',
      transparent: 'transparent',
    },
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: { sm: '3px', lg: '8px', xl: '12px', full: '9999px' },
    fontFamily: {
      regular: 'Inter-Regular',
      strong: 'Inter-SemiBold',
      heavy: 'Inter-Bold',
    },
    fontSize: Object.fromEntries(
      Object.entries(TYPE_SCALE).map(([name, { size, lineHeight, maxScale }]) => [
        name,
        [textLength(size, maxScale), textLength(lineHeight, maxScale)],
      ])
    ),
    extend: {
      fontSize: { input: textLength(INPUT_FONT.size, INPUT_FONT.maxScale) },
      maxWidth: { phone: '480px' },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      });
    }),
  ],
} satisfies Config;
