import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { ScrollArea } from "./ScrollArea";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { usePalette } from "../../theme/theme";
import { CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT } from "../../theme/tokens";
import { ToastAnchor } from "../feedback/Toast";
import { TabScreenContext } from "../navigation/TabScreenContext";

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned to the bottom, above the keyboard: the screen's main actions in a `ButtonRow`. */
  footer?: ReactNode;
  /** Set to false when the content is a `RecordList`, which scrolls by itself. */
  isScrollable?: boolean;
  width?: "form" | "page";
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  width = "page",
  ...headerProps
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabScreenContext) && !isWide;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const column = [
    styles.column,
    { maxWidth: CONTENT_WIDTH[width], paddingHorizontal: isWide ? SPACING.xl : SPACING.lg },
  ];
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: palette.background, paddingBottom: footer ? 0 : bottomInset },
      ]}
    >
      <View style={column}>
        <ScreenHeader {...headerProps} />
      </View>
      {isScrollable ? (
        <ScrollArea contentStyle={[column, styles.scrollContent]}>{children}</ScrollArea>
      ) : (
        <View style={[column, styles.fill, styles.staticContent]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: palette.card,
              borderColor: palette.divider,
              paddingBottom: bottomInset,
            },
          ]}
        >
          <ToastAnchor
            bottomOffset={hasTabBar ? TAB_BAR_HEIGHT : 0}
            style={[column, styles.footerContent]}
          >
            {footer}
          </ToastAnchor>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  scrollContent: { gap: SPACING.lg, paddingBottom: SPACING.xl },
  staticContent: { gap: SPACING.md },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
