import {
  createFiscalServices,
  createInvoicingConnectors,
} from "@bielora/connectors/fiscalProviders";
import { createCatalogueProviders, createChannelConnectors } from "@bielora/connectors/providers";
import { createSmtpMailSender } from "@bielora/connectors/smtp/smtpMailSender";
import { getFunctionsUrl } from "@bielora/core/common/region";
import { parseSettings } from "@bielora/core/common/settings";
import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { defineJsonSecret, defineSecret, defineString } from "firebase-functions/params";
import { z } from "zod";

import { createFunctions } from "./api/createFunctions";
import type { Dependencies } from "./dependencies";

// `firebase deploy` asks for each declared parameter that has no value.
const appUrl = defineString("APP_URL");
const mailFrom = defineString("MAIL_FROM");
const smtpUrl = defineSecret("SMTP_URL");
const secretKey = defineSecret("SECRET_KEY");
/** A declared secret cannot be optional, so the optional ones share one JSON object. */
const providerSecrets = defineJsonSecret("PROVIDER_SECRETS");

const providerSecretNameSchema = z.enum([
  "EBAY_CLIENT_SECRET",
  "EBAY_VERIFICATION_TOKEN",
  "WALLAPOP_CLIENT_SECRET",
  "PT_SIGNING_KEY",
]);

const settingsSchema = z.object({
  GCLOUD_PROJECT: z.string().min(1),
  APP_URL: z.url({ protocol: /^https$/ }),
  MAIL_FROM: z.string().includes("@"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SECRET_KEY: z.string().min(32),
  PROVIDER_SECRETS: z.partialRecord(providerSecretNameSchema, z.string()),
});

function createDependencies(): Dependencies {
  const settings = parseSettings(settingsSchema, {
    GCLOUD_PROJECT: process.env.GCLOUD_PROJECT,
    APP_URL: appUrl.value(),
    MAIL_FROM: mailFrom.value(),
    SMTP_URL: smtpUrl.value(),
    // A secret that is set from a file keeps its final newline, which must not change the key.
    SECRET_KEY: secretKey.value().trim(),
    PROVIDER_SECRETS: providerSecrets.value(),
  });
  const providerSettings = { ...process.env, ...settings.PROVIDER_SECRETS };
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNow: () => new Date(),
    appUrl: new URL(settings.APP_URL).origin,
    functionsUrl: getFunctionsUrl(settings.GCLOUD_PROJECT),
    secretKey: settings.SECRET_KEY,
    mailSender: createSmtpMailSender({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    smsSender: null,
    channelConnectors: createChannelConnectors(providerSettings),
    catalogueProviders: createCatalogueProviders(),
    invoicingConnectors: createInvoicingConnectors(),
    fiscalServices: createFiscalServices(providerSettings),
  };
}

const getDependencies = once(createDependencies);

// Cloud Run sets K_SERVICE; function discovery, which cannot read secrets, does not. Invalid
// settings then fail the new revision's startup, and the previous revision keeps serving.
if (process.env.K_SERVICE) getDependencies();

export default createFunctions(getDependencies, { secrets: [smtpUrl, secretKey, providerSecrets] });
