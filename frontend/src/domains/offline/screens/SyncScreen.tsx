import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { Screen } from "../../../components/layout/Screen";
import { RecordList } from "../../../components/ui/RecordList";
import { useOfflineStore } from "../../../store/offlineState";
import { CommandCard } from "../components/CommandCard";
import { DeviceDataSection } from "../components/DeviceDataSection";
import { DiscardCommandsDialog } from "../components/DiscardCommandsDialog";

/** Lists the rejected commands, then the waiting ones in the order they will be sent. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const commands = useOfflineStore((state) => state.commands);
  const isLoaded = useOfflineStore((state) => Object.keys(state.statuses).length > 0);
  const [discardedIds, setDiscardedIds] = useState<string[] | null>(null);
  const rejected = commands.filter(({ status }) => status === "rejected");
  const pending = commands.filter(({ status }) => status === "pending");
  const discardAll = {
    icon: "delete-sweep-outline" as const,
    label: t("offline.discard.all"),
    onPress: () => setDiscardedIds(rejected.map((command) => command.id)),
  };
  return (
    <Screen
      title={t("offline.title")}
      width="form"
      isScrollable={false}
      actions={rejected.length > 1 ? [discardAll] : []}
    >
      <RecordList
        source={{ data: isLoaded ? [...rejected, ...pending] : undefined }}
        header={<DeviceDataSection />}
        // The key keeps a recycled row from inheriting another command's open dialog or error.
        renderRecord={(command) => <CommandCard key={command.id} command={command} />}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t("offline.empty.title")}
            description={t("offline.empty.description")}
          />
        }
      />
      {discardedIds && (
        <DiscardCommandsDialog commandIds={discardedIds} onClose={() => setDiscardedIds(null)} />
      )}
    </Screen>
  );
}
