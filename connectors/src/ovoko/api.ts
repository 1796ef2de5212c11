import type { ProviderConnection } from "@bielora/core/channels/provider";
import { z } from "zod";

import { OVOKO_DESCRIPTOR } from "./descriptor";
import { getRequiredValue } from "../common/schemas";
import { ApiClient, type UrlParameters } from "../http/client";
import type { HttpTransport } from "../http/transport";

interface OvokoRequest {
  path: string;
  query?: UrlParameters;
  form?: UrlParameters;
}

/** R202 means saved with a warning. */
const SUCCESS_CODES = ["R200", "R202"];

const errorSchema = z
  .object({ msg: z.unknown().default("") })
  .transform(({ msg }) => (typeof msg === "string" ? msg : JSON.stringify(msg)));

const envelopeSchema = z.looseObject({ status_code: z.string() });

/** Rows arrive as an array, or as an object keyed by row id. */
const rowsSchema = z.union([
  z.array(z.unknown()),
  z
    .record(z.string(), z.looseObject({}))
    .transform((rows) => Object.entries(rows).map(([id, row]) => ({ id, ...row }))),
]);

const rowListSchema = z
  .object({ list: rowsSchema.nullish(), data: rowsSchema.nullish() })
  .transform(({ list, data }) => list ?? data ?? []);

export function getCurrency({ company }: ProviderConnection): string {
  return company.currency === "PLN" ? "PLN" : "EUR";
}

/** Every Ovoko call is a form POST that reports its outcome inside a 200 response. */
export class OvokoClient {
  private readonly client: ApiClient;
  private readonly login: UrlParameters;

  constructor(transport: HttpTransport, { settings, credentials }: ProviderConnection) {
    const username = getRequiredValue(settings, "username");
    const password = getRequiredValue(credentials, "password");
    const userToken = getRequiredValue(credentials, "userToken");
    this.login = { username, password, user_token: userToken };
    this.client = new ApiClient({
      transport,
      providerName: OVOKO_DESCRIPTOR.name,
      baseUrl: "https://api.rrr.lt",
      getSecrets: () => [password, userToken],
      errorSchema,
    });
  }

  /** Sends `request` and returns the body of a successful response. */
  async send({ form, ...request }: OvokoRequest): Promise<unknown> {
    const body = await this.client.fetchJson(
      { ...request, method: "POST", form: { ...this.login, ...form } },
      envelopeSchema,
    );
    if (SUCCESS_CODES.includes(body.status_code)) return body;
    // Codes from R400 up mirror HTTP statuses; the lower ones are validation failures.
    const status = Math.max(Number(body.status_code.slice(1)) || 0, 400);
    throw this.client.createError(status, errorSchema.parse(body) || body.status_code);
  }

  async fetchJson<Body>(request: OvokoRequest, schema: z.ZodType<Body>): Promise<Body> {
    return this.client.parseBody(await this.send(request), schema);
  }

  async fetchRows<Row>(request: OvokoRequest, rowSchema: z.ZodType<Row>): Promise<Row[]> {
    return this.client.parseBody(await this.fetchJson(request, rowListSchema), z.array(rowSchema));
  }
}
