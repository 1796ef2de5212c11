import type { SubmissionStatus } from "./invoice";

/** The business that produces this deployment's software and answers for it to tax authorities. */
export interface SoftwareProducer {
  name: string;
  country: string;
  taxId: string;
}

export const SOFTWARE = { name: "Bielora", verifactuId: "BL", version: "1.2.0" };

/** Present only if the Portuguese tax authority has certified this deployment's software. */
export interface PortugueseCertification {
  producer: SoftwareProducer;
  certificateNumber: string;
  keyVersion: string;
  /** Returns the Base64 RSA-SHA1 signature of `text` under the producer's key. */
  signText(text: string): string;
}

/** A company's TLS client certificate. Server-only. */
export interface ClientCertificate {
  subject: string;
  /** `YYYY-MM-DD`. */
  expiryDate: string;
  certificateChainPem: string;
  privateKeyPem: string;
}

export interface VerifactuResponse {
  /** The minimum interval before this taxpayer's next request. */
  waitSeconds: number;
  results: { number: string; status: Exclude<SubmissionStatus, "pending">; message: string }[];
}

export interface VerifactuService {
  producer: SoftwareProducer;
  environment: "production" | "test";
  /** Rejects with `certificate-invalid` for a wrong password or a file without a private key. */
  readCertificate(pkcs12Base64: string, password: string): Promise<ClientCertificate>;
  /** Sends one `RegFactuSistemaFacturacion` document. Rejects with a `ProviderError`. */
  sendRecords(certificate: ClientCertificate, xml: string): Promise<VerifactuResponse>;
}

/** Deployment-level fiscal settings and senders. Every member is optional. */
export interface FiscalServices {
  portugal?: PortugueseCertification;
  verifactu?: VerifactuService;
}
