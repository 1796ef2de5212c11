import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { signOut } from "../../../store/sessionSync";
import { useCommandCount } from "../hooks/useCommandCount";

/** Asks first when edits are unsent, or when signing in again would not be possible. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsentCount = useCommandCount("pending") + useCommandCount("rejected");
  const [isConfirming, setIsConfirming] = useState(false);
  const needsConfirmation = unsentCount > 0 || !isOnline;
  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t("offline.signOut.action")}
        onPress={needsConfirmation ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("offline.signOut.title")}
          message={isOnline ? undefined : t("offline.signOut.offline")}
          confirmLabel={t("offline.signOut.action")}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Notice tone="warning" message={t("offline.signOut.unsent", { count: unsentCount })} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
