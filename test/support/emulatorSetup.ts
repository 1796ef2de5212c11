import { BASE_PORT } from "./stack";
import { startFakesServer } from "../../dev/fakes/server";
import { startEmulators } from "../../dev/runtime/emulators";

/** Vitest global setup. Tests call the backend in their own process, so no trigger fires. */
export default async function startTestStack(): Promise<() => Promise<void>> {
  const emulators = await startEmulators({ basePort: BASE_PORT, includeFunctions: false });
  const fakesServer = await startFakesServer(BASE_PORT);
  return async () => {
    fakesServer.close();
    await emulators.stop();
  };
}
