import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { StandaloneScreen } from "../../../components/layout/StandaloneScreen";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSessionStore } from "../../../store/session";
import { refreshSession, signOut } from "../../../store/sessionSync";

/** Shown when a signed-in user's company cannot be opened on this device. */
export function UnreachableScreen(): ReactNode {
  const { t } = useTranslation();
  const isAppOutdated = useSessionStore(
    (session) => session.status === "unreachable" && session.isAppOutdated,
  );
  const retry = useAsyncAction(refreshSession);
  const signOutButton = <Button variant="text" label={t("access.signOut")} onPress={signOut} />;

  if (isAppOutdated) {
    return (
      <StandaloneScreen title={t("access.updateApp")} subtitle={t("access.appOutdated")}>
        {Platform.OS === "web" && (
          <Button label={t("common.reload")} onPress={() => window.location.reload()} />
        )}
        {signOutButton}
      </StandaloneScreen>
    );
  }
  return (
    <StandaloneScreen
      title={t("access.noConnection")}
      subtitle={t("common.errors.connection-required")}
    >
      <Button label={t("common.retry")} isLoading={retry.isRunning} onPress={retry.run} />
      {signOutButton}
    </StandaloneScreen>
  );
}
