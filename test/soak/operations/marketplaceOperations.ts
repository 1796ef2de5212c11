import { getCollection } from "@bielora/backend/db/references";
import { DomainError } from "@bielora/core/common/errors";
import { ORDERS } from "@bielora/core/orders/order";
import { GrpcStatus } from "firebase-admin/firestore";
import pLimit from "p-limit";

import { buyListing, cancelPurchase } from "../../../dev/fakes/marketplace/buyerActions";
import type { Random } from "../../support/random";
import { pickPart, type SoakContext } from "../soakContext";

/** The fake marketplace's order cursor requires that orders commit in the order of their times. */
const runSequentially = pLimit(1);

export async function buyOnChannel(context: SoakContext, random: Random): Promise<void> {
  const { accountId } = random.pickItem(context.channels);
  const part = pickPart(random.pickItem(context.devices), random);
  try {
    await runSequentially(() => buyListing(context.marketplace, accountId, part.id));
  } catch (error) {
    // The listing was withdrawn during the purchase.
    throw error.code === GrpcStatus.NOT_FOUND ? new DomainError("not-found") : error;
  }
}

export async function cancelOnChannel(context: SoakContext, random: Random): Promise<void> {
  const { channelId, accountId } = random.pickItem(context.channels);
  const { docs } = await getCollection(context.yard, ORDERS)
    .where("channel", "==", channelId)
    .where("state", "==", "confirmed")
    .limit(1)
    .get();
  const externalId = docs[0]?.data().externalId;
  if (!externalId) throw new DomainError("not-found");
  await runSequentially(() => cancelPurchase(context.marketplace, accountId, externalId));
}
