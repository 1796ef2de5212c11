import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import type { WasteStep } from "@bielora/core/waste/depollution";
import {
  getQuantityIncrement,
  isStepUsuallyAbsent,
  suggestWasteEntry,
} from "@bielora/core/waste/stepDefaults";
import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import { measureWaste, type WasteEntryFields } from "@bielora/core/waste/wasteEntry";
import { selectionAsync } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StepCard } from "./StepCard";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useToday } from "../../../hooks/useToday";
import { submitCommand } from "../../../store/offline";
import { MIN_TOUCH_SIZE } from "../../../theme/tokens";
import { formatMass, formatQuantity } from "../services/formatWaste";
import { createStepDraft, type WasteDraft } from "../services/wasteDraft";

interface OpenStepCardProps {
  vehicle: Vehicle;
  step: WasteStep;
  onEdit(draft: WasteDraft): void;
}

/** Records a step with one tap, at a typical quantity that + and − adjust. */
export function OpenStepCard({ vehicle, step, onEdit }: OpenStepCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const suggestion = suggestWasteEntry(step, vehicle.fuel, useToday());
  const isUsuallyAbsent = isStepUsuallyAbsent(step, vehicle.fuel);
  const [quantityThousandths, setQuantityThousandths] = useState(
    isUsuallyAbsent ? 0 : suggestion.quantityThousandths,
  );
  const fields = { ...suggestion, quantityThousandths };
  const recording = useAsyncAction(async (status: WasteEntryFields["status"]) => {
    await submitCommand("recordWaste", createStepDraft(vehicle, { ...fields, status }));
    void selectionAsync();
  });

  function changeQuantity(direction: 1 | -1): void {
    setQuantityThousandths((current) =>
      Math.max(0, current + direction * getQuantityIncrement(step)),
    );
  }

  return (
    <>
      <StepCard
        title={t(`waste.steps.${step}`)}
        description={`${formatWasteCode(fields.wasteCode)} · ${formatMass(measureWaste(fields).massGrams, formatters)}`}
        quantity={
          <>
            <IconButton
              variant="tonal"
              icon="minus"
              label={t("waste.checklist.less")}
              isDisabled={quantityThousandths === 0}
              onPress={() => changeQuantity(-1)}
            />
            <AppText variant="labelLarge" aria-live="polite" style={styles.quantity}>
              {formatQuantity(fields, t, formatters)}
            </AppText>
            <IconButton
              variant="tonal"
              icon="plus"
              label={t("waste.checklist.more")}
              onPress={() => changeQuantity(1)}
            />
          </>
        }
      >
        <IconButton
          icon="tune-variant"
          label={t("waste.checklist.details")}
          onPress={() => onEdit(createStepDraft(vehicle, fields))}
        />
        <Button
          variant={isUsuallyAbsent ? "primary" : "secondary"}
          label={t("waste.checklist.notApplicable")}
          onPress={() => recording.run("na")}
          style={styles.button}
        />
        <Button
          variant={isUsuallyAbsent ? "secondary" : "primary"}
          label={t("waste.statuses.done")}
          onPress={() => recording.run("done")}
          style={styles.button}
        />
      </StepCard>
      <ErrorNotice error={recording.error} />
    </>
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2, textAlign: "center" },
  button: { flexGrow: 1 },
});
