import { buildChannel, CHANNELS, STORE_CHANNEL_ID } from "@bielora/core/channels/channel";
import { DomainError } from "@bielora/core/common/errors";
import { STOREFRONTS, type StorefrontSettings } from "@bielora/core/storefront/storefront";
import { FieldValue } from "firebase-admin/firestore";

import { getAddressReference } from "./store";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

/** Writes the Storefront, its Channel and its address together, and releases a previous address. */
export async function saveStorefront(
  context: CompanyContext,
  { name, enabled, conditions, markupBps, ...fields }: StorefrontSettings,
): Promise<void> {
  const { firestore, companyId } = context;
  const identity = { id: STORE_CHANNEL_ID, companyId };
  const addressReference = getAddressReference(firestore, fields.slug);
  const channelReference = getCollection(context, CHANNELS).doc(STORE_CHANNEL_ID);
  const storefrontReference = getCollection(context, STOREFRONTS).doc(STORE_CHANNEL_ID);

  await firestore.runTransaction(async (transaction) => {
    const [address, channel, storefront] = await Promise.all([
      transaction.get(addressReference),
      transaction.get(channelReference),
      transaction.get(storefrontReference),
    ]);
    if (address.exists && address.data()?.companyId !== companyId) {
      throw new DomainError("store-address-taken");
    }
    const previousSlug = storefront.data()?.slug;
    if (previousSlug && previousSlug !== fields.slug) {
      transaction.delete(getAddressReference(firestore, previousSlug));
    }

    const updatedAt = FieldValue.serverTimestamp();
    const currentChannel =
      channel.data() ??
      buildChannel({
        ...identity,
        kind: "store",
        providerId: null,
        name,
        createdAt: context.getNow(),
      });
    transaction.set(addressReference, { id: fields.slug, companyId });
    transaction.set(storefrontReference, { ...fields, ...identity, updatedAt });
    transaction.set(channelReference, {
      ...currentChannel,
      name,
      enabled,
      conditions,
      markupBps,
      pricesIncludeVat: true,
      removedAt: null,
      updatedAt,
    });
  });
}
