import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

import { A4_PAGE, type PageSize, type SharedFile, toSafeFileName } from "./sharedFile";

const POINTS_PER_MILLIMETER = 72 / 25.4;

function toPrintOptions(html: string, page: PageSize): Print.FilePrintOptions {
  const toPoints = (millimeters: number): number => Math.round(millimeters * POINTS_PER_MILLIMETER);
  const margin = toPoints(page.marginMm);
  return {
    html,
    width: toPoints(page.widthMm),
    height: toPoints(page.heightMm),
    // iOS takes margins from this option; Android and browsers take them from the CSS @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

/** Opens the system share sheet with one file. */
export async function shareFile({ fileName, mimeType, chunks }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, toSafeFileName(fileName));
  file.create({ overwrite: true });
  for (const chunk of chunks) file.write(chunk, { append: true });
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Renders `html` to a PDF named `title` and shares it. */
export async function sharePdf(html: string, title: string, page = A4_PAGE): Promise<void> {
  const rendered = new File((await Print.printToFileAsync(toPrintOptions(html, page))).uri);
  const bytes = await rendered.bytes();
  rendered.delete();
  await shareFile({ fileName: `${title}.pdf`, mimeType: "application/pdf", chunks: [bytes] });
}

export async function printHtml(html: string, page = A4_PAGE): Promise<void> {
  try {
    await Print.printAsync(toPrintOptions(html, page));
  } catch (error) {
    // iOS rejects when the user dismisses the print sheet.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
