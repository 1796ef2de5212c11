import { ProviderError } from "@bielora/core/channels/providerError";
import type {
  ClientCertificate,
  VerifactuResponse,
  VerifactuService,
} from "@bielora/core/invoices/fiscalServices";
import { z } from "zod";

import { readCertificate } from "./readCertificate";
import { joinNonEmpty } from "../common/text";
import { createResponseError } from "../http/responseErrors";
import { createHttpTransport, type HttpResponse, type HttpTransport } from "../http/transport";

const PROVIDER_NAME = "AEAT";
const REQUEST_TIMEOUT_MS = 40_000;
const DEFAULT_WAIT_SECONDS = 60;

const SERVICE_PATH = "/wlpl/TIKE-CONT/ws/SistemaFacturacion/VerifactuSOAP";
const ORIGINS: Record<VerifactuService["environment"], string> = {
  production: "https://www1.agenciatributaria.gob.es",
  test: "https://prewww1.aeat.es",
};

const STATUS_BY_STATE = {
  Correcto: "accepted",
  AceptadoConErrores: "acceptedWithErrors",
  Incorrecto: "rejected",
  // The states of a record that the agency already holds.
  Correcta: "accepted",
  AceptadaConErrores: "acceptedWithErrors",
  Anulada: "rejected",
} as const;

const errorFields = {
  CodigoErrorRegistro: z.string().optional(),
  DescripcionErrorRegistro: z.string().optional(),
};

const lineSchema = z.object({
  ...errorFields,
  IDFactura: z.object({ NumSerieFactura: z.string() }),
  EstadoRegistro: z.enum(["Correcto", "AceptadoConErrores", "Incorrecto"]),
  RegistroDuplicado: z
    .object({
      ...errorFields,
      EstadoRegistroDuplicado: z.enum(["Correcta", "AceptadaConErrores", "Anulada"]),
    })
    .optional(),
});

const bodySchema = z.object({
  Fault: z.object({ faultstring: z.string() }).optional(),
  RespuestaRegFactuSistemaFacturacion: z
    .object({ TiempoEsperaEnvio: z.string(), RespuestaLinea: z.array(lineSchema) })
    .optional(),
});

/** After a lost response the resent record is a duplicate, whose stored state is the true result. */
function toResult(line: z.infer<typeof lineSchema>): VerifactuResponse["results"][number] {
  const { CodigoErrorRegistro, DescripcionErrorRegistro } = line.RegistroDuplicado ?? line;
  return {
    number: line.IDFactura.NumSerieFactura,
    status: STATUS_BY_STATE[line.RegistroDuplicado?.EstadoRegistroDuplicado ?? line.EstadoRegistro],
    message: joinNonEmpty([CodigoErrorRegistro, DescripcionErrorRegistro], " "),
  };
}

/** Returns null for anything but a SOAP message, such as the HTML page of a refused certificate. */
async function parseSoapBody(response: HttpResponse): Promise<z.infer<typeof bodySchema> | null> {
  const { XMLParser } = await import("fast-xml-parser");
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => name === "RespuestaLinea",
  });
  try {
    return bodySchema.parse(parser.parse(response.body).Envelope?.Body);
  } catch {
    return null;
  }
}

async function readResponse(response: HttpResponse): Promise<VerifactuResponse> {
  const body = await parseSoapBody(response);
  if (body?.Fault) {
    throw new ProviderError("provider-rejected", {
      provider: PROVIDER_NAME,
      reason: body.Fault.faultstring,
    });
  }
  if (response.status !== 200) throw createResponseError(PROVIDER_NAME, response, "");
  const reply = body?.RespuestaRegFactuSistemaFacturacion;
  if (!reply) throw new ProviderError("provider-invalid-response", { provider: PROVIDER_NAME });
  return {
    waitSeconds: Number(reply.TiempoEsperaEnvio) || DEFAULT_WAIT_SECONDS,
    results: reply.RespuestaLinea.map(toResult),
  };
}

function wrapInEnvelope(xml: string): string {
  const content = xml.replace(/^<\?xml.*?\?>\s*/, "");
  return `<soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/"><soap:Body>${content}</soap:Body></soap:Envelope>`;
}

export function createCertificateTransport(certificate: ClientCertificate): HttpTransport {
  const tlsOptions = { cert: certificate.certificateChainPem, key: certificate.privateKeyPem };
  return createHttpTransport(tlsOptions, REQUEST_TIMEOUT_MS);
}

/** The client of the Spanish tax agency's SOAP service, which authenticates by mutual TLS. */
export function createVerifactuService(
  settings: Pick<VerifactuService, "producer" | "environment">,
  createTransport: (certificate: ClientCertificate) => HttpTransport,
): VerifactuService {
  return {
    ...settings,
    readCertificate,
    async sendRecords(certificate, xml) {
      const sendRequest = createTransport(certificate);
      const response = await sendRequest({
        method: "POST",
        url: new URL(SERVICE_PATH, ORIGINS[settings.environment]),
        headers: { "content-type": "text/xml; charset=utf-8", soapaction: '""' },
        body: wrapInEnvelope(xml),
      }).catch(() => {
        throw new ProviderError("provider-unavailable", { provider: PROVIDER_NAME });
      });
      return readResponse(response);
    },
  };
}
