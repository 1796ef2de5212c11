import {
  type Channel,
  type ChannelKind,
  STORE_CHANNEL_ID,
  WEBSITE_CHANNEL_ID,
} from "@bielora/core/channels/channel";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { LinkItem } from "../../../components/navigation/LinkItem";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { AddChannelButton } from "../components/AddChannelButton";
import { AddWebsiteChannelButton } from "../components/AddWebsiteChannelButton";
import { ApiKeysLink } from "../components/ApiKeysLink";
import { ChannelItem } from "../components/ChannelItem";
import { Chevron } from "../components/Chevron";
import { useChannels } from "../hooks/useChannels";
import { useFailedSyncCount } from "../hooks/useFailedSyncCount";

interface KindSectionProps {
  kind: ChannelKind;
  channels: Channel[];
  children: ReactNode;
}

function KindSection({ kind, channels, children }: KindSectionProps): ReactNode {
  const { t } = useTranslation();
  const kindChannels = channels.filter((channel) => channel.kind === kind && !channel.removedAt);
  return (
    <Section
      title={t(`channels.kinds.${kind}.title`)}
      description={kindChannels.length === 0 ? t(`channels.kinds.${kind}.description`) : undefined}
    >
      {kindChannels.map((channel, index) => (
        <Fragment key={channel.id}>
          {index > 0 && <Divider />}
          <ChannelItem channel={channel} />
        </Fragment>
      ))}
      {children}
    </Section>
  );
}

function FailedSyncsNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useFailedSyncCount().data;
  if (!count) return null;
  return (
    <ListItem
      title={t("channels.failed.count", { count })}
      leading={<IconTile icon="sync-alert" tone="danger" />}
      trailing={<Chevron />}
      onPress={() => router.navigate("/channels/failed")}
    />
  );
}

export function ChannelsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.navigation.channels")}>
      <FailedSyncsNotice />
      <RemoteContent source={useChannels()}>
        {(channels) => (
          <Columns minColumnWidth={360}>
            <>
              <KindSection kind="marketplace" channels={channels}>
                <AddChannelButton kind="marketplace" />
              </KindSection>
              <KindSection kind="store" channels={channels}>
                {!channels.some(({ id }) => id === STORE_CHANNEL_ID) && (
                  <LinkItem
                    href="/channels/storefront"
                    icon="storefront-outline"
                    title={t("channels.list.ownStore")}
                    description={t("channels.list.ownStoreDescription")}
                  />
                )}
                <AddChannelButton kind="store" />
              </KindSection>
            </>
            <>
              <KindSection kind="website" channels={channels}>
                <ApiKeysLink />
                {!channels.some(({ id }) => id === WEBSITE_CHANNEL_ID) && (
                  <AddWebsiteChannelButton />
                )}
              </KindSection>
              <KindSection kind="invoicing" channels={channels}>
                {!channels.some(({ kind, removedAt }) => kind === "invoicing" && !removedAt) && (
                  <AddChannelButton kind="invoicing" />
                )}
              </KindSection>
            </>
          </Columns>
        )}
      </RemoteContent>
    </Screen>
  );
}
