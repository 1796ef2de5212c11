import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** `resumeNavigation` repeats the navigation that was cancelled. */
type BackHandler = (resumeNavigation: () => void) => void;

const listenerStack: ((event: NavigateEvent) => void)[] = [];

/**
 * Cancels the browser's back and forward buttons while `isEnabled`, and calls `onBack` instead. As
 * with Android's `BackHandler`, only the handler that was enabled last is called.
 */
export function useBrowserBackHandler(isEnabled: boolean, onBack: BackHandler): void {
  const notifyBack = useEffectEvent(onBack);
  useEffect(() => {
    // Older browsers lack the Navigation API.
    if (Platform.OS !== "web" || !window.navigation || !isEnabled) return;
    function cancelTraversal(event: NavigateEvent): void {
      if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
      if (listenerStack.at(-1) !== cancelTraversal) return;
      event.preventDefault();
      const { key } = event.destination;
      notifyBack(() => window.navigation.traverseTo(key));
    }
    listenerStack.push(cancelTraversal);
    window.navigation.addEventListener("navigate", cancelTraversal);
    return () => {
      listenerStack.splice(listenerStack.indexOf(cancelTraversal), 1);
      window.navigation.removeEventListener("navigate", cancelTraversal);
    };
  }, [isEnabled]);
}
