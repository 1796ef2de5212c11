import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";

/** The id of the rejected quantity change that this screen was opened to correct, if any. */
export function useReopenedAdjustmentId(): string | undefined {
  const deltaCommand = useReopenedCommand("adjustQuantity");
  const typedCommand = useReopenedCommand("setQuantity");
  return (deltaCommand ?? typedCommand)?.id;
}
