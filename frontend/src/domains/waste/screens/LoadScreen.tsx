import { createPastDateSchema } from "@bielora/core/waste/eventDate";
import { type LoadFields, loadFieldsSchema } from "@bielora/core/waste/load";
import { getBalanceGrams } from "@bielora/core/waste/register";
import { type MaterialCode, materialCodeSchema } from "@bielora/core/waste/wasteCodes";
import { union } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../../components/forms/FormScreen";
import { SelectField } from "../../../components/forms/SelectField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { Section } from "../../../components/layout/Section";
import { useFormatters } from "../../../hooks/useFormatters";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";
import { MassAndDateFields } from "../components/MassAndDateFields";
import { EMPTY_SHIPMENT, ShipmentSection } from "../components/ShipmentSection";
import { useRegisterTotals } from "../hooks/useRegisterTotals";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { buildWasteCodeOptions, formatMass } from "../services/formatWaste";

export function LoadScreen(): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const formatters = useFormatters();
  const today = useToday();
  const params = useLocalSearchParams<{ wasteCode?: string }>();
  const totals = useRegisterTotals().data;
  const [loadId] = useState(randomUUID);
  const form = useZodForm(loadFieldsSchema.extend({ eventDate: createPastDateSchema(today) }), {
    wasteCode: materialCodeSchema.safeParse(params.wasteCode).data,
    isWeighed: true,
    clearsBalance: false,
    eventDate: today,
    shipment: EMPTY_SHIPMENT,
  });
  const { control } = form;
  const wasteCode: MaterialCode | undefined = useWatch({ control, name: "wasteCode" });
  const getGramsOnSite = (code: MaterialCode): number =>
    totals ? getBalanceGrams(totals, code) : 0;
  const codesOnSite = materialCodeSchema.options.filter((code) => getGramsOnSite(code) > 0);

  async function recordLoad(fields: LoadFields): Promise<void> {
    await callOperation("waste", "recordLoad", { loadId, fields });
    showToast(t("waste.load.recorded"));
  }

  return (
    <FormScreen
      title={t("waste.load.title")}
      form={form}
      submitLabel={t("waste.register.submit")}
      onSubmit={recordLoad}
    >
      <Section>
        <SelectField
          control={control}
          name="wasteCode"
          label={texts.fields.wasteCode}
          hint={
            wasteCode &&
            totals &&
            t("waste.load.onSite", { mass: formatMass(getGramsOnSite(wasteCode), formatters) })
          }
          options={buildWasteCodeOptions(union(codesOnSite, materialCodeSchema.options), texts)}
        />
        <MassAndDateFields control={control} />
        <SwitchField
          control={control}
          name="clearsBalance"
          label={t("waste.load.clearsBalance")}
          hint={t("waste.load.clearsBalanceHint")}
        />
      </Section>
      <ShipmentSection
        control={control}
        wasteCode={wasteCode}
        onReuse={(shipment) => form.setValue("shipment", shipment, { shouldValidate: true })}
      />
    </FormScreen>
  );
}
