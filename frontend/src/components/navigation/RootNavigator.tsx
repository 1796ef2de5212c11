import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { useSessionStore } from "../../store/session";
import { Toast } from "../feedback/Toast";
import { AppThemeProvider } from "../layout/AppThemeProvider";

export function RootNavigator(): ReactNode {
  const status = useSessionStore((session) => session.status);
  return (
    <AppThemeProvider>
      {/* Android draws edge to edge, so the window no longer resizes for the keyboard there either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.root}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === "active"}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={status === "signedOut"}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={status === "noCompany"}>
            <Stack.Screen name="setup" />
          </Stack.Protected>
          <Stack.Protected guard={status === "unreachable"}>
            <Stack.Screen name="unreachable" />
          </Stack.Protected>
        </Stack>
        <Toast />
      </KeyboardAvoidingView>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
