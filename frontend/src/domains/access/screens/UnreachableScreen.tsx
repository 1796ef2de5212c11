import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "../../../components/feedback/ErrorState";
import { StandaloneScreen } from "../../../components/layout/StandaloneScreen";
import { Button } from "../../../components/ui/Button";
import { useSessionStore } from "../../../store/session";
import { refreshSession, signOut } from "../../../store/sessionSync";

/** Shown when a signed-in user's company cannot be opened on this device. */
export function UnreachableScreen(): ReactNode {
  const { t } = useTranslation();
  const errorCode = useSessionStore((session) =>
    session.status === "unreachable" && session.isAppOutdated
      ? "app-outdated"
      : "connection-required",
  );
  return (
    <StandaloneScreen title="Bielora">
      <ErrorState error={{ code: errorCode, params: {} }} onRetry={refreshSession} />
      <Button variant="text" label={t("access.signOut")} onPress={signOut} />
    </StandaloneScreen>
  );
}
