import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSessionStore } from "../../store/session";
import { StandaloneScreen } from "../layout/StandaloneScreen";
import { Button } from "../ui/Button";

/** The router ignores a navigation to a route whose guard in `RootNavigator` is false. */
const START_PATH_BY_STATUS = {
  loading: "/",
  active: "/",
  signedOut: "/sign-in",
  noCompany: "/setup",
  unreachable: "/unreachable",
} as const;

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const startPath = useSessionStore((session) => START_PATH_BY_STATUS[session.status]);
  return (
    <StandaloneScreen title={t("common.pageNotFound")}>
      <Button label={t("common.goHome")} onPress={() => router.replace(startPath)} />
    </StandaloneScreen>
  );
}
