import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";

/** Everything that an entry point injects into the app. */
export interface Services {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Base URL of the HTTPS functions; function `name` is served at `${functionsUrl}/${name}`. */
  functionsUrl: string;
}

let registeredServices: Services | null = null;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error("getServices was called before registerServices");
  return registeredServices;
}
