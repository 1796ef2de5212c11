import { compactText } from "@bielora/core/search/normalizeText";
import { isSamePosition, type PartPosition } from "@bielora/core/stock/dismantling";
import type { PartSide } from "@bielora/core/stock/part";
import { getPartGroupName, getPartTypeName, getSideName } from "@bielora/core/stock/partNames";
import {
  PART_GROUPS,
  PART_TYPES,
  type PartGroup,
  type PartType,
  type PartTypeId,
} from "@bielora/core/stock/partTypes";
import { partition } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { Columns } from "../../../components/layout/Columns";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Chip } from "../../../components/ui/Chip";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { SearchField } from "../../../components/ui/SearchField";
import { useLanguage } from "../../../hooks/useLanguage";
import { SPACING } from "../../../theme/tokens";

interface PartTypeChecklistProps {
  selectedPositions: readonly PartPosition[];
  /** Parts of this vehicle that are recorded already. */
  takenPositions: readonly PartPosition[];
  onToggle(partType: PartTypeId, side: PartSide | null): void;
  /** Shown beside the checkboxes, or below them on a phone. */
  children: ReactNode;
}

/** The part types of one area of the car, or those that match the search. One tap ticks a part. */
export function PartTypeChecklist({
  selectedPositions,
  takenPositions,
  onToggle,
  children,
}: PartTypeChecklistProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [group, setGroup] = useState<PartGroup>("engine");
  const [searchText, setSearchText] = useState("");
  const query = compactText(searchText);

  function isShown(partType: PartType): boolean {
    return query
      ? compactText(getPartTypeName(partType.id, language)).includes(query)
      : partType.group === group;
  }

  function selectGroup(selectedGroup: PartGroup): void {
    setGroup(selectedGroup);
    setSearchText("");
  }

  function renderChip(partType: PartTypeId, side: PartSide | null): ReactNode {
    const isThisPosition = (position: PartPosition): boolean =>
      isSamePosition(position, { partType, side });
    const isSelected = selectedPositions.some(isThisPosition);
    const name = side ? getSideName(side, language) : getPartTypeName(partType, language);
    return (
      <Chip
        key={side ?? partType}
        icon={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
        label={takenPositions.some(isThisPosition) ? t("stock.dismantle.taken", { name }) : name}
        isSelected={isSelected}
        onPress={() => onToggle(partType, side)}
      />
    );
  }

  const shownTypes = PART_TYPES.filter(isShown);
  const [sidedTypes, singleTypes] = partition(shownTypes, ({ sides }) => sides.length > 0);
  return (
    <>
      <SearchField
        label={t("stock.dismantle.search")}
        value={searchText}
        onChange={setSearchText}
      />
      <ChipGroup
        isScrollable
        label={t("stock.dismantle.area")}
        options={PART_GROUPS.map((value) => ({ value, label: getPartGroupName(value, language) }))}
        value={group}
        onChange={selectGroup}
      />
      <Columns minColumnWidth={330}>
        <Section>
          {singleTypes.length > 0 && <Row>{singleTypes.map(({ id }) => renderChip(id, null))}</Row>}
          {sidedTypes.map(({ id, sides }) => (
            <View
              key={id}
              role="group"
              aria-label={getPartTypeName(id, language)}
              style={styles.sidedType}
            >
              <AppText variant="labelLarge">{getPartTypeName(id, language)}</AppText>
              <Row>
                {sides.map((side) => (
                  <View key={side} style={styles.side}>
                    {renderChip(id, side)}
                  </View>
                ))}
              </Row>
            </View>
          ))}
          {shownTypes.length === 0 && <NoMatchState />}
        </Section>
        {children}
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  sidedType: { gap: SPACING.xs },
  // Two per row, so that four corners are laid out as on the car.
  side: { flexBasis: "40%", flexGrow: 1 },
});
