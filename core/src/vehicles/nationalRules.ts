import { addBusinessDays } from "date-fns/addBusinessDays";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import type { Vehicle } from "./vehicle";
import { isAwaitingDepollution } from "./vehicleState";

interface DeadlineRule {
  dayCount: number;
  dayType: "calendar" | "working";
  startEvent: "entry" | "certificate";
  /** The rule applies to vehicles that entered on or after this date. */
  validFrom: string;
  legalSource: string;
  /** False when the period has not been checked against a source. */
  isVerified: boolean;
}

interface NationalRules {
  deadline?: DeadlineRule;
  /** The state system or official form that replaces a yard's own certificate of destruction. */
  certificateSystem?: string;
  requiresCertificateBeforeDismantling?: boolean;
}

const NATIONAL_RULES: Partial<Record<string, NationalRules>> = {
  DE: { certificateSystem: "Verwertungsnachweis (AltfahrzeugV)" },
  ES: {
    deadline: {
      dayCount: 30,
      dayType: "calendar",
      startEvent: "certificate",
      validFrom: "2021-04-15",
      legalSource: "Real Decreto 265/2021",
      isVerified: true,
    },
    requiresCertificateBeforeDismantling: true,
  },
  IE: {
    deadline: {
      dayCount: 10,
      dayType: "calendar",
      startEvent: "entry",
      validFrom: "2014-07-30",
      legalSource: "S.I. 281/2014",
      isVerified: false,
    },
  },
  IT: {
    deadline: {
      dayCount: 10,
      dayType: "working",
      startEvent: "entry",
      validFrom: "2020-09-27",
      legalSource: "D.Lgs. 209/2003",
      isVerified: true,
    },
    certificateSystem: "RVFU",
  },
  PT: {
    deadline: {
      dayCount: 30,
      dayType: "calendar",
      startEvent: "entry",
      validFrom: "2018-01-01",
      legalSource: "Decreto-Lei 152-D/2017",
      isVerified: true,
    },
    certificateSystem: "APA",
  },
};

export function getNationalRules(country: string): NationalRules {
  return NATIONAL_RULES[country] ?? {};
}

export interface DepollutionDeadline {
  dueDate: string;
  isOverdue: boolean;
  rule: DeadlineRule;
}

/**
 * Returns null once the vehicle is depolluted, and where `country` sets no period. Public holidays
 * count as working days and a missing certificate counts from the entry, so `dueDate` is never late.
 */
export function getDepollutionDeadline(
  vehicle: Pick<Vehicle, "state" | "entryDate" | "certificateDate">,
  country: string,
  today: string,
): DepollutionDeadline | null {
  const rule = getNationalRules(country).deadline;
  if (!rule || !isAwaitingDepollution(vehicle) || vehicle.entryDate < rule.validFrom) return null;
  const certificateDate = rule.startEvent === "certificate" ? vehicle.certificateDate : null;
  const startDate = parseISO(certificateDate ?? vehicle.entryDate);
  const addPeriod = rule.dayType === "working" ? addBusinessDays : addDays;
  const dueDate = lightFormat(addPeriod(startDate, rule.dayCount), "yyyy-MM-dd");
  return { dueDate, isOverdue: today > dueDate, rule };
}
