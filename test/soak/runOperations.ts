import { DomainError } from "@bielora/core/common/errors";
import { range } from "es-toolkit";
import pLimit from "p-limit";

import { injectFault } from "./faults";
import * as api from "./operations/apiOperations";
import * as marketplace from "./operations/marketplaceOperations";
import * as queued from "./operations/queuedOperations";
import * as sales from "./operations/salesOperations";
import type { SoakContext } from "./soakContext";
import { createRandom, type Random } from "../support/random";

type SoakOperation = (context: SoakContext, random: Random) => Promise<void>;

const OPERATION_PERCENTAGES: [SoakOperation, number][] = [
  [queued.adjustQuantity, 24],
  [queued.setQuantity, 5],
  [queued.changePrice, 7],
  [queued.createPart, 5],
  [queued.receiveVehicle, 3],
  [sales.confirmOrder, 12],
  [sales.shipOrder, 10],
  [sales.cancelOrder, 4],
  [sales.issueInvoice, 6],
  [sales.issueCreditNote, 2],
  [sales.completeCounterSale, 4],
  [api.placeApiOrder, 6],
  [api.cancelApiOrder, 2],
  [api.restockApiPart, 3],
  [api.createApiPart, 2],
  [marketplace.buyOnChannel, 4],
  [marketplace.cancelOnChannel, 1],
];

const WEIGHTED_OPERATIONS = OPERATION_PERCENTAGES.flatMap(([operation, percentage]) =>
  range(percentage).map(() => operation),
);

const CONCURRENCY = 10;
const OPERATIONS_PER_FAULT = 40;
const OPERATIONS_PER_PROGRESS_LINE = 250;

/** A refusal, such as `insufficient-stock`, is a normal outcome. Any other error ends the run. */
async function runOperation(context: SoakContext, random: Random): Promise<void> {
  const operation = random.pickItem(WEIGHTED_OPERATIONS);
  try {
    await operation(context, random);
    context.counters.increment(operation.name, "accepted");
  } catch (error) {
    if (!(error instanceof DomainError)) throw new Error(`${operation.name}: ${error.stack}`);
    context.counters.increment(operation.name, error.code);
  }
}

/** `seed` determines the sequence of operations and faults, but not how concurrent ones interleave. */
export async function runOperations(
  context: SoakContext,
  seed: number,
  operationCount: number,
): Promise<void> {
  const seedGenerator = createRandom(seed);
  const operationSeeds = range(operationCount).map(() => seedGenerator.nextInt(0, 2 ** 31 - 1));
  await pLimit(CONCURRENCY).map(operationSeeds, async (operationSeed, index) => {
    if (index % OPERATIONS_PER_PROGRESS_LINE === 0) {
      console.log(`${index} of ${operationCount} operations, ${Math.round(process.uptime())} s`);
    }
    const random = createRandom(operationSeed);
    if (index % OPERATIONS_PER_FAULT === 0) await injectFault(context, random);
    await runOperation(context, random);
  });
}
