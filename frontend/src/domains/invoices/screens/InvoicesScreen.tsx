import { toSearchTerm } from "@bielora/core/invoices/searchTerms";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { Screen } from "../../../components/layout/Screen";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { RecordList } from "../../../components/ui/RecordList";
import { SearchField } from "../../../components/ui/SearchField";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useQueryCount } from "../../../hooks/useQueryCount";
import { useToday } from "../../../hooks/useToday";
import { InvoiceListItem } from "../components/InvoiceListItem";
import { buildFilterQuery, buildSearchQuery, INVOICE_FILTERS } from "../services/invoiceQueries";

export function InvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { state } = useLocalSearchParams<{ state?: string }>();
  const [searchText, setSearchText] = useState("");
  const today = useToday();
  const searchTerm = toSearchTerm(useDeferredValue(searchText));
  // A search always covers every document.
  const filter = (!searchTerm && INVOICE_FILTERS.find((name) => name === state)) || "all";
  const query = searchTerm ? buildSearchQuery(searchTerm) : buildFilterQuery(filter, today);
  const invoices = usePagedQuery(query);
  const { data: count } = useQueryCount(
    query,
    `${invoices.data?.length}/${invoices.data?.[0]?.id}`,
  );

  function renderEmptyState(): ReactElement {
    if (searchTerm || filter !== "all") return <NoMatchState isSearching={Boolean(searchTerm)} />;
    return (
      <EmptyState
        icon="file-document-outline"
        title={t("invoices.list.emptyTitle")}
        description={t("invoices.list.emptyDescription")}
        action={
          <Button
            label={t("invoices.list.openOrders")}
            onPress={() => router.navigate("/orders")}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t("common.navigation.invoices")}
      subtitle={count === undefined ? undefined : t("invoices.list.count", { count })}
      actions={[
        {
          icon: "calculator-variant-outline",
          label: t("invoices.vat.title"),
          onPress: () => router.navigate("/invoices/vat-summary"),
        },
      ]}
      isScrollable={false}
    >
      <SearchField label={t("invoices.list.search")} value={searchText} onChange={setSearchText} />
      <ChipGroup
        isScrollable
        label={t("invoices.list.filter")}
        options={INVOICE_FILTERS.map((value) => ({ value, label: t(`invoices.filters.${value}`) }))}
        value={filter}
        onChange={(value) => {
          setSearchText("");
          router.setParams({ state: value });
        }}
      />
      <RecordList
        source={invoices}
        resetKey={`${filter}/${searchTerm}`}
        renderRecord={(invoice) => <InvoiceListItem invoice={invoice} />}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
