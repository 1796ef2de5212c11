import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Notice } from "./Notice";
import { Button } from "../ui/Button";

/** Explains a denied camera permission. `alternative` says how to go on without the camera. */
export function CameraPermissionNotice({ alternative }: { alternative: string }): ReactNode {
  const { t } = useTranslation();
  // A web page cannot open the browser's settings.
  if (Platform.OS === "web") {
    return <Notice tone="warning" message={`${t("photos.permission.browser")} ${alternative}`} />;
  }
  return (
    <Notice
      tone="warning"
      message={`${t("photos.permission.phone")} ${alternative}`}
      action={
        <Button
          variant="secondary"
          icon="cog-outline"
          label={t("photos.permission.openSettings")}
          onPress={openSettings}
        />
      }
    />
  );
}
