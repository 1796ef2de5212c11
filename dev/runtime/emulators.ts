import { mkdir, mkdtemp, open, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { once } from "es-toolkit";
import { execa } from "execa";
import pWaitFor from "p-wait-for";

import { assembleRules } from "../../scripts/assembleRules";
import { bundleFunctions } from "../../scripts/bundleFunctions";
import { PROJECT_ROOT } from "../../scripts/paths";
import { getEndpoints, getPorts, LOOPBACK_HOST, PROJECT_ID } from "../endpoints";
import { requireFreePorts, requireJava } from "./prerequisites";

export const RUN_DIRECTORY = path.join(PROJECT_ROOT, "dev/.run");

const STARTUP_TIMEOUT_MS = 300_000;

interface EmulatorOptions {
  basePort: number;
  /** False starts only Auth and Firestore. */
  includeFunctions: boolean;
  /** Relative to the project root. */
  functionsEntry?: string;
  /** A LAN address makes Auth, Firestore and Functions listen on every interface. */
  publicHost?: string;
  /** Data is imported from this directory at startup and exported to it at shutdown. */
  dataDirectory?: string;
}

export interface Emulators {
  logPath: string;
  /** Settles when the Firebase CLI process exits. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Writes a self-contained Firebase project directory, so that several stacks can run at once. */
async function writeProjectDirectory({
  basePort,
  includeFunctions,
  functionsEntry = "dev/functions.ts",
  publicHost = LOOPBACK_HOST,
}: EmulatorOptions): Promise<string> {
  const directory = path.join(RUN_DIRECTORY, String(basePort));
  const ports = getPorts(basePort);
  const host = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : "0.0.0.0";
  const config = {
    firestore: { rules: "firestore.rules" },
    functions: includeFunctions ? { source: "functions" } : undefined,
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, "firebase.json"), JSON.stringify(config, null, 2));
  await writeFile(path.join(directory, "firestore.rules"), assembleRules());
  if (includeFunctions) {
    await bundleFunctions(functionsEntry, path.join(directory, "functions"));
    await writeFile(
      path.join(directory, "functions/.env"),
      `BASE_PORT=${basePort}\nPUBLIC_HOST=${publicHost}\n`,
    );
  }
  return directory;
}

export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { app: _app, fakes: _fakes, ...emulatorPorts } = getPorts(options.basePort);
  await requireJava();
  await requireFreePorts(Object.values(emulatorPorts));
  const directory = await writeProjectDirectory(options);

  const services = options.includeFunctions ? "auth,firestore,functions" : "auth,firestore";
  const cliArguments = ["emulators:start", "--project", PROJECT_ID, "--only", services];
  if (options.dataDirectory) {
    await mkdir(options.dataDirectory, { recursive: true });
    cliArguments.push("--import", options.dataDirectory, "--export-on-exit");
  }
  const logPath = path.join(directory, "emulators.log");
  const log = (await open(logPath, "w")).createWriteStream();
  // The CLI keeps its hub locator in the temporary directory, keyed only by project id.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "bielora-"));
  const cli = execa("firebase", cliArguments, {
    cwd: directory,
    env: { ...process.env, TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: "120" },
    // A second SIGINT skips the export, so the terminal's Ctrl-C must not reach the CLI as well.
    detached: true,
    stdin: "ignore",
    all: true,
    buffer: false,
    reject: false,
  });
  const interrupt = once(() => cli.kill("SIGINT"));
  process.once("exit", interrupt);

  let isReady = false;
  let failure: string | null = null;
  cli.all?.pipe(log);
  cli.all?.on("data", (chunk) => (isReady ||= String(chunk).includes("All emulators ready")));
  const exited = cli.then(async (result) => {
    process.off("exit", interrupt);
    failure =
      "code" in result && result.code === "ENOENT"
        ? "The Firebase CLI was not found on PATH. Install it with: npm install -g firebase-tools@14"
        : `The emulators exited during startup. See ${logPath}`;
    await rm(temporaryDirectory, { recursive: true, force: true });
  });
  await pWaitFor(() => isReady || failure !== null, { interval: 100, timeout: STARTUP_TIMEOUT_MS });
  if (failure) throw new Error(failure);

  return {
    logPath,
    exited,
    async stop() {
      interrupt();
      await exited;
    },
  };
}

/** Runs `action` with Firestore triggers disabled, for bulk seeding. */
export async function runWithoutTriggers<T>(
  basePort: number,
  action: () => Promise<T>,
): Promise<T> {
  const { hubUrl } = getEndpoints(basePort);
  await fetch(`${hubUrl}/functions/disableBackgroundTriggers`, { method: "PUT" });
  try {
    return await action();
  } finally {
    await fetch(`${hubUrl}/functions/enableBackgroundTriggers`, { method: "PUT" });
  }
}
