import { type LabelTarget, parseLabelPayload } from "@bielora/core/labels/labelPayload";
import { getPartId, type Part, PARTS } from "@bielora/core/stock/part";
import { noop } from "es-toolkit";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { findRecord } from "../../../store/offline";

export type ScanResult = Exclude<LabelTarget, { kind: "part" }> | { kind: "part"; part: Part };

/** Returns null if `code` identifies no part, bin or vehicle. */
export async function resolveScan(code: string): Promise<ScanResult | null> {
  const target = parseLabelPayload(code);
  if (target?.kind !== "part") return target;
  const part = await findRecord(PARTS, getPartId(target.sku));
  return part && { kind: "part", part };
}

/** Confirms a scan by vibration, because the operator is looking at the label. */
export function playScanFeedback(isAccepted: boolean): void {
  // Rejects on a device with no vibration motor.
  notificationAsync(
    isAccepted ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  ).catch(noop);
}
