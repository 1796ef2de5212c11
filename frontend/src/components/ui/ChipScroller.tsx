import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { SPACING } from "../../theme/tokens";

interface ChipScrollerProps {
  children: ReactNode;
  /** Extends over the screen's side padding, where a cut-off chip shows that the line scrolls. */
  isEdgeToEdge?: boolean;
  ref?: Ref<ScrollView>;
}

/** One scrolling line of chips on a phone. They wrap on a desktop, where a mouse cannot swipe. */
export function ChipScroller({ children, isEdgeToEdge, ref }: ChipScrollerProps): ReactNode {
  const isWide = useIsWideLayout();
  const inset = isEdgeToEdge ? SPACING.lg : 0;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -inset }]}
      contentContainerStyle={[
        styles.content,
        isWide && styles.wrappingContent,
        { paddingHorizontal: inset },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm },
  wrappingContent: { width: "100%", flexWrap: "wrap", alignItems: "center" },
});
