export const TAX_TREATMENTS = ["standard", "intraEu", "export", "margin", "reverseCharge"] as const;
export type TaxTreatment = (typeof TAX_TREATMENTS)[number];
