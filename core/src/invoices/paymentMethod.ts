export const PAYMENT_METHODS = ["cash", "card", "transfer", "marketplace"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
