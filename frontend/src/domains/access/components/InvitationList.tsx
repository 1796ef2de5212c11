import type { InvitationSummary } from "@bielora/core/access/invitation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { callOperation } from "../../../services/callOperation";
import { refreshSession } from "../../../store/sessionSync";

export function InvitationList({ invitations }: { invitations: InvitationSummary[] }): ReactNode {
  const { t } = useTranslation();
  const acceptance = useAsyncAction(async (companyId: string) => {
    await callOperation("access", "acceptInvitation", { companyId });
    await refreshSession();
  });
  return (
    <>
      {invitations.map(({ companyId, companyName, role }) => (
        <ListItem
          key={companyId}
          variant="plain"
          title={companyName}
          description={t(`access.roles.${role}`)}
          actions={
            <Button
              label={t("access.invitation.join")}
              isLoading={acceptance.isRunning}
              onPress={() => acceptance.run(companyId)}
            />
          }
        />
      ))}
      <ErrorNotice error={acceptance.error} />
    </>
  );
}
