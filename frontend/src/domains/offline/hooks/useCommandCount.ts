import { useOfflineStore } from "../../../store/offlineState";

export function useCommandCount(status: "pending" | "rejected"): number {
  return useOfflineStore(
    (state) => state.commands.filter((command) => command.status === status).length,
  );
}
