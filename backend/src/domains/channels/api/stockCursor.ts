import { documentIdSchema } from "@bielora/core/common/validation";
import { attempt } from "es-toolkit";
import { type QueryDocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import { z } from "zod";

import { ApiError } from "./apiError";

const cursorSchema = z.tuple([documentIdSchema, z.uint32(), z.int().min(0).max(999_999_999)]);

/** Keeps the full precision of `updatedAt`, since many parts can share one millisecond. */
export function encodeCursor(snapshot: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds }: Timestamp = snapshot.get("updatedAt");
  return Buffer.from(JSON.stringify([snapshot.id, seconds, nanoseconds])).toString("base64url");
}

export function decodeCursor(cursor: string): { partId: string; updatedAt: Timestamp } {
  const [, fields] = attempt(() =>
    cursorSchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString())),
  );
  if (!fields) {
    throw new ApiError(400, "invalid-input", "cursor: Expected a nextCursor value", "cursor");
  }
  const [partId, seconds, nanoseconds] = fields;
  return { partId, updatedAt: new Timestamp(seconds, nanoseconds) };
}
