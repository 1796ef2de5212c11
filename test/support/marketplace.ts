import { BASE_PORT } from "./stack";
import { createLocalDependencies } from "../../dev/dependencies";
import { createMarketplaceStore } from "../../dev/fakes/marketplace/store";

/** The fake marketplace keeps its data in the shared project, whichever project the test uses. */
export function openMarketplaceStore() {
  return createMarketplaceStore(createLocalDependencies(BASE_PORT).firestore);
}
