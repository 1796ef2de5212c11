import { findCategoryId } from "@bielora/core/channels/categoryMap";
import type { Channel } from "@bielora/core/channels/channel";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { toPublicPart } from "@bielora/core/channels/publicPart";
import { getPhotoUrl } from "@bielora/core/photos/photo";
import type { Part } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";

import type { ChannelSession } from "./channelSession";
import { getCollection } from "../../../db/references";

export async function buildListing(
  session: ChannelSession,
  channel: Channel,
  part: Part,
): Promise<Listing> {
  const { vehicleId } = part;
  const donor = vehicleId ? await getCollection(session, VEHICLES).doc(vehicleId).get() : null;
  const { photos, vehicle, ...publicFields } = toPublicPart(part, donor?.data(), channel);
  return {
    ...publicFields,
    photoUrls: photos.map((id) => getPhotoUrl(session.functionsUrl, session.companyId, id)),
    categoryId: findCategoryId(session.connection.record.categories, part.partType),
    vehicle: vehicle && vehicleId ? { ...vehicle, id: vehicleId } : null,
  };
}
