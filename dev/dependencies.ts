import type { Dependencies } from "@bielora/backend/dependencies";
import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";

import { getEmulatorFirestore } from "./emulatorFirestore";
import { getEndpoints, LOOPBACK_HOST, PROJECT_ID } from "./endpoints";
import { createFakeCatalogueProviders } from "./fakes/catalogue";
import { createFakeChannelConnectors } from "./fakes/channels";
import { createFakeMailSender, createFakeSmsSender } from "./fakes/inbox/client";
import { createFakeFiscalServices, createFakeInvoicingConnectors } from "./fakes/invoicing";

/**
 * Backend dependencies bound to the local stack at `basePort`. `publicHost` is the host in links
 * that a device opens.
 */
export function createLocalDependencies(
  basePort: number,
  publicHost = LOOPBACK_HOST,
): Dependencies {
  const { authUrl, firestoreUrl, fakesUrl } = getEndpoints(basePort);
  const { appUrl, functionsUrl } = getEndpoints(basePort, publicHost);
  process.env.METADATA_SERVER_DETECTION = "none";
  process.env.FIREBASE_AUTH_EMULATOR_HOST = new URL(authUrl).host;
  process.env.FIRESTORE_EMULATOR_HOST = new URL(firestoreUrl).host;
  const app =
    getApps().find(({ name }) => name === PROJECT_ID) ??
    initializeApp({ projectId: PROJECT_ID }, PROJECT_ID);
  return {
    firestore: getEmulatorFirestore(app),
    auth: getAuth(app),
    getNow: () => new Date(),
    appUrl,
    functionsUrl,
    secretKey: "local-development-key-not-for-production",
    mailSender: createFakeMailSender(fakesUrl),
    smsSender: createFakeSmsSender(fakesUrl),
    channelConnectors: createFakeChannelConnectors(fakesUrl),
    catalogueProviders: createFakeCatalogueProviders(),
    invoicingConnectors: createFakeInvoicingConnectors(),
    fiscalServices: createFakeFiscalServices(),
  };
}
