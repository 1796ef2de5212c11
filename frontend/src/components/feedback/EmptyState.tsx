import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CONTENT_WIDTH, SPACING, type Tone } from "../../theme/tokens";
import { AppText } from "../ui/AppText";
import type { IconName } from "../ui/icons";
import { IconTile } from "../ui/IconTile";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** The next step, usually a `Button`. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, description, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="titleMedium" style={styles.text}>
        {title}
      </AppText>
      {description ? (
        <AppText color="secondaryText" style={styles.text}>
          {description}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xxl },
  text: { textAlign: "center", maxWidth: CONTENT_WIDTH.auth },
});
