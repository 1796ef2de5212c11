import type { ChannelCategory } from "@bielora/core/channels/connector";
import type { SettingOption } from "@bielora/core/channels/provider";
import type { Language } from "@bielora/core/common/language";
import { z } from "zod";

import type { OvokoClient } from "./api";
import { buildCategoryPaths } from "../common/categories";
import { idSchema, textSchema } from "../common/schemas";

const LEAF_CATEGORY_LEVEL = "3";

/** An entry has one name per language, keyed by language code. */
const entrySchema = z.object({ id: idSchema }).catchall(textSchema);

function getEntryName(entry: z.infer<typeof entrySchema>, language: Language): string {
  return entry[language] || entry.en || entry.name || entry.id;
}

async function fetchOptions(
  client: OvokoClient,
  path: string,
  language: Language,
): Promise<SettingOption[]> {
  const entries = await client.fetchRows({ path }, entrySchema);
  return entries.map((entry) => ({ value: entry.id, label: getEntryName(entry, language) }));
}

export async function fetchSettingOptions(
  client: OvokoClient,
  language: Language,
): Promise<Record<string, SettingOption[]>> {
  const [qualities, carStatuses] = await Promise.all([
    fetchOptions(client, "/get/part_quality", language),
    fetchOptions(client, "/get/car_status", language),
  ]);
  return {
    usedQualityId: qualities,
    newQualityId: qualities,
    remanQualityId: qualities,
    carStatusId: carStatuses,
  };
}

export async function fetchCategories(
  client: OvokoClient,
  language: Language,
): Promise<ChannelCategory[]> {
  const entries = await client.fetchRows({ path: "/get/categories" }, entrySchema);
  return buildCategoryPaths(
    entries.map((entry) => ({
      id: entry.id,
      parentId: entry.parent_id ?? null,
      name: getEntryName(entry, language),
      acceptsListings: entry.level === LEAF_CATEGORY_LEVEL,
    })),
  );
}
