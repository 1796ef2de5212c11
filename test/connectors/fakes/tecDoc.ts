import { createTecDocProvider } from "@bielora/connectors/tecdoc/tecDocProvider";
import { Router } from "express";

const ENDPOINT_PATH = "/pegasus-3-0/services/TecdocToCatDLB.jsonEndpoint";
const CAR_ID = 17_469;

export const KNOWN_VEHICLE = {
  vin: "WVWZZZ1KZ6W000001",
  make: "Volkswagen",
  model: "Golf",
  year: 2006,
};
export const KNOWN_REFERENCE = "1K0 615 301 AA";

const buildPrice = (priceCents: number, currencyCode = "EUR", priceUnitKey = 1) => ({
  priceCents,
  currencyCode,
  priceUnitKey,
});

function buildArticles(searchQuery: string) {
  const common = {
    genericArticles: [{ genericArticleDescription: "Brake Disc" }],
    oemNumbers: [
      { articleNumber: "5Q0 615 301 F", mfrName: "AUDI" },
      {
        articleNumber: KNOWN_REFERENCE,
        mfrName: "VW",
        matchesSearchQuery: searchQuery === KNOWN_REFERENCE,
      },
    ],
  };
  return [
    {
      ...common,
      mfrName: "MAKER A",
      articleNumber: "100",
      prices: [buildPrice(3000), buildPrice(6000)],
    },
    {
      ...common,
      mfrName: "MAKER B",
      articleNumber: "200",
      prices: [buildPrice(7000), buildPrice(700_000, "EUR", 3)],
    },
    { ...common, mfrName: "MAKER C", articleNumber: "300", prices: [buildPrice(30_000, "PLN")] },
  ];
}

export function createFakeTecDoc() {
  const router = Router().post(ENDPOINT_PATH, ({ headers, body }, response) => {
    if (headers["x-api-key"] !== "tecdoc-api-key")
      return response.json({ status: 401, statusText: "Access not allowed" });
    if (body.getVehiclesByVIN) {
      const isKnown = body.getVehiclesByVIN.vin === KNOWN_VEHICLE.vin;
      return response.json({
        status: 200,
        data: isKnown ? { matchingVehicles: { array: [{ carId: CAR_ID }] } } : "",
      });
    }
    const { searchQuery, linkageTargetId } = body.getArticles;
    const isMatch =
      searchQuery === KNOWN_REFERENCE ||
      (linkageTargetId === CAR_ID && searchQuery === "brake disc");
    response.json({ status: 200, articles: isMatch ? buildArticles(searchQuery) : undefined });
  });

  return {
    router,
    route: `POST ${ENDPOINT_PATH}`,
    settings: { providerId: "1234" },
    credentials: { apiKey: "tecdoc-api-key" },
    createConnector: createTecDocProvider,
  };
}
