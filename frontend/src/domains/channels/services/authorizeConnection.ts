import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { callOperation } from "../../../services/callOperation";

/** Opens the provider's consent page, which returns to the `/channels/authorize` route. */
export async function authorizeConnection(connectionId: string): Promise<void> {
  const { authorizationUrl, returnUrl } = await callOperation("channels", "startAuthorization", {
    connectionId,
    platform: "native",
  });
  const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
  // Android delivers the redirect as a deep link, which the router follows; iOS only returns it.
  if (result.type === "success" && Platform.OS === "ios") {
    router.navigate(`/channels/authorize${new URL(result.url).search}`);
  }
}
