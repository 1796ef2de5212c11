import { DomainError } from "@bielora/core/common/errors";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { getOpenSteps } from "@bielora/core/waste/depollution";
import { suggestWasteEntry } from "@bielora/core/waste/stepDefaults";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { SwitchRow } from "../../../components/forms/SwitchField";
import { Row } from "../../../components/layout/Row";
import { Badge } from "../../../components/ui/Badge";
import { useToday } from "../../../hooks/useToday";
import { submitCommands } from "../../../store/offline";
import { createStepDraft } from "../services/wasteDraft";

interface MarkDepollutedDialogProps {
  vehicle: Vehicle;
  onClose(): void;
}

/** Lists the open steps, and records them as not applicable once the user confirms that they are. */
export function MarkDepollutedDialog({ vehicle, onClose }: MarkDepollutedDialogProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const openSteps = getOpenSteps(vehicle.steps);

  async function completeChecklist(): Promise<void> {
    if (!isConfirmed) throw new DomainError("vehicle-not-depolluted");
    await submitCommands(
      openSteps.map((step) => ({
        type: "recordWaste",
        input: createStepDraft(vehicle, {
          ...suggestWasteEntry(step, vehicle.fuel, today),
          status: "na",
        }),
      })),
    );
  }

  return (
    <ConfirmDialog
      title={t("waste.checklist.openSteps", { count: openSteps.length })}
      confirmLabel={t("vehicles.actions.markDepolluted")}
      onConfirm={completeChecklist}
      onClose={onClose}
    >
      <Row>
        {openSteps.map((step) => (
          <Badge key={step} tone="warning" label={t(`waste.steps.${step}`)} />
        ))}
      </Row>
      <SwitchRow
        label={t("waste.checklist.confirmAbsent")}
        hint={t("waste.checklist.confirmAbsentHint")}
        value={isConfirmed}
        onChange={setIsConfirmed}
      />
    </ConfirmDialog>
  );
}
