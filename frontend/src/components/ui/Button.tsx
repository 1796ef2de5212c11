import { createContext, type ReactNode, useContext } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import type { IconName } from "./icons";
import { usePalette } from "../../theme/theme";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS } from "../../theme/tokens";

const MODE_BY_VARIANT = { primary: "contained", secondary: "outlined", text: "text" } as const;

/** True inside a `ButtonRow` whose buttons share its width. */
export const ButtonStretchContext = createContext(false);

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof MODE_BY_VARIANT;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDestructive,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isStretched = useContext(ButtonStretchContext);
  return (
    <PaperButton
      mode={MODE_BY_VARIANT[variant]}
      theme={isDestructive ? { colors: { primary: palette.error } } : undefined}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled || isLoading}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isStretched && styles.stretched, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control, maxWidth: "100%" },
  stretched: { flexGrow: 1 },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { fontFamily: FONT_FAMILY.semiBold },
});
