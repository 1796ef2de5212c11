import { createFunctions } from "@bielora/backend/api/createFunctions";
import { once } from "es-toolkit";

import { createLocalDependencies } from "./dependencies";

// Function discovery does not inherit the shell's environment.
process.env.METADATA_SERVER_DETECTION = "none";

export default createFunctions(
  once(() => createLocalDependencies(Number(process.env.BASE_PORT), process.env.PUBLIC_HOST)),
);
