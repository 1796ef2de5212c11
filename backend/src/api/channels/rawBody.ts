import type { IncomingMessage } from "node:http";

/** The Cloud Functions runtime consumes the request stream and keeps its bytes in `rawBody`. */
export function getRawBody(request: IncomingMessage & { rawBody?: Buffer }): Buffer {
  return request.rawBody ?? Buffer.alloc(0);
}
