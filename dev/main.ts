import { rm, writeFile } from "node:fs/promises";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Dependencies } from "@bielora/backend/dependencies";
import { getStoreUrl } from "@bielora/core/storefront/storefront";
import { execa } from "execa";

import { createLocalDependencies } from "./dependencies";
import { getEndpoints, getPorts, LOOPBACK_HOST, PROJECT_ID } from "./endpoints";
import { runMain } from "../scripts/runMain";
import { startFakesServer } from "./fakes/server";
import { RUN_DIRECTORY, runWithoutTriggers, startEmulators } from "./runtime/emulators";
import { requireFreePorts } from "./runtime/prerequisites";
import { startTicker } from "./runtime/ticker";
import { DEMO_PASSWORD } from "./seed/accounts";
import { type DemoCompany, seedDemo } from "./seed/seedDemo";
import { DEMO_STORE_SLUG } from "./seed/storefront";

const DEMO_FILE = path.join(RUN_DIRECTORY, "demo.json");

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  if (!lanAddress) throw new Error("--lan needs a network interface with an IPv4 address.");
  return lanAddress.address;
}

/** Seeds once. The result is stored with the data, so that it survives an export and import. */
async function loadOrSeedDemo(
  dependencies: Dependencies,
  basePort: number,
): Promise<DemoCompany[]> {
  const seedRecord = dependencies.firestore.doc("development/seed");
  const stored: DemoCompany[] | undefined = (await seedRecord.get()).get("companies");
  if (stored) return stored;

  console.log("Seeding the demo yards…");
  // Clears what an interrupted seed left behind.
  const { authUrl, firestoreUrl } = getEndpoints(basePort);
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await fetch(`${authUrl}/${projectPath}/accounts`, { method: "DELETE" });
  const companies = await runWithoutTriggers(basePort, async () => {
    await fetch(`${firestoreUrl}/${projectPath}/databases/(default)/documents`, {
      method: "DELETE",
    });
    return seedDemo(dependencies);
  });
  await seedRecord.set({ companies });
  return companies;
}

async function publishDemo(basePort: number, companies: DemoCompany[]): Promise<void> {
  const { authUrl, firestoreUrl, functionsUrl, fakesUrl } = getEndpoints(basePort);
  const demo = {
    projectId: PROJECT_ID,
    authUrl,
    firestoreUrl,
    apiUrl: `${functionsUrl}/api`,
    companies,
  };
  await writeFile(DEMO_FILE, JSON.stringify(demo, null, 2));
  console.log(`\nMail and SMS  ${fakesUrl}/inbox`);
  console.log(`Marketplace   ${fakesUrl}/marketplace`);
  console.log(`Store         ${getStoreUrl(functionsUrl, DEMO_STORE_SLUG)}`);
  console.log(`API           ${demo.apiUrl}/v1/openapi.json (keys in dev/.run/demo.json)`);
  console.log(`Logins        password: ${DEMO_PASSWORD}`);
  for (const { logins } of companies) {
    console.log(
      `              ${Object.values(logins)
        .map((login) => login.email)
        .join("  ")}`,
    );
  }
}

runMain(async () => {
  const { values: flags } = parseArgs({
    options: {
      "server-only": { type: "boolean" },
      fresh: { type: "boolean" },
      lan: { type: "boolean" },
      port: { type: "string", default: "8081" },
    },
  });
  const basePort = Number(flags.port);
  const ports = getPorts(basePort);
  const publicHost = flags.lan ? findLanAddress() : LOOPBACK_HOST;
  const interrupted = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve);
  });

  await requireFreePorts(flags["server-only"] ? [ports.fakes] : [ports.app, ports.fakes]);
  await rm(DEMO_FILE, { force: true });
  console.log("Starting the Firebase emulators…");
  const dataDirectory = flags.fresh ? undefined : path.join(RUN_DIRECTORY, "data");
  const emulators = await startEmulators({
    basePort,
    includeFunctions: true,
    publicHost,
    dataDirectory,
  });

  async function serveDemo(): Promise<unknown> {
    await startFakesServer(basePort, (message) =>
      console.log(`\n[${message.transport} to ${message.to}] ${message.subject}\n${message.text}`),
    );
    const dependencies = createLocalDependencies(basePort, publicHost);
    await publishDemo(basePort, await loadOrSeedDemo(dependencies, basePort));
    void interrupted.then(startTicker(dependencies));
    console.log(`Server log    ${path.relative(process.cwd(), emulators.logPath)}`);
    if (flags["server-only"]) return interrupted;

    console.log(`App           http://${flags.lan ? publicHost : "localhost"}:${ports.app}\n`);
    return execa(
      "expo",
      ["start", "--port", String(ports.app), flags.lan ? "--lan" : "--localhost"],
      {
        cwd: __dirname,
        preferLocal: true,
        stdio: "inherit",
        reject: false,
      },
    );
  }

  try {
    await Promise.race([serveDemo(), interrupted, emulators.exited]);
  } finally {
    console.log("Stopping…");
    await emulators.stop();
  }
  process.exit();
});
