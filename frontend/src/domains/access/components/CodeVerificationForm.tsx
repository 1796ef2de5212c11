import type { CodeRequest } from "@bielora/core/access/contract";
import { CODE_LIFETIME_MINUTES, codeFormSchema } from "@bielora/core/access/credentials";
import { signInWithCustomToken } from "firebase/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CodeField } from "./CodeField";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormSubmission } from "../../../hooks/useFormSubmission";
import { useZodForm } from "../../../hooks/useZodForm";
import { i18n } from "../../../i18n/i18n";
import { callOperation } from "../../../services/callOperation";
import { getServices } from "../../../services/services";
import { refreshSession } from "../../../store/sessionSync";
import { showToast } from "../../../store/toast";
import { waitForSessionChange } from "../services/waitForSessionChange";

/** Signs in with the code that `request` sent. */
export function CodeVerificationForm({
  request,
  onVerified,
}: {
  request: CodeRequest;
  onVerified?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(codeFormSchema, { code: "" });

  const verification = useFormSubmission(form, async ({ code }) => {
    const { auth } = getServices();
    const previousUserId = auth.currentUser?.uid;
    const result = await callOperation("access", "verifySignInCode", {
      email: request.email,
      code,
    });
    const { user } = await signInWithCustomToken(auth, result.customToken);
    // The auth state listener fires only when the user id changes.
    if (user.uid === previousUserId) await refreshSession();
    await waitForSessionChange("signedOut");
    if (result.wereCredentialsReset) showToast(i18n.t("access.code.credentialsReset"));
    onVerified?.();
  });

  const resending = useAsyncAction(async () => {
    verification.clearError();
    await callOperation("access", "requestSignInCode", request);
    showToast(t("access.code.resent"));
  });

  return (
    <>
      <Notice
        message={t(`access.code.sent.${request.transport}`, {
          email: request.email,
          minutes: CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeField control={form.control} onSubmitEditing={verification.run} />
      <ErrorNotice error={verification.error ?? resending.error} />
      <Button
        label={t("access.code.submit")}
        isLoading={verification.isRunning}
        onPress={verification.run}
      />
      <Button
        variant="text"
        label={t("access.code.resend")}
        isLoading={resending.isRunning}
        onPress={resending.run}
      />
    </>
  );
}
