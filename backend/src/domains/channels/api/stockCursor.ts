import { documentIdSchema } from "@bielora/core/common/validation";
import { attempt } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import { z } from "zod";

import { ApiError } from "./apiError";

const cursorSchema = z.tuple([documentIdSchema, z.uint32(), z.int().min(0).max(999_999_999)]);

/** The last part of a page. Only `changedSince` pages use `updatedAt`, at its full precision. */
interface StockCursor {
  partId: string;
  updatedAt: Timestamp;
}

export function encodeCursor({ partId, updatedAt }: StockCursor): string {
  const fields = [partId, updatedAt.seconds, updatedAt.nanoseconds];
  return Buffer.from(JSON.stringify(fields)).toString("base64url");
}

export function decodeCursor(cursor: string): StockCursor {
  const [, fields] = attempt(() =>
    cursorSchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString())),
  );
  if (!fields) {
    throw new ApiError(400, "invalid-input", "cursor: Expected a nextCursor value", "cursor");
  }
  const [partId, seconds, nanoseconds] = fields;
  return { partId, updatedAt: new Timestamp(seconds, nanoseconds) };
}
