import { useNavigationState, usePreventRemoveContext } from "expo-router/react-navigation";
import type { ReactNode } from "react";

const MOUNTED_RECENT_SCREEN_COUNT = 5;

interface StackScreenLayoutProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * The stack holds the whole history that Back walks through. Older screens are unmounted until Back
 * nears them, so that their listeners do not accumulate. The tabs at index 0 and any screen with
 * unsaved changes stay mounted.
 */
export function StackScreenLayout({ routeKey, children }: StackScreenLayoutProps): ReactNode {
  const hasUnsavedChanges = usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove;
  const exceedsMountLimit = useNavigationState(({ routes }) =>
    routes.slice(1, -MOUNTED_RECENT_SCREEN_COUNT).some((route) => route.key === routeKey),
  );
  return exceedsMountLimit && !hasUnsavedChanges ? null : children;
}
