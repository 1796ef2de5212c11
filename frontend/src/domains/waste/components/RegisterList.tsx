import { type Direction, type RegisterEntry, WASTE_REGISTER } from "@bielora/core/waste/register";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { RegisterEntryDialog } from "./RegisterEntryDialog";
import { RegisterEntryItem } from "./RegisterEntryItem";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { RecordList } from "../../../components/ui/RecordList";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useWasteTexts } from "../hooks/useWasteTexts";

const DIRECTION_FILTERS: Direction[] = ["in", "out", "produced", "treated"];

interface RegisterListProps {
  /** Called when the user changes the filter or opens an entry. */
  onInteraction(): void;
}

/** The register, newest entry first. */
export function RegisterList({ onInteraction }: RegisterListProps): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const [direction, setDirection] = useState<Direction | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<RegisterEntry | null>(null);
  const entries = usePagedQuery({
    collection: WASTE_REGISTER,
    where: direction ? [["direction", "==", direction]] : [],
    orderBy: ["number", "desc"],
  });
  // A correction keeps its direction and has a higher number, so it loads before what it replaces.
  const correctionNumbers = new Map(
    entries.data?.map((entry) => [entry.correctsNumber, entry.number]),
  );
  return (
    <>
      <ChipGroup
        isScrollable
        label={texts.fields.direction}
        options={[
          { value: null, label: t("common.all") },
          ...DIRECTION_FILTERS.map((value) => ({ value, label: texts.columns[value] })),
        ]}
        value={direction}
        onChange={(value) => {
          setDirection(value);
          onInteraction();
        }}
      />
      <RecordList
        resetKey={String(direction)}
        source={entries}
        renderRecord={(entry) => (
          <RegisterEntryItem
            entry={entry}
            correctionNumber={correctionNumbers.get(entry.number)}
            onPress={() => {
              setSelectedEntry(entry);
              onInteraction();
            }}
          />
        )}
        emptyState={
          direction ? (
            <NoMatchState isSearching={false} />
          ) : (
            <EmptyState
              icon="book-open-outline"
              title={t("waste.register.emptyTitle")}
              description={t("waste.register.emptyDescription")}
            />
          )
        }
      />
      {selectedEntry && (
        <RegisterEntryDialog
          entry={selectedEntry}
          correctionNumber={correctionNumbers.get(selectedEntry.number)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
