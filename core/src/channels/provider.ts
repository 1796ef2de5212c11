import type { Language } from "../common/language";
import type { Company } from "../company/company";

/** Text that a provider supplies in every app language, so that screens need no provider code. */
export type LocalizedText = Record<Language, string>;

/** Values of the non-secret settings fields by key. An unset field is absent or empty. */
export type ProviderSettings = Record<string, string>;

/** Values of the secret settings fields, plus OAuth tokens and webhook secrets. Server-only. */
export type Credentials = Record<string, string>;

export interface SettingOption {
  value: string;
  label: string;
}

export const MAX_SETTING_LENGTH = 20_000;

export interface SettingField {
  key: string;
  /** A `secret` value is stored in `Credentials`; every other type in `ProviderSettings`. */
  type: "text" | "multiline" | "url" | "secret" | "select";
  label: LocalizedText;
  hint?: LocalizedText;
  isRequired: boolean;
  /** Fixed options of a `select`. Without them, the options come from `Provider.loadOptions`. */
  options?: readonly SettingOption[];
}

/** The serializable description of a provider, which the app renders as a settings form. */
export interface ProviderDescriptor {
  /** Stable identifier, stored with each connection and used in URLs. */
  id: string;
  name: string;
  kind: "marketplace" | "store" | "invoicing" | "catalogue";
  isBeta: boolean;
  summary: LocalizedText;
  fields: readonly SettingField[];
}

/** One company's account at a provider. The backend passes it to every provider call. */
export interface ProviderConnection {
  company: Pick<
    Company,
    "name" | "country" | "currency" | "address" | "email" | "phone" | "wasteLicence"
  >;
  settings: ProviderSettings;
  /** Reflects the result of `updateCredentials` once that has resolved. */
  readonly credentials: Credentials;
  /**
   * Takes the connection's cross-process lock, calls `update` once with the stored credentials and
   * stores its result. Some refresh tokens are single-use, so `update` must never be re-run.
   */
  updateCredentials(update: (stored: Credentials) => Promise<Credentials>): Promise<Credentials>;
}

interface OAuthAttempt {
  redirectUri: string;
  /** PKCE verifier of 43 to 128 URL-safe characters, the same in both steps of an attempt. */
  codeVerifier: string;
}

/** The OAuth 2.0 authorization code flow. */
export interface OAuthFlow {
  getAuthorizationUrl(attempt: OAuthAttempt & { state: string }): string;
  /** Returns the tokens, to be merged into the connection's credentials. */
  exchangeCode(attempt: OAuthAttempt & { code: string }): Promise<Credentials>;
}

/** Common to channel, catalogue and invoicing connectors. Methods throw `ProviderError`. */
export interface Provider {
  descriptor: ProviderDescriptor;
  oauth?: OAuthFlow;
  /**
   * Returns the options of each `select` field without fixed options, by field key. Requires the
   * credentials and every other required field.
   */
  loadOptions?(connection: ProviderConnection): Promise<Record<string, SettingOption[]>>;
  /** Resolves if the provider accepts the credentials and settings. Changes no remote data. */
  testConnection(connection: ProviderConnection): Promise<void>;
}
