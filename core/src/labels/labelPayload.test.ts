import { expect, test } from "vitest";

import { formatLabelPayload, type LabelTarget, parseLabelPayload } from "./labelPayload";

test.each<LabelTarget>([
  { kind: "part", sku: "00731" },
  { kind: "bin", location: "Armazém 2: 100%" },
  { kind: "vehicle", vehicleId: "5f0c-aB" },
])("a $kind payload round-trips", (target) => {
  expect(parseLabelPayload(formatLabelPayload(target))).toEqual(target);
});

test.each(["", "x".repeat(51), "BIELORA:BIN:", "BIELORA:BIN:%E0", "BIELORA:VEHICLE:../team"])(
  "%j is rejected",
  (payload) => {
    expect(parseLabelPayload(payload)).toBeNull();
  },
);
