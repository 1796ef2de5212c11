import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

// The React Native build of firebase/auth exports this function, but its default typings omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);
