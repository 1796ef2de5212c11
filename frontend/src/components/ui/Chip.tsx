import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { AppText } from "./AppText";
import type { IconName } from "./icons";
import { usePalette } from "../../theme/theme";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: "radio" | "checkbox" | "button";
  icon?: IconName;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "checkbox",
  icon,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const colors = isSelected
    ? { ...palette.tones.info, border: palette.primary }
    : { text: palette.secondaryText, fill: palette.card, border: palette.divider };
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors.fill, borderColor: colors.border }]}
    >
      <View style={[styles.content, !icon && styles.centered]}>
        {icon && <Icon source={icon} size={18} color={colors.text} />}
        <AppText variant="labelLarge" style={{ color: colors.text }}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  centered: { justifyContent: "center" },
});
