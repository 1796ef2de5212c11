import { expect, test } from "vitest";

import { buildEmptyOrderFields } from "./orderLines";
import { createOrderSchema } from "./orderSchema";

const line = {
  partId: null,
  title: "Fitting",
  qty: 1,
  unitPriceCents: 4000,
  vatRateBps: 0,
  treatment: "standard",
};
const order = { ...buildEmptyOrderFields({ pricesIncludeVat: false }), lines: [line] };

test("a discount cannot exceed the sum of the lines", () => {
  const schema = createOrderSchema("IE");
  expect(schema.safeParse({ ...order, discountCents: 4000 }).success).toBe(true);
  expect(schema.safeParse({ ...order, discountCents: 4001 }).error?.issues).toMatchObject([
    { message: "discount-too-large", path: ["discountCents"] },
  ]);
});

test("a standard line at 0% is rejected only where it would need an exemption code", () => {
  expect(createOrderSchema("IE").safeParse(order).success).toBe(true);
  expect(createOrderSchema("PT").safeParse(order).error?.issues).toMatchObject([
    { message: "invoice-zero-rate", path: ["lines", 0, "vatRateBps"] },
  ]);
});
