import type { TaxCategory } from "@bielora/core/invoices/totals";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";

/** Returns a line's VAT rate, or the name of its special treatment. */
export function useVatLabel({ treatment, vatRateBps }: TaxCategory): string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return treatment === "standard"
    ? t("invoices.totals.vat", { rate: formatPercent(vatRateBps) })
    : t(`invoices.treatments.${treatment}`);
}
