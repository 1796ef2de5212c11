import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { Skeleton } from "../../../components/feedback/Skeleton";
import { Screen } from "../../../components/layout/Screen";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { translateError } from "../../../i18n/i18n";
import { callOperation } from "../../../services/callOperation";

/** Completes an OAuth attempt. The route has no `code` if the user denied access. */
export function AuthorizationReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const { state = "", code = "" } = useLocalSearchParams<{ state?: string; code?: string }>();
  const completion = useAsyncAction(async () => {
    const result = await callOperation("channels", "completeAuthorization", { state, code });
    router.dismissTo(`/channels/${result.connectionId}/connection`);
  });
  const completeAuthorization = useEffectEvent(completion.run);
  useEffect(() => {
    if (code) void completeAuthorization();
  }, [code]);

  return (
    <Screen title={t("channels.connection.title")} width="form">
      {code && !completion.error ? (
        <Skeleton rowCount={2} />
      ) : (
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t("channels.connection.notAuthorized")}
          description={
            completion.error ? translateError(completion.error) : t("channels.connection.denied")
          }
          action={
            <Button
              label={t("channels.connection.backToChannels")}
              onPress={() => router.dismissTo("/channels")}
            />
          }
        />
      )}
    </Screen>
  );
}
