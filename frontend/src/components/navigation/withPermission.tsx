import type { Permission } from "@bielora/core/access/permissions";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/useSession";
import { EmptyState } from "../feedback/EmptyState";
import { Screen } from "../layout/Screen";

/** Guards a route, deep links included: the screen mounts only for roles that hold `permission`. */
export function withPermission(
  permission: Permission,
  GuardedScreen: ComponentType,
): ComponentType {
  return function GuardedRoute(): ReactNode {
    const { t } = useTranslation();
    if (usePermission(permission)) return <GuardedScreen />;
    return (
      <Screen title={t("common.noAccess.title")}>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t("common.noAccess.message")}
          description={t("common.noAccess.description")}
        />
      </Screen>
    );
  };
}
