import type { LocalDatabase } from "@bielora/core/offline/localDatabase";
import { LocalView } from "@bielora/core/offline/localView";
import { DEFAULT_PART_FIELDS, type Part, PARTS } from "@bielora/core/stock/part";
import { act, renderHook } from "@testing-library/react-native";

import { usePartFacets } from "./usePartSearch";
import { publishDatabaseState } from "../store/offlineState";

jest.mock("../store/offline", () => ({}));
jest.mock("./useIsOnline", () => ({}));

const view = new LocalView(() => undefined);
const database = { view, getStatuses: () => ({}) } as LocalDatabase;

function publishPart(fields: Partial<Part>): void {
  const state = { id: "A-1", sku: "A-1", status: "active", reserved: 0, createdAt: new Date(0) };
  view.partSearch.setPart({ ...DEFAULT_PART_FIELDS, ...state, ...fields } as Part);
  act(() => publishDatabaseState(database, [PARTS.name]));
}

beforeEach(() => publishPart({ location: "B-1", quantity: 1 }));

test("usePartFacets does not render again after a quantity change", () => {
  const useCountedFacets = jest.fn(usePartFacets);
  renderHook(() => useCountedFacets());

  publishPart({ location: "B-1", quantity: 2 });

  expect(useCountedFacets).toHaveBeenCalledTimes(1);
});

test("usePartFacets follows a change of bin", () => {
  const { result } = renderHook(() => usePartFacets());

  publishPart({ location: "B-2", quantity: 1 });

  expect(result.current.locations).toEqual(["B-2"]);
});
