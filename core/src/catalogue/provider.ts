import type { Provider, ProviderConnection } from "../channels/provider";
import type { Language } from "../common/language";
import type { Vehicle } from "../vehicles/vehicle";

export type CatalogueQuery = { language: Language } & (
  | { kind: "reference"; reference: string }
  | {
      kind: "vehicle";
      vehicle: Pick<Vehicle, "vin" | "make" | "model" | "year">;
      /** Words that name the part, such as its title. May be empty. */
      text: string;
    }
);

export interface CatalogueMatch {
  title: string;
  /** Empty if the catalogue has no OE reference for the part. */
  oeRef: string;
  iamRefs: string[];
  /** The net list price of a new part in the company's currency, if the catalogue has one. */
  suggestedPriceCents: number | null;
}

export interface CatalogueProvider extends Provider {
  /** Returns up to 20 matches, best first. An empty result means "No reference found". */
  lookup(connection: ProviderConnection, query: CatalogueQuery): Promise<CatalogueMatch[]>;
}
