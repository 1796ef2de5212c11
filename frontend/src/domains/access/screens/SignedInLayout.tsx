import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Sidebar } from "../../../components/navigation/Sidebar";
import { StackScreenLayout } from "../../../components/navigation/StackScreenLayout";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useSessionStore } from "../../../store/session";
import { usePalette } from "../../../theme/theme";
import { OfflineBoundary } from "../../offline/components/OfflineBoundary";

export function SignedInLayout(): ReactNode {
  const session = useSessionStore();
  const palette = usePalette();
  const isWide = useIsWideLayout();
  if (session.status !== "active") return null;
  // A role change ends the open Firestore listeners, so the key remounts the screens that own them.
  return (
    <SafeAreaView
      key={session.member.role}
      edges={["top", "left", "right"]}
      style={[styles.layout, { backgroundColor: palette.background }]}
    >
      {isWide && <Sidebar />}
      <View role="main" style={styles.main}>
        <OfflineBoundary>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => (
              <StackScreenLayout routeKey={route.key}>{children}</StackScreenLayout>
            )}
          />
        </OfflineBoundary>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
});
