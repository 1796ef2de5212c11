import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAccountButton } from "./DeleteAccountButton";
import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useLanguage } from "../../../hooks/useLanguage";
import { usePermission, useSession } from "../../../hooks/useSession";
import { callOperation } from "../../../services/callOperation";
import { refreshSession } from "../../../store/sessionSync";
import { showToast } from "../../../store/toast";
import { SignOutButton } from "../../offline/components/SignOutButton";
import { requestPasswordReset } from "../services/passwordReset";

async function closeCompany(): Promise<void> {
  await callOperation("access", "closeCompany", {});
  await refreshSession();
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { member, company } = useSession();
  const canCloseCompany = usePermission("company.manage");
  const passwordReset = useAsyncAction(async () => {
    await requestPasswordReset(member.email, language);
    showToast(t("access.profile.passwordLinkSent", { email: member.email }));
  });
  return (
    <Section title={t("access.profile.account")}>
      <ErrorNotice error={passwordReset.error} />
      <Columns>
        <Button
          variant="secondary"
          icon="lock-reset"
          label={t("access.profile.setPassword")}
          isLoading={passwordReset.isRunning}
          onPress={passwordReset.run}
        />
        <SignOutButton />
      </Columns>
      <ButtonRow>
        {canCloseCompany && (
          <ConfirmButton
            label={t("access.closeCompany.action")}
            title={t("access.closeCompany.title", { name: company.name })}
            message={t("access.closeCompany.message")}
            onConfirm={closeCompany}
          />
        )}
        <DeleteAccountButton />
      </ButtonRow>
    </Section>
  );
}
