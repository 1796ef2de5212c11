import { type Channel, hasGrossPrices } from "@bielora/core/channels/channel";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { PricePreview } from "./PricePreview";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSession } from "../../../hooks/useSession";
import { useConditionsText } from "../hooks/useConditionsText";

export function ChannelTermsSummary({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { company } = useSession();
  const conditionsText = useConditionsText(channel.conditions);
  return (
    <>
      <DetailRow label={t("channels.fields.conditions")} value={conditionsText} />
      <DetailRow label={t("channels.fields.markup")} value={formatPercent(channel.markupBps)} />
      <Divider />
      <PricePreview
        markupBps={channel.markupBps}
        channelPricesIncludeVat={hasGrossPrices(channel, company)}
      />
    </>
  );
}
