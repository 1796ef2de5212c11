import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { getCommandReads } from "@bielora/core/offline/runCommand";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardCommandsDialog } from "./DiscardCommandsDialog";
import { Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { translateError } from "../../../i18n/i18n";
import { retryCommand } from "../../../store/offline";
import { getReopenHref } from "../hooks/useReopenedCommand";

interface RejectedCommandActionsProps {
  command: QueuedCommand;
  href: string;
  canReopen: boolean;
}

export function RejectedCommandActions({
  command,
  href,
  canReopen,
}: RejectedCommandActionsProps): ReactNode {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retry = useAsyncAction(() => retryCommand(command));
  // A form's values must be reviewed against the current record instead of being sent blindly.
  const canRetry =
    canReopen && getCommandReads(command).every((read) => read.expectedVersion === undefined);
  return (
    <>
      {retry.error && (
        <Notice
          tone="warning"
          message={t("offline.retryFailed", { reason: translateError(retry.error) })}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          isDestructive
          label={t("common.discard.confirm")}
          onPress={() => setIsDiscarding(true)}
        />
        {canRetry && <Button variant="secondary" label={t("common.retry")} onPress={retry.run} />}
        {canReopen && (
          <Button
            label={t("offline.reopen")}
            onPress={() => router.navigate(getReopenHref(href, command.id))}
          />
        )}
      </ButtonRow>
      {isDiscarding && (
        <DiscardCommandsDialog commandIds={[command.id]} onClose={() => setIsDiscarding(false)} />
      )}
    </>
  );
}
