import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";

interface ColumnsProps {
  /** Each child is one column; a fragment stacks several items in a column. */
  children: ReactNode;
  /** Columns wrap to new rows below this width. The default suits form fields. */
  minColumnWidth?: number;
}

export function Columns({ children, minColumnWidth = 200 }: ColumnsProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View
          key={(child as ReactElement).key}
          style={[styles.column, { flexBasis: minColumnWidth }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.lg },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: SPACING.lg },
});
