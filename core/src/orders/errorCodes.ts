export const ORDERS_ERROR_CODES = [
  "order-lines-required",
  "order-total-too-large",
  "discount-too-large",
  "order-not-draft",
  "order-state-conflict",
  "order-has-invoice",
  "order-part-unavailable",
  "order-currency-mismatch",
  "counter-sale-already-completed",
] as const;
