import type { Part } from "./part";
import type { CommandRequest } from "../offline/commands";

interface CountEntry {
  countedQuantity: number;
  /** The recorded quantity when the part was first counted. */
  expectedQuantity: number;
}

/** Count entries by part id. */
export type BinCount = Record<string, CountEntry>;

export interface BinCountLine extends CountEntry {
  id: string;
  part: Part;
  /** The part was found here but is recorded in another bin. */
  isMisplaced: boolean;
}

export function setCountedQuantity(count: BinCount, part: Part, countedQuantity: number): BinCount {
  const expectedQuantity = count[part.id]?.expectedQuantity ?? part.quantity;
  return { ...count, [part.id]: { countedQuantity, expectedQuantity } };
}

/** Stops at the recorded quantity, so that a label scanned twice cannot create stock. */
export function addScannedUnit(count: BinCount, part: Part): BinCount {
  const { countedQuantity = 0, expectedQuantity = part.quantity } = count[part.id] ?? {};
  if (countedQuantity >= Math.max(expectedQuantity, 1)) return count;
  return setCountedQuantity(count, part, countedQuantity + 1);
}

/** Lists the bin's recorded stock and the other parts found in it. Uncounted parts count as 0. */
export function buildCountLines(
  location: string,
  parts: readonly Part[],
  count: BinCount,
): BinCountLine[] {
  return parts.flatMap((part) => {
    const entry = count[part.id] ?? { countedQuantity: 0, expectedQuantity: part.quantity };
    const isMisplaced = part.location.toUpperCase() !== location.toUpperCase();
    const isListed = entry.countedQuantity > 0 || (!isMisplaced && part.quantity > 0);
    return isListed ? [{ ...entry, id: part.id, part, isMisplaced }] : [];
  });
}

/**
 * - `move`: every unit of a misplaced part is here, so its bin changes.
 * - `moveAndSet`: as `move`, and more units were found than recorded.
 * - `stray`: only some units of a misplaced part are here. The rest may be in its own bin.
 * - `reserved`: the count is below what confirmed orders have reserved.
 * - `stale`: the recorded quantity changed after the part was counted.
 */
export type CountOutcome = "match" | "set" | "move" | "moveAndSet" | "stray" | "reserved" | "stale";

export function getCountOutcome({
  part,
  countedQuantity,
  expectedQuantity,
  isMisplaced,
}: BinCountLine): CountOutcome {
  if (countedQuantity === expectedQuantity) return isMisplaced ? "move" : "match";
  if (part.quantity !== expectedQuantity) return "stale";
  if (isMisplaced) return countedQuantity > expectedQuantity ? "moveAndSet" : "stray";
  return countedQuantity < part.reserved ? "reserved" : "set";
}

/** Builds the commands that post the differences. The other outcomes change nothing. */
export function buildCountCommands(
  location: string,
  lines: readonly BinCountLine[],
): CommandRequest[] {
  const commands: CommandRequest[] = [];
  for (const line of lines) {
    const { id: partId, countedQuantity: quantity, expectedQuantity } = line;
    const outcome = getCountOutcome(line);
    if (outcome === "move" || outcome === "moveAndSet") {
      commands.push({ type: "patchPart", input: { partId, changes: { location } } });
    }
    if (outcome === "set" || outcome === "moveAndSet") {
      commands.push({
        type: "setQuantity",
        input: { partId, quantity, expectedQuantity, reason: "adjust" },
      });
    }
  }
  return commands;
}
