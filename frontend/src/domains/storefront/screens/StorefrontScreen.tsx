import { CHANNELS, STORE_CHANNEL_ID } from "@bielora/core/channels/channel";
import {
  buildDefaultSettings,
  STOREFRONTS,
  type StorefrontSettings,
} from "@bielora/core/storefront/storefront";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Screen } from "../../../components/layout/Screen";
import { useDocument } from "../../../hooks/useDocument";
import { useSession } from "../../../hooks/useSession";
import { StorefrontForm } from "../components/StorefrontForm";

export function StorefrontScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const channel = useDocument(CHANNELS, STORE_CHANNEL_ID);
  const storefront = useDocument(STOREFRONTS, STORE_CHANNEL_ID);
  // The screen stays open after a save, with a fresh form, so that the store can be opened from it.
  const [saves, setSaves] = useState<StorefrontSettings[]>([]);

  const pendingSource = [channel, storefront].find((source) => source.data === undefined);
  if (pendingSource) {
    return (
      <Screen title={t("storefront.title")} width="form">
        <RemoteContent<unknown> source={pendingSource}>{() => null}</RemoteContent>
      </Screen>
    );
  }
  const storedSettings = { ...buildDefaultSettings(company), ...channel.data, ...storefront.data };
  return (
    <StorefrontForm
      key={saves.length}
      settings={saves.at(-1) ?? storedSettings}
      onSaved={(settings) => setSaves([...saves, settings])}
    />
  );
}
