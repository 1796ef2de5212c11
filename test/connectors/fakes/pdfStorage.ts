import { Router } from "express";

export const PDF_STORAGE_ORIGIN = "https://files.example";
export const PDF_URL = `${PDF_STORAGE_ORIGIN}/link`;
export const PDF_CONTENT = "%PDF-1.7 document";

/** Serves `PDF_URL`, which redirects to the file as a signed storage link does. */
export function createPdfStorageRouter(): Router {
  return Router()
    .get("/link", (_request, response) => response.redirect("/document.pdf"))
    .get("/document.pdf", (_request, response) => response.type("pdf").send(PDF_CONTENT));
}
