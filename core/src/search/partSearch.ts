import { isEqual, memoize, sortBy, uniqBy } from "es-toolkit";

import { compactText, tokenizeText } from "./normalizeText";
import { createPartGrouper } from "./partGroups";
import { type ItemGroup, SearchIndex, type SearchResult } from "./searchIndex";
import { LANGUAGES } from "../common/language";
import { getAvailableQuantity, type Part, type PartCondition } from "../stock/part";
import { getPartTypeName } from "../stock/partNames";
import { getVehicleName, type Vehicle } from "../vehicles/vehicle";

/** An empty or false value does not filter. */
export interface PartFilters {
  condition?: PartCondition | null;
  /** A whole bin name, in any case. */
  location?: string | null;
  make?: string | null;
  model?: string | null;
  vehicleId?: string | null;
  partType?: string | null;
  isAvailable?: boolean;
  isUnpriced?: boolean;
  isUnlisted?: boolean;
  /** Searches archived parts instead of active ones. */
  isArchived?: boolean;
}

export interface PartFacets {
  locations: string[];
  makes: string[];
  models: string[];
}

interface Donor extends Pick<Vehicle, "plate" | "make" | "model"> {
  /** The donor's name in a part's title, between spaces. */
  titleText: string;
  tags: string[];
  group: ItemGroup;
}

const LOCATION_TAG_PREFIX = "location:";

/** Serves both indexing and searching: a part is tagged with the filters that it satisfies. */
function getTags(filters: PartFilters): string[] {
  const tags: string[] = [];
  if (filters.condition) tags.push(filters.condition);
  if (filters.location) tags.push(LOCATION_TAG_PREFIX + filters.location.trim().toUpperCase());
  if (filters.make) tags.push(`make:${compactText(filters.make)}`);
  if (filters.model) tags.push(`model:${compactText(filters.model)}`);
  if (filters.vehicleId) tags.push(getVehicleTag(filters.vehicleId));
  if (filters.partType) tags.push(`type:${filters.partType}`);
  if (filters.isAvailable) tags.push("available");
  if (filters.isUnpriced) tags.push("unpriced");
  if (filters.isUnlisted) tags.push("unlisted");
  return tags;
}

function getVehicleTag(vehicleId: string): string {
  return `vehicle:${vehicleId}`;
}

/** Returns the name of `partType` in each language, followed by a space. */
const getTitlePrefixes = memoize((partType: string | null) =>
  LANGUAGES.map((language) => `${getPartTypeName(partType, language)} `),
);

/** Titles usually name the part type and the donor, whose groups already have those words. */
function removeGroupedWords({ title, partType }: Part, donor: Donor | undefined): string {
  const prefix = getTitlePrefixes(partType).find((text) => title.startsWith(text)) ?? "";
  const remainder = title.slice(prefix.length);
  return donor ? ` ${remainder} `.replace(donor.titleText, " ").trim() : remainder;
}

/** Orders "A-2" before "A-10". Intl.Collator would cross into native code per comparison on Hermes. */
function sortNames(names: string[]): string[] {
  const entries = names.map((name) => {
    const words = tokenizeText(name).join(" ");
    return { name, key: words.replace(/\d+/g, (digits) => digits.padStart(10, "0")) };
  });
  return sortBy(entries, ["key"]).map((entry) => entry.name);
}

/** Searches parts by their own fields and by those of their donor vehicle. */
export class PartSearch {
  private readonly index = new SearchIndex<Part>();
  private readonly donorById = new Map<string | null, Donor>();
  private readonly getGroups = createPartGrouper(this.index, (partType) => getTags({ partType }));
  private readonly getLocationGroup = memoize((location: string) =>
    this.index.createGroup(location, getTags({ location })),
  );
  /** Facets depend only on the donors and the tags in use, which most changes leave alone. */
  private facetCache: { tags: string[]; getFacets(make: string): PartFacets } | null = null;

  setPart(part: Part): void {
    const donor = this.donorById.get(part.vehicleId);
    const tags = getTags({
      condition: part.condition,
      // A known donor's group has this tag.
      vehicleId: donor ? null : part.vehicleId,
      isAvailable: getAvailableQuantity(part) > 0,
      isUnpriced: part.priceCents === 0,
      isUnlisted: part.isUnlisted,
    });
    tags.push(part.status);
    const groups = this.getGroups(part, tags);
    groups.push(this.getLocationGroup(part.location));
    if (donor) groups.push(donor.group);
    this.index.setItem(part.id, part, {
      text: removeGroupedWords(part, donor),
      groups,
      references: [part.sku, part.oeRef, part.location, donor?.plate ?? "", ...part.iamRefs],
      sortKey: part.createdAt.getTime(),
    });
  }

  deletePart(partId: string): void {
    this.index.deleteItem(partId);
  }

  setVehicle(vehicle: Vehicle): void {
    const { id, plate, make, model } = vehicle;
    const titleText = ` ${getVehicleName(vehicle)} `;
    const previous = this.donorById.get(id);
    if (previous?.titleText === titleText && previous.make === make && previous.plate === plate)
      return;
    const tags = getTags({ vehicleId: id, make, model });
    const group = this.index.createGroup(titleText + plate, tags);
    this.donorById.set(id, { plate, make, model, titleText, tags, group });
    this.facetCache = null;
    for (const part of this.index.getTaggedItems(getVehicleTag(id))) this.setPart(part);
  }

  /** Equally ranked parts come newest first. */
  search(query: string, filters: PartFilters = {}): SearchResult<Part> {
    const status = filters.isArchived ? "archived" : "active";
    return this.index.search(query, [...getTags(filters), status]);
  }

  /** Returns the values that at least one part has. A `make` limits the models to that make's. */
  getFacets(make?: string | null): PartFacets {
    const tags = this.index.getTags();
    if (!this.facetCache || !isEqual(tags, this.facetCache.tags)) {
      const getFacets = memoize((name: string) => this.buildFacets(new Set(tags), name));
      this.facetCache = { tags, getFacets };
    }
    return this.facetCache.getFacets(make ?? "");
  }

  private buildFacets(tags: Set<string>, make: string): PartFacets {
    const locations = [...tags]
      .filter((tag) => tag.startsWith(LOCATION_TAG_PREFIX))
      .map((tag) => this.index.getTaggedItems(tag)[0]!.location);
    const donors = [...this.donorById]
      .filter(([id]) => id && tags.has(getVehicleTag(id)))
      .map(([, donor]) => donor);
    const makeTags = getTags({ make });
    const makes = donors.map((donor) => donor.make);
    const models = donors
      .filter((donor) => makeTags.every((tag) => donor.tags.includes(tag)))
      .map((donor) => donor.model);
    return {
      locations: sortNames(locations),
      makes: sortNames(uniqBy(makes, compactText)),
      models: sortNames(uniqBy(models, compactText)),
    };
  }
}
