import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { usePalette } from "../../theme/theme";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../ui/AppText";

export interface TextBoxProps extends Omit<ComponentProps<typeof TextInput>, "label"> {
  /** Accessible name. */
  label: string;
  /** A short unit shown at the end of the box. */
  suffix?: string;
  isMonospace?: boolean;
}

/** The bare text input. Forms use `TextField` and `NumberField`. */
export function TextBox({ label, suffix, isMonospace, ...inputProps }: TextBoxProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        placeholderTextColor={palette.hintText}
        outlineStyle={styles.outline}
        contentStyle={[
          styles.content,
          isMonospace && styles.monospace,
          suffix !== undefined && styles.contentBeforeSuffix,
        ]}
        style={[
          inputProps.multiline ? styles.multiline : styles.singleLine,
          { backgroundColor: palette.card },
        ]}
        {...inputProps}
      />
      {/* Paper's own affix is hidden while the input is empty and unfocused. */}
      {suffix !== undefined && (
        <AppText color="secondaryText" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  outline: { borderRadius: RADIUS.control },
  content: { minWidth: 0 },
  contentBeforeSuffix: { paddingRight: 40 },
  suffix: { position: "absolute", right: SPACING.md, pointerEvents: "none" },
  monospace: { fontFamily: FONT_FAMILY.monospace },
  singleLine: { height: MIN_TOUCH_SIZE },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE },
});
