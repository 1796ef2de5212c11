import { emailFormSchema } from "@bielora/core/access/credentials";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountEmailField, type SharedEmailProps } from "./AccountEmailField";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useFormSubmission } from "../../../hooks/useFormSubmission";
import { useLanguage } from "../../../hooks/useLanguage";
import { useZodForm } from "../../../hooks/useZodForm";
import { requestPasswordReset } from "../services/passwordReset";

export function PasswordResetForm({ initialEmail, onEmailChange }: SharedEmailProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useZodForm(emailFormSchema, { email: initialEmail });
  const [recipient, setRecipient] = useState<string | null>(null);
  const submission = useFormSubmission(form, async ({ email }) => {
    await requestPasswordReset(email, language);
    setRecipient(email);
  });
  return (
    <>
      <AccountEmailField
        control={form.control}
        name="email"
        onChangeText={onEmailChange}
        onSubmitEditing={submission.run}
      />
      {recipient !== null && (
        <Notice tone="success" message={t("access.reset.sent", { email: recipient })} />
      )}
      <ErrorNotice error={submission.error} />
      <Button
        label={t("access.reset.submit")}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
}
