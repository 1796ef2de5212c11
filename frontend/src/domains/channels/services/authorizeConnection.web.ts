import { callOperation } from "../../../services/callOperation";

/** Uses the current tab, because browsers block a pop-up that opens after a request. */
export async function authorizeConnection(connectionId: string): Promise<void> {
  const { authorizationUrl } = await callOperation("channels", "startAuthorization", {
    connectionId,
    platform: "web",
  });
  window.location.assign(authorizationUrl);
}
