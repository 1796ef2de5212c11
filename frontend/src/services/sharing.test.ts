import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

import { printHtml, shareFile, sharePdf } from "./sharing";

const mockFiles = new Map();

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(), printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(...segments) {
    const uri = segments.join("/");
    return {
      uri,
      create: () => mockFiles.set(uri, []),
      write: (chunk) => mockFiles.get(uri).push(chunk),
      bytes: async () => mockFiles.get(uri)[0],
      delete: () => mockFiles.delete(uri),
    };
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
});

test("shareFile writes the chunks in order and opens the share sheet", async () => {
  await shareFile({ fileName: "parts.csv", mimeType: "text/csv", chunks: ["sku\n", "A1\n"] });
  expect(mockFiles.get("file:///cache/parts.csv")).toEqual(["sku\n", "A1\n"]);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    "file:///cache/parts.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("sharePdf shares the rendered A4 PDF under a safe file name", async () => {
  const pdfBytes = Uint8Array.of(37, 80, 68, 70);
  mockFiles.set("file:///print/1.pdf", [pdfBytes]);
  Print.printToFileAsync.mockResolvedValue({ uri: "file:///print/1.pdf" });

  await sharePdf("<p>Fatura</p>", "FT A-2027/00001");

  expect(Print.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Fatura</p>", width: 595, height: 842 }),
  );
  expect([...mockFiles]).toEqual([["file:///cache/FT-A-2027-00001.pdf", [pdfBytes]]]);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    "file:///cache/FT-A-2027-00001.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("printHtml treats a dismissed print sheet as success", async () => {
  Print.printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printHtml("<p>Label</p>")).resolves.toBeUndefined();
});

test("printHtml rethrows other print errors", async () => {
  Print.printAsync.mockRejectedValue({ code: "ERR_PRINTING_JOB_FAILED" });
  await expect(printHtml("<p>Label</p>")).rejects.toEqual({ code: "ERR_PRINTING_JOB_FAILED" });
});
