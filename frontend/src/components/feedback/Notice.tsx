import type { ErrorDetails } from "@bielora/core/common/errors";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, ThemeProvider, useTheme } from "react-native-paper";

import { translateError } from "../../i18n/i18n";
import { usePalette } from "../../theme/theme";
import { RADIUS, SPACING, type Tone } from "../../theme/tokens";
import { AppText } from "../ui/AppText";
import type { IconName } from "../ui/icons";

const ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: "information-outline",
  info: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  /** Shown beside the message, or under it on a phone, usually a `Button`. */
  action?: ReactNode;
}

export function Notice({ message, tone = "info", action }: NoticeProps): ReactNode {
  const colors = usePalette().tones[tone];
  const theme = useTheme();
  // The primary blue lacks contrast on some fills, so buttons take the tone's text color.
  const actionTheme = {
    ...theme,
    colors: { ...theme.colors, primary: colors.text, onPrimary: colors.fill, outline: colors.text },
  };
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.fill }]}
    >
      <View style={styles.message}>
        <Icon source={ICON_BY_TONE[tone]} size={20} color={colors.text} />
        <AppText style={{ color: colors.text }}>{message}</AppText>
      </View>
      {action ? (
        <View style={styles.action}>
          <ThemeProvider theme={actionTheme}>{action}</ThemeProvider>
        </View>
      ) : null}
    </View>
  );
}

/** Shows the `error` of a `useAsyncAction`, or nothing. */
export function ErrorNotice({
  error,
  action,
}: {
  error: ErrorDetails | null;
  action?: ReactNode;
}): ReactNode {
  return error && <Notice tone="danger" message={translateError(error)} action={action} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flexDirection: "row", flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: SPACING.sm },
  action: { maxWidth: "100%" },
});
