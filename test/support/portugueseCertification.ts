import { generateKeyPairSync } from "node:crypto";

import { createFiscalServices } from "@bielora/connectors/fiscalProviders";

const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 1024 });

export const TEST_PUBLIC_KEY = publicKey;

/** Uses a throwaway key, and the certificate number of the tax authority's own examples. */
export const TEST_CERTIFICATION = createFiscalServices({
  PRODUCER_NAME: "Test Software, Lda.",
  PRODUCER_COUNTRY: "PT",
  PRODUCER_TAX_ID: "500000000",
  PT_CERTIFICATE_NUMBER: "9999",
  PT_SIGNING_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  PT_SIGNING_KEY_VERSION: "1",
}).portugal;
