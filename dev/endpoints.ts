import { FUNCTIONS_REGION } from "@bielora/core/common/region";

export const PROJECT_ID = "demo-bielora";

export interface Ports {
  app: number;
  auth: number;
  firestore: number;
  functions: number;
  fakes: number;
  firestoreWebSocket: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
}

/** A local stack uses ten consecutive ports, so every process can derive them from the app's. */
export function getPorts(basePort: number): Ports {
  return {
    app: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    functions: basePort + 3,
    fakes: basePort + 4,
    firestoreWebSocket: basePort + 5,
    hub: basePort + 6,
    logging: basePort + 7,
    eventarc: basePort + 8,
    tasks: basePort + 9,
  };
}

export interface Endpoints {
  appUrl: string;
  authUrl: string;
  firestoreUrl: string;
  functionsUrl: string;
  fakesUrl: string;
  hubUrl: string;
}

export const LOOPBACK_HOST = "127.0.0.1";

export function getEndpoints(basePort: number, host = LOOPBACK_HOST): Endpoints {
  const ports = getPorts(basePort);
  return {
    appUrl: `http://${host}:${ports.app}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    fakesUrl: `http://${host}:${ports.fakes}`,
    hubUrl: `http://${host}:${ports.hub}`,
  };
}
