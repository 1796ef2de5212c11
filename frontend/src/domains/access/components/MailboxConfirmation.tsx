import type { CodeRequest } from "@bielora/core/access/contract";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeVerificationForm } from "./CodeVerificationForm";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useLanguage } from "../../../hooks/useLanguage";
import { callOperation } from "../../../services/callOperation";

interface MailboxConfirmationProps {
  email: string;
  onConfirmed(): void;
}

/** Lets a signed-in user prove the mailbox that an invitation was sent to. */
export function MailboxConfirmation({ email, onConfirmed }: MailboxConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const request: CodeRequest = { email, transport: "mail", language: useLanguage() };
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sending = useAsyncAction(async () => {
    await callOperation("access", "requestSignInCode", request);
    setIsCodeSent(true);
  });

  if (isCodeSent) return <CodeVerificationForm request={request} onVerified={onConfirmed} />;
  return (
    <>
      <AppText color="secondaryText">{t("access.invitation.confirmMailbox", { email })}</AppText>
      <ErrorNotice error={sending.error} />
      <Button
        label={t("access.code.sendMail")}
        isLoading={sending.isRunning}
        onPress={sending.run}
      />
    </>
  );
}
