import { z } from "zod";

interface WasteCodeDetails {
  isHazardous: boolean;
  validFrom?: string;
  /** The first date on which the code no longer applies. */
  withdrawnOn?: string;
  /** Approximate density of a liquid. */
  gramsPerLitre?: number;
}

/** Delegated Decision (EU) 2025/934 changed the battery codes on this date. */
const BATTERY_CODE_CHANGE_DATE = "2026-12-09";

/** The part of the European list of waste (Decision 2000/532/EC) that a dismantler uses. */
const WASTE_CODE_TABLE = {
  "13 01 10": { isHazardous: true, gramsPerLitre: 880 },
  "13 01 11": { isHazardous: true, gramsPerLitre: 880 },
  "13 01 13": { isHazardous: true, gramsPerLitre: 880 },
  "13 02 05": { isHazardous: true, gramsPerLitre: 880 },
  "13 02 06": { isHazardous: true, gramsPerLitre: 880 },
  "13 02 08": { isHazardous: true, gramsPerLitre: 880 },
  "13 05 02": { isHazardous: true },
  "13 05 07": { isHazardous: true },
  "13 07 01": { isHazardous: true, gramsPerLitre: 840 },
  "13 07 02": { isHazardous: true, gramsPerLitre: 740 },
  "13 07 03": { isHazardous: true, gramsPerLitre: 790 },
  "14 06 01": { isHazardous: true },
  "15 02 02": { isHazardous: true },
  "16 01 03": { isHazardous: false },
  "16 01 04": { isHazardous: true },
  "16 01 06": { isHazardous: false },
  "16 01 07": { isHazardous: true },
  "16 01 08": { isHazardous: true },
  "16 01 09": { isHazardous: true },
  "16 01 10": { isHazardous: true },
  "16 01 11": { isHazardous: true },
  "16 01 12": { isHazardous: false },
  "16 01 13": { isHazardous: true, gramsPerLitre: 1050 },
  "16 01 14": { isHazardous: true, gramsPerLitre: 1070 },
  "16 01 15": { isHazardous: false, gramsPerLitre: 1070 },
  "16 01 16": { isHazardous: false },
  "16 01 17": { isHazardous: false },
  "16 01 18": { isHazardous: false },
  "16 01 19": { isHazardous: false },
  "16 01 20": { isHazardous: false },
  "16 01 21": { isHazardous: true },
  "16 01 22": { isHazardous: false },
  "16 01 99": { isHazardous: false },
  "16 05 04": { isHazardous: true },
  "16 06 01": { isHazardous: true },
  "16 06 02": { isHazardous: true },
  "16 06 05": { isHazardous: false, withdrawnOn: BATTERY_CODE_CHANGE_DATE },
  "16 06 07": { isHazardous: true, validFrom: BATTERY_CODE_CHANGE_DATE },
  "16 06 08": { isHazardous: true, validFrom: BATTERY_CODE_CHANGE_DATE },
  "16 08 01": { isHazardous: false },
  "16 08 07": { isHazardous: true },
} satisfies Record<string, WasteCodeDetails>;

export type WasteCode = keyof typeof WASTE_CODE_TABLE;
export const WASTE_CODES = Object.keys(WASTE_CODE_TABLE) as WasteCode[];
export const wasteCodeSchema = z.enum(WASTE_CODES);

export const RECEIVED_VEHICLE_CODE = "16 01 04";
export const DEPOLLUTED_VEHICLE_CODE = "16 01 06";

/** Every code except those of whole vehicles, which move only through a vehicle's own record. */
export const materialCodeSchema = wasteCodeSchema.exclude([
  RECEIVED_VEHICLE_CODE,
  DEPOLLUTED_VEHICLE_CODE,
]);
export type MaterialCode = z.infer<typeof materialCodeSchema>;

export function getWasteCodeDetails(code: WasteCode): WasteCodeDetails {
  return WASTE_CODE_TABLE[code];
}

export function isWasteCodeValidOn(code: WasteCode, calendarDate: string): boolean {
  const { validFrom, withdrawnOn } = getWasteCodeDetails(code);
  return (!validFrom || calendarDate >= validFrom) && (!withdrawnOn || calendarDate < withdrawnOn);
}

export function isFuelCode(code: WasteCode): boolean {
  return code.startsWith("13 07");
}

/** Appends the asterisk that marks hazardous waste. */
export function formatWasteCode(code: WasteCode): string {
  return getWasteCodeDetails(code).isHazardous ? `${code}*` : code;
}
