import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/ui/AppText";
import { Card } from "../../../components/ui/Card";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/tokens";

interface StepCardProps {
  title: string;
  description: string;
  quantity: ReactNode;
  /** The bottom row of controls. */
  children: ReactNode;
}

/** Open and recorded steps share this frame, so that no button moves under a second tap. */
export function StepCard({ title, description, quantity, children }: StepCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="titleSmall">{title}</AppText>
          <AppText variant="bodySmall" color="secondaryText" numberOfLines={1}>
            {description}
          </AppText>
        </View>
        <View style={styles.quantity}>{quantity}</View>
      </View>
      <View style={[styles.row, styles.controls]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", minHeight: MIN_TOUCH_SIZE + 2 },
  controls: { gap: SPACING.sm },
  texts: { flex: 1 },
  quantity: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    minWidth: 3 * MIN_TOUCH_SIZE,
  },
});
