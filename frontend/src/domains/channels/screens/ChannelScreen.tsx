import { type Channel, hasListings, STORE_CHANNEL_ID } from "@bielora/core/channels/channel";
import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { ApiKeysLink } from "../components/ApiKeysLink";
import { BackfillProgress } from "../components/BackfillProgress";
import { ChannelActivitySection } from "../components/ChannelActivitySection";
import { ChannelConnectionSection } from "../components/ChannelConnectionSection";
import { ChannelStatusBadge } from "../components/ChannelStatusBadge";
import { ChannelSwitchButton } from "../components/ChannelSwitchButton";
import { ChannelTermsSummary } from "../components/ChannelTermsSummary";
import { useConnection } from "../hooks/useConnection";
import { useRouteChannel } from "../hooks/useRouteChannel";

function StatusSection({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastSyncAt, lastError, backfill } = channel;
  return (
    <Section title={t("channels.detail.status")} action={<ChannelStatusBadge channel={channel} />}>
      {channel.kind === "website" ? (
        <ApiKeysLink />
      ) : (
        <DetailRow
          label={t("channels.detail.lastSync")}
          value={lastSyncAt ? formatDateTime(lastSyncAt) : t("channels.detail.never")}
        />
      )}
      {backfill && <BackfillProgress backfill={backfill} />}
      <ErrorNotice error={lastError} />
    </Section>
  );
}

function TermsSection({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const editButton = (
    <Button
      variant="text"
      label={t("common.edit")}
      onPress={() => router.navigate(`/channels/${channel.id}/settings`)}
    />
  );
  return (
    <Section title={t("channels.detail.terms")} action={editButton}>
      <ChannelTermsSummary channel={channel} />
    </Section>
  );
}

function ChannelDetails({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const hasProvider = channel.providerId !== null;
  const connection = useConnection(channel.id, hasProvider);
  const canList = hasListings(channel) && channel.isConnected;
  return (
    <Screen
      title={channel.name}
      subtitle={t(`channels.kinds.${channel.kind}.name`)}
      width={canList ? "page" : "form"}
      footer={
        <ButtonRow>
          <ChannelSwitchButton channel={channel} connection={connection.data} />
        </ButtonRow>
      }
    >
      <Columns minColumnWidth={360}>
        <>
          <StatusSection channel={channel} />
          {(canList || channel.kind === "website") && <TermsSection channel={channel} />}
          {hasProvider && <ChannelConnectionSection channel={channel} source={connection} />}
        </>
        {canList && <ChannelActivitySection channel={channel} />}
      </Columns>
    </Screen>
  );
}

export function ChannelScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useRouteChannel();
  if (source.data?.id === STORE_CHANNEL_ID) return <Redirect href="/channels/storefront" />;
  return (
    <RecordScreen title={t("common.navigation.channels")} source={source}>
      {(channel) => <ChannelDetails channel={channel} />}
    </RecordScreen>
  );
}
