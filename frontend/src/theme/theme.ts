import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

import { DARK_PALETTE, FONT_FAMILY, LIGHT_PALETTE, type Palette } from "./tokens";

interface AppTheme extends MD3Theme {
  palette: Palette;
}

type Font = MD3Theme["fonts"]["bodyLarge"];

// Each Inter weight is its own font family, so `fontWeight` stays normal.
function createFont(fontFamily: string, fontSize: number, lineHeight: number): Font {
  return { fontFamily, fontSize, lineHeight, fontWeight: "normal", letterSpacing: 0 };
}

const fonts = configureFonts({
  config: {
    default: createFont(FONT_FAMILY.regular, 14, 20),
    headlineMedium: createFont(FONT_FAMILY.bold, 28, 36),
    headlineSmall: createFont(FONT_FAMILY.bold, 24, 32),
    titleLarge: createFont(FONT_FAMILY.semiBold, 20, 28),
    titleMedium: createFont(FONT_FAMILY.semiBold, 18, 24),
    titleSmall: createFont(FONT_FAMILY.semiBold, 16, 22),
    bodyLarge: createFont(FONT_FAMILY.regular, 16, 24),
    bodyMedium: createFont(FONT_FAMILY.regular, 14, 20),
    bodySmall: createFont(FONT_FAMILY.regular, 12, 16),
    labelLarge: createFont(FONT_FAMILY.medium, 14, 20),
    labelMedium: createFont(FONT_FAMILY.medium, 12, 16),
    labelSmall: createFont(FONT_FAMILY.medium, 11, 16),
  },
});

function createTheme(base: MD3Theme, palette: Palette, inverse: Palette): AppTheme {
  const { card, tones } = palette;
  return {
    ...base,
    fonts,
    palette,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: tones.info.fill,
      onPrimaryContainer: tones.info.text,
      secondary: palette.secondary,
      onSecondary: palette.onPrimary,
      secondaryContainer: tones.info.fill,
      onSecondaryContainer: tones.info.text,
      error: palette.error,
      onError: palette.onPrimary,
      errorContainer: tones.danger.fill,
      onErrorContainer: tones.danger.text,
      background: palette.background,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: tones.neutral.fill,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.hintText,
      outlineVariant: palette.divider,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      backdrop: "rgba(2, 6, 23, 0.55)",
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
