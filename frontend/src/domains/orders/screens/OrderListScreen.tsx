import { getOrderReference, type Order } from "@bielora/core/orders/order";
import { getOrdersQuery, ORDER_FILTERS } from "@bielora/core/orders/orderFilters";
import { filterBySearch } from "@bielora/core/search/filterBySearch";
import type { SearchDocument } from "@bielora/core/search/searchIndex";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { Notice } from "../../../components/feedback/Notice";
import { Screen } from "../../../components/layout/Screen";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { RecordList } from "../../../components/ui/RecordList";
import { SearchField } from "../../../components/ui/SearchField";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useQueryCount } from "../../../hooks/useQueryCount";
import { OrderListItem } from "../components/OrderListItem";
import { useChannelNames } from "../hooks/useChannelNames";

const LIST_PAGE_SIZE = 50;
const SEARCH_PAGE_SIZE = 250;

function getSearchDocument(order: Order): SearchDocument {
  return {
    text: [order.customerName, ...order.lines.map((line) => line.title)].join(" "),
    references: [getOrderReference(order), order.trackingNumber],
  };
}

export function OrderListScreen(): ReactNode {
  const { t } = useTranslation();
  const { state } = useLocalSearchParams<{ state?: string }>();
  const filter = ORDER_FILTERS.find((value) => value === state) ?? "all";
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const { getChannelName } = useChannelNames();

  const source = usePagedQuery(
    getOrdersQuery(filter),
    isSearching ? SEARCH_PAGE_SIZE : LIST_PAGE_SIZE,
  );
  const loadedOrders = source.data;
  const orders = useMemo(
    () => loadedOrders && filterBySearch(loadedOrders, query, getSearchDocument),
    [loadedOrders, query],
  );
  const totalCount = useQueryCount(
    getOrdersQuery(filter),
    loadedOrders?.map((order) => order.id).join(),
  ).data;
  const count = isSearching ? orders?.length : totalCount;

  const partialSearchNotice = (
    <Notice
      tone="neutral"
      message={t("orders.search.partial", { searchedCount: loadedOrders?.length })}
      action={<Button variant="text" label={t("orders.search.older")} onPress={source.loadMore} />}
    />
  );
  return (
    <Screen
      isScrollable={false}
      title={t("common.navigation.orders")}
      subtitle={count === undefined ? undefined : t("orders.count", { count })}
      actions={[
        {
          icon: "cash-register",
          label: t("common.navigation.counterSale"),
          onPress: () => router.navigate("/counter-sale"),
        },
        {
          icon: "plus",
          label: t("orders.add"),
          isPrimary: true,
          onPress: () => router.navigate("/orders/new"),
        },
      ]}
    >
      <SearchField label={t("orders.search.label")} value={query} onChange={setQuery} />
      <ChipGroup
        isScrollable
        label={t("orders.filters.label")}
        options={ORDER_FILTERS.map((value) => ({ value, label: t(`orders.filters.${value}`) }))}
        value={filter}
        onChange={(value) => router.setParams({ state: value })}
      />
      <RecordList
        resetKey={`${filter}/${query}`}
        // A search with few matches is always at the end of its list, and must not page by itself.
        source={{ ...source, data: orders, loadMore: isSearching ? undefined : source.loadMore }}
        header={isSearching && source.hasMore ? partialSearchNotice : undefined}
        renderRecord={(order) => (
          <OrderListItem order={order} channelName={getChannelName(order.channel)} />
        )}
        emptyState={
          isSearching || filter !== "all" ? (
            <NoMatchState isSearching={isSearching} />
          ) : (
            <EmptyState
              icon="clipboard-text-outline"
              title={t("orders.empty.title")}
              description={t("orders.empty.description")}
              action={
                <Button
                  icon="plus"
                  label={t("orders.empty.action")}
                  onPress={() => router.navigate("/orders/new")}
                />
              }
            />
          )
        }
      />
    </Screen>
  );
}
