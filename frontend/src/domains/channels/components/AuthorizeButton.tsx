import type { ConnectionSummary } from "@bielora/core/channels/connectionForm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { authorizeConnection } from "../services/authorizeConnection";

export function AuthorizeButton({ connection }: { connection: ConnectionSummary }): ReactNode {
  const { t } = useTranslation();
  const authorization = useAsyncAction(() => authorizeConnection(connection.id));
  return (
    <>
      <ErrorNotice error={authorization.error} />
      <ButtonRow>
        <Button
          variant={connection.isAuthorized ? "secondary" : "primary"}
          icon="open-in-new"
          label={
            connection.isAuthorized
              ? t("channels.connection.signInAgain")
              : t("channels.connection.signIn", { provider: connection.provider.name })
          }
          isLoading={authorization.isRunning}
          onPress={authorization.run}
        />
      </ButtonRow>
    </>
  );
}
