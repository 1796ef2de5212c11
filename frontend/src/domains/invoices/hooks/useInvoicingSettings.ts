import {
  DEFAULT_INVOICING_SETTINGS,
  INVOICING_SETTINGS,
  INVOICING_SETTINGS_ID,
  type InvoicingSettings,
} from "@bielora/core/invoices/invoicingSettings";

import { useDocument } from "../../../hooks/useDocument";
import { type RemoteData } from "../../../hooks/useSubscription";

/** The company's invoicing settings, with defaults for what has never been saved. */
export function useInvoicingSettings(): RemoteData<InvoicingSettings> {
  const stored = useDocument(INVOICING_SETTINGS, INVOICING_SETTINGS_ID);
  const isLoaded = stored.data !== undefined;
  return {
    ...stored,
    data: isLoaded ? { ...DEFAULT_INVOICING_SETTINGS, ...stored.data } : undefined,
  };
}
