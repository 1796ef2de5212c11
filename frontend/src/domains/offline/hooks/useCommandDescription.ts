import { isOrphaned } from "@bielora/core/offline/commandDependencies";
import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { isReplicated } from "@bielora/core/offline/replicatedCollections";
import { getCommandReads } from "@bielora/core/offline/runCommand";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { getVehicleName, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import { useLanguage } from "../../../hooks/useLanguage";
import { useLocalRecord } from "../../../hooks/useReplica";
import { STOCK_COMMAND_PRESENTERS } from "../../stock/commandPresenters";
import { VEHICLE_COMMAND_PRESENTERS } from "../../vehicles/commandPresenters";
import type { CommandDescription } from "../commandPresenter";

const PRESENTERS = { ...STOCK_COMMAND_PRESENTERS, ...VEHICLE_COMMAND_PRESENTERS };

/** Names the first part or vehicle that the command reads. */
function useCommandSubject(command: QueuedCommand): string | undefined {
  const read = getCommandReads(command).find(({ collection }) => isReplicated(collection.name));
  const storedRecord = useLocalRecord<Part | Vehicle>(read?.collection ?? PARTS, read?.id);
  // The stored record with this id, if any, is a different part.
  if (isOrphaned(command)) return undefined;
  const creation = command.writes.find(
    (write) => write.type === "set" && isReplicated(write.collectionName),
  );
  const record = (creation?.fields as Part | Vehicle | undefined) ?? storedRecord;
  if (!record) return undefined;
  return "sku" in record
    ? `${record.title} · ${record.sku}`
    : `${getVehicleName(record)} · ${record.plate}`;
}

export function useCommandDescription(
  command: QueuedCommand,
): CommandDescription & { subject: string | undefined } {
  const context = { t: useTranslation().t, formatters: useFormatters(), language: useLanguage() };
  // `type` and `input` were checked together on submission, which the compiler cannot see here.
  const description = PRESENTERS[command.type](command.input as never, context);
  return { ...description, subject: useCommandSubject(command) };
}
