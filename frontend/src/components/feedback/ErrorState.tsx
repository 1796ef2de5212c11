import type { ErrorDetails } from "@bielora/core/common/errors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { translateError } from "../../i18n/i18n";
import { Button } from "../ui/Button";

interface ErrorStateProps {
  error: ErrorDetails;
  onRetry?(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = error.code === "connection-required";
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={isOffline ? "warning" : "danger"}
      title={t("common.loadFailed")}
      description={translateError(error)}
      action={onRetry && <Button variant="secondary" label={t("common.retry")} onPress={onRetry} />}
    />
  );
}
