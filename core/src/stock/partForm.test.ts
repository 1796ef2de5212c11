import { expect, test } from "vitest";

import { buildNewPart } from "./newPart";
import { buildPartUpdate, partFormSchema, rebasePartForm } from "./partForm";

const { part } = buildNewPart(
  { sku: "AA-0001", quantity: 2, fields: { title: "Bonnet", priceCents: 9000 } },
  { companyId: "company", actorId: "user", moveId: "move", now: new Date(0) },
);
const loadedValues = partFormSchema.parse(part);

test("an update holds only the edited fields", () => {
  expect(buildPartUpdate(part, { ...loadedValues, location: "B-2" })).toEqual({
    partId: "AA-0001",
    expectedVersion: 1,
    fields: { location: "B-2" },
    typedQuantity: null,
  });
});

test("a typed quantity carries the quantity that was loaded", () => {
  expect(buildPartUpdate(part, { ...loadedValues, quantity: 5 }).typedQuantity).toEqual({
    quantity: 5,
    expectedQuantity: 2,
  });
});

test("reloading replaces only the fields that changed on the server", () => {
  const values = { ...loadedValues, location: "B-2", priceCents: 100 };
  expect(rebasePartForm(values, part, { ...part, priceCents: 9500 })).toMatchObject({
    location: "B-2",
    priceCents: 9500,
  });
});
