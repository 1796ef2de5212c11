import type { CustomerFields } from "@bielora/core/customers/customer";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";

interface CustomerListItemProps {
  customer: CustomerFields;
  onPress(): void;
  variant?: "card" | "plain";
}

export function CustomerListItem({ customer, ...itemProps }: CustomerListItemProps): ReactNode {
  return (
    <ListItem
      {...itemProps}
      title={customer.name}
      description={compact([customer.address.city, customer.phone || customer.email]).join(" · ")}
      leading={<IconTile icon={customer.isBusiness ? "domain" : "account-outline"} />}
    />
  );
}
