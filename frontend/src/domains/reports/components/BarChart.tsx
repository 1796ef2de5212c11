import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScaledBar } from "./ScaledBar";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../theme/theme";
import { SPACING } from "../../../theme/tokens";

/** Horizontal bars of money amounts, scaled to the largest. */
export function BarChart({ bars }: { bars: { label: string; cents: number }[] }): ReactNode {
  const { formatMoney } = useFormatters();
  const color = usePalette().primary;
  const maxCents = Math.max(...bars.map((bar) => bar.cents));
  return bars.map(({ label, cents }, index) => (
    <View key={index} style={styles.bar}>
      <DetailRow label={label} value={formatMoney(cents)} />
      <ScaledBar segments={[{ key: "amount", value: cents, color }]} maxValue={maxCents} />
    </View>
  ));
}

const styles = StyleSheet.create({ bar: { gap: SPACING.xs } });
