import { act, renderHook } from "@testing-library/react-native";

import { useScanSearch } from "./useScanSearch";

jest.mock("../../../store/offline", () => ({
  findRecord: async (_collection: unknown, id: string) => (id === "00731" ? { id } : null),
}));

test("a label clears the field", async () => {
  const { result } = renderHook(() => useScanSearch(jest.fn()));
  await act(async () => result.current.onScan("00731"));
  expect(result.current.value).toBe("");
});

test("an unknown code becomes the search text", async () => {
  const { result } = renderHook(() => useScanSearch(jest.fn()));
  await act(async () => result.current.onScan("4012345678901"));
  expect(result.current.value).toBe("4012345678901");
});

test("text typed during a label's lookup is kept", async () => {
  const onResult = jest.fn();
  const { result } = renderHook(() => useScanSearch(onResult));
  act(() => void result.current.onScan("00731"));
  await act(async () => result.current.onChange("008"));
  expect(onResult).toHaveBeenCalledTimes(1);
  expect(result.current.value).toBe("008");
});
