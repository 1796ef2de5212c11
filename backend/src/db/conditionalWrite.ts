import { GrpcStatus, type Timestamp, type WriteResult } from "firebase-admin/firestore";

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Returns the write time of a `create` or a write with a precondition, or null on a conflict. */
export async function tryConditionalWrite(write: Promise<WriteResult>): Promise<Timestamp | null> {
  try {
    return (await write).writeTime;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}
