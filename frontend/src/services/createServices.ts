import { FUNCTIONS_REGION } from "@bielora/core/common/region";
import { type FirebaseOptions, initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

import { authPersistence } from "./authPersistence";
import type { Services } from "./services";

export function createServices(options: FirebaseOptions, functionsUrl: string): Services {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl,
  };
}
