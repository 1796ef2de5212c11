import { signUpSchema } from "@bielora/core/access/credentials";
import { createUserWithEmailAndPassword, updateProfile } from "firebase/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AccountEmailField, type SharedEmailProps } from "./AccountEmailField";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { PasswordField } from "../../../components/forms/PasswordField";
import { TextField } from "../../../components/forms/TextField";
import { Button } from "../../../components/ui/Button";
import { useFormSubmission } from "../../../hooks/useFormSubmission";
import { useZodForm } from "../../../hooks/useZodForm";
import { getServices } from "../../../services/services";

export function SignUpForm({ initialEmail, onEmailChange }: SharedEmailProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(signUpSchema, { displayName: "", email: initialEmail, password: "" });
  const { control } = form;
  const submission = useFormSubmission(form, async ({ displayName, email, password }) => {
    const { user } = await createUserWithEmailAndPassword(getServices().auth, email, password);
    await updateProfile(user, { displayName });
  });
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t("access.yourName")}
        autoComplete="name"
      />
      <AccountEmailField control={control} name="email" onChangeText={onEmailChange} />
      <PasswordField
        control={control}
        name="password"
        label={t("access.password")}
        hint={t("access.signUp.passwordHint")}
        autoComplete="new-password"
        onSubmitEditing={submission.run}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t("access.signUp.submit")}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
}
