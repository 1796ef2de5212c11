import { getVehicleName, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { isAwaitingDepollution } from "@bielora/core/vehicles/vehicleState";
import { DEPOLLUTION_STEPS, EXTRA_STEPS, type WasteStep } from "@bielora/core/waste/depollution";
import { getSuggestedExtraSteps } from "@bielora/core/waste/stepDefaults";
import { union } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { useToday } from "../../../hooks/useToday";
import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";
import { VehicleRoute } from "../../vehicles/components/VehicleRoute";
import { ChecklistProgress } from "../components/ChecklistProgress";
import { MarkDepollutedDialog } from "../components/MarkDepollutedDialog";
import { OpenStepCard } from "../components/OpenStepCard";
import { RecordedStepCard } from "../components/RecordedStepCard";
import { WasteEntryDialog } from "../components/WasteEntryDialog";
import { WasteLogSection } from "../components/WasteLogSection";
import { useWasteEntries } from "../hooks/useWasteEntries";
import { createExtraLineDraft, createReopenedDraft, type WasteDraft } from "../services/wasteDraft";

const STEP_CARD_WIDTH = 300;

function Checklist({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const reopened = useReopenedCommand("recordWaste");
  const entries = useWasteEntries(vehicle).data ?? [];
  const [draft, setDraft] = useState<WasteDraft | null>(
    reopened && createReopenedDraft(vehicle, reopened),
  );
  const [isMarkDialogOpen, setIsMarkDialogOpen] = useState(false);
  const recordedExtraSteps = EXTRA_STEPS.filter((step) => vehicle.steps[step]);
  const extraSteps = union(getSuggestedExtraSteps(vehicle.fuel), recordedExtraSteps);

  function renderStep(step: WasteStep): ReactNode {
    const status = vehicle.steps[step];
    if (!status) return <OpenStepCard key={step} vehicle={vehicle} step={step} onEdit={setDraft} />;
    const entry = entries.find(
      (candidate) => candidate.step === step && candidate.status === status,
    );
    return (
      <RecordedStepCard key={step} step={step} status={status} entry={entry} onEdit={setDraft} />
    );
  }

  const footer = (
    <>
      <ChecklistProgress vehicle={vehicle} />
      <ButtonRow>
        {isAwaitingDepollution(vehicle) ? (
          <Button
            variant="secondary"
            label={t("vehicles.actions.markDepolluted")}
            onPress={() => setIsMarkDialogOpen(true)}
          />
        ) : (
          <Button
            icon="check"
            label={t("waste.checklist.finish")}
            onPress={() => router.dismissTo(`/vehicles/${vehicle.id}`)}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title={t("waste.checklist.title")}
      subtitle={`${vehicle.plate} · ${getVehicleName(vehicle)}`}
      footer={footer}
    >
      <AppText color="secondaryText">{t("waste.checklist.hint")}</AppText>
      <Columns minColumnWidth={STEP_CARD_WIDTH}>{DEPOLLUTION_STEPS.map(renderStep)}</Columns>
      <AppText role="heading" aria-level={2} variant="titleMedium">
        {t("waste.checklist.extraLines")}
      </AppText>
      <Columns minColumnWidth={STEP_CARD_WIDTH}>
        {extraSteps.map(renderStep)}
        <Button
          variant="secondary"
          icon="plus"
          label={t("waste.checklist.addLine")}
          onPress={() => setDraft(createExtraLineDraft(vehicle, today))}
        />
      </Columns>
      {draft && <WasteEntryDialog vehicle={vehicle} draft={draft} onClose={() => setDraft(null)} />}
      {isMarkDialogOpen && (
        <MarkDepollutedDialog vehicle={vehicle} onClose={() => setIsMarkDialogOpen(false)} />
      )}
    </Screen>
  );
}

export function ChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VehicleRoute>
      {(vehicle) =>
        vehicle.state === "closed" ? (
          <Screen title={t("waste.checklist.title")} subtitle={vehicle.plate}>
            <Notice message={t("vehicles.errors.vehicle-closed")} />
            <WasteLogSection vehicle={vehicle} />
          </Screen>
        ) : (
          <Checklist vehicle={vehicle} />
        )
      }
    </VehicleRoute>
  );
}
