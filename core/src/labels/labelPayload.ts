import { documentIdSchema } from "../common/validation";
import { partFieldsSchema, skuSchema } from "../stock/part";

/** What a QR label identifies. */
export type LabelTarget =
  | { kind: "part"; sku: string }
  | { kind: "bin"; location: string }
  | { kind: "vehicle"; vehicleId: string };

const BIN_PREFIX = "BIELORA:BIN:";
const VEHICLE_PREFIX = "BIELORA:VEHICLE:";

/**
 * A part's payload is its bare stock number, so a keyboard scanner can type it into any program.
 * Bin names are percent-encoded because keyboard scanners transmit only ASCII reliably.
 */
export function formatLabelPayload(target: LabelTarget): string {
  switch (target.kind) {
    case "part":
      return target.sku;
    case "bin":
      return BIN_PREFIX + encodeURIComponent(target.location);
    case "vehicle":
      return VEHICLE_PREFIX + target.vehicleId;
  }
}

function decodeLocation(encodedLocation: string): string | undefined {
  try {
    return partFieldsSchema.shape.location.safeParse(decodeURIComponent(encodedLocation)).data;
  } catch {
    return undefined;
  }
}

/**
 * Text without a prefix is a stock number, which keeps labels from a previous system working.
 * Returns null for a payload that cannot identify anything.
 */
export function parseLabelPayload(payload: string): LabelTarget | null {
  const text = payload.trim();
  if (text.startsWith(BIN_PREFIX)) {
    const location = decodeLocation(text.slice(BIN_PREFIX.length));
    return location ? { kind: "bin", location } : null;
  }
  if (text.startsWith(VEHICLE_PREFIX)) {
    const vehicleId = documentIdSchema.safeParse(text.slice(VEHICLE_PREFIX.length)).data;
    return vehicleId ? { kind: "vehicle", vehicleId } : null;
  }
  const sku = skuSchema.safeParse(text).data;
  return sku ? { kind: "part", sku } : null;
}
