// iOS finds an embedded font by its PostScript name, so Android registers each under the same one.
const FONTS = [
  { fontFamily: 'Inter-Regular', weight: 400, variant: '400Regular' },
  { fontFamily: 'Inter-SemiBold', weight: 600, variant: '600SemiBold' },
  { fontFamily: 'Inter-Bold', weight: 700, variant: '700Bold' },
];

const getFontPath = (variant: string) => `@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`;

/** Options of the expo-font config plugin. Embedded fonts are available at the first render. */
export const FONT_PLUGIN_OPTIONS = {
  ios: { fonts: FONTS.map(({ variant }) => getFontPath(variant)) },
  android: {
    fonts: FONTS.map(({ fontFamily, weight, variant }) => ({
      fontFamily,
      fontDefinitions: [{ path: getFontPath(variant), weight }],
    })),
  },
};
