import { getDocumentAsync } from "expo-document-picker";

import { pickImportFile } from "./importSource";

const mockFile = { bytes: jest.fn(async () => new Uint8Array([65])), delete: jest.fn() };

jest.mock("expo-crypto", () => ({}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: function File() {
    return mockFile;
  },
}));

beforeEach(() => jest.clearAllMocks());

test("reads the picked document and deletes its cached copy", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "parts.csv", uri: "file:///a", size: 1 }],
  });
  expect(await pickImportFile()).toEqual({ name: "parts.csv", bytes: new Uint8Array([65]) });
  expect(mockFile.delete).toHaveBeenCalled();
});

test("rejects an oversized document without reading it", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "parts.csv", uri: "file:///a", size: 2e8 }],
  });
  await expect(pickImportFile()).rejects.toThrow("import-file-too-large");
  expect(mockFile.bytes).not.toHaveBeenCalled();
});

test("returns null when the picker is dismissed", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickImportFile()).toBeNull();
});
