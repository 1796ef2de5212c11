import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { AppText } from "../../../components/ui/AppText";
import { usePalette } from "../../../theme/theme";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/tokens";
import { useSyncSummary } from "../hooks/useSyncSummary";

/** Reports the connection and unsent edits above every screen, and opens the sync screen. */
export function SyncBar(): ReactNode {
  const palette = usePalette();
  const summary = useSyncSummary();
  if (!summary) return null;
  const colors = palette.tones[summary.tone];
  return (
    <TouchableRipple
      role="link"
      testID="sync-bar"
      onPress={() => router.navigate("/sync")}
      style={{ backgroundColor: colors.fill }}
    >
      <View style={styles.bar}>
        <Icon source={summary.icon} size={20} color={colors.text} />
        <AppText
          aria-live="polite"
          variant="labelLarge"
          style={[styles.message, { color: colors.text }]}
        >
          {summary.message}
        </AppText>
        <Icon source="chevron-right" size={20} color={colors.text} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});
