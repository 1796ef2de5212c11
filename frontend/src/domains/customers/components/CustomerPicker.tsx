import type { IdentifiedCustomer } from "@bielora/core/customers/customer";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CustomerListItem } from "./CustomerListItem";
import { NewCustomerDialog } from "./NewCustomerDialog";
import { Dialog } from "../../../components/feedback/Dialog";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { PickerBox } from "../../../components/forms/PickerBox";
import { IconButton } from "../../../components/ui/IconButton";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { RecordList } from "../../../components/ui/RecordList";
import { SearchField } from "../../../components/ui/SearchField";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { SPACING } from "../../../theme/tokens";
import { useCustomerSearch } from "../hooks/useCustomerSearch";

interface CustomerSearchDialogProps {
  onSelect(customer: IdentifiedCustomer | null): void;
  onClose(): void;
}

function CustomerSearchDialog({ onSelect, onClose }: CustomerSearchDialogProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState("");
  const customers = useCustomerSearch(query, "active");
  return (
    <Dialog title={t("customers.title")} body="fullHeight" onClose={onClose}>
      <SearchField
        autoFocus={isWide}
        label={t("customers.search")}
        value={query}
        onChange={setQuery}
      />
      <RecordList
        resetKey={query}
        source={customers}
        header={
          <ListItem
            variant="plain"
            title={t("customers.walkIn")}
            leading={<IconTile icon="walk" tone="neutral" />}
            onPress={() => onSelect(null)}
          />
        }
        renderRecord={(customer) => (
          <CustomerListItem
            variant="plain"
            customer={customer}
            onPress={() => onSelect(customer)}
          />
        )}
        emptyState={
          query ? (
            <NoMatchState />
          ) : (
            <EmptyState icon="account-box-outline" title={t("customers.empty.title")} />
          )
        }
      />
    </Dialog>
  );
}

interface CustomerPickerProps {
  /** Null is a walk-in customer. */
  customer: IdentifiedCustomer | null;
  onChange(customer: IdentifiedCustomer | null): void;
}

/** Chooses a customer, or creates one without leaving the screen. */
export function CustomerPicker({ customer, onChange }: CustomerPickerProps): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<"search" | "create" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function selectCustomer(selected: IdentifiedCustomer | null): void {
    onChange(selected);
    closeDialog();
  }

  return (
    <FieldFrame label={t("customers.title")}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <PickerBox
            label={t("customers.title")}
            valueText={customer?.name ?? t("customers.walkIn")}
            onPress={() => setOpenDialog("search")}
          />
        </View>
        <IconButton
          variant="tonal"
          icon="account-plus-outline"
          label={t("customers.add")}
          onPress={() => setOpenDialog("create")}
        />
      </View>
      {openDialog === "search" && (
        <CustomerSearchDialog onSelect={selectCustomer} onClose={closeDialog} />
      )}
      {openDialog === "create" && <NewCustomerDialog onCreated={onChange} onClose={closeDialog} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  picker: { flex: 1 },
});
