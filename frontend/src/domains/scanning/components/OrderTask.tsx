import { DomainError } from "@bielora/core/common/errors";
import { getAvailableQuantity, type Part } from "@bielora/core/stock/part";
import { countBy, uniqBy } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScanLayout, type ScanTaskProps } from "./ScanLayout";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { RecordList } from "../../../components/ui/RecordList";
import { useFormatters } from "../../../hooks/useFormatters";
import { PartItem } from "../../stock/components/PartItem";
import type { ScanResult } from "../services/resolveScan";

/** Collects scanned parts and passes them to a new order or a counter sale. */
export function OrderTask({ taskSwitch }: ScanTaskProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  // One entry per scanned unit.
  const [units, setUnits] = useState<Part[]>([]);
  const unitCounts = countBy(units, (part) => part.id);

  function addUnit(result: ScanResult): void {
    if (result.kind !== "part") throw new DomainError("part-label-required");
    const { part } = result;
    const available = getAvailableQuantity(part);
    if ((unitCounts[part.id] ?? 0) >= available) {
      throw new DomainError("insufficient-stock", { title: part.title, available });
    }
    setUnits((current) => [...current, part]);
  }

  function openSale(pathname: "/orders/new" | "/counter-sale"): void {
    router.navigate({ pathname, params: { partIds: units.map((part) => part.id).join(",") } });
    setUnits([]);
  }

  const footer = units.length > 0 && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t("common.navigation.counterSale")}
        onPress={() => openSale("/counter-sale")}
      />
      <Button label={t("scanning.order.create")} onPress={() => openSale("/orders/new")} />
    </ButtonRow>
  );
  return (
    <ScanLayout taskSwitch={taskSwitch} onResult={addUnit} footer={footer}>
      <RecordList
        source={{ data: uniqBy(units, (part) => part.id).reverse() }}
        renderRecord={(part) => (
          <PartItem
            part={part}
            actions={
              <IconButton
                icon="close"
                label={`${t("common.remove")}: ${part.title}`}
                onPress={() => setUnits(units.filter((unit) => unit.id !== part.id))}
              />
            }
          >
            <AppText variant="labelLarge">{`${unitCounts[part.id]} × ${formatMoney(part.priceCents)}`}</AppText>
          </PartItem>
        )}
        emptyState={
          <EmptyState
            icon="cart-outline"
            title={t("scanning.order.title")}
            description={t("scanning.order.description")}
          />
        }
      />
    </ScanLayout>
  );
}
