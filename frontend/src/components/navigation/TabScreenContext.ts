import { createContext } from "react";

/** True for the screens of the bottom tab navigator. */
export const TabScreenContext = createContext(false);
