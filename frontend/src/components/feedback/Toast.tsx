import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { useToastStore } from "../../store/toast";
import { CONTENT_WIDTH, RADIUS } from "../../theme/tokens";

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's action bar. */
const BOTTOM_OFFSET = 76;

export function Toast(): ReactNode {
  const { message, isVisible } = useToastStore();
  return (
    <Snackbar
      key={message}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      onDismiss={() => useToastStore.setState({ isVisible: false })}
      pointerEvents="none"
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, alignSelf: "center", maxWidth: CONTENT_WIDTH.dialog },
  toast: { borderRadius: RADIUS.control },
});
