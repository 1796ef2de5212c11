import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { Platform, useColorScheme } from "react-native";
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

  // The root view shows during overscroll and rotation. The color scheme themes the scrollbars.
  useEffect(() => {
    void setBackgroundColorAsync(background);
    if (Platform.OS === "web") document.documentElement.style.colorScheme = "light dark";
  }, [background]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      <StatusBar style="auto" />
    </PaperProvider>
  );
}
