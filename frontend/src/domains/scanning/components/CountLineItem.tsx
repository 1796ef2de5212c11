import type { BinCountLine } from "@bielora/core/stock/binCount";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { IconButton } from "../../../components/ui/IconButton";
import { ListItem } from "../../../components/ui/ListItem";
import type { Tone } from "../../../theme/tokens";

interface CountLineItemProps {
  line: BinCountLine;
  onChange(countedQuantity: number): void;
  onPress(): void;
}

function getCountTone({ countedQuantity, expectedQuantity }: BinCountLine): Tone {
  if (countedQuantity === expectedQuantity) return "success";
  return countedQuantity === 0 ? "neutral" : "warning";
}

export function CountLineItem({ line, onChange, onPress }: CountLineItemProps): ReactNode {
  const { t } = useTranslation();
  const { part, countedQuantity, expectedQuantity } = line;
  return (
    <ListItem
      title={part.title}
      onPress={onPress}
      actions={
        <>
          <IconButton
            icon="minus"
            label={`${t("stock.adjust.decrease")}: ${part.title}`}
            isDisabled={countedQuantity === 0}
            onPress={() => onChange(countedQuantity - 1)}
          />
          <IconButton
            variant="tonal"
            icon="plus"
            label={`${t("stock.adjust.increase")}: ${part.title}`}
            onPress={() => onChange(countedQuantity + 1)}
          />
        </>
      }
    >
      <Row>
        <AppText isMonospace color="secondaryText">
          {part.sku}
        </AppText>
        <Badge tone={getCountTone(line)} label={`${countedQuantity} / ${expectedQuantity}`} />
        {line.isMisplaced && <Badge tone="warning" label={t("scanning.count.misplaced")} />}
      </Row>
    </ListItem>
  );
}
