import type { CommandInput, CommandType } from "@bielora/core/offline/commands";
import { useLocalSearchParams } from "expo-router";

import { useOfflineStore } from "../../../store/offlineState";

interface ReopenedCommand<Type extends CommandType> {
  /** Pass it to `submitCommand` as `replaces`. */
  id: string;
  input: CommandInput<Type>;
}

export function getReopenHref(href: string, commandId: string): string {
  return `${href}${href.includes("?") ? "&" : "?"}reopen=${commandId}`;
}

/** The rejected command of `type` that this screen was opened to correct, if any. */
export function useReopenedCommand<Type extends CommandType>(
  type: Type,
): ReopenedCommand<Type> | null {
  const { reopen } = useLocalSearchParams<{ reopen?: string }>();
  const command = useOfflineStore((state) => state.commands.find(({ id }) => id === reopen));
  const isReopened = command?.status === "rejected" && command.type === type;
  return isReopened ? (command as ReopenedCommand<Type>) : null;
}
