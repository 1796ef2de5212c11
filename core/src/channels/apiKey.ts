import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import { createTextSchema } from "../common/validation";

export const API_KEY_SCOPES = ["stock", "ecommerce"] as const;

export const apiKeyFieldsSchema = z.object({
  label: createTextSchema(60).min(1),
  scope: z.enum(API_KEY_SCOPES),
  /** Lets a `stock` key read every part and write parts. Always stored as false for other scopes. */
  allowsChanges: z.boolean(),
});
export type ApiKeyFields = z.infer<typeof apiKeyFieldsSchema>;

/** The key's hash is stored in a separate collection that no client can read. */
export interface ApiKey extends CompanyRecord, ApiKeyFields {
  /** The last four characters of the key. */
  suffix: string;
  createdBy: string;
  createdAt: Date;
  /** Accurate to about a minute. */
  lastUsedAt: Date | null;
  revokedAt: Date | null;
}

export const API_KEYS = defineCollection<ApiKey>("apiKeys");
