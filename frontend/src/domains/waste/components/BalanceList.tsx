import { getBalanceGrams } from "@bielora/core/waste/register";
import {
  formatWasteCode,
  getWasteCodeDetails,
  materialCodeSchema,
  WASTE_CODES,
  type WasteCode,
} from "@bielora/core/waste/wasteCodes";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { RecordList } from "../../../components/ui/RecordList";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegisterTotals } from "../hooks/useRegisterTotals";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { formatRoundedKg } from "../services/formatWaste";

interface Balance {
  id: WasteCode;
  grams: number;
}

function BalanceItem({ balance: { id: wasteCode, grams } }: { balance: Balance }): ReactNode {
  const texts = useWasteTexts();
  const formatters = useFormatters();
  const { isHazardous } = getWasteCodeDetails(wasteCode);
  const isMaterial = materialCodeSchema.safeParse(wasteCode).success;
  return (
    <ListItem
      leading={
        <IconTile
          icon={isHazardous ? "alert-rhombus-outline" : "recycle"}
          tone={isHazardous ? "warning" : "success"}
        />
      }
      title={texts.codes[wasteCode]}
      onPress={() =>
        router.navigate(
          isMaterial
            ? { pathname: "/waste/load", params: { wasteCode } }
            : "/vehicles?state=onSite",
        )
      }
    >
      <Row style={styles.figures}>
        <AppText isMonospace color="secondaryText">
          {formatWasteCode(wasteCode)}
        </AppText>
        <AppText variant="titleSmall" color={grams < 0 ? "error" : "text"}>
          {formatRoundedKg(grams, formatters)} kg
        </AppText>
      </Row>
    </ListItem>
  );
}

/** What is on site, by waste code. A material opens the form for a load of it. */
export function BalanceList(): ReactNode {
  const { t } = useTranslation();
  const { data: totals, ...source } = useRegisterTotals();
  const balances =
    totals &&
    WASTE_CODES.map((id) => ({ id, grams: getBalanceGrams(totals, id) })).filter(
      ({ grams }) => grams !== 0,
    );
  return (
    <RecordList
      source={{ ...source, data: balances }}
      renderRecord={(balance) => <BalanceItem balance={balance} />}
      emptyState={
        <EmptyState
          icon="recycle"
          title={t("waste.balance.emptyTitle")}
          description={t("waste.balance.emptyDescription")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: "space-between" } });
