import type { SeededCompany } from "./accounts";

export interface DemoYard extends SeededCompany {
  /** `full` is the showcase yard. `small` has a few records, to show that companies are isolated. */
  size: "full" | "small";
}
