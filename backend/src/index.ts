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
import { defineSecret } from "firebase-functions/params";
import { z } from "zod";

import { createFunctions } from "./api/createFunctions";
import type { Dependencies } from "./dependencies";

const settingsSchema = z.object({
  GCLOUD_PROJECT: z.string().min(1),
  APP_URL: z.url({ protocol: /^https$/ }),
  MAIL_FROM: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SECRET_KEY: z.string().min(32),
});

function createDependencies(): Dependencies {
  const settings = parseSettings(settingsSchema, process.env);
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
    channelConnectors: createChannelConnectors(process.env),
    catalogueProviders: createCatalogueProviders(),
    invoicingConnectors: createInvoicingConnectors(),
    fiscalServices: createFiscalServices(process.env),
  };
}

export default createFunctions(once(createDependencies), {
  secrets: [defineSecret("SECRET_KEY"), defineSecret("SMTP_URL"), defineSecret("PT_SIGNING_KEY")],
});
