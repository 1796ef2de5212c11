import { generateKeyPairSync } from "node:crypto";
import { mkdir, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseEnv } from "node:util";

import { listSchedulerJobs } from "@bielora/backend/api/scheduledTask";
import { SCHEDULED_TASKS } from "@bielora/backend/api/schedules";
import { FUNCTIONS_REGION } from "@bielora/core/common/region";
import { CONTRACTS } from "@bielora/core/contracts";
import { pickBy, range } from "es-toolkit";
import { execa } from "execa";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import firebaseConfig from "../../firebase.json";
import { bundleFunctions } from "../../scripts/bundleFunctions";

const SECRET_NAMES = ["SMTP_URL", "SECRET_KEY", "PROVIDER_SECRETS"];
const LAZY_PACKAGES = ["node-forge", "nodemailer", "pdfkit", "undici"];

const REQUIRED_SETTINGS = {
  ...parseEnv(await readFile("backend/.env.example", "utf8")),
  SMTP_URL: "smtps://user:password@smtp.example.com:465",
  SECRET_KEY: "k".repeat(32),
  PROVIDER_SECRETS: "{}",
};

/** Outside the project, so that the bundle resolves only the packages that are linked into it. */
let packageDirectory: string;
let packageVersions: Record<string, string>;

async function readPackageFile(fileName: string) {
  return JSON.parse(await readFile(path.join(packageDirectory, fileName), "utf8"));
}

async function linkPackage(name: string): Promise<void> {
  const linkPath = path.join(packageDirectory, "node_modules", name);
  await mkdir(path.dirname(linkPath), { recursive: true });
  await symlink(path.resolve("node_modules", name), linkPath, "junction");
}

function runNode(nodeArguments: string[], settings: object) {
  return execa(process.execPath, nodeArguments, {
    cwd: packageDirectory,
    env: { GCLOUD_PROJECT: "demo-bielora", METADATA_SERVER_DETECTION: "none", ...settings },
    extendEnv: false,
  });
}

/** Loads the bundle as a deployed instance does. It handles no request, so it opens no connection. */
function startInstance(settings: object = {}) {
  return runNode(["index.js"], { K_SERVICE: "access", ...REQUIRED_SETTINGS, ...settings });
}

beforeAll(async () => {
  packageDirectory = await mkdtemp(path.join(tmpdir(), "bielora-functions-"));
  await bundleFunctions("backend/src/index.ts", packageDirectory);
  packageVersions = (await readPackageFile("package.json")).dependencies;
  const startupPackages = Object.keys(packageVersions).filter(
    (name) => !LAZY_PACKAGES.includes(name),
  );
  await Promise.all(startupPackages.map(linkPackage));
}, 60_000);

afterAll(() => rm(packageDirectory, { recursive: true }));

test("package.json pins each package to the installed version", async () => {
  for (const [name, version] of Object.entries(packageVersions)) {
    const installed = JSON.parse(await readFile(`node_modules/${name}/package.json`, "utf8"));
    expect(version, name).toBe(installed.version);
  }
});

test("package.json lists the packages that load after startup", () => {
  expect(Object.keys(packageVersions)).toEqual(
    expect.arrayContaining([...LAZY_PACKAGES, "@expo-google-fonts/inter"]),
  );
});

test("a first deployment creates the database in the EU, not in the CLI's default nam5", () => {
  expect(firebaseConfig.firestore.location).toBe("eur3");
});

describe("an instance", () => {
  test("starts with only the required settings, and without the lazily loaded packages", async () => {
    expect(await startInstance()).toMatchObject({ exitCode: 0, stderr: "" });
  });

  test("starts with every optional provider", async () => {
    const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 1024 });
    const { exitCode } = await startInstance({
      EBAY_CLIENT_ID: "id",
      EBAY_RU_NAME: "name",
      WALLAPOP_CLIENT_ID: "id",
      VERIFACTU_ENVIRONMENT: "test",
      PT_CERTIFICATE_NUMBER: "9999",
      PT_SIGNING_KEY_VERSION: "1",
      PRODUCER_NAME: "Test Software, Lda.",
      PRODUCER_COUNTRY: "PT",
      PRODUCER_TAX_ID: "999999990",
      PROVIDER_SECRETS: JSON.stringify({
        EBAY_CLIENT_SECRET: "secret",
        EBAY_VERIFICATION_TOKEN: "t".repeat(32),
        WALLAPOP_CLIENT_SECRET: "secret",
        PT_SIGNING_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
      }),
    });
    expect(exitCode).toBe(0);
  });

  test("names every missing required setting", async () => {
    const settings = {
      APP_URL: undefined,
      MAIL_FROM: undefined,
      SMTP_URL: undefined,
      SECRET_KEY: undefined,
    };
    await expect(startInstance(settings)).rejects.toThrow(
      "Missing or invalid settings: APP_URL, MAIL_FROM, SMTP_URL, SECRET_KEY",
    );
  });

  test("names the missing secret of an enabled provider", async () => {
    await expect(startInstance({ WALLAPOP_CLIENT_ID: "id" })).rejects.toThrow(
      "Missing or invalid settings: WALLAPOP_CLIENT_SECRET",
    );
  });
});

describe("function discovery", () => {
  let manifest;

  function listFunctionNames(predicate: (endpoint) => unknown): string[] {
    return Object.keys(pickBy(manifest.endpoints, predicate)).toSorted();
  }

  beforeAll(async () => {
    await runNode([path.resolve("node_modules/.bin/firebase-functions")], {
      FUNCTIONS_CONTROL_API: "true",
      FUNCTIONS_MANIFEST_OUTPUT_PATH: "manifest.json",
    });
    manifest = await readPackageFile("manifest.json");
  }, 60_000);

  test("declares the settings that a deployment must have", () => {
    expect(manifest.params.map(({ name }) => name)).toEqual([
      "APP_URL",
      "MAIL_FROM",
      ...SECRET_NAMES,
    ]);
  });

  test("finds one callable per contract", () => {
    expect(listFunctionNames((endpoint) => endpoint.callableTrigger)).toEqual(
      Object.keys(CONTRACTS).toSorted(),
    );
  });

  test("finds the jobs of every scheduled task", () => {
    expect(listFunctionNames((endpoint) => endpoint.scheduleTrigger)).toEqual(
      SCHEDULED_TASKS.flatMap(listSchedulerJobs)
        .map(({ name }) => name)
        .toSorted(),
    );
  });

  test("starts the channel sweep of each minute in the next of five jobs", () => {
    const listJobsAt = (minute: number) =>
      listFunctionNames(({ scheduleTrigger }) =>
        scheduleTrigger?.schedule.split(" ")[0].split(",").includes(String(minute)),
      );
    expect(range(60).map(listJobsAt)).toEqual(
      range(60).map((minute) => [`sweepChannels${minute % 5}`]),
    );
  });

  test("finds the HTTPS functions whose URLs are published", () => {
    expect(listFunctionNames((endpoint) => endpoint.httpsTrigger)).toEqual([
      "api",
      "oauthCallback",
      "photo",
      "store",
      "webhook",
    ]);
  });

  test("retries every trigger that no sweep backs up", () => {
    expect(listFunctionNames(({ eventTrigger }) => eventTrigger && !eventTrigger.retry)).toEqual([
      "onRegisterTaskCreated",
    ]);
  });

  test("gives every function the EU region, an instance limit and the secrets", () => {
    for (const [name, endpoint] of Object.entries(manifest.endpoints)) {
      expect(endpoint, name).toMatchObject({
        region: [FUNCTIONS_REGION],
        maxInstances: expect.any(Number),
        secretEnvironmentVariables: SECRET_NAMES.map((key) => ({ key })),
      });
    }
  });

  test.each(["invoices", "offline", "transfer", "waste"])(
    "gives each concurrent %s request 50 MB or more",
    (name) => {
      const { availableMemoryMb, concurrency } = manifest.endpoints[name];
      expect(availableMemoryMb / (concurrency ?? 80)).toBeGreaterThanOrEqual(50);
    },
  );

  test.each(["catalogue", "channels", "invoices"])(
    "lets %s outlast several provider timeouts",
    (name) => {
      expect(manifest.endpoints[name].timeoutSeconds).toBeGreaterThanOrEqual(120);
    },
  );
});
