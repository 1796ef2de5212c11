import type { ChannelKind } from "@bielora/core/channels/channel";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ProviderList } from "./ProviderList";
import { Dialog } from "../../../components/feedback/Dialog";
import { Button } from "../../../components/ui/Button";
import { callOperation } from "../../../services/callOperation";

export function AddChannelButton({ kind }: { kind: Exclude<ChannelKind, "website"> }): ReactNode {
  const { t } = useTranslation();
  // Set while the dialog is open. A retry reuses the id, so it cannot create a second channel.
  const [newChannelId, setNewChannelId] = useState<string | null>(null);
  const label = t(`channels.kinds.${kind}.add`);

  async function createChannel(channelId: string, providerId: string): Promise<void> {
    await callOperation("channels", "createChannel", { channelId, providerId });
    setNewChannelId(null);
    router.navigate(`/channels/${channelId}/connection`);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={label}
        onPress={() => setNewChannelId(randomUUID())}
      />
      {newChannelId !== null && (
        <Dialog title={label} onClose={() => setNewChannelId(null)}>
          <ProviderList
            kind={kind}
            onSelect={(providerId) => createChannel(newChannelId, providerId)}
          />
        </Dialog>
      )}
    </>
  );
}
