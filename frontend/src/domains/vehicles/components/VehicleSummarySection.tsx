import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { VehicleStateBadge } from "./VehicleStateBadge";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { Badge } from "../../../components/ui/Badge";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { PendingBadge } from "../../offline/components/PendingBadge";
import { PhotoGallery } from "../../photos/components/PhotoGallery";
import { describeVehicle } from "../services/describeVehicle";

export function VehicleSummarySection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Section>
      <Row>
        <VehicleStateBadge state={vehicle.state} />
        {vehicle.isImported && <Badge icon="history" label={t("vehicles.imported")} />}
        <PendingBadge collection={VEHICLES} id={vehicle.id} />
      </Row>
      {vehicle.photos.length > 0 && <PhotoGallery photoIds={vehicle.photos} />}
      {describeVehicle(vehicle, t, formatters).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Section>
  );
}
