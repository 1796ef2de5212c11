import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { callOperation } from "../../../services/callOperation";
import { signOut } from "../../../store/sessionSync";

async function deleteAccount(): Promise<void> {
  await callOperation("access", "deleteAccount", {});
  await signOut();
}

export function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t("access.deleteAccount.action")}
      title={t("access.deleteAccount.title")}
      message={t("access.deleteAccount.message")}
      onConfirm={deleteAccount}
    />
  );
}
