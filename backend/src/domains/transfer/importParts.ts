import { DomainError } from "@bielora/core/common/errors";
import { getPartId, type Part, type PartFields, PARTS } from "@bielora/core/stock/part";
import type { ImportBatch } from "@bielora/core/transfer/contract";
import type { ImportResult, RowOutcome } from "@bielora/core/transfer/import/importBatch";
import {
  DEFAULT_IMPORT_QUANTITY,
  type PartImportRow,
} from "@bielora/core/transfer/import/importRow";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { omit } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { findDonorCandidates, lockDonorCandidates, selectDonor, writePartTaken } from "./donors";
import { getChangedFields, readRowRecords, writeRows } from "./writeRows";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";
import { writeNewPart } from "../stock/writeNewPart";
import { writePartChanges } from "../stock/writePartChanges";
import { writeStockMove } from "../stock/writeStockMove";

type PartBatch = Extract<ImportBatch, { entity: "parts" }>;

interface BatchWriter {
  context: CompanyContext;
  transaction: Transaction;
  updatesQuantities: boolean;
}

function getPartFields(
  values: PartImportRow,
  donor: Vehicle | null,
): Partial<PartFields> & Pick<PartFields, "title"> {
  const fields = omit(values, ["sku", "quantity", "status", "vin", "plate"]);
  return donor ? { ...fields, vehicleId: donor.id } : fields;
}

function createPart(
  { context, transaction }: BatchWriter,
  values: PartImportRow & { sku: string },
  donor: Vehicle | null,
): RowOutcome {
  if (donor) writePartTaken(context, transaction, donor);
  const part = writeNewPart(context, transaction, {
    sku: values.sku,
    quantity: values.quantity ?? DEFAULT_IMPORT_QUANTITY,
    fields: { ...getPartFields(values, donor), isUnlisted: true },
  });
  if (values.status === "archived") {
    transaction.update(getCollection(context, PARTS).doc(part.id), { status: "archived" });
  }
  return "created";
}

function updatePart(
  { context, transaction, updatesQuantities }: BatchWriter,
  part: Part,
  values: PartImportRow,
  donor: Vehicle | null,
): RowOutcome {
  const quantity = updatesQuantities ? (values.quantity ?? part.quantity) : part.quantity;
  if (quantity < part.reserved) {
    throw new DomainError("import-below-reserved", { reserved: part.reserved });
  }
  if (donor && donor.id !== part.vehicleId) writePartTaken(context, transaction, donor);

  const changes = getChangedFields(part, getPartFields(values, donor));
  if (changes) writePartChanges(context, transaction, part, changes);
  const delta = quantity - part.quantity;
  if (delta !== 0) {
    const move = { delta, reservedDelta: 0, reason: "adjust", refId: null } as const;
    writeStockMove(context, transaction, part, move);
  }
  return changes || delta !== 0 ? "updated" : "unchanged";
}

/** Idempotent: a row without a stock number gets one that derives from the file and the row. */
export async function importParts(
  context: CompanyContext,
  { rows, fileKey, updatesQuantities }: PartBatch,
): Promise<ImportResult> {
  const keyedRows = rows.map(({ rowNumber, values }) => {
    const sku = values.sku ?? `I${fileKey}-${rowNumber}`;
    return { rowNumber, values: { ...values, sku }, documentId: getPartId(sku) };
  });
  const candidates = await findDonorCandidates(
    context,
    rows.map((row) => row.values),
  );
  return context.firestore.runTransaction(async (transaction) => {
    const [partsById, vehicles] = await Promise.all([
      readRowRecords(transaction, getCollection(context, PARTS), keyedRows),
      lockDonorCandidates(context, transaction, candidates),
    ]);
    const writer = { context, transaction, updatesQuantities };
    return writeRows(keyedRows, ({ documentId, values }) => {
      const part = partsById.get(documentId);
      const donor = selectDonor(vehicles, values);
      if (part && part.status !== "deleted") return updatePart(writer, part, values, donor);
      // Restoring a deleted part puts it back in stock, which an old file must not do unasked.
      if (part && !updatesQuantities) throw new DomainError("import-part-deleted");
      return createPart(writer, values, donor);
    });
  });
}
