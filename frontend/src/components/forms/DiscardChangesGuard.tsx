import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ConfirmDialog } from "../feedback/ConfirmDialog";

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedNavigation, setBlockedNavigation] = useState<{ resume(): void } | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedNavigation({ resume: () => navigation.dispatch(data.action) }),
  );

  // The browser's back button resets the root state, which `usePreventRemove` does not intercept.
  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges || !isFocused) return;
    function blockTraversal(event: NavigateEvent): void {
      if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      const { key } = event.destination;
      setBlockedNavigation({ resume: () => window.navigation.traverseTo(key) });
    }
    // Older browsers lack the Navigation API.
    window.navigation?.addEventListener("navigate", blockTraversal);
    return () => window.navigation?.removeEventListener("navigate", blockTraversal);
  }, [hasUnsavedChanges, isFocused]);

  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);

  if (!blockedNavigation) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={blockedNavigation.resume}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
