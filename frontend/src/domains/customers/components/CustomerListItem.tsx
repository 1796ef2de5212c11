import type { CustomerFields } from "@bielora/core/customers/customer";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { AppText } from "../../../components/ui/AppText";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";

interface CustomerListItemProps {
  customer: CustomerFields;
  onPress(): void;
  variant?: "card" | "plain";
}

export function CustomerListItem({ customer, ...itemProps }: CustomerListItemProps): ReactNode {
  const hasEmailColumn = useIsWideLayout() && itemProps.variant !== "plain";
  const contact = hasEmailColumn ? customer.phone : customer.phone || customer.email;
  return (
    <ListItem
      {...itemProps}
      title={customer.name}
      description={compact([customer.address.city, contact]).join(" · ")}
      trailing={hasEmailColumn && <AppText color="secondaryText">{customer.email}</AppText>}
      leading={<IconTile icon={customer.isBusiness ? "domain" : "account-outline"} />}
    />
  );
}
