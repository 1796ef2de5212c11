import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { DEPOLLUTION_STEPS, EXTRA_STEPS } from "@bielora/core/waste/depollution";
import { createPastDateSchema } from "@bielora/core/waste/eventDate";
import { suggestWasteEntry } from "@bielora/core/waste/stepDefaults";
import { STEP_STATUSES, wasteEntryFieldsSchema } from "@bielora/core/waste/wasteEntry";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { WasteQuantityFields } from "./WasteQuantityFields";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { DateField } from "../../../components/forms/DateField";
import { FormDialog } from "../../../components/forms/FormDialog";
import { Select } from "../../../components/forms/SelectField";
import { AppText } from "../../../components/ui/AppText";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { submitCommand } from "../../../store/offline";
import { useWasteTexts } from "../hooks/useWasteTexts";
import type { WasteDraft } from "../services/wasteDraft";

interface WasteEntryDialogProps {
  vehicle: Vehicle;
  draft: WasteDraft;
  onClose(): void;
}

/** Records a checklist step, an extra line or a correction. */
export function WasteEntryDialog({ vehicle, draft, onClose }: WasteEntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const today = useToday();
  const form = useZodForm(
    wasteEntryFieldsSchema.extend({ eventDate: createPastDateSchema(today, vehicle.entryDate) }),
    draft.fields,
  );
  const { control } = form;
  const [step, status] = useWatch({ control, name: ["step", "status"] });
  const { errors } = useFormState({ control });
  const hasQuantityError = Boolean(errors.quantityThousandths ?? errors.gramsPerUnit);
  const { replaces, ...input } = draft;
  const isExtraLine = !draft.expectsOpenStep && !draft.correctsEntryId;
  return (
    <FormDialog
      title={isExtraLine ? t("waste.checklist.addLine") : t(`waste.steps.${step}`)}
      form={form}
      onSubmit={(fields) => submitCommand("recordWaste", { ...input, fields }, { replaces })}
      onClose={onClose}
    >
      {draft.correctsEntryId && (
        <AppText color="secondaryText">{t("waste.correction.explanation")}</AppText>
      )}
      {isExtraLine ? (
        <Select
          label={texts.fields.waste}
          options={[...EXTRA_STEPS, ...DEPOLLUTION_STEPS].map((value) => ({
            value,
            label: t(`waste.steps.${value}`),
          }))}
          value={step}
          onChange={(nextStep) => form.reset(suggestWasteEntry(nextStep, vehicle.fuel, today))}
        />
      ) : (
        <ChoiceField
          control={control}
          name="status"
          label={t("waste.entry.status")}
          options={STEP_STATUSES.map((value) => ({ value, label: t(`waste.statuses.${value}`) }))}
        />
      )}
      {(status === "done" || hasQuantityError) && <WasteQuantityFields form={form} />}
      <DateField control={control} name="eventDate" label={texts.fields.eventDate} />
    </FormDialog>
  );
}
