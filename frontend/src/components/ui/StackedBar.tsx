import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "../../theme/theme";
import { RADIUS } from "../../theme/tokens";

export interface BarSegment {
  key: string;
  value: number;
  color: string;
}

/** Shows shares of a whole. It is decorative, so a legend must state the values. */
export function StackedBar({ segments }: { segments: readonly BarSegment[] }): ReactNode {
  const palette = usePalette();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, visibleSegments.length === 0 && { backgroundColor: palette.divider }]}
    >
      {visibleSegments.map(({ key, value, color }) => (
        <View key={key} style={[styles.segment, { flexGrow: value, backgroundColor: color }]} />
      ))}
    </View>
  );
}

export function LegendDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2, height: 10, borderRadius: RADIUS.pill, overflow: "hidden" },
  segment: { minWidth: 3 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
