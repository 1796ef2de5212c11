import type { IncomingMessage } from "node:http";

import ipaddr from "ipaddr.js";

/** Google's front end appends the peer address to X-Forwarded-For; earlier entries are spoofable. */
function getPeerAddress(request: IncomingMessage): string {
  const forwardedFor = String(request.headers["x-forwarded-for"] ?? "");
  return forwardedFor.split(",").at(-1)?.trim() || request.socket.remoteAddress || "";
}

/** Returns the address that rate limits count: for IPv6, the /64 network that one client controls. */
export function getClientIpAddress(request: IncomingMessage): string {
  const peerAddress = getPeerAddress(request);
  if (!ipaddr.isValid(peerAddress)) return "unknown";
  const address = ipaddr.process(peerAddress);
  if (address.kind() === "ipv4") return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
