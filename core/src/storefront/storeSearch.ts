import { compact, groupBy, sortBy, sumBy } from "es-toolkit";

import { isOnOffer, type OfferTerms } from "../channels/offer";
import type { ChannelPart, PublicVehicle } from "../channels/publicPart";
import { compactText } from "../search/normalizeText";
import { getPartTypeText, getSideText } from "../search/partSearch";
import { SearchIndex, type SearchResult } from "../search/searchIndex";
import { getAvailableQuantity } from "../stock/part";
import { findPartType } from "../stock/partTypes";

export interface StorePart extends ChannelPart {
  id: string;
  createdAtMs: number;
}

/** An empty value does not filter. */
interface StoreFilters {
  make?: string;
  model?: string;
  group?: string;
  condition?: string;
  vehicleId?: string | null;
}

export interface Facet {
  name: string;
  partCount: number;
}

type Donor = PublicVehicle & { partCount: number };

/** The store shows only what can be ordered now, so it hides a fully reserved part. */
export function isShownInStore(part: ChannelPart, terms: OfferTerms, country: string): boolean {
  return getAvailableQuantity(part) > 0 && isOnOffer(part, terms, country);
}

function getTags({ make, model, group, condition, vehicleId }: StoreFilters): string[] {
  return compact([
    make && `make:${compactText(make)}`,
    model && `model:${compactText(model)}`,
    group && `group:${group}`,
    condition && `condition:${condition}`,
    vehicleId && getVehicleTag(vehicleId),
  ]);
}

function getVehicleTag(vehicleId: string): string {
  return `vehicle:${vehicleId}`;
}

/** Merges the spellings of one name, such as "Citroën" and "CITROEN". */
function countParts(donors: Donor[], field: "make" | "model"): Facet[] {
  const groups = Object.values(groupBy(donors, (donor) => `${field}:${compactText(donor[field])}`));
  const facets = groups.map((group) => ({
    name: group[0]?.[field] ?? "",
    partCount: sumBy(group, (donor) => donor.partCount),
  }));
  return sortBy(facets, [(facet) => compactText(facet.name)]);
}

/** Searches the parts that a store shows. It is given no plate, VIN, bin or note, so none can match. */
export class StoreSearch {
  private readonly index = new SearchIndex<StorePart>();
  private readonly vehiclesById = new Map<string, PublicVehicle>();
  private readonly terms: OfferTerms;
  private readonly country: string;
  /** Null after a change, until the next facet request. */
  private donors: Donor[] | null = null;

  constructor(terms: OfferTerms, country: string) {
    this.terms = terms;
    this.country = country;
  }

  setPart(part: StorePart): void {
    this.donors = null;
    if (!isShownInStore(part, this.terms, this.country)) {
      this.index.deleteItem(part.id);
      return;
    }
    const vehicle = this.findVehicle(part.vehicleId);
    this.index.setItem(part.id, part, {
      text: part.title,
      sharedTexts: compact([
        getPartTypeText(part.partType),
        getSideText(part.side),
        part.brand,
        vehicle && `${vehicle.make} ${vehicle.model} ${vehicle.year} ${vehicle.engineCode}`,
      ]),
      references: [part.sku, part.oeRef, ...part.iamRefs],
      tags: getTags({
        make: vehicle?.make,
        model: vehicle?.model,
        group: findPartType(part.partType)?.group,
        condition: part.condition,
        vehicleId: part.vehicleId,
      }),
      sortKey: part.createdAtMs,
    });
  }

  setVehicle(vehicleId: string, vehicle: PublicVehicle): void {
    this.vehiclesById.set(vehicleId, vehicle);
    for (const part of this.index.getTaggedItems(getVehicleTag(vehicleId))) this.setPart(part);
  }

  findVehicle(vehicleId: string | null): PublicVehicle | undefined {
    return vehicleId ? this.vehiclesById.get(vehicleId) : undefined;
  }

  /** Equally ranked parts come newest first. */
  search(query: string, filters: StoreFilters = {}): SearchResult<StorePart> {
    return this.index.search(query, getTags(filters));
  }

  listMakes(): Facet[] {
    return countParts(this.listDonors(), "make");
  }

  listModels(make: string): Facet[] {
    const makeKey = compactText(make);
    const donors = this.listDonors().filter((donor) => compactText(donor.make) === makeKey);
    return countParts(donors, "model");
  }

  private listDonors(): Donor[] {
    this.donors ??= [...this.vehiclesById]
      .map(([vehicleId, vehicle]) => ({
        ...vehicle,
        partCount: this.index.getTaggedItems(getVehicleTag(vehicleId)).length,
      }))
      .filter((donor) => donor.partCount > 0);
    return this.donors;
  }
}
