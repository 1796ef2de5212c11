import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import type { IconName } from "./icons";
import { usePalette } from "../../theme/theme";
import { MIN_TOUCH_SIZE, RADIUS } from "../../theme/tokens";

interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress(): void;
  variant?: "plain" | "tonal" | "primary";
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isDisabled,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const colors = {
    plain: { text: palette.secondaryText, fill: undefined },
    tonal: palette.tones.info,
    primary: { text: palette.onPrimary, fill: palette.primary },
  }[variant];
  return (
    <PaperIconButton
      icon={icon}
      iconColor={colors.text}
      containerColor={colors.fill}
      disabled={isDisabled}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: RADIUS.control,
  },
  // Keeps the keyboard focus ring inside the clipped corners.
  content: { borderRadius: RADIUS.control, outlineOffset: -2 },
});
