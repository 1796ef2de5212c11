import type { IncomingMessage } from "node:http";

/** Google's front end appends the peer address to X-Forwarded-For; earlier entries are spoofable. */
export function getClientIpAddress(request: IncomingMessage): string {
  const forwardedFor = String(request.headers["x-forwarded-for"] ?? "");
  return forwardedFor.split(",").at(-1)?.trim() || request.socket.remoteAddress || "unknown";
}
