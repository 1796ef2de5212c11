import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

/** With `isSearching` false, only a filter empties the list, so there are no words to change. */
export function NoMatchState({ isSearching = true }: { isSearching?: boolean }): ReactNode {
  const { t } = useTranslation();
  const textKey = isSearching ? "noMatch" : "emptyFilter";
  return (
    <EmptyState
      icon={isSearching ? "magnify" : "inbox-outline"}
      tone="neutral"
      title={t(`common.${textKey}.title`)}
      description={t(`common.${textKey}.description`)}
    />
  );
}
