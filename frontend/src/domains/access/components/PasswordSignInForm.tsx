import { signInSchema } from "@bielora/core/access/credentials";
import { signInWithEmailAndPassword } from "firebase/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AccountEmailField, type SharedEmailProps } from "./AccountEmailField";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { PasswordField } from "../../../components/forms/PasswordField";
import { Button } from "../../../components/ui/Button";
import { useFormSubmission } from "../../../hooks/useFormSubmission";
import { useZodForm } from "../../../hooks/useZodForm";
import { getServices } from "../../../services/services";
import { waitForSessionChange } from "../services/waitForSessionChange";

export function PasswordSignInForm({ initialEmail, onEmailChange }: SharedEmailProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(signInSchema, { email: initialEmail, password: "" });
  const submission = useFormSubmission(form, async ({ email, password }) => {
    await signInWithEmailAndPassword(getServices().auth, email, password);
    await waitForSessionChange("signedOut");
  });
  return (
    <>
      <AccountEmailField
        control={form.control}
        name="email"
        onChangeText={onEmailChange}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("access.password")}
        autoComplete="current-password"
        onSubmitEditing={submission.run}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t("access.signIn.submit")}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
}
