import { isEqual, memoize, sortBy, uniqBy } from "es-toolkit";

import { compactText, tokenizeText } from "./normalizeText";
import { SearchIndex, type SearchResult } from "./searchIndex";
import { LANGUAGES } from "../common/language";
import { getAvailableQuantity, type Part, type PartCondition, type PartSide } from "../stock/part";
import { getPartTypeName, getSideName } from "../stock/partNames";
import type { Vehicle } from "../vehicles/vehicle";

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
  text: string;
  tags: string[];
}

/** Returns the part type's name in every language, as one searchable text. */
export const getPartTypeText = memoize((partType: string | null) =>
  LANGUAGES.map((language) => getPartTypeName(partType, language)).join(" "),
);

export const getSideText = memoize((side: PartSide | null) =>
  side ? LANGUAGES.map((language) => getSideName(side, language)).join(" ") : "",
);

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

const getPartTypeTags = memoize((partType: string | null) => getTags({ partType }));

function getVehicleTag(vehicleId: string): string {
  return `vehicle:${vehicleId}`;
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
  /** Memoized, like donors and part types, because building each part's tags slows the start. */
  private readonly getLocation = memoize((text: string) => ({
    text,
    tags: getTags({ location: text }),
  }));
  /** Facets depend only on the donors and the tags in use, which most changes leave alone. */
  private facetCache: { tags: string[]; getFacets(make: string): PartFacets } | null = null;

  setPart(part: Part): void {
    const donor = this.donorById.get(part.vehicleId);
    const location = this.getLocation(part.location);
    const tags = getTags({
      condition: part.condition,
      isAvailable: getAvailableQuantity(part) > 0,
      isUnpriced: part.priceCents === 0,
      isUnlisted: part.isUnlisted,
    });
    const donorTags = donor?.tags ?? getTags({ vehicleId: part.vehicleId });
    this.index.setItem(part.id, part, {
      text: part.title,
      sharedTexts: [
        getPartTypeText(part.partType),
        getSideText(part.side),
        part.brand,
        location.text,
        donor?.text ?? "",
      ],
      references: [part.sku, part.oeRef, part.location, donor?.plate ?? "", ...part.iamRefs],
      tags: tags.concat(part.status, location.tags, getPartTypeTags(part.partType), donorTags),
      sortKey: part.createdAt.getTime(),
    });
  }

  deletePart(partId: string): void {
    this.index.deleteItem(partId);
  }

  setVehicle({ id, plate, make, model, year }: Vehicle): void {
    const text = `${make} ${model} ${year} ${plate}`;
    if (this.donorById.get(id)?.text === text) return;
    this.donorById.set(id, {
      plate,
      make,
      model,
      text,
      tags: getTags({ vehicleId: id, make, model }),
    });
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
