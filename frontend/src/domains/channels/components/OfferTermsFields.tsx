import type { ChannelSettings } from "@bielora/core/channels/channel";
import { getVatMarkupBps } from "@bielora/core/channels/vatMarkup";
import { PART_CONDITIONS, type PartCondition } from "@bielora/core/stock/part";
import { getConditionName } from "@bielora/core/stock/partNames";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { type Control, type FieldPath, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PricePreview } from "./PricePreview";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { PercentField } from "../../../components/forms/NumberField";
import { Row } from "../../../components/layout/Row";
import { Chip } from "../../../components/ui/Chip";
import { useLanguage } from "../../../hooks/useLanguage";
import { useSession } from "../../../hooks/useSession";

type TermsValues = Pick<ChannelSettings, "conditions" | "markupBps">;

interface OfferTermsFieldsProps<Values extends TermsValues> {
  control: Control<Values>;
  channelPricesIncludeVat: boolean;
}

/** Edits a form's `conditions` and `markupBps`, and previews the resulting price. */
export function OfferTermsFields<Values extends TermsValues>({
  control,
  channelPricesIncludeVat,
}: OfferTermsFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { company } = useSession();
  // The decimal keypad of iOS has no minus key.
  const inputMode = getVatMarkupBps(company, channelPricesIncludeVat) < 0 ? "text" : "decimal";
  const markupName = "markupBps" as FieldPath<Values>;
  const markupBps = useWatch({ control, name: markupName }) as number;
  const { field, fieldState } = useController({ control, name: "conditions" as FieldPath<Values> });
  const conditions = field.value as PartCondition[];
  return (
    <>
      <FieldFrame label={t("channels.fields.conditions")} error={fieldState.error}>
        <Row role="group" aria-label={t("channels.fields.conditions")}>
          {PART_CONDITIONS.map((condition) => (
            <Chip
              key={condition}
              label={getConditionName(condition, language)}
              icon={conditions.includes(condition) ? "check" : undefined}
              isSelected={conditions.includes(condition)}
              onPress={() => field.onChange(xor(conditions, [condition]))}
            />
          ))}
        </Row>
      </FieldFrame>
      <PercentField
        control={control}
        name={markupName}
        emptyValue={0}
        inputMode={inputMode}
        label={t("channels.fields.markup")}
      />
      {Number.isInteger(markupBps) && (
        <PricePreview markupBps={markupBps} channelPricesIncludeVat={channelPricesIncludeVat} />
      )}
    </>
  );
}
