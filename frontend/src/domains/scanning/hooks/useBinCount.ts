import { DomainError } from "@bielora/core/common/errors";
import {
  addScannedUnit,
  type BinCount,
  buildCountLines,
  type BinCountLine,
  setCountedQuantity,
} from "@bielora/core/stock/binCount";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { compact, uniqBy } from "es-toolkit";

import { usePartSearch } from "../../../hooks/usePartSearch";
import { useRememberedValue } from "../../../hooks/useRememberedValue";
import { getLocalRecord } from "../../../store/offline";

interface BinCountSession {
  /** Empty until a bin is chosen. */
  location: string;
  lines: BinCountLine[];
  hasEntries: boolean;
  /** Throws `count-in-progress` if another bin has unposted entries. */
  start(location: string): void;
  addUnit(part: Part): void;
  setQuantity(part: Part, quantity: number): void;
  reset(): void;
}

const NO_COUNT: { location: string; count: BinCount } = { location: "", count: {} };

/** The count of one bin. It survives leaving the screen and restarting the app. */
export function useBinCount(): BinCountSession {
  const [{ location, count }, setState] = useRememberedValue("binCount", NO_COUNT);
  const search = usePartSearch("", { location });
  const countedParts = compact(Object.keys(count).map((partId) => getLocalRecord(PARTS, partId)));
  const parts = location ? uniqBy([...search.getAll(), ...countedParts], (part) => part.id) : [];
  const hasEntries = countedParts.length > 0;
  return {
    location,
    lines: buildCountLines(location, parts, count),
    hasEntries,
    start(nextLocation) {
      if (nextLocation === location) return;
      if (hasEntries) throw new DomainError("count-in-progress", { location });
      setState({ location: nextLocation, count: {} });
    },
    addUnit(part) {
      if (!location) throw new DomainError("bin-required");
      setState((state) => ({ ...state, count: addScannedUnit(state.count, part) }));
    },
    setQuantity: (part, quantity) =>
      setState((state) => ({ ...state, count: setCountedQuantity(state.count, part, quantity) })),
    reset: () => setState(NO_COUNT),
  };
}
