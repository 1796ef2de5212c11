import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useId, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Snackbar, Text, useTheme } from "react-native-paper";

import { registerFooter, useToastStore } from "../../store/toast";
import { CONTENT_WIDTH, RADIUS, TAB_BAR_HEIGHT } from "../../theme/tokens";

const TOAST_DURATION_MS = 4000;

export function Toast(): ReactNode {
  const { message, isVisible, toastId, footerHeightById } = useToastStore();
  const { colors } = useTheme();
  // Snackbar adds the safe-area inset itself.
  const bottom = Math.max(TAB_BAR_HEIGHT, ...Object.values(footerHeightById));
  return (
    <Snackbar
      key={toastId}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      onDismiss={() => useToastStore.setState({ isVisible: false })}
      pointerEvents="none"
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.toast}
    >
      {/* In a browser, a plain string child overflows if it has a long word. */}
      <Text variant="bodyMedium" style={{ color: colors.inverseOnSurface }}>
        {message}
      </Text>
    </Snackbar>
  );
}

interface ToastAnchorProps extends Pick<ViewProps, "style" | "children"> {
  /** The distance from the bottom of the safe area. */
  bottomOffset: number;
}

/** A `View` at the bottom of a screen. The toast appears above it while that screen has focus. */
export function ToastAnchor({ bottomOffset, ...viewProps }: ToastAnchorProps): ReactNode {
  const id = useId();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isFocused) return registerFooter(id, bottomOffset + height);
  }, [id, isFocused, bottomOffset, height]);
  return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: "center", maxWidth: CONTENT_WIDTH.dialog },
  toast: { borderRadius: RADIUS.control },
});
