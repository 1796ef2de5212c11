import { getNationalRules } from "@bielora/core/vehicles/nationalRules";
import { getVehicleName, type Vehicle } from "@bielora/core/vehicles/vehicle";
import {
  canDeleteVehicle,
  canTakePart,
  isAwaitingDepollution,
} from "@bielora/core/vehicles/vehicleState";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import type { ScreenHeaderProps } from "../../../components/layout/ScreenHeader";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { usePermission, useSession } from "../../../hooks/useSession";
import { PrintLabelsDialog } from "../../labels/components/PrintLabelsDialog";
import { VehiclePartsSection } from "../../stock/components/VehiclePartsSection";
import { DepollutionSection } from "../../waste/components/DepollutionSection";
import { RegisterCorrectionsNotice } from "../../waste/components/RegisterCorrectionsNotice";
import { WasteLogSection } from "../../waste/components/WasteLogSection";
import { CertificateSection } from "../components/CertificateSection";
import { DeadlineNotice } from "../components/DeadlineNotice";
import { DeleteVehicleButton } from "../components/DeleteVehicleButton";
import { HolderSection } from "../components/HolderSection";
import { HulkSection } from "../components/HulkSection";
import { VehicleActions } from "../components/VehicleActions";
import { VehicleRoute } from "../components/VehicleRoute";
import { VehicleSummarySection } from "../components/VehicleSummarySection";

function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission("vehicles.write");
  const canReadRegister = usePermission("waste.manage");
  const { requiresCertificateBeforeDismantling } = getNationalRules(useSession().company.country);
  const [isLabelDialogOpen, setIsLabelDialogOpen] = useState(false);
  const isOpen = vehicle.state !== "closed";
  const hasActions = canWrite ? isOpen : canTakePart(vehicle);
  const lacksCertificate = isOpen && !vehicle.isImported && !vehicle.certificateDate;

  const actions: ScreenHeaderProps["actions"] = [
    {
      icon: "printer-outline",
      label: t("vehicles.actions.printLabel"),
      onPress: () => setIsLabelDialogOpen(true),
    },
  ];
  if (canWrite && isOpen) {
    actions.push({
      icon: "pencil-outline",
      label: t("common.edit"),
      onPress: () => router.navigate(`/vehicles/${vehicle.id}/edit`),
    });
  }

  return (
    <Screen
      title={vehicle.plate}
      subtitle={getVehicleName(vehicle)}
      actions={actions}
      footer={hasActions && <VehicleActions vehicle={vehicle} />}
    >
      <DeadlineNotice vehicle={vehicle} />
      {canReadRegister && !isOpen && <RegisterCorrectionsNotice vehicleId={vehicle.id} />}
      {requiresCertificateBeforeDismantling && lacksCertificate && (
        <Notice tone="warning" message={t("vehicles.certificate.requiredFirst")} />
      )}
      <Columns minColumnWidth={400}>
        <>
          {canTakePart(vehicle) && (
            <ListItem
              leading={<IconTile icon="format-list-checks" />}
              title={t("vehicles.actions.dismantleMany")}
              description={t("vehicles.actions.dismantleManyHint")}
              onPress={() => router.navigate(`/stock/dismantle?vehicleId=${vehicle.id}`)}
            />
          )}
          <VehicleSummarySection vehicle={vehicle} />
          {vehicle.hulk && <HulkSection hulk={vehicle.hulk} />}
          {isAwaitingDepollution(vehicle) ? (
            <DepollutionSection vehicle={vehicle} />
          ) : (
            <VehiclePartsSection vehicleId={vehicle.id} />
          )}
        </>
        <>
          {!isAwaitingDepollution(vehicle) && <DepollutionSection vehicle={vehicle} />}
          {canWrite && <CertificateSection vehicle={vehicle} />}
          {canWrite && <HolderSection vehicle={vehicle} />}
          <WasteLogSection vehicle={vehicle} />
          {canWrite && canDeleteVehicle(vehicle) && <DeleteVehicleButton vehicle={vehicle} />}
        </>
      </Columns>
      {isLabelDialogOpen && (
        <PrintLabelsDialog
          subject={{ kind: "vehicles", vehicles: [vehicle] }}
          onClose={() => setIsLabelDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

export function VehicleDetailScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <VehicleDetail vehicle={vehicle} />}</VehicleRoute>;
}
