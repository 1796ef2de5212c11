import { correctionFieldsSchema } from "@bielora/core/waste/correction";
import { createPastDateSchema } from "@bielora/core/waste/eventDate";
import { type RegisterEntry, WASTE_REGISTER } from "@bielora/core/waste/register";
import { formatWasteCode, materialCodeSchema } from "@bielora/core/waste/wasteCodes";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { FormScreen } from "../../../components/forms/FormScreen";
import { SelectField } from "../../../components/forms/SelectField";
import { TextField } from "../../../components/forms/TextField";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Section } from "../../../components/layout/Section";
import { useDocument } from "../../../hooks/useDocument";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { MassAndDateFields } from "../components/MassAndDateFields";
import { ShipmentSection } from "../components/ShipmentSection";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { buildWasteCodeOptions } from "../services/formatWaste";

function CorrectionForm({ entry }: { entry: RegisterEntry }): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const schema = correctionFieldsSchema.extend({ eventDate: createPastDateSchema(useToday()) });
  const form = useZodForm(schema, { ...entry, reason: "" });
  const { control } = form;
  return (
    <FormScreen
      title={t("waste.correction.title", { number: entry.number })}
      subtitle={`${formatWasteCode(entry.wasteCode)} ${texts.codes[entry.wasteCode]}`}
      form={form}
      submitLabel={t("waste.register.submit")}
      onSubmit={(fields) =>
        callOperation("waste", "correctEntry", { entryNumber: entry.number, fields })
      }
    >
      <Notice message={t("waste.correction.explanation")} />
      <Section>
        <TextField control={control} name="reason" label={texts.fields.correctionReason} />
        {entry.kind === "wasteRemoved" && (
          <SelectField
            control={control}
            name="wasteCode"
            label={texts.fields.wasteCode}
            options={buildWasteCodeOptions(materialCodeSchema.options, texts)}
          />
        )}
        <MassAndDateFields
          control={control}
          massHint={entry.kind === "hulkSent" ? undefined : t("waste.correction.cancelHint")}
        />
      </Section>
      {entry.shipment && (
        <ShipmentSection
          control={control}
          wasteCode={entry.wasteCode}
          onReuse={(shipment) => form.setValue("shipment", shipment, { shouldValidate: true })}
        />
      )}
    </FormScreen>
  );
}

export function CorrectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("common.navigation.waste")} source={useDocument(WASTE_REGISTER, id)}>
      {(entry) => <CorrectionForm entry={entry} />}
    </RecordScreen>
  );
}
