import { profileSchema } from "@bielora/core/access/member";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormDialog } from "../../../components/forms/FormDialog";
import { TextField } from "../../../components/forms/TextField";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { saveProfile } from "../services/saveProfile";

const nameSchema = profileSchema.pick({ displayName: true });

export function NameDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const form = useZodForm(nameSchema, useSession().member);
  return (
    <FormDialog
      title={t("access.profile.editName")}
      form={form}
      onSubmit={saveProfile}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        autoFocus={isWide}
        label={t("access.yourName")}
        autoComplete="name"
      />
    </FormDialog>
  );
}
