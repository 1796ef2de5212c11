import { getDefaultGramsPerUnit, getWasteCodeChoices } from "@bielora/core/waste/stepDefaults";
import type { MaterialCode } from "@bielora/core/waste/wasteCodes";
import { WASTE_UNITS, type WasteEntryFields, type WasteUnit } from "@bielora/core/waste/wasteEntry";
import { union } from "es-toolkit";
import type { ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NumberField } from "../../../components/forms/NumberField";
import { Select } from "../../../components/forms/SelectField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { buildWasteCodeOptions } from "../services/formatWaste";

/** The quantity, unit, factor and waste code of a step that was done. */
export function WasteQuantityFields({
  form,
}: {
  form: UseFormReturn<WasteEntryFields>;
}): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const { control } = form;
  const [step, unit, wasteCode, eventDate] = useWatch({
    control,
    name: ["step", "unit", "wasteCode", "eventDate"],
  });

  function changeUnit(nextUnit: WasteUnit): void {
    form.setValue("unit", nextUnit);
    form.setValue("gramsPerUnit", getDefaultGramsPerUnit({ step, unit: nextUnit, wasteCode }));
  }

  function changeWasteCode(nextCode: MaterialCode): void {
    const hasDefaultFactor =
      form.getValues("gramsPerUnit") === getDefaultGramsPerUnit({ step, unit, wasteCode });
    form.setValue("wasteCode", nextCode);
    if (hasDefaultFactor)
      form.setValue("gramsPerUnit", getDefaultGramsPerUnit({ step, unit, wasteCode: nextCode }));
  }

  return (
    <>
      <NumberField
        control={control}
        name="quantityThousandths"
        scale={3}
        selectTextOnFocus
        label={t("waste.entry.quantity")}
        hint={t("waste.entry.quantityHint")}
      />
      <ChipGroup
        label={t("waste.entry.unit")}
        options={WASTE_UNITS.map((value) => ({ value, label: t(`waste.units.${value}`) }))}
        value={unit}
        onChange={changeUnit}
      />
      {unit === "kg" ? (
        <SwitchField
          control={control}
          name="isWeighed"
          label={texts.fields.weighed}
          hint={t("waste.weighedHint")}
        />
      ) : (
        <NumberField
          control={control}
          name="gramsPerUnit"
          scale={3}
          suffix="kg"
          label={t(`waste.entry.factor.${unit}`)}
        />
      )}
      <Select
        label={texts.fields.wasteCode}
        options={buildWasteCodeOptions(
          union([wasteCode], getWasteCodeChoices(step, eventDate)),
          texts,
        )}
        value={wasteCode}
        onChange={changeWasteCode}
      />
    </>
  );
}
