import { setTimeout as sleep } from "node:timers/promises";

import { DomainError } from "@bielora/core/common/errors";

import type { Counters } from "./counters";
import type { Random } from "../support/random";

const DROPPED_REPLY_PERCENT = 5;
const RETRY_DELAY_MS = 250;
const MAX_ATTEMPT_COUNT = 20;

export class LossyNetwork {
  constructor(
    private readonly random: Random,
    private readonly counters: Counters,
  ) {}

  /** Lets the server complete `request`, and sometimes rejects instead of returning the reply. */
  async sendOnce<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    const reply = await request();
    if (this.random.nextInt(1, 100) > DROPPED_REPLY_PERCENT) return reply;
    this.counters.increment("faults", "dropped replies");
    throw new Error("Reply dropped");
  }

  /** Repeats `request` until it gets a result or a refusal. A refusal is thrown as a `DomainError`. */
  async sendWithRetries<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    for (let attemptNumber = 1; ; attemptNumber++) {
      try {
        return await this.sendOnce(request);
      } catch (error) {
        const isRefusal = error instanceof DomainError && error.code !== "server-busy";
        if (isRefusal) throw error;
        if (attemptNumber === MAX_ATTEMPT_COUNT) {
          throw new Error(`No reply after ${MAX_ATTEMPT_COUNT} attempts: ${error.message}`);
        }
        this.counters.increment("repeated requests", error.code ?? error.message);
        await sleep(RETRY_DELAY_MS);
      }
    }
  }
}
