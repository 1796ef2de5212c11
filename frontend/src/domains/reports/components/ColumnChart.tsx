import { getAxisTicks } from "@bielora/core/reports/axisTicks";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { G, Line, Rect, Text } from "react-native-svg";

import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../theme/theme";
import { FONT_FAMILY, SPACING } from "../../../theme/tokens";

const HEIGHT = 220;
const PLOT_TOP = SPACING.sm;
const PLOT_BOTTOM = HEIGHT - SPACING.xl;
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 7;
const COLUMN_FILL_RATIO = 0.64;

interface ColumnChartProps {
  /** Accessible name. The figures must also appear as text. */
  label: string;
  columns: { label: string; cents: number }[];
}

export function ColumnChart({ label, columns }: ColumnChartProps): ReactNode {
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);

  const ticks = getAxisTicks(columns.map((column) => column.cents));
  const [minCents, maxCents] = [Math.min(...ticks), Math.max(...ticks)];
  const formatTick = (cents: number): string => formatNumber(cents / 100);
  const getY = (cents: number): number =>
    PLOT_TOP + ((PLOT_BOTTOM - PLOT_TOP) * (maxCents - cents)) / (maxCents - minCents);

  const plotLeft = estimateMaxWidth(ticks.map(formatTick)) + SPACING.sm;
  const slotWidth = (width - plotLeft - SPACING.xs) / columns.length;
  const columnWidth = slotWidth * COLUMN_FILL_RATIO;
  const labelInterval = Math.ceil(
    (estimateMaxWidth(columns.map((column) => column.label)) + SPACING.xs) / slotWidth,
  );
  const textProps = {
    fontSize: FONT_SIZE,
    fontFamily: FONT_FAMILY.regular,
    fill: palette.secondaryText,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {slotWidth > 0 && (
        <Svg width="100%" height={HEIGHT}>
          {ticks.map((cents) => (
            <G key={cents}>
              <Line
                x1={plotLeft}
                x2={width}
                y1={getY(cents)}
                y2={getY(cents)}
                stroke={cents === 0 ? palette.hintText : palette.divider}
              />
              <Text
                {...textProps}
                x={plotLeft - SPACING.sm}
                y={getY(cents) + FONT_SIZE / 3}
                textAnchor="end"
              >
                {formatTick(cents)}
              </Text>
            </G>
          ))}
          {columns.map((column, index) => {
            const centerX = plotLeft + slotWidth * (index + 0.5);
            // Counted from the end, so that the latest column always has its label.
            const hasLabel = (columns.length - 1 - index) % labelInterval === 0;
            return (
              <G key={index}>
                <Rect
                  x={centerX - columnWidth / 2}
                  y={getY(Math.max(column.cents, 0))}
                  width={columnWidth}
                  height={Math.abs(getY(column.cents) - getY(0))}
                  rx={2}
                  fill={column.cents < 0 ? palette.error : palette.primary}
                />
                {hasLabel && (
                  <Text {...textProps} x={centerX} y={HEIGHT - SPACING.xs} textAnchor="middle">
                    {column.label}
                  </Text>
                )}
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}

function estimateMaxWidth(texts: string[]): number {
  return Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH;
}
