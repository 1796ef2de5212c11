import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StandaloneScreen } from "../layout/StandaloneScreen";
import { Button } from "../ui/Button";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StandaloneScreen title={t("common.pageNotFound")}>
      <Button label={t("common.goHome")} onPress={() => router.replace("/")} />
    </StandaloneScreen>
  );
}
