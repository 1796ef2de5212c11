import { FUNCTIONS_REGION } from "@bielora/core/common/region";
import { type GlobalOptions, setGlobalOptions } from "firebase-functions/options";

import type { DependenciesProvider } from "../dependencies";
import { createCallables } from "./callables";
import { createChannelFunctions } from "./channelFunctions";
import { createPhotoFunctions } from "./photoFunctions";
import { createReportFunctions } from "./reportFunctions";
import { createSchedules } from "./schedules";
import { createStorefrontFunctions } from "./storefrontFunctions";
import { createWasteFunctions } from "./wasteFunctions";

/** Builds every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  getDependencies: DependenciesProvider,
  options: GlobalOptions = {},
): Record<string, unknown> {
  // maxInstances bounds the cost of the public endpoints and the fan-out of a bulk write's triggers.
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: "512MiB", maxInstances: 10, ...options });
  return {
    ...createCallables(getDependencies),
    ...createSchedules(getDependencies),
    ...createChannelFunctions(getDependencies),
    ...createPhotoFunctions(getDependencies),
    ...createStorefrontFunctions(getDependencies),
    ...createWasteFunctions(getDependencies),
    ...createReportFunctions(getDependencies),
  };
}
