import { type SharedFile, toSafeFileName } from "./sharedFile";

const PRINT_FRAME_ID = "print-frame";
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ fileName, mimeType, chunks }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.download = toSafeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Opens the browser's print dialog for `html`, from an off-screen frame that cannot run scripts. */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = PRINT_FRAME_ID;
  frame.ariaHidden = "true";
  frame.tabIndex = -1;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** Browsers create PDFs in the print dialog, and suggest the page title as the file name. */
export async function sharePdf(html: string, title: string): Promise<void> {
  const pageTitle = document.title;
  document.title = toSafeFileName(title);
  await printHtml(html);
  document.title = pageTitle;
}
