import { useIsFocused } from "expo-router";
import { type RefObject, useEffect } from "react";
import { Platform, type TextInput } from "react-native";

/** Space is excluded because it activates the focused button. */
function isCharacterKey({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  return /^\S$/.test(key) && !ctrlKey && !metaKey && !altKey;
}

/**
 * In a browser, a click moves the focus to the clicked button, where a keyboard scanner's code would
 * be lost and its Enter would press that button. This directs such input to `inputRef` instead.
 */
export function useFocusOnTyping(inputRef: RefObject<TextInput | null>, isEnabled: boolean): void {
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== "web" || !isEnabled || !isScreenFocused) return;
    function focusInput(event: KeyboardEvent): void {
      const input = inputRef.current;
      if (!(input instanceof HTMLInputElement) || !isCharacterKey(event)) return;
      if (document.querySelector("input:focus, textarea:focus, [aria-modal]")) return;
      input.focus();
      input.select();
    }
    document.addEventListener("keydown", focusInput);
    return () => document.removeEventListener("keydown", focusInput);
  }, [inputRef, isEnabled, isScreenFocused]);
}
