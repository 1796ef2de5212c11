import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { usePalette } from "../../theme/theme";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../ui/AppText";
import type { IconName } from "../ui/icons";

interface PickerBoxProps {
  label: string;
  valueText: string | undefined;
  onPress(): void;
  icon?: IconName;
  isInvalid?: boolean;
}

/** Looks like a text input and opens a picker. Its accessible name is "label: value". */
export function PickerBox({
  label,
  valueText,
  onPress,
  icon = "chevron-down",
  isInvalid,
}: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const text = valueText || t("common.choose");
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[
        styles.box,
        {
          backgroundColor: palette.card,
          borderColor: isInvalid ? palette.error : palette.hintText,
        },
      ]}
    >
      <View style={styles.content}>
        <AppText variant="bodyLarge" color={valueText ? "text" : "hintText"} numberOfLines={2}>
          {text}
        </AppText>
        <Icon source={icon} size={22} color={palette.hintText} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
});
