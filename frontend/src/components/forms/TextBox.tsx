import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";

import { usePalette } from "../../theme/theme";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS } from "../../theme/tokens";

export interface TextBoxProps extends Omit<ComponentProps<typeof TextInput>, "label"> {
  /** Accessible name. */
  label: string;
  /** A unit shown at the end of the box. */
  suffix?: string;
  isMonospace?: boolean;
}

/** The bare text input. Forms use `TextField` and `NumberField`. */
export function TextBox({ label, suffix, isMonospace, ...inputProps }: TextBoxProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      mode="outlined"
      accessibilityLabel={label}
      placeholderTextColor={palette.hintText}
      right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
      outlineStyle={styles.outline}
      contentStyle={[styles.content, isMonospace && styles.monospace]}
      style={[
        inputProps.multiline ? styles.multiline : styles.singleLine,
        { backgroundColor: palette.card },
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  content: { minWidth: 0 },
  monospace: { fontFamily: FONT_FAMILY.monospace },
  singleLine: { height: MIN_TOUCH_SIZE },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE },
});
