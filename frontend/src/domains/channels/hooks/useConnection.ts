import type { ConnectionSummary } from "@bielora/core/channels/connectionForm";

import { useRequest } from "../../../hooks/useRequest";
import type { RemoteData } from "../../../hooks/useSubscription";
import { callOperation } from "../../../services/callOperation";

export function useConnection(
  connectionId: string,
  isEnabled = true,
): RemoteData<ConnectionSummary | null> {
  return useRequest(isEnabled ? `connection/${connectionId}` : null, () =>
    callOperation("channels", "getConnection", { connectionId }),
  );
}
