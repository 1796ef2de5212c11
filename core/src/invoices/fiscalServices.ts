/** Deployment-level fiscal settings and senders. Every member is optional. */
export type FiscalServices = Record<string, never>;
