import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "./Chip";
import type { Option } from "./option";
import { SPACING } from "../../theme/tokens";

interface ChipGroupProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Keeps the chips on one scrolling line, for list filters. Otherwise they wrap. */
  isScrollable?: boolean;
  /** Makes the chips share the full width, as a segmented switch. */
  isStretched?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
  isStretched,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !isScrollable && styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          isStretched={isStretched}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  wrapped: { flexWrap: "wrap" },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
