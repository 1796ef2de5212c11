import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

interface NoMatchStateProps {
  /** False when only a filter empties the list, so that there are no words to change. */
  isSearching?: boolean;
  action?: ReactNode;
}

export function NoMatchState({ isSearching = true, action }: NoMatchStateProps): ReactNode {
  const { t } = useTranslation();
  const textKey = isSearching ? "noMatch" : "emptyFilter";
  return (
    <EmptyState
      icon={isSearching ? "magnify" : "inbox-outline"}
      tone="neutral"
      title={t(`common.${textKey}.title`)}
      description={t(`common.${textKey}.description`)}
      action={action}
    />
  );
}
