import { noop, range } from "es-toolkit";

import { savePartPatches } from "./savePartPatches";
import { callOperation } from "../../../services/callOperation";
import { submitCommands } from "../../../store/offline";

jest.mock("../../../services/callOperation", () => ({ callOperation: jest.fn() }));
jest.mock("../../../store/offline", () => ({ submitCommands: jest.fn() }));

const OPTIONS = { onProgress: noop, signal: new AbortController().signal };

function buildPatches(count: number) {
  return range(count).map((index) => ({ partId: String(index), changes: { isUnlisted: false } }));
}

beforeEach(() => jest.clearAllMocks());

test("a small change is queued", async () => {
  await savePartPatches(buildPatches(100), OPTIONS);
  expect(jest.mocked(submitCommands).mock.calls[0]?.[0]).toHaveLength(100);
  expect(callOperation).not.toHaveBeenCalled();
});

test("a large change is sent in pages", async () => {
  await savePartPatches(buildPatches(1000), OPTIONS);
  const pageSizes = (callOperation as jest.Mock).mock.calls.map(
    ([, , input]) => input.patches.length,
  );
  expect(pageSizes).toEqual([400, 400, 200]);
});

test("aborting stops after the current page", async () => {
  const controller = new AbortController();
  const savedCount = await savePartPatches(buildPatches(1000), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(savedCount).toBe(400);
});
