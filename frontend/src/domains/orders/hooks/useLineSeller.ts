import type { LineSeller } from "@bielora/core/orders/orderLines";

import { useSession } from "../../../hooks/useSession";
import { useInvoicingSettings } from "../../invoices/hooks/useInvoicingSettings";

export function useLineSeller(): LineSeller {
  const usesMarginScheme = useInvoicingSettings().data?.usesMarginScheme ?? false;
  return { ...useSession().company, usesMarginScheme };
}
