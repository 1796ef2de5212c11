import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { deserialize } from "node:v8";

import { createFunctions } from "@bielora/backend/api/createFunctions";
import pWaitFor from "p-wait-for";
import pidtree from "pidtree";

import type { Counters } from "./counters";
import { deliverWithRetries, type Invocation, REDELIVERY_DELAY_MS } from "./invocation";
import { LOOPBACK_HOST } from "../../dev/endpoints";
import { createTestDependencies } from "../support/backend";
import { BASE_PORT } from "../support/stack";

const IDLE_DURATION_MS = 5000;

/** Kills function workers in the middle of an invocation. `./functions` reports them here. */
export class WorkerKiller {
  private readonly killDelaysMsByFunctionName = new Map<string, number>();
  private readonly cloudFunctions = createFunctions(createTestDependencies);
  private activeKillCount = 0;
  private lastInvocationMs = 0;

  constructor(private readonly counters: Counters) {}

  async startServer(): Promise<void> {
    const server = createServer(async (request, response) => {
      const willBeKilled = await this.handleInvocation(deserialize(await buffer(request)));
      // A reused connection could be closed while a report is being sent, which would lose an event.
      response.setHeader("Connection", "close").end(JSON.stringify(willBeKilled));
    });
    await once(server.listen(BASE_PORT, LOOPBACK_HOST), "listening");
  }

  /** Kills the worker of the next invocation of `functionName`, `delayMs` after it starts. */
  scheduleKill(functionName: string, delayMs: number): void {
    this.killDelaysMsByFunctionName.set(functionName, delayMs);
  }

  cancelScheduledKills(): void {
    this.killDelaysMsByFunctionName.clear();
  }

  /** Waits for `IDLE_DURATION_MS` without an invocation, counted from this call at the earliest. */
  waitUntilWorkersAreIdle(): Promise<void> {
    const startMs = Date.now();
    const getIdleMs = () => Date.now() - Math.max(startMs, this.lastInvocationMs);
    return pWaitFor(() => this.activeKillCount === 0 && getIdleMs() > IDLE_DURATION_MS);
  }

  /** Returns true if the worker will be killed. Only a descendant of this process ever is. */
  private async handleInvocation(invocation: Invocation): Promise<boolean> {
    this.lastInvocationMs = Date.now();
    const delayMs = this.killDelaysMsByFunctionName.get(invocation.functionName);
    if (delayMs === undefined) return false;
    this.killDelaysMsByFunctionName.delete(invocation.functionName);
    if (!(await pidtree(process.pid)).includes(invocation.processId)) return false;
    this.activeKillCount += 1;
    void this.killWorker(invocation, delayMs).finally(() => (this.activeKillCount -= 1));
    return true;
  }

  private async killWorker(invocation: Invocation, delayMs: number): Promise<void> {
    const { functionName, processId, retriedEvents } = invocation;
    await sleep(delayMs);
    process.kill(processId, "SIGKILL");
    this.counters.increment("killed workers", functionName);

    await sleep(REDELIVERY_DELAY_MS);
    for (const event of retriedEvents) {
      await deliverWithRetries(this.cloudFunctions[functionName], event);
      this.counters.increment("redelivered events", functionName);
    }
  }
}
