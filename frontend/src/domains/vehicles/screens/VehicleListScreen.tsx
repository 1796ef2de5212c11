import { searchVehicles } from "@bielora/core/vehicles/searchVehicles";
import { type Vehicle, VEHICLE_STATES, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { Screen } from "../../../components/layout/Screen";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { RecordList } from "../../../components/ui/RecordList";
import { SearchField } from "../../../components/ui/SearchField";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { usePermission } from "../../../hooks/useSession";
import { VehicleListItem } from "../components/VehicleListItem";
import { useDeadlineLookup } from "../hooks/useDeadlineLookup";

const FILTERS = ["all", "onSite", "overdue", ...VEHICLE_STATES] as const;
type VehicleFilter = (typeof FILTERS)[number];

function openNewVehicle(): void {
  router.navigate("/vehicles/new");
}

export function VehicleListScreen(): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission("vehicles.write");
  const getDeadline = useDeadlineLookup();
  const source = useReplicaRecords(VEHICLES);
  const { state } = useLocalSearchParams<{ state?: string }>();
  const selectedFilter = FILTERS.find((filter) => filter === state) ?? "all";
  const [query, setQuery] = useState("");
  const vehicles = source.data ?? [];

  function applyFilter(filter: VehicleFilter): Vehicle[] {
    if (filter === "all") return vehicles;
    if (filter === "onSite") return vehicles.filter((vehicle) => vehicle.state !== "closed");
    return vehicles.filter((vehicle) =>
      filter === "overdue" ? getDeadline(vehicle)?.isOverdue : vehicle.state === filter,
    );
  }

  function getFilterLabel(filter: VehicleFilter): string {
    if (filter === "all") return t("common.all");
    if (filter === "onSite") return t("vehicles.onSite");
    return filter === "overdue" ? t("vehicles.deadline.overdue") : t(`vehicles.states.${filter}`);
  }

  const matches = searchVehicles(applyFilter(selectedFilter), query);
  const showsOverdueFilter = selectedFilter === "overdue" || applyFilter("overdue").length > 0;
  const filters = FILTERS.filter((filter) => filter !== "overdue" || showsOverdueFilter);
  return (
    <Screen
      title={t("common.navigation.vehicles")}
      subtitle={source.data && t("vehicles.count", { count: matches.length })}
      isScrollable={false}
      actions={
        canWrite
          ? [{ icon: "plus", label: t("vehicles.add"), onPress: openNewVehicle, isPrimary: true }]
          : []
      }
    >
      {vehicles.length > 0 && (
        <>
          <SearchField label={t("vehicles.search")} value={query} onChange={setQuery} />
          <ChipGroup
            isScrollable
            label={t("vehicles.fields.state")}
            options={filters.map((value) => ({ value, label: getFilterLabel(value) }))}
            value={selectedFilter}
            onChange={(filter) => router.setParams({ state: filter })}
          />
        </>
      )}
      <RecordList
        resetKey={`${selectedFilter}/${query}`}
        source={{ ...source, data: source.data && matches }}
        renderRecord={(vehicle) => <VehicleListItem vehicle={vehicle} />}
        emptyState={
          vehicles.length > 0 ? (
            <NoMatchState isSearching={query !== ""} />
          ) : (
            <EmptyState
              icon="car-outline"
              title={t("vehicles.empty.title")}
              description={t("vehicles.empty.description")}
              action={
                canWrite && (
                  <Button icon="plus" label={t("vehicles.empty.action")} onPress={openNewVehicle} />
                )
              }
            />
          )
        }
      />
    </Screen>
  );
}
