import type { PhotoSize } from "@bielora/core/photos/photo";
import { onRequest } from "firebase-functions/https";

import { createInstanceRateLimiter } from "../auth/instanceRateLimit";
import { getClientIpAddress } from "../auth/ipAddress";
import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";
import { getPhotoMimeType } from "../domains/photos/getPhotoMimeType";
import { readPhotoBytes } from "../domains/photos/readPhotoBytes";
import { sweepOrphanedPhotos } from "../domains/photos/sweepOrphanedPhotos";

export const PHOTO_TASKS: ScheduledTask[] = [
  { name: "sweepPhotos", intervalMinutes: 60, run: sweepOrphanedPhotos },
];

/** The path that `getPhotoUrl` builds: company id, size and photo id. */
const PHOTO_PATH = /^\/([A-Za-z0-9-]{1,64})\/(full|thumbnail)\/([A-Za-z0-9-]{1,64})\.jpg$/;

/** Per IP address. A marketplace fetches the photos of a whole backfill from a few addresses. */
const PHOTO_RATE_LIMIT = { maxCount: 6000, windowMs: 60_000 };

const PHOTO_HEADERS = {
  "Cache-Control": "public, max-age=31536000, immutable",
  // A member chooses the bytes, so a browser must never treat them as anything but an image.
  "X-Content-Type-Options": "nosniff",
  "Content-Security-Policy": "default-src 'none'; sandbox",
};

export function createPhotoFunctions(
  getDependencies: DependenciesProvider,
): Record<string, unknown> {
  const tryRequest = createInstanceRateLimiter(PHOTO_RATE_LIMIT);
  return {
    // Public, because marketplaces fetch photos by URL. CORS lets the web app crop one.
    photo: onRequest({ cors: true, invoker: "public" }, async (request, response) => {
      if (request.method !== "GET" && request.method !== "HEAD") {
        response.set("Allow", "GET, HEAD").sendStatus(405);
        return;
      }
      const dependencies = getDependencies();
      if (!tryRequest(getClientIpAddress(request), dependencies.getNow())) {
        response.set("Retry-After", String(PHOTO_RATE_LIMIT.windowMs / 1000)).sendStatus(429);
        return;
      }
      const [, companyId, size, photoId] = PHOTO_PATH.exec(request.path) ?? [];
      const bytes =
        companyId &&
        photoId &&
        (await readPhotoBytes({ ...dependencies, companyId }, photoId, size as PhotoSize));
      if (bytes) response.set(PHOTO_HEADERS).type(getPhotoMimeType(bytes)).send(bytes);
      else response.set("Cache-Control", "no-store").sendStatus(404);
    }),
  };
}
