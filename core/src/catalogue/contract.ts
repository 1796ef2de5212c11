import { z } from "zod";

import type { PriceHistory } from "./priceHistory";
import type { CatalogueMatch } from "./provider";
import { LANGUAGES } from "../common/language";
import type { Contract } from "../common/operation";
import { createTextSchema, documentIdSchema } from "../common/validation";
import { vehicleFieldsSchema } from "../vehicles/vehicle";

const searchTextSchema = createTextSchema(200);
const languageSchema = z.enum(LANGUAGES);

const catalogueQuerySchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("reference"),
    language: languageSchema,
    reference: searchTextSchema.min(1),
  }),
  z.object({
    kind: z.literal("vehicle"),
    language: languageSchema,
    // An imported donor vehicle may have no valid VIN.
    vehicle: vehicleFieldsSchema
      .pick({ make: true, model: true, year: true })
      .extend({ vin: createTextSchema(17) }),
    text: searchTextSchema,
  }),
]);

export const catalogueContract = {
  lookUpParts: {
    access: "stock.write",
    input: catalogueQuerySchema,
    output: z.custom<CatalogueMatch[]>(),
  },
  getPriceHistory: {
    access: "stock.write",
    input: z.object({ reference: searchTextSchema }),
    output: z.custom<PriceHistory>(),
  },
  selectProvider: {
    access: "channels.manage",
    input: z.object({ providerId: documentIdSchema }),
    output: z.void(),
  },
  disconnectProvider: { access: "channels.manage", input: z.null(), output: z.void() },
} satisfies Contract;
