import { codeFormSchema, phoneFormSchema } from "@bielora/core/access/credentials";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeField } from "./CodeField";
import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { FormDialog } from "../../../components/forms/FormDialog";
import { TextField } from "../../../components/forms/TextField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormSubmission } from "../../../hooks/useFormSubmission";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";

function PhoneCodeDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(codeFormSchema, { code: "" });
  return (
    <FormDialog
      title={t("access.phone.confirmTitle")}
      form={form}
      submitLabel={t("access.code.submit")}
      onSubmit={(input) => callOperation("access", "confirmPhone", input)}
      onClose={onClose}
    >
      <CodeField control={form.control} />
    </FormDialog>
  );
}

function PhoneForm(): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(phoneFormSchema, { phone: "" });
  const [isCodeSent, setIsCodeSent] = useState(false);
  const submission = useFormSubmission(form, async (input) => {
    await callOperation("access", "requestPhoneCode", input);
    setIsCodeSent(true);
  });
  return (
    <>
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        autoComplete="tel"
        label={t("access.phone.number")}
      />
      <ErrorNotice error={submission.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("access.code.sendSms")}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      </ButtonRow>
      {isCodeSent && <PhoneCodeDialog onClose={() => setIsCodeSent(false)} />}
    </>
  );
}

export function PhoneSection(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useSession().member;
  return (
    <Section title={t("access.phone.title")} description={t("access.phone.description")}>
      {phone ? (
        <ListItem
          variant="plain"
          title={phone}
          actions={
            <ConfirmButton
              label={t("common.remove")}
              title={t("access.phone.removeTitle")}
              message={t("access.phone.removeMessage")}
              onConfirm={() => callOperation("access", "removePhone", {})}
            />
          }
        />
      ) : (
        <PhoneForm />
      )}
    </Section>
  );
}
