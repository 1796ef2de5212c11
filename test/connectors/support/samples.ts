import type { InboundRequest } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";

export const CATEGORY_ID = "33710";
export const BUYER_NAME = "Garage Central";

export const LISTING: Listing = {
  sku: "A1/00731",
  title: "Headlight left Renault Clio 2014",
  partType: "headlight",
  condition: "used",
  oeRef: "260601850R",
  iamRefs: ["VALEO 044928", "TYC 20-14526"],
  side: "left",
  grade: "A",
  brand: "",
  weightGrams: 3200,
  priceCents: 8950,
  availableQuantity: 1,
  photoUrls: ["https://photos.example/1.jpg", "https://photos.example/2.jpg"],
  categoryId: CATEGORY_ID,
  vehicle: { id: "vehicle-1", make: "Renault", model: "Clio", year: 2014 },
};

export const PRODUCT_SAFETY_SETTINGS = {
  manufacturers: "renault; Maker SAS; 1 Rue du Port; 92100; Boulogne; fr; safety@maker.example",
  safetyNotice: "To be fitted by a qualified mechanic.",
};

export const WEBHOOK_URL = "https://functions.example/webhook/channel-1";

export function buildInboundRequest(overrides: Partial<InboundRequest>): InboundRequest {
  return { method: "POST", url: WEBHOOK_URL, query: {}, headers: {}, rawBody: "{}", ...overrides };
}
