import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { SPACING } from "../../theme/tokens";

interface DetailRowProps {
  label: string;
  /** The row is omitted when this is empty. */
  value: string | null | undefined;
  isMonospace?: boolean;
  isEmphasized?: boolean;
}

export function DetailRow({ label, value, isMonospace, isEmphasized }: DetailRowProps): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <AppText
        variant={isEmphasized ? "titleSmall" : "bodyMedium"}
        color={isEmphasized ? "text" : "secondaryText"}
      >
        {label}
      </AppText>
      <AppText
        selectable
        variant={isEmphasized ? "titleSmall" : "labelLarge"}
        isMonospace={isMonospace}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg },
  value: { flexGrow: 1, textAlign: "right" },
});
