import { compact, groupBy, isEqual, sortBy, sumBy } from "es-toolkit";

import { isOnOffer, type OfferTerms } from "../channels/offer";
import type { ChannelPart, PublicVehicle } from "../channels/publicPart";
import { compactText } from "../search/normalizeText";
import { createPartGrouper } from "../search/partGroups";
import { type ItemGroup, SearchIndex, type SearchResult } from "../search/searchIndex";
import { getAvailableQuantity } from "../stock/part";
import { findPartType } from "../stock/partTypes";
import { getVehicleName } from "../vehicles/vehicle";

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
  private readonly groupByVehicleId = new Map<string | null, ItemGroup>();
  private readonly getGroups = createPartGrouper(this.index, (partType) =>
    getTags({ group: findPartType(partType)?.group }),
  );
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
    const donorGroup = this.groupByVehicleId.get(part.vehicleId);
    // A known donor's group has the vehicle tag.
    const vehicleId = donorGroup ? null : part.vehicleId;
    const groups = this.getGroups(part, getTags({ condition: part.condition, vehicleId }));
    if (donorGroup) groups.push(donorGroup);
    this.index.setItem(part.id, part, {
      text: part.title,
      groups,
      references: [part.sku, part.oeRef, ...part.iamRefs],
      sortKey: part.createdAtMs,
    });
  }

  setVehicle(vehicleId: string, vehicle: PublicVehicle): void {
    if (isEqual(vehicle, this.vehiclesById.get(vehicleId))) return;
    const { make, model, engineCode } = vehicle;
    const text = `${getVehicleName(vehicle)} ${engineCode}`;
    const group = this.index.createGroup(text, getTags({ make, model, vehicleId }));
    this.vehiclesById.set(vehicleId, vehicle);
    this.groupByVehicleId.set(vehicleId, group);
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
