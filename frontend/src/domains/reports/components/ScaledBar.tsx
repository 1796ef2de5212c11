import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";

import { type BarSegment, StackedBar } from "../../../components/ui/StackedBar";
import { usePalette } from "../../../theme/theme";

interface ScaledBarProps {
  segments: BarSegment[];
  /** The value that fills the whole width, so that several bars can be compared. */
  maxValue: number;
}

export function ScaledBar({ segments, maxValue }: ScaledBarProps): ReactNode {
  const color = usePalette().divider;
  const value = maxValue - sumBy(segments, (segment) => Math.max(segment.value, 0));
  return <StackedBar segments={[...segments, { key: "remainder", value, color }]} />;
}
