import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { Screen } from "../../../components/layout/Screen";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { RecordList } from "../../../components/ui/RecordList";
import { SearchField } from "../../../components/ui/SearchField";
import { CustomerListItem } from "../components/CustomerListItem";
import { useCustomerSearch } from "../hooks/useCustomerSearch";

const LISTED_STATUSES = ["active", "archived"] as const;

export function CustomerListScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [status, setStatus] = useState<(typeof LISTED_STATUSES)[number]>("active");
  const customers = useCustomerSearch(query, status);
  const isFiltered = query !== "" || status !== "active";
  return (
    <Screen
      isScrollable={false}
      title={t("common.navigation.customers")}
      subtitle={customers.data && t("customers.count", { count: customers.data.length })}
      actions={[
        {
          icon: "plus",
          label: t("customers.add"),
          isPrimary: true,
          onPress: () => router.navigate("/customers/new"),
        },
      ]}
    >
      <SearchField label={t("customers.search")} value={query} onChange={setQuery} />
      <ChipGroup
        isScrollable
        label={t("customers.status.label")}
        options={LISTED_STATUSES.map((value) => ({ value, label: t(`customers.status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <RecordList
        resetKey={`${status}/${query}`}
        source={customers}
        renderRecord={(customer) => (
          <CustomerListItem
            customer={customer}
            onPress={() => router.navigate(`/customers/${customer.id}`)}
          />
        )}
        emptyState={
          isFiltered ? (
            <NoMatchState isSearching={query !== ""} />
          ) : (
            <EmptyState
              icon="account-box-outline"
              title={t("customers.empty.title")}
              description={t("customers.empty.description")}
              action={
                <Button
                  icon="plus"
                  label={t("customers.empty.action")}
                  onPress={() => router.navigate("/customers/new")}
                />
              }
            />
          )
        }
      />
    </Screen>
  );
}
