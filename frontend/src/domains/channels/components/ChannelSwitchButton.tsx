import { lacksRequiredCategories } from "@bielora/core/channels/categoryMap";
import { type Channel, hasListings } from "@bielora/core/channels/channel";
import type { ConnectionSummary } from "@bielora/core/channels/connectionForm";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChannelTermsSummary } from "./ChannelTermsSummary";
import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { Notice } from "../../../components/feedback/Notice";
import { SwitchRow } from "../../../components/forms/SwitchField";
import { Button } from "../../../components/ui/Button";
import { callOperation } from "../../../services/callOperation";

interface SwitchDialogProps {
  channel: Channel;
  onClose(): void;
}

const MESSAGE_KEY_BY_KIND = {
  marketplace: "listings",
  store: "listings",
  website: "website",
  invoicing: "invoicing",
} as const;

function EnableDialog({ channel, onClose }: SwitchDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t("channels.enable.title", { channel: channel.name })}
      message={t(`channels.enable.${MESSAGE_KEY_BY_KIND[channel.kind]}`)}
      confirmLabel={t("channels.enable.action")}
      onConfirm={() => callOperation("channels", "enableChannel", { channelId: channel.id })}
      onClose={onClose}
    >
      {channel.kind !== "invoicing" && <ChannelTermsSummary channel={channel} />}
    </ConfirmDialog>
  );
}

function DisableDialog({ channel, onClose }: SwitchDialogProps): ReactNode {
  const { t } = useTranslation();
  const [withdrawsListings, setWithdrawsListings] = useState(hasListings(channel));
  return (
    <ConfirmDialog
      title={t("channels.disable.title", { channel: channel.name })}
      message={t(`channels.disable.${MESSAGE_KEY_BY_KIND[channel.kind]}`)}
      confirmLabel={t("channels.disable.action")}
      onConfirm={() =>
        callOperation("channels", "disableChannel", { channelId: channel.id, withdrawsListings })
      }
      onClose={onClose}
    >
      {hasListings(channel) && (
        <>
          <SwitchRow
            label={t("channels.disable.withdraw")}
            value={withdrawsListings}
            onChange={setWithdrawsListings}
          />
          {!withdrawsListings && (
            <Notice tone="warning" message={t("channels.disable.keepWarning")} />
          )}
        </>
      )}
    </ConfirmDialog>
  );
}

interface ChannelSwitchButtonProps {
  channel: Channel;
  connection: ConnectionSummary | null | undefined;
}

/** The channel's next step: connect it, map its categories, switch it on, or switch it off. */
export function ChannelSwitchButton({ channel, connection }: ChannelSwitchButtonProps): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<"enable" | "disable" | null>(null);
  if (channel.providerId !== null && !channel.isConnected) {
    return (
      <Button
        label={t("channels.connection.connect")}
        onPress={() => router.navigate(`/channels/${channel.id}/connection`)}
      />
    );
  }
  const needsCategories =
    connection && lacksRequiredCategories(connection.categories, connection.provider.requirements);
  if (needsCategories && !channel.enabled) {
    return (
      <Button
        label={t("channels.categories.choose")}
        onPress={() => router.navigate(`/channels/${channel.id}/categories`)}
      />
    );
  }
  const action = channel.enabled ? "disable" : "enable";
  const dialogProps = { channel, onClose: () => setOpenDialog(null) };
  return (
    <>
      <Button
        variant={channel.enabled ? "secondary" : "primary"}
        icon="power"
        label={t(`channels.${action}.action`)}
        onPress={() => setOpenDialog(action)}
      />
      {openDialog === "enable" && <EnableDialog {...dialogProps} />}
      {openDialog === "disable" && <DisableDialog {...dialogProps} />}
    </>
  );
}
