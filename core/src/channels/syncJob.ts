import { addMilliseconds } from "date-fns/addMilliseconds";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";

import { ProviderError } from "./providerError";
import { type CompanyRecord, defineCollection } from "../common/collection";
import { DomainError, type ErrorDetails, getErrorDetails } from "../common/errors";

const RETRY_DELAYS_MINUTES = [1, 5, 30];

/** In the order in which a channel's due jobs are sent. `sale` is any decrease of available stock. */
export const SYNC_PRIORITIES = ["sale", "withdrawal", "change", "backfill"] as const;
export type SyncPriority = (typeof SYNC_PRIORITIES)[number];

interface JobStatus {
  state: "pending" | "sent" | "failed";
  /** Failed attempts since the job was last queued. */
  attempts: number;
  error: ErrorDetails | null;
  /** Null unless `state` is `pending`. */
  nextAttemptAt: Date | null;
  updatedAt: Date;
}

/** The sync state of one part on one channel. Sending it always sends the part's current state. */
export interface SyncJob extends CompanyRecord, JobStatus {
  channelId: string;
  partId: string;
  sku: string;
  title: string;
  /** An upsert of a part with no available stock withdraws the listing, as a delete does. */
  action: "upsert" | "delete";
  priority: SyncPriority;
  /** Incremented each time the job is queued, so that queueing always changes the document. */
  revision: number;
  /** Set while a worker is sending. This and the next two fields are absent before the first send. */
  leaseExpiresAt?: Date | null;
  /** Hash of what the provider last accepted. Null when the remote state is unknown. */
  contentHash?: string | null;
  /** True if the last accepted request published the listing. */
  isListed?: boolean;
  /** True from the cancellation of one of the channel's orders until the job is sent. */
  restoresSoldUnits?: boolean;
}

export const SYNC_JOBS = defineCollection<SyncJob>("syncJobs");

export function getSyncJobId(channelId: string, partId: string): string {
  return `${channelId}_${partId}`;
}

/** A shipment to report to a channel (`ship`), or an order that could not be stored (`import`). */
export interface OrderSyncJob extends CompanyRecord, Omit<JobStatus, "state"> {
  channelId: string;
  action: "ship" | "import";
  state: JobStatus["state"] | "dismissed";
  externalOrderId: string;
  carrier: string;
  trackingNumber: string;
}

export const ORDER_SYNC_JOBS = defineCollection<OrderSyncJob>("orderSyncJobs");

export function getQueuedStatus(now: Date): JobStatus {
  return { state: "pending", attempts: 0, error: null, nextAttemptAt: now, updatedAt: now };
}

export function getSentStatus(now: Date): Omit<JobStatus, "attempts"> {
  return { state: "sent", error: null, nextAttemptAt: null, updatedAt: now };
}

/** Errors other than `DomainError` are infrastructure failures, which count as transient. */
function isRetryableError(error: unknown): boolean {
  return error instanceof ProviderError ? error.isRetryable : !(error instanceof DomainError);
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ProviderError ? (error.retryAfterMs ?? 0) : 0;
}

/** Schedules the next attempt after `error`, or fails the job if no retry can or may follow. */
export function getStatusAfterError(
  previousAttempts: number,
  error: unknown,
  now: Date,
): JobStatus {
  const status = { attempts: previousAttempts + 1, error: getErrorDetails(error), updatedAt: now };
  const delayMinutes = RETRY_DELAYS_MINUTES[previousAttempts];
  if (delayMinutes === undefined || !isRetryableError(error)) {
    return { ...status, state: "failed", nextAttemptAt: null };
  }
  const delayMs = Math.max(minutesToMilliseconds(delayMinutes), getRetryAfterMs(error));
  return { ...status, state: "pending", nextAttemptAt: addMilliseconds(now, delayMs) };
}

/** True if `error` concerns the provider or the account instead of one listing or order. */
export function isChannelError(error: unknown): boolean {
  const { code } = getErrorDetails(error);
  return (
    isRetryableError(error) ||
    code === "provider-unauthorized" ||
    code === "provider-settings-incomplete"
  );
}

/** True if the job is due at `now` and no worker holds its lease. */
export function isJobReady({ nextAttemptAt, leaseExpiresAt }: SyncJob, now: Date): boolean {
  return nextAttemptAt !== null && nextAttemptAt <= now && (leaseExpiresAt ?? now) <= now;
}
