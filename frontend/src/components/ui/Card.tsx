import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { usePalette } from "../../theme/theme";
import { CARD_SHADOW, RADIUS } from "../../theme/tokens";

/** The card surface, without padding. Prefer `Section` or `ListItem`. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.divider }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, boxShadow: CARD_SHADOW, overflow: "hidden" },
});
