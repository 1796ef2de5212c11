import { useEffect } from "react";
import { Platform } from "react-native";

const APP_NAME = "Bielora";

/** Names the browser's tab and history entry after the screen, while `isFocused` is true. */
export function useDocumentTitle(title: string, isFocused = true): void {
  useEffect(() => {
    if (Platform.OS !== "web" || !isFocused) return;
    document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
  }, [title, isFocused]);
}
