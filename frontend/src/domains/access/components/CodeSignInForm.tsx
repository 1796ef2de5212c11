import type { CodeRequest } from "@bielora/core/access/contract";
import { emailFormSchema } from "@bielora/core/access/credentials";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountEmailField, type SharedEmailProps } from "./AccountEmailField";
import { CodeVerificationForm } from "./CodeVerificationForm";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useLanguage } from "../../../hooks/useLanguage";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { useIsSmsAvailable } from "../hooks/useIsSmsAvailable";

export function CodeSignInForm({ initialEmail, onEmailChange }: SharedEmailProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSmsAvailable = useIsSmsAvailable();
  const form = useZodForm(emailFormSchema, { email: initialEmail });
  const [sentRequest, setSentRequest] = useState<CodeRequest | null>(null);

  const sending = useAsyncAction((transport: CodeRequest["transport"]) =>
    form.handleSubmit(async ({ email }) => {
      const request = { email, transport, language };
      await callOperation("access", "requestSignInCode", request);
      setSentRequest(request);
    })(),
  );

  if (sentRequest) {
    return (
      <>
        <CodeVerificationForm request={sentRequest} />
        <Button
          variant="text"
          label={t("access.code.otherAddress")}
          onPress={() => setSentRequest(null)}
        />
      </>
    );
  }
  return (
    <>
      <AccountEmailField
        control={form.control}
        name="email"
        onChangeText={onEmailChange}
        onSubmitEditing={() => sending.run("mail")}
      />
      <ErrorNotice error={sending.error} />
      <Button
        label={t("access.code.sendMail")}
        isLoading={sending.isRunning}
        onPress={() => sending.run("mail")}
      />
      {isSmsAvailable && (
        <Button
          variant="secondary"
          label={t("access.code.sendSms")}
          isDisabled={sending.isRunning}
          onPress={() => sending.run("sms")}
        />
      )}
    </>
  );
}
