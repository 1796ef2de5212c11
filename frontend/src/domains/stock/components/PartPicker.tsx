import { getAvailableQuantity, type Part } from "@bielora/core/stock/part";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { LocationBadge } from "./PartBadges";
import { PartItem } from "./PartItem";
import { PartPrice } from "./PartPrice";
import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { usePartSearch } from "../../../hooks/usePartSearch";
import { showToast } from "../../../store/toast";
import { ScanField } from "../../scanning/components/ScanField";
import { useScanSearch } from "../../scanning/hooks/useScanSearch";

const MAX_RESULT_COUNT = 8;

interface PartPickerProps {
  /** May receive a part that is sold out; the caller checks the available quantity. */
  onPick(part: Part): void;
  autoFocus?: boolean;
}

function SearchResults({ text, onPick }: { text: string; onPick(part: Part): void }): ReactNode {
  const { t } = useTranslation();
  const search = usePartSearch(text, { isAvailable: true });
  return (
    <RemoteContent source={search} skeletonRowCount={2}>
      {(parts) => (
        <>
          {parts.slice(0, MAX_RESULT_COUNT).map((part) => (
            <Fragment key={part.id}>
              <PartItem variant="plain" part={part} onPress={() => onPick(part)}>
                <Row>
                  <PartPrice priceCents={part.priceCents} variant="labelLarge" />
                  <LocationBadge location={part.location} />
                  <Badge
                    tone="success"
                    label={t("stock.availableCount", { quantity: getAvailableQuantity(part) })}
                  />
                </Row>
              </PartItem>
              <Divider />
            </Fragment>
          ))}
          {parts.length === 0 && <NoMatchState />}
          {search.totalCount > MAX_RESULT_COUNT && (
            <AppText variant="bodySmall" color="hintText">
              {t("stock.moreMatches", { shown: MAX_RESULT_COUNT, total: search.totalCount })}
            </AppText>
          )}
        </>
      )}
    </RemoteContent>
  );
}

/** An inline field that picks a part by search, keyboard scanner or camera. */
export function PartPicker({ onPick, autoFocus }: PartPickerProps): ReactNode {
  const { t } = useTranslation();
  const searchField = useScanSearch((result) => {
    if (result.kind === "part") onPick(result.part);
    else showToast(t("scanning.errors.part-label-required"));
  });

  function pickResult(part: Part): void {
    searchField.onChange("");
    onPick(part);
  }

  return (
    <>
      <ScanField {...searchField} label={t("stock.search")} autoFocus={autoFocus} />
      {searchField.value.trim() !== "" && (
        <SearchResults text={searchField.value} onPick={pickResult} />
      )}
    </>
  );
}
