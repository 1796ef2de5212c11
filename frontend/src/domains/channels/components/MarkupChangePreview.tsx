import { listMarkupChanges } from "@bielora/core/channels/vatMarkup";
import { type CompanySettings, vatSettingsSchema } from "@bielora/core/company/company";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSession } from "../../../hooks/useSession";
import { useChannels } from "../hooks/useChannels";

/** The channel markups that change when the company form's VAT settings are saved. */
export function MarkupChangePreview({ control }: { control: Control<CompanySettings> }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { company } = useSession();
  const channels = useChannels().data ?? [];
  const settings = vatSettingsSchema.safeParse(useWatch({ control })).data;
  const changes = settings ? listMarkupChanges(channels, company, settings) : [];
  if (changes.length === 0) return null;
  return (
    <>
      <Notice message={t("channels.preview.markupChanges")} />
      {changes.map(({ channel, markupBps }) => (
        <DetailRow
          key={channel.id}
          label={channel.name}
          value={`${formatPercent(channel.markupBps)} → ${formatPercent(markupBps)}`}
        />
      ))}
    </>
  );
}
