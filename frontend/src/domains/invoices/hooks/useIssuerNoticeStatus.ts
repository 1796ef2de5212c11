import type { InvoicingStatus } from "@bielora/core/invoices/contract";

import { useInvoicingStatus } from "./useInvoicingStatus";
import { useSession } from "../../../hooks/useSession";
import { useChannels } from "../../channels/hooks/useChannels";

/** Requests the status only for a company to which `IssuerNotice` can apply. */
export function useIssuerNoticeStatus(): InvoicingStatus | undefined {
  const { company } = useSession();
  const channels = useChannels().data ?? [];
  const hasExternalIssuer = channels.some(({ kind, enabled }) => kind === "invoicing" && enabled);
  return useInvoicingStatus(hasExternalIssuer || company.country === "PT").data;
}
