import { type ReactNode, useEffect, useRef, useState } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "./Chip";
import { ChipScroller } from "./ChipScroller";
import type { Option } from "./option";
import { Row } from "../layout/Row";

/** Width kept visible before the selected chip, so that the previous chip can be tapped. */
const SCROLL_MARGIN = 120;

interface ChipGroupProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** For list filters: one line on a phone, scrolled to the selected chip. Otherwise they wrap. */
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
  const scrollerRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByValue[String(value)] ?? 0;
  useEffect(() => {
    scrollerRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  function storeOffset(option: Option<Value>, offset: number): void {
    setOffsetsByValue((offsets) => ({ ...offsets, [String(option.value)]: offset }));
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} style={styles.shrinkable}>
      {options.map((option) => (
        <View
          key={String(option.value)}
          style={styles.shrinkable}
          onLayout={
            isScrollable ? (event) => storeOffset(option, event.nativeEvent.layout.x) : undefined
          }
        >
          <Chip
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ChipScroller ref={scrollerRef} isEdgeToEdge>
      {chips}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
