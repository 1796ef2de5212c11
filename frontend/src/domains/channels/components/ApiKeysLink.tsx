import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkItem } from "../../../components/navigation/LinkItem";

export function ApiKeysLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkItem
      href="/settings/api-keys"
      icon="key-outline"
      title={t("company.settings.apiKeys.title")}
      description={t("company.settings.apiKeys.description")}
    />
  );
}
