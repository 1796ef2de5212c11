import type { CatalogueProvider, CatalogueQuery } from "@bielora/core/catalogue/provider";
import type { ProviderConnection } from "@bielora/core/channels/provider";
import { getVehicleName, vinSchema } from "@bielora/core/vehicles/vehicle";
import { difference, uniqBy } from "es-toolkit";
import { z } from "zod";

import { type Article, articleSchema, buildMatches } from "./articles";
import { TECDOC_DESCRIPTOR } from "./descriptor";
import { getRequiredValue, textSchema } from "../common/schemas";
import { ApiClient } from "../http/client";
import type { HttpTransport } from "../http/transport";

const ENDPOINT_URL =
  "https://webservice.tecalliance.services/pegasus-3-0/services/TecdocToCatDLB.jsonEndpoint";
const SEARCH_TYPE = { anyNumber: 10, freeText: 99 };
const ARTICLES_PER_SEARCH = 100;
/** A VIN can decode to several engine variants, and each costs one search. */
const MAX_VEHICLE_VARIANTS = 3;

const envelopeSchema = z.looseObject({ status: z.int(), statusText: textSchema });

const vehiclesSchema = z.object({
  // The service sends an empty result as "" instead of an object.
  data: z
    .object({ matchingVehicles: z.object({ array: z.array(z.object({ carId: z.int() })) }) })
    .catch({ matchingVehicles: { array: [] } }),
});

class TecDocClient {
  private readonly client: ApiClient;
  private readonly providerId: number;
  private readonly country: string;

  constructor(transport: HttpTransport, { settings, credentials, company }: ProviderConnection) {
    const apiKey = getRequiredValue(credentials, "apiKey");
    this.providerId = Number(getRequiredValue(settings, "providerId", /^\d{1,9}$/));
    this.country = company.country;
    this.client = new ApiClient({
      transport,
      providerName: TECDOC_DESCRIPTOR.name,
      baseUrl: ENDPOINT_URL,
      headers: { "x-api-key": apiKey },
      getSecrets: () => [apiKey],
      errorSchema: envelopeSchema.transform(({ statusText }) => statusText),
    });
  }

  async fetchArticles(search: object): Promise<Article[]> {
    const parameters = {
      articleCountry: this.country,
      perPage: ARTICLES_PER_SEARCH,
      includeGenericArticles: true,
      includeOEMNumbers: true,
      includePrices: true,
      ...search,
    };
    const { articles } = await this.callOperation(
      "getArticles",
      parameters,
      z.object({ articles: z.array(articleSchema).default([]) }),
    );
    return articles;
  }

  async fetchVehicleIds(vin: string, lang: string): Promise<number[]> {
    const { data } = await this.callOperation(
      "getVehiclesByVIN",
      { country: this.country, lang, vin },
      vehiclesSchema,
    );
    return data.matchingVehicles.array.slice(0, MAX_VEHICLE_VARIANTS).map(({ carId }) => carId);
  }

  /** The service reports failures in the `status` field of a 200 response. */
  private async callOperation<Body>(
    operation: string,
    parameters: object,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const json = { [operation]: { provider: this.providerId, ...parameters } };
    const body = await this.client.fetchJson({ method: "POST", path: "", json }, envelopeSchema);
    if (body.status !== 200) throw this.client.createError(body.status, body.statusText);
    return this.client.parseBody(body, schema);
  }
}

/** Article texts do not name vehicles, so the vehicle's words would make a search match nothing. */
function removeVehicleWords({
  text,
  vehicle,
}: Extract<CatalogueQuery, { kind: "vehicle" }>): string {
  const split = (phrase: string): string[] => phrase.toLowerCase().split(/\s+/);
  return difference(split(text), split(getVehicleName(vehicle)))
    .join(" ")
    .trim();
}

async function searchArticles(client: TecDocClient, query: CatalogueQuery): Promise<Article[]> {
  const lang = query.language;
  if (query.kind === "reference") {
    return client.fetchArticles({
      lang,
      searchQuery: query.reference,
      searchType: SEARCH_TYPE.anyNumber,
    });
  }
  // An imported donor vehicle may have no VIN to decode.
  if (!vinSchema.safeParse(query.vehicle.vin).success) return [];
  const searchQuery = removeVehicleWords(query);
  const textSearch = searchQuery ? { searchQuery, searchType: SEARCH_TYPE.freeText } : {};
  const vehicleIds = await client.fetchVehicleIds(query.vehicle.vin, lang);
  const results = await Promise.all(
    vehicleIds.map((linkageTargetId) =>
      client.fetchArticles({ lang, linkageTargetId, linkageTargetType: "P", ...textSearch }),
    ),
  );
  // An article that fits several variants must count once in the median price.
  return uniqBy(results.flat(), ({ mfrName, articleNumber }) => `${mfrName} ${articleNumber}`);
}

export function createTecDocProvider(transport: HttpTransport): CatalogueProvider {
  return {
    descriptor: TECDOC_DESCRIPTOR,
    async testConnection(connection) {
      await new TecDocClient(transport, connection).fetchArticles({ perPage: 1 });
    },
    async lookup(connection, query) {
      const articles = await searchArticles(new TecDocClient(transport, connection), query);
      const make = query.kind === "vehicle" ? query.vehicle.make : "";
      return buildMatches(articles, make, connection.company.currency);
    },
  };
}
