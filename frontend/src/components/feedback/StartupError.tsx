import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { LIGHT_PALETTE, SPACING } from "../../theme/tokens";

/** Tells whoever built the app which build setting is missing. Renders without any provider. */
export function StartupError({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container} onLayout={() => SplashScreen.hide()}>
      <Text role="alert" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: LIGHT_PALETTE.background,
  },
  message: { fontSize: 16, textAlign: "center", color: LIGHT_PALETTE.error },
});
