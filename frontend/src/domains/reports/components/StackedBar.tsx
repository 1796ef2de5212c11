import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { usePalette } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";

const BAR_HEIGHT = 8;

interface StackedBarProps {
  /** Drawn from left to right. A negative value is left out. */
  segments: { value: number; color: string }[];
  /** The value that fills the whole width. */
  maxValue: number;
}

/** Decorative: the figures must also appear as text. */
export function StackedBar({ segments, maxValue }: StackedBarProps): ReactNode {
  const backgroundColor = usePalette().tones.neutral.fill;
  const drawnSegments = segments.filter((segment) => segment.value > 0);
  const toPercentage = (value: number): string => `${(100 * value) / maxValue}%`;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor }]}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {drawnSegments.map(({ value, color }, index) => (
          <Rect
            key={color}
            x={toPercentage(sumBy(drawnSegments.slice(0, index), (segment) => segment.value))}
            width={toPercentage(value)}
            height={BAR_HEIGHT}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, overflow: "hidden" },
});
