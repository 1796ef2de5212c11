import type { VehicleResult } from "@bielora/core/reports/vehicleReport";
import { getVehicleName } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StackedBar } from "./StackedBar";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../theme/theme";
import { RADIUS, SPACING } from "../../../theme/tokens";

function BalanceBadge({ result }: { result: VehicleResult }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (result.vehicle.pricePaidCents === null)
    return <Badge label={t("reports.vehicles.noPrice")} />;
  const amount = formatMoney(Math.abs(result.balanceCents));
  return result.balanceCents >= 0 ? (
    <Badge tone="success" label={t("reports.vehicles.profit", { amount })} />
  ) : (
    <Badge tone="warning" label={t("reports.vehicles.shortfall", { amount })} />
  );
}

export function VehicleResultItem({ result }: { result: VehicleResult }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const palette = usePalette();
  const { vehicle } = result;
  const paid = {
    label: t("reports.vehicles.paid"),
    value: vehicle.pricePaidCents ?? 0,
    color: palette.text,
  };
  const sold = {
    label: t("reports.vehicles.sold"),
    value: result.soldCents,
    color: palette.primary,
  };
  const inStock = {
    label: t("reports.vehicles.inStock"),
    value: result.stockCents,
    color: palette.hintText,
  };
  const maxValue = Math.max(paid.value, sold.value + inStock.value);
  return (
    <ListItem
      title={getVehicleName(vehicle)}
      onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}
    >
      <Row style={styles.summary}>
        <AppText color="secondaryText">{`${vehicle.plate} · ${formatDate(vehicle.entryDate)}`}</AppText>
        <BalanceBadge result={result} />
      </Row>
      <View style={styles.bars}>
        <StackedBar segments={[paid]} maxValue={maxValue} />
        <StackedBar segments={[sold, inStock]} maxValue={maxValue} />
      </View>
      <Row style={styles.legend}>
        {[paid, sold, inStock].map(({ label, value, color }) => (
          <View key={label}>
            <View style={styles.legendLabel}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="bodySmall" color="secondaryText">
                {label}
              </AppText>
            </View>
            <AppText variant="labelLarge">{formatMoney(value)}</AppText>
          </View>
        ))}
      </Row>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "space-between" },
  bars: { gap: SPACING.xs, marginVertical: SPACING.sm },
  legend: { columnGap: SPACING.lg },
  legendLabel: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
