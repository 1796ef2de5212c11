import { invitationSchema } from "@bielora/core/access/invitation";
import type { Member } from "@bielora/core/access/member";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoleField } from "./RoleField";
import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { FormDialog } from "../../../components/forms/FormDialog";
import { Row } from "../../../components/layout/Row";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { sendInvitation } from "../services/sendInvitation";

const roleSchema = invitationSchema.pick({ role: true });

export function MemberDialog({ member, onClose }: { member: Member; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(roleSchema, member);
  const memberId = member.id;
  const isInvited = member.status === "invited";
  const removalKey = isInvited ? "withdraw" : "remove";

  const resending = useAsyncAction(async () => {
    await sendInvitation(member);
    onClose();
  });

  async function removeMember(): Promise<void> {
    await callOperation("access", "removeMember", { memberId });
    onClose();
  }

  return (
    <FormDialog
      title={member.displayName}
      form={form}
      onSubmit={({ role }) => callOperation("access", "changeRole", { memberId, role })}
      onClose={onClose}
    >
      <RoleField control={form.control} name="role" />
      <Row>
        {isInvited && (
          <Button
            variant="text"
            label={t("access.team.resend")}
            isLoading={resending.isRunning}
            onPress={resending.run}
          />
        )}
        <ConfirmButton
          label={t(`access.team.${removalKey}.action`)}
          title={t(`access.team.${removalKey}.title`, { name: member.displayName })}
          message={t(`access.team.${removalKey}.message`)}
          onConfirm={removeMember}
        />
      </Row>
      <ErrorNotice error={resending.error} />
    </FormDialog>
  );
}
