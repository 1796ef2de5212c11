import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";

interface ListItemProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** Non-interactive content at the end of the pressable area, such as a price. */
  trailing?: ReactNode;
  /** Controls with their own press handlers, placed outside the pressable area. */
  actions?: ReactNode;
  /** Content under the description, such as badges. */
  children?: ReactNode;
  onPress?(): void;
  /** `card` for a screen's list; `plain` for a row inside a `Section` or dialog. */
  variant?: "card" | "plain";
  testID?: string;
}

export function ListItem({
  title,
  description,
  leading,
  trailing,
  actions,
  children,
  onPress,
  variant = "card",
  testID,
}: ListItemProps): ReactNode {
  const isCard = variant === "card";
  const Container = isCard ? Card : View;
  const content = (
    <View style={[styles.content, isCard && styles.cardContent]}>
      {leading}
      <View style={styles.texts}>
        <AppText variant={isCard ? "titleSmall" : "labelLarge"} numberOfLines={2}>
          {title}
        </AppText>
        {description ? (
          <AppText color="secondaryText" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
  return (
    <Container style={styles.row} testID={testID}>
      {onPress ? (
        <TouchableRipple role="button" onPress={() => onPress()} style={styles.main}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions ? (
        <View style={[styles.actions, isCard && styles.cardActions]}>{actions}</View>
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  cardContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  trailing: { alignItems: "flex-end", gap: SPACING.xs, maxWidth: "50%" },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  cardActions: { paddingRight: SPACING.sm },
});
