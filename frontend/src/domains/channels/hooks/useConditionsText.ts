import { PART_CONDITIONS, type PartCondition } from "@bielora/core/stock/part";
import { getConditionName } from "@bielora/core/stock/partNames";
import { useTranslation } from "react-i18next";

import { useLanguage } from "../../../hooks/useLanguage";

export function useConditionsText(conditions: PartCondition[]): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const included = PART_CONDITIONS.filter((condition) => conditions.includes(condition));
  return included.length === PART_CONDITIONS.length
    ? t("channels.fields.allConditions")
    : included.map((condition) => getConditionName(condition, language)).join(", ");
}
