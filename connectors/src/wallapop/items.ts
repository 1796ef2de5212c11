import { isEqual } from "es-toolkit";
import { z } from "zod";

import { findSkuInDescription } from "../common/listingDescription";
import { centsSchema, textSchema } from "../common/schemas";
import { splitWords } from "../common/text";
import type { ApiClient } from "../http/client";

const MAX_IMAGE_COUNT = 10;

/** Wallapop omits a flag object when it is false. */
const flagSchema = z
  .object({ flag: z.boolean() })
  .transform(({ flag }) => flag)
  .catch(false);

const itemSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: textSchema,
  price: z.object({ cash_amount: centsSchema }),
  images: z.array(z.object({ id: z.string() })),
  attributes: z.object({ external_id: textSchema }).nullish(),
  stock: z.object({ units: z.int() }).nullish(),
  inactive: flagSchema,
  sold: flagSchema,
});
export type Item = z.infer<typeof itemSchema>;

const itemPageSchema = z.object({
  data: z.array(itemSchema.pick({ id: true, title: true })),
  meta: z.object({ pagination: z.object({ next: z.string().nullish() }).nullish() }),
});

export function getItemPath(itemId: string): string {
  return `/items/${encodeURIComponent(itemId)}`;
}

export function findItem(client: ApiClient, itemId: string): Promise<Item | null> {
  return client.findJson({ path: getItemPath(itemId) }, itemSchema);
}

/** Returns "" for an item that was not created from a part. */
export function getItemSku(item: Item): string {
  return findSkuInDescription(item.description) ?? item.attributes?.external_id ?? "";
}

async function* listItems(client: ApiClient): AsyncGenerator<Pick<Item, "id" | "title">> {
  for (const path of ["/items", "/items/inactive"]) {
    let since: string | undefined;
    do {
      const page = await client.fetchJson({ path, query: { since } }, itemPageSchema);
      yield* page.data;
      since = page.meta.pagination?.next ?? undefined;
    } while (since);
  }
}

/** Scans the seller's items, since the API has no search. Only those titled `title` are opened. */
export async function searchItem(
  client: ApiClient,
  sku: string,
  title: string,
): Promise<Item | null> {
  for await (const summary of listItems(client)) {
    if (!isEqual(splitWords(summary.title), splitWords(title))) continue;
    const item = await findItem(client, summary.id);
    if (item && !item.sold && getItemSku(item) === sku) return item;
  }
  return null;
}

async function addImage(
  client: ApiClient,
  itemId: string,
  url: string | undefined,
  order: number,
): Promise<void> {
  await client.send({
    method: "POST",
    path: `${getItemPath(itemId)}/images`,
    json: { url, order },
  });
}

/** Adds every photo but the cover. */
export async function addSecondaryImages(
  client: ApiClient,
  itemId: string,
  photoUrls: string[],
): Promise<void> {
  for (const [index, url] of photoUrls.slice(1, MAX_IMAGE_COUNT).entries()) {
    await addImage(client, itemId, url, index + 1);
  }
}

/** The steps are ordered so that the item always has between 1 and `MAX_IMAGE_COUNT` images. */
export async function replaceImages(
  client: ApiClient,
  item: Item,
  photoUrls: string[],
): Promise<void> {
  const deleteImage = (imageId: string): Promise<unknown> =>
    client.send({ method: "DELETE", path: `${getItemPath(item.id)}/images/${imageId}` });
  const [oldCover, ...oldSecondaryImages] = item.images;
  for (const image of oldSecondaryImages) await deleteImage(image.id);
  await addImage(client, item.id, photoUrls[0], 0);
  if (oldCover) await deleteImage(oldCover.id);
  await addSecondaryImages(client, item.id, photoUrls);
}
