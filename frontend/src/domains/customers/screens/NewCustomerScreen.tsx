import type { ReactNode } from "react";

import { CustomerForm } from "../components/CustomerForm";

export function NewCustomerScreen(): ReactNode {
  return <CustomerForm customer={null} />;
}
