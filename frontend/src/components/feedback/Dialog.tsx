import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "./AppModal";
import { CONTENT_WIDTH, RADIUS, SPACING } from "../../theme/tokens";
import { ButtonRow } from "../layout/ButtonRow";
import { ScrollArea } from "../layout/ScrollArea";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";

const FULL_HEIGHT = 640;

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
  /** Use `static` or `fullHeight` when the content has its own scrolling list. */
  body?: "scroll" | "static" | "fullHeight";
}

/**
 * Mount it to open it. Built on the platform's Modal, which traps focus, handles the back button
 * and keeps the React context of the screen.
 */
export function Dialog({
  title,
  onClose,
  children,
  actions,
  body = "scroll",
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  return (
    <AppModal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View
          style={[
            styles.dialog,
            margins,
            body === "fullHeight" && styles.fullHeight,
            { backgroundColor: colors.surface },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="titleMedium" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          {body === "scroll" ? (
            <ScrollArea
              style={styles.scrollBody}
              contentStyle={[styles.body, styles.scrollContent]}
            >
              {children}
            </ScrollArea>
          ) : (
            <View
              style={[styles.body, body === "static" ? styles.staticBody : styles.fullHeightBody]}
            >
              {children}
            </View>
          )}
          {actions ? (
            <View style={styles.body}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
  },
  dialog: {
    width: "100%",
    maxWidth: CONTENT_WIDTH.dialog,
    flexShrink: 1,
    borderRadius: RADIUS.dialog,
    overflow: "hidden",
  },
  fullHeight: { height: FULL_HEIGHT },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  // Unlike a browser, React Native stretches a content-sized parent whose child has `flexGrow`.
  scrollBody: { flexGrow: 0, marginBottom: SPACING.md },
  scrollContent: { paddingBottom: SPACING.xs },
  staticBody: { flexShrink: 1 },
  fullHeightBody: { flex: 1 },
});
