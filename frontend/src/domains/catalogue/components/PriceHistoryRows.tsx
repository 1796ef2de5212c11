import type { PriceSummary } from "@bielora/core/catalogue/priceHistory";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/ui/AppText";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRequest } from "../../../hooks/useRequest";
import { callOperation } from "../../../services/callOperation";

/** What this company has asked and got for `reference`. Renders nothing until that has loaded. */
export function PriceHistoryRows({ reference }: { reference: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const history = useRequest(`priceHistory/${reference}`, () =>
    callOperation("catalogue", "getPriceHistory", { reference }),
  ).data;
  if (!history) return null;

  function formatSummary({ minCents, medianCents, maxCents }: PriceSummary): string {
    const range = `(${formatMoney(minCents)} – ${formatMoney(maxCents)})`;
    return minCents === maxCents ? formatMoney(minCents) : `${formatMoney(medianCents)} ${range}`;
  }

  const { asked, sold } = history;
  return (
    <>
      <AppText variant="labelLarge">{t("catalogue.history.title", { reference })}</AppText>
      {asked && (
        <DetailRow
          label={t("catalogue.history.asked", { count: asked.count })}
          value={formatSummary(asked)}
        />
      )}
      {sold && (
        <DetailRow
          label={t("catalogue.history.sold", { count: sold.count })}
          value={formatSummary(sold)}
        />
      )}
      {!asked && !sold && <AppText color="secondaryText">{t("catalogue.history.none")}</AppText>}
    </>
  );
}
