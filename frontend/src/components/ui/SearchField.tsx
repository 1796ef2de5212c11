import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Icon } from "react-native-paper";

import { IconButton } from "./IconButton";
import { useFocusOnTyping } from "../../hooks/useFocusOnTyping";
import { usePalette } from "../../theme/theme";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";

interface SearchFieldProps {
  /** Placeholder and accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
  /** Called on Enter, which a keyboard scanner sends after each code. */
  onSubmit?(value: string): void;
  autoFocus?: boolean;
  /** A control at the end of the field, such as a scan button. */
  trailing?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  autoFocus,
  trailing,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState<TextInputProps["selection"]>();
  const borderColor = isFocused ? palette.primary : palette.hintText;
  const inputRef = useRef<TextInput>(null);
  useFocusOnTyping(inputRef, onSubmit !== undefined);

  function submitText(text: string): void {
    if (!onSubmit) return;
    // A keyboard scanner's next code replaces the selected text instead of extending it.
    setSelection({ start: 0, end: text.length });
    onSubmit(text);
  }

  return (
    <View style={[styles.field, { backgroundColor: palette.card, borderColor }]}>
      <Icon source="magnify" size={22} color={borderColor} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.hintText}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        blurOnSubmit={!onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== "" && (
        <IconButton icon="close" label={t("common.clear")} onPress={() => onChange("")} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
