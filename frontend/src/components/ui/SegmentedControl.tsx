import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "./AppText";
import type { Option } from "./option";
import { usePalette } from "../../theme/theme";
import { CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between up to four views of a screen. Use `ChipGroup` for filters and form values. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.card, borderColor: palette.divider }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={String(option.value)}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.tones.info.fill }]}
          >
            <AppText
              variant="labelLarge"
              style={{ color: isSelected ? palette.tones.info.text : palette.secondaryText }}
            >
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: CONTENT_WIDTH.form,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
