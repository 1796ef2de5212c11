import { parseArgs } from "node:util";

import { timeout } from "es-toolkit";
import { setLogLevel } from "firebase/firestore";
import { z } from "zod";

import { auditYard, INVARIANTS, type Violation } from "./audit/auditYard";
import { plantFault } from "./audit/plantFault";
import { Counters } from "./counters";
import { isEmptyMessageError, restartListeners } from "./listener";
import { getClientState, waitForRecovery } from "./recovery";
import { runOperations } from "./runOperations";
import { createSoakContext } from "./soakContext";
import { WorkerKiller } from "./workerKiller";
import { PROJECT_ID } from "../../dev/endpoints";
import { startFakesServer } from "../../dev/fakes/server";
import { startEmulators } from "../../dev/runtime/emulators";
import { startTicker } from "../../dev/runtime/ticker";
import { runMain } from "../../scripts/runMain";
import { BASE_PORT } from "../support/stack";

const BASE_TIMEOUT_MS = 600_000;
const TIMEOUT_PER_OPERATION_MS = 600;
const MAX_PRINTED_VIOLATION_COUNT = 10;

const optionsSchema = z.object({
  operations: z.coerce.number().int().min(1).default(5000),
  seed: z.coerce.number().int().default(1),
  plant: z.enum(Object.keys(INVARIANTS)).optional(),
});
type Options = z.infer<typeof optionsSchema>;

function parseCommandLine(): Options {
  const type = "string";
  const { values } = parseArgs({
    options: { operations: { type }, seed: { type }, plant: { type } },
  });
  const options = optionsSchema.safeParse(values).data;
  if (options) return options;
  const names = Object.keys(INVARIANTS).join("|");
  throw new Error(`Usage: npm run soak -- [--operations N] [--seed N] [--plant ${names}]`);
}

async function runSoak({ operations, seed, plant }: Options, counters: Counters) {
  const workerKiller = new WorkerKiller(counters);
  await Promise.all([workerKiller.startServer(), startFakesServer(BASE_PORT)]);
  const context = await createSoakContext(seed, workerKiller, counters);
  const stopTicker = startTicker(context.yard);
  await runOperations(context, seed, operations);
  stopTicker();
  await waitForRecovery(context);
  for (const { error } of context.devices.flatMap((device) => device.getCommands("rejected"))) {
    counters.increment("rejected commands", error.code);
  }
  if (plant) await plantFault(context.yard, plant);
  return auditYard(context.yard, getClientState(context));
}

function printAudit(violations: Violation[]): void {
  for (const [name, { title }] of Object.entries(INVARIANTS)) {
    const matches = violations.filter(({ invariantName }) => invariantName === name);
    console.log(matches.length === 0 ? `PASS ${title}` : `FAIL ${title} (${matches.length})`);
    for (const { message } of matches.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
      console.log(`     ${message}`);
    }
  }
}

/** Turns Ctrl-C or an uncaught error into a failed run, so that the emulators are shut down. */
function rejectOnAbort(): Promise<never> {
  return new Promise((_resolve, reject) => {
    for (const signal of ["SIGINT", "SIGTERM"]) {
      process.on(signal, () => reject(new Error(`Aborted by ${signal}`)));
    }
    process.on("uncaughtException", (error) => {
      if (isEmptyMessageError(error)) restartListeners(error);
      else reject(new Error(`Uncaught ${error.stack}`));
    });
  });
}

runMain(async () => {
  const options = parseCommandLine();
  setLogLevel("silent");
  const emulators = await startEmulators({
    basePort: BASE_PORT,
    includeFunctions: true,
    functionsEntry: "test/soak/functions.ts",
  });
  // A redelivered event runs its function in this process.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: PROJECT_ID });
  console.log(`Seed ${options.seed}. Emulator log: ${emulators.logPath}`);
  const counters = new Counters();
  const timeoutMs = BASE_TIMEOUT_MS + options.operations * TIMEOUT_PER_OPERATION_MS;
  try {
    const violations = await Promise.race([
      runSoak(options, counters),
      timeout(timeoutMs),
      rejectOnAbort(),
    ]);
    console.log(`\n${counters.formatSummary()}\n`);
    printAudit(violations);
    process.exitCode = violations.length === 0 ? 0 : 1;
  } finally {
    await emulators.stop();
  }
  // The Firebase SDKs keep their connections open.
  process.exit();
});
