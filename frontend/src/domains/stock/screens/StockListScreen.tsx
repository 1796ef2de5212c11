import type { Part } from "@bielora/core/stock/part";
import { router } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { Screen } from "../../../components/layout/Screen";
import type { ScreenHeaderProps } from "../../../components/layout/ScreenHeader";
import { Button } from "../../../components/ui/Button";
import { RecordList } from "../../../components/ui/RecordList";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { usePartSearch } from "../../../hooks/usePartSearch";
import { ChannelBadgesProvider } from "../../channels/components/ChannelBadges";
import { ScanField } from "../../scanning/components/ScanField";
import { useScanSearch } from "../../scanning/hooks/useScanSearch";
import { AdjustQuantityDialog } from "../components/AdjustQuantityDialog";
import { PartRow, PartTableHeader } from "../components/PartRow";
import { SelectionToolbar } from "../components/SelectionToolbar";
import { StockFilterBar } from "../components/StockFilterBar";
import { useStockFilters } from "../hooks/useStockFilters";

function openPart(part: Part): void {
  router.navigate(`/stock/${part.id}`);
}

function openPartForm(): void {
  router.navigate("/stock/new");
}

function EmptyStock({ isSearching }: { isSearching: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isFiltered, resetParameters } = useStockFilters();
  if (isFiltered || isSearching) {
    const clearButton = (
      <Button variant="secondary" label={t("stock.list.clearFilters")} onPress={resetParameters} />
    );
    return <NoMatchState isSearching={isSearching} action={isFiltered && clearButton} />;
  }
  return (
    <EmptyState
      icon="package-variant-closed"
      title={t("stock.list.emptyTitle")}
      description={t("stock.list.emptyDescription")}
      action={<Button icon="plus" label={t("stock.list.addFirst")} onPress={openPartForm} />}
    />
  );
}

export function StockListScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { searchFilters, resetParameters } = useStockFilters();
  const [adjustedPart, setAdjustedPart] = useState<Part | null>(null);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  function selectParts(parts: readonly Part[]): void {
    setSelectedIds((ids) => new Set([...(ids ?? []), ...parts.map((part) => part.id)]));
  }

  const togglePart = useCallback(({ id }: Part) => {
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  const searchField = useScanSearch((result) => {
    if (result.kind === "bin") resetParameters({ location: result.location });
    else if (result.kind === "vehicle") resetParameters({ vehicleId: result.vehicleId });
    else if (selectedIds) selectParts([result.part]);
    else openPart(result.part);
  });
  const search = usePartSearch(searchField.value, searchFilters);

  function getHeader(): ScreenHeaderProps {
    const title = t("common.navigation.stock");
    if (selectedIds) {
      return {
        title,
        subtitle: t("stock.bulk.selected", { count: selectedIds.size }),
        actions: [
          {
            icon: "check-all",
            label: t("stock.bulk.selectAll"),
            onPress: () => selectParts(search.getAll()),
          },
          {
            icon: "close",
            label: t("stock.bulk.endSelection"),
            onPress: () => setSelectedIds(null),
          },
        ],
      };
    }
    return {
      title,
      subtitle: search.data && t("stock.list.count", { count: search.totalCount }),
      actions: [
        {
          icon: "checkbox-multiple-marked-outline",
          label: t("stock.bulk.select"),
          onPress: () => selectParts([]),
        },
        { icon: "plus", label: t("stock.add"), isPrimary: true, onPress: openPartForm },
      ],
    };
  }

  return (
    <Screen
      {...getHeader()}
      isScrollable={false}
      footer={
        selectedIds && (
          <SelectionToolbar
            selectedIds={selectedIds}
            isArchiveShown={searchFilters.isArchived === true}
            onApplied={() => setSelectedIds(null)}
          />
        )
      }
    >
      <ScanField
        {...searchField}
        label={t("stock.search")}
        autoFocus={isWide}
        isContinuous={selectedIds !== null}
      />
      <StockFilterBar />
      <View style={styles.list}>
        {isWide && search.totalCount > 0 && <PartTableHeader />}
        <ChannelBadgesProvider>
          <RecordList
            source={search}
            resetKey={JSON.stringify([searchField.value, searchFilters])}
            isDense={isWide}
            renderRecord={(part) => (
              <PartRow
                part={part}
                isSelected={selectedIds?.has(part.id)}
                onPress={selectedIds ? togglePart : openPart}
                onAdjust={setAdjustedPart}
              />
            )}
            emptyState={<EmptyStock isSearching={searchField.value !== ""} />}
          />
        </ChannelBadgesProvider>
      </View>
      {adjustedPart && (
        <AdjustQuantityDialog part={adjustedPart} onClose={() => setAdjustedPart(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
