import { expect, test } from "vitest";

import { applyQuery } from "./applyQuery";
import { STOCK_MOVES, type StockMove } from "../stock/stockMove";

test("filters by every condition and then orders", () => {
  const moves = [
    { id: "tooOld", partId: "a", at: new Date(1) },
    { id: "older", partId: "a", at: new Date(2) },
    { id: "otherPart", partId: "b", at: new Date(3) },
    { id: "newer", partId: "a", at: new Date(4) },
  ] as StockMove[];

  const result = applyQuery(
    {
      collection: STOCK_MOVES,
      where: [
        ["partId", "==", "a"],
        ["at", ">=", new Date(2)],
      ],
      orderBy: ["at", "desc"],
    },
    moves,
  );

  expect(result.map((move) => move.id)).toEqual(["newer", "older"]);
});
