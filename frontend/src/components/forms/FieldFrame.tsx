import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from "react";
import type { FieldError } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { translateFieldError } from "../../i18n/fieldErrors";
import { SPACING } from "../../theme/tokens";
import { Notice } from "../feedback/Notice";
import { ScrollToViewContext } from "../layout/ScrollArea";
import { AppText } from "../ui/AppText";

export interface FieldFrameProps {
  label: string;
  hint?: string;
  warning?: string;
  error?: FieldError;
  children: ReactNode;
  /** `field.ref` of a control without a text input: the form then scrolls to it when invalid. */
  ref?: Ref<{ focus(): void }>;
}

/** Puts the label above a control, and its error, warning or hint below it. */
export function FieldFrame({
  label,
  hint,
  warning,
  error,
  children,
  ref,
}: FieldFrameProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} style={styles.field}>
      <AppText variant="labelLarge" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error && (
        <AppText role="alert" aria-live="polite" color="error">
          {translateFieldError(error)}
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
