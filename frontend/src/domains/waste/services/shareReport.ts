import { type Company, getCompanyLanguage } from "@bielora/core/company/company";
import { WASTE_REGISTER } from "@bielora/core/waste/register";
import {
  formatRegisterCsv,
  formatReportCsv,
  renderReportHtml,
} from "@bielora/core/waste/reportDocuments";
import { getWasteTexts } from "@bielora/core/waste/wasteTexts";
import type { YearlyReport } from "@bielora/core/waste/yearlyReport";
import { deburr, sortBy } from "es-toolkit";
import { getDocsFromServer } from "firebase/firestore";

import { callOperation } from "../../../services/callOperation";
import { buildQuery } from "../../../services/firestore";
import { shareFile, sharePdf } from "../../../services/sharing";

function getFileTitle(company: Company, document: "title" | "register", year: number): string {
  return deburr(`${getWasteTexts(getCompanyLanguage(company)).report[document]} ${year}`);
}

function shareCsv(title: string, csv: string): Promise<void> {
  return shareFile({ fileName: `${title}.csv`, mimeType: "text/csv", chunks: [csv] });
}

export function fetchYearlyReport(year: number): Promise<YearlyReport> {
  return callOperation("waste", "getYearlyReport", { year });
}

/** Fetches the report again, because the screen may be showing a cached one. */
export async function shareReportPdf(company: Company, year: number): Promise<void> {
  const html = renderReportHtml(await fetchYearlyReport(year), company, new Date());
  await sharePdf(html, getFileTitle(company, "title", year));
}

export async function shareReportCsv(company: Company, year: number): Promise<void> {
  const csv = formatReportCsv(await fetchYearlyReport(year), company);
  await shareCsv(getFileTitle(company, "title", year), csv);
}

/** Shares the year's entries in the order of their numbers, replaced ones included. */
export async function shareRegisterCsv(company: Company, year: number): Promise<void> {
  const snapshot = await getDocsFromServer(
    buildQuery(company.id, {
      collection: WASTE_REGISTER,
      where: [["reportYears", "array-contains", year]],
    }),
  );
  const entries = sortBy(
    snapshot.docs.map((document) => document.data()),
    ["number"],
  );
  await shareCsv(getFileTitle(company, "register", year), formatRegisterCsv(entries, company));
}
