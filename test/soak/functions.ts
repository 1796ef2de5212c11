import { serialize } from "node:v8";

import { mapValues } from "es-toolkit";
import pWaitFor from "p-wait-for";

import { deliverWithRetries, type Invocation } from "./invocation";
import { getEndpoints } from "../../dev/endpoints";
import localFunctions from "../../dev/functions";

const MAX_CONCURRENT_EVENT_COUNT = 20;

/** A report for every event would make the soak process the bottleneck of the triggers. */
const EVENT_REPORT_INTERVAL_MS = 2000;

/** Reports an invocation to the soak process. Returns true if that is about to kill this worker. */
async function reportInvocation(functionName: string, retriedEvents: unknown[]): Promise<boolean> {
  const { appUrl } = getEndpoints(Number(process.env.BASE_PORT));
  const invocation: Invocation = { functionName, processId: process.pid, retriedEvents };
  const response = await fetch(appUrl, { method: "POST", body: serialize(invocation) });
  return response.json();
}

function createRequestHandler(cloudFunction, functionName: string) {
  return async (request, response) => {
    await reportInvocation(functionName, []);
    return cloudFunction(request, response);
  };
}

/** The emulator delivers one event at a time. Returning early lets events overlap as in production. */
function createEventHandler(cloudFunction, functionName: string) {
  const isRetried = cloudFunction.__endpoint.eventTrigger.retry;
  const runningEvents = new Set();
  let lastReportMs = 0;

  async function reportIfDue(): Promise<boolean> {
    if (Date.now() - lastReportMs < EVENT_REPORT_INTERVAL_MS) return false;
    lastReportMs = Date.now();
    return reportInvocation(functionName, isRetried ? [...runningEvents] : []);
  }

  return async (event) => {
    await pWaitFor(() => runningEvents.size < MAX_CONCURRENT_EVENT_COUNT);
    runningEvents.add(event);
    const willBeKilled = await reportIfDue();
    const delivery = isRetried ? deliverWithRetries(cloudFunction, event) : cloudFunction(event);
    void delivery.catch(console.error).finally(() => runningEvents.delete(event));
    // The worker stays busy, so that the emulator gives it no other event before SIGKILL.
    if (willBeKilled) await new Promise(() => {});
  };
}

/** The soak's Functions entry: the local functions, each reporting when it starts. */
export default mapValues(localFunctions, (cloudFunction, functionName) => {
  const handler = cloudFunction.__endpoint.eventTrigger
    ? createEventHandler(cloudFunction, functionName)
    : createRequestHandler(cloudFunction, functionName);
  return new Proxy(cloudFunction, {
    apply: (_target, _this, parameters) => handler(...parameters),
  });
});
