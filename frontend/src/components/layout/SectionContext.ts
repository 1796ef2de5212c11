import { createContext } from "react";

/** True for the content of a `Section`. */
export const SectionContext = createContext(false);
