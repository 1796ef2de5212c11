import type { CatalogueMatch, CatalogueQuery } from "@bielora/core/catalogue/provider";
import { getVehicleName, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { pick } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CatalogueMatchList, type CatalogueSelection } from "./CatalogueMatchList";
import { PriceHistoryRows } from "./PriceHistoryRows";
import { Dialog } from "../../../components/feedback/Dialog";
import { Notice } from "../../../components/feedback/Notice";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { SearchField } from "../../../components/ui/SearchField";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useLanguage } from "../../../hooks/useLanguage";
import { translateError } from "../../../i18n/i18n";
import { callOperation } from "../../../services/callOperation";

const SEARCH_KINDS = ["reference", "vehicle"] as const;

interface Search {
  kind: CatalogueQuery["kind"];
  text: string;
}

interface CatalogueLookupProps {
  /** The form's current values, with which the search starts. */
  reference: string;
  title: string;
  vehicle: Pick<Vehicle, "vin" | "make" | "model" | "year"> | null | undefined;
  onApply(selection: CatalogueSelection): void;
}

/** The part form's "Catalogue lookup" button and its dialog. */
export function CatalogueLookup({
  reference,
  title,
  vehicle,
  onApply,
}: CatalogueLookupProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // Null while the dialog is closed.
  const [search, setSearch] = useState<Search | null>(null);
  const [matches, setMatches] = useState<CatalogueMatch[] | null>(null);
  const [historyReference, setHistoryReference] = useState("");

  function buildQuery({ kind, text }: Search): CatalogueQuery | null {
    if (kind === "vehicle" && vehicle) {
      return { kind, language, text, vehicle: pick(vehicle, ["vin", "make", "model", "year"]) };
    }
    return text.trim() ? { kind: "reference", language, reference: text.trim() } : null;
  }

  const lookup = useAsyncAction(async (newSearch: Search) => {
    const query = buildQuery(newSearch);
    setSearch(newSearch);
    setMatches(null);
    setHistoryReference(query?.kind === "reference" ? query.reference : "");
    if (query) setMatches(await callOperation("catalogue", "lookUpParts", query));
  });

  function startSearch(kind: Search["kind"]): Promise<void> {
    return lookup.run({ kind, text: kind === "reference" ? reference : title });
  }

  function applySelection(selection: CatalogueSelection): void {
    onApply(selection);
    setHistoryReference(selection.oeRef || historyReference);
    setSearch(null);
  }

  const priceHistory = historyReference !== "" && <PriceHistoryRows reference={historyReference} />;
  return (
    <>
      <Button
        variant="secondary"
        icon="book-search-outline"
        label={t("catalogue.lookup.title")}
        onPress={() => startSearch(vehicle && !reference.trim() ? "vehicle" : "reference")}
      />
      {!search && priceHistory}
      {search && (
        <Dialog title={t("catalogue.lookup.title")} onClose={() => setSearch(null)}>
          {vehicle && (
            <ChipGroup
              label={t("common.search")}
              options={SEARCH_KINDS.map((value) => ({
                value,
                label: t(`catalogue.lookup.kinds.${value}`),
              }))}
              value={search.kind}
              onChange={startSearch}
            />
          )}
          {vehicle && search.kind === "vehicle" && (
            <AppText color="secondaryText">{getVehicleName(vehicle)}</AppText>
          )}
          <SearchField
            label={t(`catalogue.lookup.fields.${search.kind}`)}
            value={search.text}
            onChange={(text) => setSearch({ ...search, text })}
            onSubmit={() => lookup.run(search)}
          />
          <Button
            label={t("common.search")}
            isLoading={lookup.isRunning}
            onPress={() => lookup.run(search)}
          />
          {priceHistory}
          {lookup.error && <Notice tone="warning" message={translateError(lookup.error)} />}
          {matches && <CatalogueMatchList matches={matches} onSelect={applySelection} />}
        </Dialog>
      )}
    </>
  );
}
