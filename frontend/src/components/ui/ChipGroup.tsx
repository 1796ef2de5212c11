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
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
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
