import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Row";
import { SectionContext } from "./SectionContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";

interface SectionProps {
  title?: string;
  description?: string;
  /** Shown beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactNode {
  return (
    <Card style={styles.section}>
      {title ? (
        <Row style={styles.header}>
          <AppText role="heading" aria-level={2} variant="titleSmall">
            {title}
          </AppText>
          {action}
        </Row>
      ) : null}
      {description ? <AppText color="secondaryText">{description}</AppText> : null}
      <SectionContext value={true}>{children}</SectionContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, padding: SPACING.lg },
  header: { justifyContent: "space-between" },
});
