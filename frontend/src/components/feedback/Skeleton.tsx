import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePalette } from "../../theme/theme";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Card } from "../ui/Card";

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().divider;
  return (
    <View role="progressbar" testID="skeleton" aria-label={t("common.loading")} style={styles.list}>
      {range(rowCount).map((rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <View style={[styles.bar, { backgroundColor, width: "55%" }]} />
          <View style={[styles.bar, { backgroundColor, width: "35%" }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { gap: SPACING.md, padding: SPACING.lg },
  bar: { height: 12, borderRadius: RADIUS.pill },
});
