import { PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES, type StockMove } from "@bielora/core/stock/stockMove";
import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeltaBadge } from "./DeltaBadge";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePagedQueryWithPending } from "../../../hooks/usePagedQueryWithPending";
import { useReplicaRecord } from "../../../hooks/useReplica";

const LATEST_MOVE_COUNT = 6;

function LatestMoveItem({ move }: { move: StockMove }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const part = useReplicaRecord(PARTS, move.partId).data;
  return (
    <ListItem
      variant="plain"
      title={part?.title ?? t(part === null ? "stock.moves.deletedPart" : "stock.part")}
      description={`${t(`stock.reasons.${move.reason}`)} · ${formatDateTime(move.at)}`}
      trailing={<DeltaBadge move={move} />}
      onPress={part ? () => router.navigate(`/stock/${part.id}`) : undefined}
    />
  );
}

export function LatestMovesSection(): ReactNode {
  const { t } = useTranslation();
  // The Dashboard stays mounted behind the other screens.
  const isFocused = useIsFocused();
  const moves = usePagedQueryWithPending(
    { collection: STOCK_MOVES, orderBy: ["at", "desc"] },
    LATEST_MOVE_COUNT,
    isFocused,
  );
  return (
    <Section title={t("stock.moves.latest")}>
      <RemoteContent source={moves} skeletonRowCount={3}>
        {(rows) =>
          rows
            .slice(0, LATEST_MOVE_COUNT)
            .map((move) => <LatestMoveItem key={move.id} move={move} />)
        }
      </RemoteContent>
      {moves.data?.length === 0 && (
        <AppText color="secondaryText">{t("stock.moves.empty")}</AppText>
      )}
    </Section>
  );
}
