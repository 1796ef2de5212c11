import { isErrorCode } from "@bielora/core/common/errors";
import type { ReactNode } from "react";
import type { FieldError } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { translateError } from "../../i18n/i18n";
import { SPACING } from "../../theme/tokens";
import { Notice } from "../feedback/Notice";
import { AppText } from "../ui/AppText";

interface FieldFrameProps {
  label: string;
  hint?: string;
  warning?: string;
  error?: FieldError;
  children: ReactNode;
}

/** A schema's own messages are error codes; `useZodForm` has already translated the generic ones. */
function getErrorMessage({ message }: FieldError): string {
  const code = message ?? "invalid-value";
  return isErrorCode(code) ? translateError({ code, params: {} }) : code;
}

/** Puts the label above a control, and its error, warning or hint below it. */
export function FieldFrame({ label, hint, warning, error, children }: FieldFrameProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="labelLarge" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error && (
        <AppText role="alert" aria-live="polite" color="error">
          {getErrorMessage(error)}
        </AppText>
      )}
      {!error && warning ? <Notice tone="warning" message={warning} /> : null}
      {!error && hint ? (
        <AppText variant="bodySmall" color="hintText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
