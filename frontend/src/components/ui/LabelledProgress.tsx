import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { AppText } from "./AppText";
import { RADIUS, SPACING } from "../../theme/tokens";

export function LabelledProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="labelLarge">{label}</AppText>
      <View>
        <ProgressBar accessibilityLabel={label} progress={fraction} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill },
});
