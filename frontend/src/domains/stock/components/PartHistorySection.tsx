import { MEMBERS } from "@bielora/core/access/member";
import { STOCK_MOVES, type StockMove, SYSTEM_ACTOR_ID } from "@bielora/core/stock/stockMove";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeltaBadge } from "./DeltaBadge";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { ListItem } from "../../../components/ui/ListItem";
import { useDocument } from "../../../hooks/useDocument";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePagedQueryWithPending } from "../../../hooks/usePagedQueryWithPending";
import { usePermission } from "../../../hooks/useSession";

const HISTORY_PAGE_SIZE = 20;
const ORDER_REASONS: StockMove["reason"][] = ["reserve", "sale", "cancel"];

function HistoryItem({ move }: { move: StockMove }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isAutomatic = move.by === SYSTEM_ACTOR_ID;
  const author = useDocument(MEMBERS, isAutomatic ? null : move.by).data;
  const canOpenOrder = usePermission("orders.manage") && ORDER_REASONS.includes(move.reason);
  return (
    <ListItem
      variant="plain"
      title={t(`stock.reasons.${move.reason}`)}
      description={compact([
        formatDateTime(move.at),
        isAutomatic ? t("stock.moves.automatic") : author?.displayName,
      ]).join(" · ")}
      trailing={<DeltaBadge move={move} />}
      onPress={canOpenOrder ? () => router.navigate(`/orders/${move.refId}`) : undefined}
    />
  );
}

export function PartHistorySection({ partId }: { partId: string }): ReactNode {
  const { t } = useTranslation();
  const moves = usePagedQueryWithPending(
    { collection: STOCK_MOVES, where: [["partId", "==", partId]], orderBy: ["at", "desc"] },
    HISTORY_PAGE_SIZE,
  );
  return (
    <Section title={t("stock.moves.history")}>
      <RemoteContent source={moves} skeletonRowCount={2}>
        {(rows) => rows.map((move) => <HistoryItem key={move.id} move={move} />)}
      </RemoteContent>
      {moves.data?.length === 0 && (
        <AppText color="secondaryText">{t("stock.moves.empty")}</AppText>
      )}
      {moves.hasMore && (
        <Button variant="text" label={t("common.showMore")} onPress={moves.loadMore} />
      )}
    </Section>
  );
}
