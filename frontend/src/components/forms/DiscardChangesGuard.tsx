import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { useBrowserBackHandler } from "../../hooks/useBrowserBackHandler";

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedNavigation, setBlockedNavigation] = useState<{ resume(): void } | null>(null);
  const isDiscardConfirmedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const resume = (): void => navigation.dispatch(data.action);
    if (isDiscardConfirmedRef.current) resume();
    else setBlockedNavigation({ resume });
  });

  // `usePreventRemove` intercepts the browser's back button only on a return to the first page loaded.
  useBrowserBackHandler(hasUnsavedChanges && isFocused, (resumeNavigation) =>
    setBlockedNavigation({
      resume() {
        isDiscardConfirmedRef.current = true;
        resumeNavigation();
      },
    }),
  );

  // The forward button leaves this screen mounted, with its changes.
  useEffect(() => {
    if (isFocused) isDiscardConfirmedRef.current = false;
  }, [isFocused]);

  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);

  if (!blockedNavigation) return null;
  return (
    <DiscardChangesDialog
      onDiscard={blockedNavigation.resume}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
