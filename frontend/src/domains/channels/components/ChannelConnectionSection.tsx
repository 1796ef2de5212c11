import { lacksRequiredCategories } from "@bielora/core/channels/categoryMap";
import { type Channel, hasListings } from "@bielora/core/channels/channel";
import type { ConnectionSummary } from "@bielora/core/channels/connectionForm";
import { SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { Notice } from "../../../components/feedback/Notice";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Section } from "../../../components/layout/Section";
import { LinkItem } from "../../../components/navigation/LinkItem";
import { Badge } from "../../../components/ui/Badge";
import { Button } from "../../../components/ui/Button";
import { useQueryCount } from "../../../hooks/useQueryCount";
import type { RemoteData } from "../../../hooks/useSubscription";
import { callOperation } from "../../../services/callOperation";

function ConnectionLinks({ connection }: { connection: ConnectionSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, provider, isConnected, categories } = connection;
  const categoryCount = Object.keys(categories).length;
  const hasCategories = isConnected && provider.kind !== "invoicing";
  return (
    <>
      <LinkItem
        href={`/channels/${id}/connection`}
        icon="link-variant"
        title={t("channels.connection.title")}
        description={provider.name}
      />
      {hasCategories && (
        <LinkItem
          href={`/channels/${id}/categories`}
          icon="shape-outline"
          title={t("channels.categories.title")}
          description={t("channels.categories.count", { count: categoryCount })}
        />
      )}
      {hasCategories && lacksRequiredCategories(categories, provider.requirements) && (
        <Notice tone="warning" message={t("channels.errors.channel-categories-required")} />
      )}
    </>
  );
}

function RemainingListingsNotice({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useQueryCount({
    collection: SYNC_JOBS,
    where: [
      ["channelId", "==", channelId],
      ["isListed", "==", true],
    ],
  }).data;
  if (!count) return null;
  return <Notice tone="warning" message={t("channels.remove.remainingListings", { count })} />;
}

interface ChannelConnectionSectionProps {
  channel: Channel;
  source: RemoteData<ConnectionSummary | null>;
}

export function ChannelConnectionSection({
  channel,
  source,
}: ChannelConnectionSectionProps): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<"resend" | "remove" | null>(null);
  const input = { channelId: channel.id };

  async function removeChannel(): Promise<void> {
    await callOperation("channels", "removeChannel", input);
    router.dismissTo("/channels");
  }

  return (
    <Section
      title={t("channels.detail.connection")}
      action={
        source.data?.provider.isBeta && (
          <Badge tone="warning" label={t("channels.providers.beta")} />
        )
      }
    >
      <RemoteContent source={source} skeletonRowCount={1}>
        {(connection) => <ConnectionLinks connection={connection} />}
      </RemoteContent>
      <ButtonRow>
        {channel.enabled && hasListings(channel) && (
          <Button
            variant="secondary"
            icon="sync"
            label={t("channels.resend.title")}
            onPress={() => setOpenDialog("resend")}
          />
        )}
        {!channel.enabled && (
          <Button
            isDestructive
            variant="secondary"
            label={t("channels.remove.title")}
            onPress={() => setOpenDialog("remove")}
          />
        )}
      </ButtonRow>
      {openDialog === "resend" && (
        <ConfirmDialog
          title={t("channels.resend.title")}
          message={t("channels.resend.message")}
          confirmLabel={t("channels.resend.confirm")}
          onConfirm={() => callOperation("channels", "resendStock", input)}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === "remove" && (
        <ConfirmDialog
          isDestructive
          title={t("channels.remove.title")}
          message={t("channels.remove.message")}
          confirmLabel={t("common.remove")}
          onConfirm={removeChannel}
          onClose={() => setOpenDialog(null)}
        >
          <RemainingListingsNotice channelId={channel.id} />
        </ConfirmDialog>
      )}
    </Section>
  );
}
