import type { MailSender, SmsSender } from "@bielora/core/access/messaging";
import type { CatalogueProvider } from "@bielora/core/catalogue/provider";
import type { ChannelConnector } from "@bielora/core/channels/connector";
import type { FiscalServices } from "@bielora/core/invoices/fiscalServices";
import type { InvoicingConnector } from "@bielora/core/invoices/invoicingConnector";
import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

/** Everything that an entry point injects into the backend. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  /** Clock for business time. `updatedAt` always uses `FieldValue.serverTimestamp()` instead. */
  getNow(): Date;
  /** Origin of the web app, without a trailing slash. */
  appUrl: string;
  /** Base URL of the HTTPS functions; function `name` is served at `${functionsUrl}/${name}`. */
  functionsUrl: string;
  /** Master key; see `auth/crypto.ts`. */
  secretKey: string;
  mailSender: MailSender;
  smsSender: SmsSender | null;
  channelConnectors: readonly ChannelConnector[];
  catalogueProviders: readonly CatalogueProvider[];
  invoicingConnectors: readonly InvoicingConnector[];
  fiscalServices: FiscalServices;
}

/** Resolved inside a handler, because secrets are not readable while functions are discovered. */
export type DependenciesProvider = () => Dependencies;
