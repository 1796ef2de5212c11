import type { VehicleResult } from "@bielora/core/reports/vehicleReport";
import { getVehicleName } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ScaledBar } from "./ScaledBar";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { ListItem } from "../../../components/ui/ListItem";
import { LegendDot } from "../../../components/ui/StackedBar";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../theme/theme";
import { SPACING } from "../../../theme/tokens";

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
    key: "paid" as const,
    value: vehicle.pricePaidCents ?? 0,
    color: palette.text,
  };
  const sold = {
    key: "sold" as const,
    value: result.soldCents,
    color: palette.primary,
  };
  const inStock = {
    key: "inStock" as const,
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
        <ScaledBar segments={[paid]} maxValue={maxValue} />
        <ScaledBar segments={[sold, inStock]} maxValue={maxValue} />
      </View>
      <Row style={styles.legend}>
        {[paid, sold, inStock].map(({ key, value, color }) => (
          <View key={key}>
            <View style={styles.legendLabel}>
              <LegendDot color={color} />
              <AppText variant="bodySmall" color="secondaryText">
                {t(`reports.vehicles.${key}`)}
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
});
