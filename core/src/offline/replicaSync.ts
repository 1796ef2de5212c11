import { delay, noop } from "es-toolkit";

import type { ChangesPage } from "./contract";
import type { ChangesSnapshot, SyncServer } from "./ports";
import type { Replica } from "./replica";
import type { ReplicatedRecord } from "./replicatedCollections";
import { RetryTimer } from "./retryTimer";
import { decodeRecords } from "./serialization";

/** A server timestamp is taken before its commit, so a write can appear up to this much later. */
export const CURSOR_OVERLAP_MS = 10_000;

/** More changes than this are downloaded in pages, which cost the device far less. */
export const LISTENER_LIMIT = 200;

/** An incomplete replica nearly always needs a download, which a small listener starts sooner. */
const FIRST_LISTENER_LIMIT = 25;

export interface DownloadProgress {
  receivedCount: number;
  totalCount: number;
}

/**
 * Keeps a replica current. A listener delivers the newest changes past the cursor. When it is full
 * it may have omitted older ones, so those are downloaded and it restarts from the new cursor.
 */
export class ReplicaSync {
  /** Set while a download of several pages runs. */
  progress: DownloadProgress | null = null;
  /** Aborted when the connection is lost or restarted. */
  private connection = new AbortController();
  private stopListener: () => void = noop;
  private readonly retryTimer = new RetryTimer();
  private readonly replica: Replica;
  private readonly server: SyncServer;
  private readonly onUpdate: () => void;

  constructor(replica: Replica, server: SyncServer, onUpdate: () => void) {
    this.replica = replica;
    this.server = server;
    this.onUpdate = onUpdate;
  }

  setOnline(isOnline: boolean): void {
    this.retryTimer.reset();
    if (isOnline) this.connect(0);
    else this.disconnect();
  }

  private disconnect(): void {
    this.connection.abort();
    this.stopListener();
    this.progress = null;
  }

  private connect(downloadDelayMs: number): void {
    this.disconnect();
    this.connection = new AbortController();
    const { signal } = this.connection;
    const limit = this.replica.checkpoint.isComplete ? LISTENER_LIMIT : FIRST_LISTENER_LIMIT;
    let download: Promise<void> | undefined;
    const scheduleRetry = (): void => {
      if (!signal.aborted) this.retryTimer.schedule(() => this.connect(0));
    };
    this.stopListener = this.server.watchChanges({
      collectionName: this.replica.collectionName,
      sinceMs: this.replica.checkpoint.cursorMs,
      limit,
      onError: scheduleRetry,
      onSnapshot: (snapshot) => {
        this.applySnapshot(snapshot, limit);
        if (snapshot.size < limit) return;
        download ??= this.downloadChanges(downloadDelayMs, signal).catch(scheduleRetry);
      },
    });
  }

  private applySnapshot({ changedRecords, size, isCurrent }: ChangesSnapshot, limit: number): void {
    this.replica.mergeRecords(changedRecords);
    if (isCurrent && size < limit) {
      const latestMs = Math.max(0, ...changedRecords.map(({ updatedAt }) => updatedAt.getTime()));
      this.replica.advanceCheckpoint({ cursorMs: latestMs - CURSOR_OVERLAP_MS, isComplete: true });
    }
    this.onUpdate();
  }

  private async downloadChanges(delayMs: number, signal: AbortSignal): Promise<void> {
    if (delayMs > 0) await delay(delayMs);
    if (signal.aborted) return;
    const { replica, server } = this;
    const { cursorMs, isComplete, resumePoint } = replica.checkpoint;
    // The server answers from its stored pages only when `sinceMs` is 0.
    const request = { collectionName: replica.collectionName, sinceMs: isComplete ? cursorMs : 0 };
    let page: ChangesPage | null = await server.listChanges({
      ...request,
      pageToken: resumePoint?.pageToken ?? null,
    });
    const finalCursorMs = page.readTimeMs - CURSOR_OVERLAP_MS;
    const totalCount = page.totalCount ?? resumePoint?.totalCount ?? 0;
    let receivedCount = resumePoint ? replica.records.length : 0;

    while (page && !signal.aborted) {
      const pageToken: ChangesPage["nextPageToken"] = page.nextPageToken;
      // Requested first, so that the server reads the next page while the device indexes this one.
      const nextPage: Promise<ChangesPage> | null =
        pageToken && server.listChanges({ ...request, pageToken });
      // An aborted download never awaits `nextPage`.
      nextPage?.catch(noop);
      // The request awaits its auth token, so it is sent only once this task yields.
      await delay(0);
      if (signal.aborted) return;
      const records = decodeRecords<ReplicatedRecord>(page.records);
      replica.mergeRecords(records);
      // Pages can hold several versions of one record.
      receivedCount = Math.min(receivedCount + records.length, totalCount);
      const pageCursorMs = pageToken ? pageToken.seconds * 1000 - 1 : finalCursorMs;
      // A write that has yet to commit can still appear before a more recent `pageToken`.
      const isResumable = pageToken && (pageToken.seconds + 1) * 1000 <= finalCursorMs;
      replica.advanceCheckpoint({
        cursorMs: Math.min(pageCursorMs, finalCursorMs),
        isComplete: !pageToken,
        resumePoint: isResumable ? { pageToken, totalCount } : undefined,
      });
      this.progress = pageToken && { receivedCount, totalCount };
      this.onUpdate();
      page = await nextPage;
    }
    if (signal.aborted) return;
    this.retryTimer.reset();
    // A bulk write inside the overlap fills the new listener at once; waiting lets it pass.
    this.connect(CURSOR_OVERLAP_MS);
  }
}
