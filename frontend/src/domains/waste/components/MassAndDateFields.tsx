import type { Movement } from "@bielora/core/waste/register";
import type { ReactNode } from "react";
import type { Control, FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "../../../components/forms/DateField";
import { NumberField } from "../../../components/forms/NumberField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { Columns } from "../../../components/layout/Columns";
import { useWasteTexts } from "../hooks/useWasteTexts";

type MeasuredMovement = Pick<Movement, "massGrams" | "isWeighed" | "eventDate">;

interface MassAndDateFieldsProps<Values extends MeasuredMovement> {
  control: Control<Values>;
  massHint?: string;
}

export function MassAndDateFields<Values extends MeasuredMovement>({
  control,
  massHint,
}: MassAndDateFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { fields } = useWasteTexts();
  const getPath = (key: keyof MeasuredMovement): FieldPath<Values> => key as FieldPath<Values>;
  return (
    <>
      <Columns>
        <NumberField
          control={control}
          name={getPath("massGrams")}
          scale={3}
          label={fields.massKg}
          hint={massHint}
        />
        <DateField control={control} name={getPath("eventDate")} label={fields.eventDate} />
      </Columns>
      <SwitchField
        control={control}
        name={getPath("isWeighed")}
        label={fields.weighed}
        hint={t("waste.weighedHint")}
      />
    </>
  );
}
