import { useAccessRequest } from "./useAccessRequest";
import { callOperation } from "../../../services/callOperation";

/** True when the server has an SMS sender. */
export function useIsSmsAvailable(): boolean {
  const options = useAccessRequest(() => callOperation("access", "getSignInOptions", {}));
  return options.data?.isSmsAvailable ?? false;
}
