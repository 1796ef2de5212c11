import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "../../theme/tokens";

/** A wrapping row of small items, such as badges. */
export function Row({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
});
