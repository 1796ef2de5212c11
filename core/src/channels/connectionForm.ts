import { z } from "zod";

import type { CategoryMap } from "./categoryMap";
import type { ListingRequirement } from "./connectorListing";
import {
  type LocalizedText,
  MAX_SETTING_LENGTH,
  type ProviderDescriptor,
  type ProviderSettings,
  type SettingField,
} from "./provider";
import { createTextSchema, withErrorCode } from "../common/validation";

/** A channel's connection has the channel's id; the catalogue's has this one. */
export const CATALOGUE_CONNECTION_ID = "catalogue";

export interface ProviderSummary extends ProviderDescriptor {
  usesOAuth: boolean;
  requirements: readonly ListingRequirement[];
}

/** What an admin may see of a connection. It names the stored secrets but holds none. */
export interface ConnectionSummary {
  id: string;
  provider: ProviderSummary;
  settings: ProviderSettings;
  storedSecretKeys: string[];
  /** False until the OAuth flow has completed. Always true for a provider without OAuth. */
  isAuthorized: boolean;
  isConnected: boolean;
  categories: CategoryMap;
  /** Set if the admin must register the webhook at the provider manually. */
  manualWebhook: { url: string; instructions: LocalizedText } | null;
}

/** Settings and secrets by field key. An empty secret keeps the stored one. */
export type ConnectionValues = Record<string, string>;

/** True for a `select` whose options come from `Provider.loadOptions`. */
export function hasRemoteOptions(field: SettingField): boolean {
  return field.type === "select" && !field.options;
}

function createFieldSchema(field: SettingField, isStored: boolean): z.ZodString {
  const textSchema = createTextSchema(MAX_SETTING_LENGTH).min(
    field.isRequired && !isStored ? 1 : 0,
  );
  if (field.type === "url") {
    return textSchema.refine(
      (text) => text === "" || z.url({ protocol: /^https?$/ }).safeParse(text).success,
      withErrorCode("provider-address-refused"),
    );
  }
  const { options } = field;
  if (!options) return textSchema;
  return textSchema.refine(
    (text) => text === "" || options.some((option) => option.value === text),
    withErrorCode("invalid-value"),
  );
}

/** Builds the schema that both the form and the server apply to `ConnectionValues`. */
export function createConnectionSchema(
  fields: readonly SettingField[],
  storedSecretKeys: readonly string[],
): z.ZodType<ConnectionValues, ConnectionValues> {
  return z.object(
    Object.fromEntries(
      fields.map((field) => [
        field.key,
        createFieldSchema(field, storedSecretKeys.includes(field.key)),
      ]),
    ),
  );
}

/** Returns a value for each of `fields`, using "" where `values` has none. */
export function fillConnectionValues(
  fields: readonly SettingField[],
  values: ConnectionValues,
): ConnectionValues {
  return Object.fromEntries(fields.map((field) => [field.key, values[field.key] ?? ""]));
}
