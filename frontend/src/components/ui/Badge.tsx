import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { AppText } from "./AppText";
import type { IconName } from "./icons";
import { usePalette } from "../../theme/theme";
import { RADIUS, SPACING, type Tone } from "../../theme/tokens";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactNode {
  const colors = usePalette().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.fill }]}>
        {icon && <Icon source={icon} size={14} color={colors.text} />}
        <AppText variant="labelMedium" numberOfLines={1} style={{ color: colors.text }}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row wrapper keeps the badge at its content width inside a column.
  container: { flexDirection: "row", maxWidth: "100%" },
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
