import { DomainError } from "@bielora/core/common/errors";
import type { Part } from "@bielora/core/stock/part";
import { uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScanLayout, type ScanTaskProps } from "./ScanLayout";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { Badge } from "../../../components/ui/Badge";
import { RecordList } from "../../../components/ui/RecordList";
import { submitCommand } from "../../../store/offline";
import { LocationInput } from "../../stock/components/LocationField";
import { PartItem } from "../../stock/components/PartItem";
import type { ScanResult } from "../services/resolveScan";

/** A bin's label selects the destination, and each part scanned after it moves there. */
export function ShelveTask({ taskSwitch }: ScanTaskProps): ReactNode {
  const { t } = useTranslation();
  const [locationText, setLocationText] = useState("");
  const [movedParts, setMovedParts] = useState<Part[]>([]);

  async function handleResult(result: ScanResult): Promise<void> {
    if (result.kind === "bin") return setLocationText(result.location);
    if (result.kind !== "part") throw new DomainError("part-label-required");
    const location = locationText.trim();
    if (!location) throw new DomainError("bin-required");
    if (result.part.location !== location) {
      await submitCommand("patchPart", { partId: result.part.id, changes: { location } });
    }
    setMovedParts((parts) => uniqBy([{ ...result.part, location }, ...parts], (part) => part.id));
  }

  return (
    <ScanLayout taskSwitch={taskSwitch} onResult={handleResult}>
      <RecordList
        source={{ data: movedParts }}
        header={
          <LocationInput
            label={t("stock.fields.location")}
            value={locationText}
            onChange={setLocationText}
          />
        }
        renderRecord={(part) => (
          <PartItem
            part={part}
            trailing={<Badge tone="success" icon="check" label={part.location} />}
          />
        )}
        emptyState={
          <EmptyState
            icon="tray-arrow-down"
            title={t("scanning.shelve.title")}
            description={t("scanning.shelve.description")}
          />
        }
      />
    </ScanLayout>
  );
}
