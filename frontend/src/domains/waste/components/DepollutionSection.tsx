import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { canTakePart, isAwaitingDepollution } from "@bielora/core/vehicles/vehicleState";
import { DEPOLLUTION_STEPS } from "@bielora/core/waste/depollution";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChecklistProgress } from "./ChecklistProgress";
import { MarkDepollutedDialog } from "./MarkDepollutedDialog";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { Badge } from "../../../components/ui/Badge";
import { Button } from "../../../components/ui/Button";
import { usePermission } from "../../../hooks/useSession";

const BADGE_BY_STATUS = {
  done: { tone: "success", icon: "check" },
  na: { tone: "neutral", icon: "minus" },
  open: { tone: "warning", icon: "circle-outline" },
} as const;

/** The checklist at a glance, on the vehicle's screen. */
export function DepollutionSection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission("vehicles.write");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t("waste.checklist.title");
  if (vehicle.isImported)
    return <Section title={title} description={t("waste.checklist.imported")} />;
  return (
    <Section title={title}>
      <ChecklistProgress vehicle={vehicle} />
      <Row>
        {DEPOLLUTION_STEPS.map((step) => {
          const label = t(`waste.steps.${step}`);
          const status = vehicle.steps[step] ?? "open";
          return (
            <View
              key={step}
              accessible
              role="img"
              aria-label={`${label}: ${t(`waste.statuses.${status}`)}`}
            >
              <Badge label={label} {...BADGE_BY_STATUS[status]} />
            </View>
          );
        })}
      </Row>
      {canWrite && isAwaitingDepollution(vehicle) && (
        <Button
          variant="secondary"
          label={t("vehicles.actions.markDepolluted")}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {canWrite && canTakePart(vehicle) && (
        <Button
          variant="secondary"
          label={t("waste.checklist.open")}
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/depollution`)}
        />
      )}
      {isDialogOpen && (
        <MarkDepollutedDialog vehicle={vehicle} onClose={() => setIsDialogOpen(false)} />
      )}
    </Section>
  );
}
