import { serialize } from "node:v8";

import { mapValues } from "es-toolkit";

import { getEndpoints } from "../../dev/endpoints";
import localFunctions from "../../dev/functions";

export interface Invocation {
  functionName: string;
  processId: number;
  /** The trigger event, if the function asks the platform to retry it after a failure. */
  retriedEvent: unknown;
}

/** Reports `invocation` to the soak process. Returns true if that is about to kill this worker. */
async function reportInvocation(invocation: Invocation): Promise<boolean> {
  const { appUrl } = getEndpoints(Number(process.env.BASE_PORT));
  const response = await fetch(appUrl, { method: "POST", body: serialize(invocation) });
  return response.json();
}

/** The soak's Functions entry: the local functions, each reporting when it starts. */
export default mapValues(
  localFunctions,
  (cloudFunction, functionName) =>
    new Proxy(cloudFunction, {
      async apply(target, _this, parameters) {
        const retriedEvent = target.__endpoint.eventTrigger?.retry ? parameters[0] : null;
        const invocation = { functionName, processId: process.pid, retriedEvent };
        const willBeKilled = await reportInvocation(invocation);
        await target(...parameters);
        // The worker stays busy, so that the emulator gives it no other event before SIGKILL.
        if (willBeKilled) await new Promise(() => {});
      },
    }),
);
