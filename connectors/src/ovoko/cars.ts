import type { ChannelConnection } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { ProviderError } from "@bielora/core/channels/providerError";
import { getVehicleName } from "@bielora/core/vehicles/vehicle";
import { z } from "zod";

import type { OvokoClient } from "./api";
import { OVOKO_DESCRIPTOR } from "./descriptor";
import { findModel, findModelAlias } from "./modelMatching";
import { getRequiredValue, idSchema, textSchema } from "../common/schemas";
import { isSameBrand } from "../common/text";

type DonorVehicle = NonNullable<Listing["vehicle"]>;

const brandSchema = z.object({ id: idSchema, name: textSchema });
const modelSchema = brandSchema.extend({ year_start: textSchema, year_end: textSchema });

async function fetchModelId(
  client: OvokoClient,
  { settings }: ChannelConnection,
  donor: DonorVehicle,
): Promise<string> {
  const vehicleName = getVehicleName(donor);
  const vehicle = { ...donor, ...findModelAlias(settings.modelAliases ?? "", vehicleName) };
  const brands = await client.fetchRows({ path: "/get/car_brands" }, brandSchema);
  const brand = brands.find(({ name }) => isSameBrand(name, vehicle.make));
  const models = brand
    ? await client.fetchRows({ path: `/get/car_models/${brand.id}` }, modelSchema)
    : [];
  const model = findModel(models, vehicle);
  if (model) return model.id;
  throw new ProviderError("listing-model-unknown", {
    provider: OVOKO_DESCRIPTOR.name,
    vehicle: vehicleName,
  });
}

async function findOrImportCar(
  client: OvokoClient,
  connection: ChannelConnection,
  vehicle: DonorVehicle,
): Promise<string> {
  const cars = await client.fetchRows(
    { path: "/v2/get/cars", query: { external_ids: vehicle.id, page: 1, limit: 1 } },
    z.object({ id: idSchema, external_id: textSchema }),
  );
  const existingCar = cars.find((car) => car.external_id === vehicle.id);
  if (existingCar) return existingCar.id;

  const form = {
    external_id: vehicle.id,
    car_model: await fetchModelId(client, connection, vehicle),
    car_years: vehicle.year,
    status: getRequiredValue(connection.settings, "carStatusId"),
  };
  const car = await client.fetchJson(
    { path: "/crm/importCar", form },
    z.object({ car_id: idSchema }),
  );
  return car.car_id;
}

/** Returns Ovoko's id of the donor car, importing it once for all of its parts. */
export async function ensureCar(
  client: OvokoClient,
  connection: ChannelConnection,
  vehicle: DonorVehicle,
): Promise<string> {
  const stateKey = `vehicle:${vehicle.id}`;
  const state = await connection.getRemoteState(stateKey);
  if (state.carId) return state.carId;

  return connection.runWithLock(stateKey, async () => {
    const lockedState = await connection.getRemoteState(stateKey);
    const carId = lockedState.carId ?? (await findOrImportCar(client, connection, vehicle));
    await connection.setRemoteState(stateKey, { carId });
    return carId;
  });
}
