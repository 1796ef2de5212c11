import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { DARK_THEME, LIGHT_THEME } from "../../theme/theme";
import { DecorativeIcon } from "../ui/DecorativeIcon";

const PAPER_SETTINGS = { icon: DecorativeIcon };

/** Applies the light or dark theme, following the device, to Paper and to the navigators. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === "dark";
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const { primary, background, card, text, divider, error } = theme.palette;
  const navigationTheme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: { primary, background, card, text, border: divider, notification: error },
  };
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      <StatusBar style="auto" />
    </PaperProvider>
  );
}
