import { MASS_BALANCE_OUTPUTS, RATE_NAMES, TARGET_RATES } from "./massBalance";
import type { RegisterEntry } from "./register";
import { formatWasteCode } from "./wasteCodes";
import type { WasteTexts } from "./wasteTexts";
import { CODE_COLUMNS, type YearlyReport } from "./yearlyReport";

/** Text, or an integer with `scale` implied decimals. */
export type ReportCell = string | { value: number; scale: number };

/** The PDF and the CSV file render the same tables. */
export interface ReportTable {
  title: string;
  header: string[];
  rows: ReportCell[][];
  note?: string;
}

function createKgCell(grams: number): ReportCell {
  return { value: grams, scale: 3 };
}

function createIntegerCell(value: number): ReportCell {
  return { value, scale: 0 };
}

function buildCodeTable({ codeRows }: YearlyReport, texts: WasteTexts): ReportTable {
  return {
    title: texts.report.byCode,
    header: [
      texts.fields.wasteCode,
      texts.fields.waste,
      ...CODE_COLUMNS.map((column) => texts.columns[column]),
    ],
    rows: codeRows.map((row) => [
      formatWasteCode(row.wasteCode),
      texts.codes[row.wasteCode],
      ...CODE_COLUMNS.map((column) => createKgCell(row[column])),
    ]),
    note: texts.report.hazardNote,
  };
}

function buildDestinationTable({ destinationRows }: YearlyReport, texts: WasteTexts): ReportTable {
  const { fields } = texts;
  return {
    title: texts.report.byDestination,
    header: [
      fields.destination,
      fields.destinationPermit,
      fields.wasteCode,
      fields.operationCode,
      fields.loadCount,
      fields.massKg,
    ],
    rows: destinationRows.map((row) => [
      row.destination,
      row.destinationPermit,
      formatWasteCode(row.wasteCode),
      row.operationCode,
      createIntegerCell(row.loadCount),
      createKgCell(row.massGrams),
    ]),
  };
}

function buildVehicleTable(report: YearlyReport, texts: WasteTexts): ReportTable {
  return {
    title: texts.report.vehicles,
    header: [texts.fields.item, texts.fields.count],
    rows: [
      [texts.report.vehiclesReceived, createIntegerCell(report.receivedVehicleCount)],
      [texts.report.vehiclesCompleted, createIntegerCell(report.massBalance.vehicleCount)],
    ],
  };
}

function buildMassBalanceTable({ massBalance }: YearlyReport, texts: WasteTexts): ReportTable {
  const lines = [...MASS_BALANCE_OUTPUTS, "vehicleMass"] as const;
  return {
    title: texts.report.massBalance,
    header: [texts.fields.item, texts.fields.massKg],
    rows: lines.map((line) => [texts.massBalance[line], createKgCell(massBalance[line])]),
    note: texts.report.massBalanceNote,
  };
}

function buildRateTables(
  { rates, shredderShares }: YearlyReport,
  texts: WasteTexts,
): ReportTable[] {
  if (!rates || !shredderShares) return [];
  const rows: ReportCell[][] = [
    [texts.shredder.recycled, { value: shredderShares.recycledBps, scale: 2 }, ""],
    [texts.shredder.energyRecovered, { value: shredderShares.energyRecoveredBps, scale: 2 }, ""],
    ...RATE_NAMES.map((name) => [
      texts.rates[name],
      { value: rates[name], scale: 1 },
      { value: TARGET_RATES[name], scale: 1 },
    ]),
  ];
  const header = [texts.fields.item, "%", `${texts.fields.target} (%)`];
  return [{ title: texts.report.rates, header, rows }];
}

export function buildReportTables(report: YearlyReport, texts: WasteTexts): ReportTable[] {
  return [
    buildCodeTable(report, texts),
    buildDestinationTable(report, texts),
    buildVehicleTable(report, texts),
    buildMassBalanceTable(report, texts),
    ...buildRateTables(report, texts),
  ];
}

export function buildRegisterTable(
  entries: readonly RegisterEntry[],
  texts: WasteTexts,
): ReportTable {
  const { fields } = texts;
  const columns: [header: string, getCell: (entry: RegisterEntry) => ReportCell | undefined][] = [
    [fields.number, (entry) => String(entry.number)],
    [fields.eventDate, (entry) => entry.eventDate],
    [fields.direction, (entry) => texts.columns[entry.direction]],
    [fields.kind, (entry) => texts.kinds[entry.kind]],
    [fields.wasteCode, (entry) => formatWasteCode(entry.wasteCode)],
    [fields.waste, (entry) => texts.codes[entry.wasteCode]],
    [fields.massKg, (entry) => createKgCell(entry.massGrams)],
    [fields.measurement, (entry) => (entry.isWeighed ? fields.weighed : fields.estimated)],
    [fields.plate, (entry) => entry.plate],
    [fields.vin, (entry) => entry.vin],
    [fields.carrier, (entry) => entry.shipment?.carrier],
    [fields.destination, (entry) => entry.shipment?.destination],
    [fields.destinationPermit, (entry) => entry.shipment?.destinationPermit],
    [fields.operationCode, (entry) => entry.shipment?.operationCode],
    [fields.transportDocument, (entry) => entry.shipment?.transportDocument],
    [fields.correctsNumber, (entry) => entry.correctsNumber?.toString()],
    [fields.correctionReason, (entry) => entry.correctionReason],
    [fields.recordedAt, (entry) => entry.recordedAt.toISOString()],
  ];
  return {
    title: texts.report.register,
    header: columns.map(([header]) => header),
    rows: entries.map((entry) => columns.map(([, getCell]) => getCell(entry) ?? "")),
  };
}
