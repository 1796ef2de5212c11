import { getVehicleName, type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VehicleStateBadge } from "./VehicleStateBadge";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { SPACING } from "../../../theme/tokens";
import { PendingBadge } from "../../offline/components/PendingBadge";
import { PhotoThumbnail } from "../../photos/components/PhotoThumbnail";
import { useDeadlineLookup } from "../hooks/useDeadlineLookup";

export function VehicleListItem({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWide = useIsWideLayout();
  const deadline = useDeadlineLookup()(vehicle);
  const badges = (
    <Row>
      <VehicleStateBadge state={vehicle.state} />
      {deadline?.isOverdue && <Badge tone="danger" label={t("vehicles.deadline.overdue")} />}
      {deadline?.isOverdue === false && (
        <Badge label={t("vehicles.deadline.dueBadge", { date: formatDate(deadline.dueDate) })} />
      )}
      <PendingBadge collection={VEHICLES} id={vehicle.id} />
    </Row>
  );
  const facts = [
    t(`vehicles.fuels.${vehicle.fuel}`),
    vehicle.engineCode,
    formatDate(vehicle.entryDate),
  ];
  return (
    <ListItem
      title={getVehicleName(vehicle)}
      leading={<PhotoThumbnail photoId={vehicle.photos[0]} icon="car-side" />}
      trailing={
        isWide && (
          <>
            {badges}
            <AppText color="secondaryText">{facts.filter(Boolean).join(" · ")}</AppText>
          </>
        )
      }
      onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}
    >
      <View style={isWide && styles.identifierRow}>
        <AppText isMonospace>{vehicle.plate}</AppText>
        <AppText isMonospace variant="bodySmall" color="secondaryText">
          {vehicle.vin}
        </AppText>
      </View>
      {!isWide && badges}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  identifierRow: { flexDirection: "row", alignItems: "baseline", gap: SPACING.md },
});
