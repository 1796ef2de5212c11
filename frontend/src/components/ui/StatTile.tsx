import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./icons";
import { IconTile } from "./IconTile";
import { SPACING, type Tone } from "../../theme/tokens";

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
  /** Announced instead of `value`. */
  accessibleValue?: string;
  onPress?(): void;
}

/** One headline figure. When pressable, its accessible name is "label: value". */
export function StatTile({
  icon,
  label,
  value,
  tone,
  accessibleValue = value,
  onPress,
}: StatTileProps): ReactNode {
  const content = (
    <View style={styles.content}>
      <AppText color="secondaryText">{label}</AppText>
      <View style={styles.figure}>
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="headlineSmall">{value}</AppText>
      </View>
    </View>
  );
  return (
    <Card style={styles.fill}>
      {onPress ? (
        <TouchableRipple
          role="button"
          aria-label={`${label}: ${accessibleValue}`}
          onPress={() => onPress()}
          style={styles.fill}
        >
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // The label precedes the figure in reading order, as in the accessible name.
  content: { flexDirection: "column-reverse", gap: SPACING.sm, padding: SPACING.md },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
});
