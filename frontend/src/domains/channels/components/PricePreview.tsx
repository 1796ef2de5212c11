import { getChannelPriceCents } from "@bielora/core/channels/offer";
import { convertPriceCents } from "@bielora/core/channels/vatBasis";
import { getVatMarkupBps } from "@bielora/core/channels/vatMarkup";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSession } from "../../../hooks/useSession";

const SAMPLE_PRICE_CENTS = 10_000;

interface PricePreviewProps {
  markupBps: number;
  channelPricesIncludeVat: boolean;
}

/** What a buyer pays and what the company keeps for a sample price. */
export function PricePreview({ markupBps, channelPricesIncludeVat }: PricePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { company } = useSession();
  const listedCents = getChannelPriceCents(SAMPLE_PRICE_CENTS, { markupBps });
  const source = {
    vatRateBps: company.defaultVatRateBps,
    sourceIncludesVat: channelPricesIncludeVat,
  };
  const grossCents = convertPriceCents(listedCents, { ...source, targetIncludesVat: true });
  const netCents = convertPriceCents(listedCents, { ...source, targetIncludesVat: false });
  return (
    <>
      <DetailRow label={t("channels.preview.stockPrice")} value={formatMoney(SAMPLE_PRICE_CENTS)} />
      <DetailRow label={t("channels.preview.buyerPays")} value={formatMoney(grossCents)} />
      <DetailRow label={t("channels.preview.youKeep")} value={formatMoney(netCents)} />
      {markupBps < getVatMarkupBps(company, channelPricesIncludeVat) && (
        <Notice tone="warning" message={t("channels.preview.belowNetPrice")} />
      )}
    </>
  );
}
