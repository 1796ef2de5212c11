import {
  type Channel,
  channelSettingsSchema,
  hasGrossPrices,
  hasListings,
} from "@bielora/core/channels/channel";
import { pick } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { FormScreen } from "../../../components/forms/FormScreen";
import { TextField } from "../../../components/forms/TextField";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Section } from "../../../components/layout/Section";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";
import { OfferTermsFields } from "../components/OfferTermsFields";
import { useRouteChannel } from "../hooks/useRouteChannel";

function ChannelSettingsForm({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const form = useZodForm(
    channelSettingsSchema,
    pick(channel, ["name", "markupBps", "conditions"]),
  );
  return (
    <FormScreen
      title={t("channels.detail.terms")}
      subtitle={channel.name}
      form={form}
      onSubmit={async (settings) => {
        await callOperation("channels", "saveChannelSettings", { channelId: channel.id, settings });
        showToast(t("common.saved"));
      }}
    >
      <Section>
        <TextField control={form.control} name="name" label={t("common.fields.name")} />
        <OfferTermsFields
          control={form.control}
          channelPricesIncludeVat={hasGrossPrices(channel, company)}
        />
      </Section>
      {channel.enabled && hasListings(channel) && (
        <Notice message={t("channels.fields.resendHint")} />
      )}
    </FormScreen>
  );
}

export function ChannelSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("channels.detail.terms")} source={useRouteChannel()}>
      {(channel) => <ChannelSettingsForm channel={channel} />}
    </RecordScreen>
  );
}
