import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { SPACING } from "../../theme/tokens";
import { Row } from "../layout/Row";

/** One scrolling line of chips on a phone. They wrap on a desktop, where a mouse cannot swipe. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  if (useIsWideLayout()) return <Row>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm },
});
