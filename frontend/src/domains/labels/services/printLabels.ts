import type { Language } from "@bielora/core/common/language";
import {
  buildBinLabel,
  buildPartLabel,
  buildVehicleLabel,
  formatYardDetails,
  type Label,
} from "@bielora/core/labels/label";
import type { LabelFormat } from "@bielora/core/labels/labelFormats";
import { renderLabels } from "@bielora/core/labels/renderLabels";
import type { Part } from "@bielora/core/stock/part";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";

import { printHtml } from "../../../services/sharing";
import { getLocalRecord } from "../../../store/offline";
import { requireActiveSession } from "../../../store/session";

type LabelledPart = Pick<Part, "sku" | "title" | "vehicleId">;

export type LabelSubject =
  | { kind: "parts"; parts: readonly LabelledPart[] }
  | { kind: "bins"; locations: readonly string[] }
  | { kind: "vehicles"; vehicles: readonly Vehicle[] };

export function buildLabels(subject: LabelSubject): Label[] {
  switch (subject.kind) {
    case "parts":
      return subject.parts.map((part) =>
        buildPartLabel(part, part.vehicleId ? getLocalRecord(VEHICLES, part.vehicleId) : null),
      );
    case "bins":
      return subject.locations.map(buildBinLabel);
    case "vehicles":
      return subject.vehicles.map(buildVehicleLabel);
  }
}

interface PrintOptions {
  format: LabelFormat;
  skippedCount: number;
  language: Language;
  title: string;
}

export async function printLabels(labels: Label[], options: PrintOptions): Promise<void> {
  const yardDetails = formatYardDetails(requireActiveSession().company);
  const { pageWidthMm, pageHeightMm } = options.format;
  const html = await renderLabels({ ...options, labels, yardDetails });
  await printHtml(html, { widthMm: pageWidthMm, heightMm: pageHeightMm, marginMm: 0 });
}
