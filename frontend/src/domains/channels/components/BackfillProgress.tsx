import type { Backfill } from "@bielora/core/channels/channel";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { AppText } from "../../../components/ui/AppText";
import { useFormatters } from "../../../hooks/useFormatters";
import { RADIUS, SPACING } from "../../../theme/tokens";

export function BackfillProgress({ backfill }: { backfill: Backfill }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // Parts added during the backfill can take the scanned count past the initial total.
  const totalCount = Math.max(backfill.totalCount, backfill.scannedCount);
  const label = t("channels.detail.progress", {
    done: formatNumber(backfill.scannedCount),
    total: formatNumber(totalCount),
  });
  return (
    <View style={styles.container}>
      <View>
        <ProgressBar
          accessibilityLabel={label}
          progress={backfill.scannedCount / Math.max(totalCount, 1)}
          style={styles.bar}
        />
      </View>
      <AppText variant="bodySmall" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingTop: SPACING.xs },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill },
});
