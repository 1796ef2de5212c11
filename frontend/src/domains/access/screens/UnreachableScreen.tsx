import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "../../../components/feedback/ErrorState";
import { StandaloneScreen } from "../../../components/layout/StandaloneScreen";
import { Button } from "../../../components/ui/Button";
import { refreshSession, signOut } from "../../../store/sessionSync";

/** Shown when a device has not loaded the company yet and cannot reach the server. */
export function UnreachableScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StandaloneScreen title="Bielora">
      <ErrorState error={{ code: "connection-required", params: {} }} onRetry={refreshSession} />
      <Button variant="text" label={t("access.signOut")} onPress={signOut} />
    </StandaloneScreen>
  );
}
