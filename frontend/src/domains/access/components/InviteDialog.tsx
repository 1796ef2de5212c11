import { type Invitation, invitationSchema } from "@bielora/core/access/invitation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoleField } from "./RoleField";
import { FormDialog } from "../../../components/forms/FormDialog";
import { SelectField } from "../../../components/forms/SelectField";
import { TextField } from "../../../components/forms/TextField";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useZodForm } from "../../../hooks/useZodForm";
import { useLanguageOptions } from "../hooks/useLanguageOptions";
import { sendInvitation } from "../services/sendInvitation";

const DEFAULT_INVITATION: Invitation = { email: "", role: "operator", language: null };

export function InviteDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const languageOptions = useLanguageOptions();
  const form = useZodForm(invitationSchema, DEFAULT_INVITATION);
  return (
    <FormDialog
      title={t("access.team.invite")}
      form={form}
      submitLabel={t("access.team.sendInvitation")}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        autoFocus={isWide}
        kind="email"
        label={t("common.fields.email")}
      />
      <RoleField control={form.control} name="role" />
      <SelectField
        control={form.control}
        name="language"
        label={t("access.language")}
        options={languageOptions}
      />
    </FormDialog>
  );
}
