import { expect, test } from "vitest";

import { VEHICLE_STATES } from "./vehicle";
import { applyStep, canTakePart, getNextVehicleState } from "./vehicleState";
import { DEPOLLUTION_STEPS } from "../waste/depollution";

const ALL_STEPS_BUT_BATTERY = Object.fromEntries(
  DEPOLLUTION_STEPS.slice(1).map((step) => [step, "done"]),
);

test("the first step starts the depollution", () => {
  expect(applyStep({ state: "received", steps: {} }, { step: "oil", status: "done" })).toEqual({
    state: "depolluting",
    steps: { oil: "done" },
  });
});

test.each(["done", "na"] as const)("the ninth step, recorded as %s, completes it", (status) => {
  const vehicle = { state: "depolluting", steps: ALL_STEPS_BUT_BATTERY } as const;
  expect(applyStep(vehicle, { step: "battery", status }).state).toBe("depolluted");
});

test("an extra line does not replace one of the nine steps", () => {
  const vehicle = { state: "depolluting", steps: ALL_STEPS_BUT_BATTERY } as const;
  expect(applyStep(vehicle, { step: "tractionBattery", status: "done" }).state).toBe("depolluting");
});

test("a line on an imported vehicle does not move its state back", () => {
  const vehicle = { state: "dismantling", steps: {} } as const;
  expect(applyStep(vehicle, { step: "glass", status: "done" }).state).toBe("dismantling");
});

test("parts come only from depolluted, open vehicles", () => {
  expect(VEHICLE_STATES.filter((state) => canTakePart({ state }))).toEqual([
    "depolluted",
    "dismantling",
  ]);
});

test("a depolluted vehicle can close with no part taken", () => {
  expect(getNextVehicleState("depolluted", "close")).toBe("closed");
});

test("a vehicle cannot close before it is depolluted", () => {
  expect(() => getNextVehicleState("depolluting", "close")).toThrow("vehicle-not-depolluted");
});

test.each(["recordStep", "takePart", "close"] as const)("a closed vehicle rejects %s", (event) => {
  expect(() => getNextVehicleState("closed", event)).toThrow("vehicle-closed");
});
