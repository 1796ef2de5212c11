import { createPrivateKey, sign } from "node:crypto";

import { parseSettings } from "@bielora/core/common/settings";
import type {
  FiscalServices,
  PortugueseCertification,
  VerifactuService,
} from "@bielora/core/invoices/fiscalServices";
import type { InvoicingConnector } from "@bielora/core/invoices/invoicingConnector";
import { z } from "zod";

import { createFattureInCloudConnector } from "./fattureincloud/fattureInCloudConnector";
import { publicTransport } from "./http/publicTransport";
import { createInvoiceXpressConnector } from "./invoicexpress/invoiceXpressConnector";
import { createPennylaneConnector } from "./pennylane/pennylaneConnector";
import { createCertificateTransport, createVerifactuService } from "./verifactu/verifactuService";

/** A longer key would give a signature that does not fit SAF-T's 172 characters. */
const PORTUGUESE_KEY_BITS = 1024;

const producerSchema = z
  .object({
    PRODUCER_NAME: z.string().min(1).max(120),
    PRODUCER_COUNTRY: z.string().regex(/^[A-Z]{2}$/),
    PRODUCER_TAX_ID: z.string().min(1).max(20),
  })
  .transform((settings) => ({
    name: settings.PRODUCER_NAME,
    country: settings.PRODUCER_COUNTRY,
    taxId: settings.PRODUCER_TAX_ID,
  }));

const portugalSchema = z.object({
  PT_CERTIFICATE_NUMBER: z.string().regex(/^[1-9]\d{0,3}$/),
  PT_SIGNING_KEY: z.string().includes("PRIVATE KEY"),
  PT_SIGNING_KEY_VERSION: z.string().regex(/^\d+$/),
});

const verifactuSchema = z.object({ VERIFACTU_ENVIRONMENT: z.enum(["production", "test"]) });

export function createInvoicingConnectors(): InvoicingConnector[] {
  return [
    createInvoiceXpressConnector(publicTransport),
    createFattureInCloudConnector(publicTransport),
    createPennylaneConnector(publicTransport),
  ];
}

function createPortugueseCertification(environment: NodeJS.ProcessEnv): PortugueseCertification {
  const settings = parseSettings(portugalSchema, environment);
  const privateKey = createPrivateKey(settings.PT_SIGNING_KEY);
  if (privateKey.asymmetricKeyDetails?.modulusLength !== PORTUGUESE_KEY_BITS) {
    throw new Error(`PT_SIGNING_KEY must be an RSA key of ${PORTUGUESE_KEY_BITS} bits`);
  }
  return {
    producer: parseSettings(producerSchema, environment),
    certificateNumber: settings.PT_CERTIFICATE_NUMBER,
    keyVersion: settings.PT_SIGNING_KEY_VERSION,
    signText: (text) => sign("sha1", Buffer.from(text), privateKey).toString("base64"),
  };
}

function createVerifactu(environment: NodeJS.ProcessEnv): VerifactuService {
  const settings = {
    producer: parseSettings(producerSchema, environment),
    environment: parseSettings(verifactuSchema, environment).VERIFACTU_ENVIRONMENT,
  };
  return createVerifactuService(settings, createCertificateTransport);
}

/** `PT_CERTIFICATE_NUMBER` and `VERIFACTU_ENVIRONMENT` each enable one service. */
export function createFiscalServices(environment: NodeJS.ProcessEnv): FiscalServices {
  return {
    portugal: environment.PT_CERTIFICATE_NUMBER
      ? createPortugueseCertification(environment)
      : undefined,
    verifactu: environment.VERIFACTU_ENVIRONMENT ? createVerifactu(environment) : undefined,
  };
}
