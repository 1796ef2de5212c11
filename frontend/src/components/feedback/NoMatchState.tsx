import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

export function NoMatchState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t("common.noMatch.title")}
      description={t("common.noMatch.description")}
    />
  );
}
