import { WEBSITE_CHANNEL_ID } from "@bielora/core/channels/channel";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { callOperation } from "../../../services/callOperation";

export function AddWebsiteChannelButton(): ReactNode {
  const { t } = useTranslation();
  const creation = useAsyncAction(async () => {
    const name = t("channels.kinds.website.name");
    await callOperation("channels", "createWebsiteChannel", { name });
    router.navigate(`/channels/${WEBSITE_CHANNEL_ID}/settings`);
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="tune-variant"
        label={t("channels.kinds.website.add")}
        isLoading={creation.isRunning}
        onPress={creation.run}
      />
      <ErrorNotice error={creation.error} />
    </>
  );
}
