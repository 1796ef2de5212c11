import {
  type Vehicle,
  VEHICLE_STATES,
  VEHICLES,
  type VehicleState,
} from "@bielora/core/vehicles/vehicle";
import { countBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { LegendDot, StackedBar } from "../../../components/ui/StackedBar";
import { useFormatters } from "../../../hooks/useFormatters";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { CHART_COLORS } from "../../../theme/chartColors";
import { usePalette } from "../../../theme/theme";
import { MIN_TOUCH_SIZE, type Palette, RADIUS, SPACING } from "../../../theme/tokens";

function getStateColors(palette: Palette): Record<VehicleState, string> {
  return {
    received: CHART_COLORS.amber,
    depolluting: CHART_COLORS.violet,
    depolluted: CHART_COLORS.green,
    dismantling: palette.primary,
    closed: palette.divider,
  };
}

function StateCounts({ vehicles }: { vehicles: Vehicle[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = getStateColors(usePalette());
  const counts: Partial<Record<VehicleState, number>> = countBy(vehicles, ({ state }) => state);
  const segments = VEHICLE_STATES.map((key) => ({
    key,
    value: counts[key] ?? 0,
    color: colors[key],
  }));
  return (
    <>
      {/* Closed vehicles have left the yard, and in time they would fill the whole bar. */}
      <StackedBar segments={segments.filter(({ key }) => key !== "closed")} />
      <View>
        {segments.map(({ key, value, color }) => (
          <TouchableRipple
            key={key}
            borderless
            role="link"
            aria-label={`${t(`vehicles.states.${key}`)}: ${formatNumber(value)}`}
            onPress={() => router.navigate(`/vehicles?state=${key}`)}
            style={styles.item}
          >
            <>
              <LegendDot color={color} />
              <AppText color="secondaryText" style={styles.label}>
                {t(`vehicles.states.${key}`)}
              </AppText>
              <AppText variant="titleSmall">{formatNumber(value)}</AppText>
            </>
          </TouchableRipple>
        ))}
      </View>
    </>
  );
}

export function VehicleStateBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("vehicles.byState")}>
      <RemoteContent source={useReplicaRecords(VEHICLES)} skeletonRowCount={1}>
        {(vehicles) => <StateCounts vehicles={vehicles} />}
      </RemoteContent>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
