import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useDocumentTitle } from "../../hooks/useDocumentTitle";
import { usePalette } from "../../theme/theme";
import { CONTENT_WIDTH, SPACING } from "../../theme/tokens";
import { AppText } from "../ui/AppText";
import { BrandMark } from "../ui/BrandMark";

interface StandaloneScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A centered column under the brand mark, for screens outside the signed-in navigation. */
export function StandaloneScreen({ title, subtitle, children }: StandaloneScreenProps): ReactNode {
  const palette = usePalette();
  useDocumentTitle(title);
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <View role="main" style={styles.column}>
          <View style={styles.header}>
            <BrandMark size={64} />
            <AppText role="heading" variant="headlineMedium" style={styles.centered}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="bodyLarge" color="secondaryText" style={styles.centered}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    justifyContent: "center",
    alignItems: "center",
    padding: SPACING.lg,
  },
  column: { width: "100%", maxWidth: CONTENT_WIDTH.auth, gap: SPACING.lg },
  header: { alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.sm },
  centered: { textAlign: "center" },
});
