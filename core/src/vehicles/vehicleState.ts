import type { Vehicle, VehicleState } from "./vehicle";
import { DomainError } from "../common/errors";
import { getOpenSteps } from "../waste/depollution";
import type { WasteEntryFields } from "../waste/wasteEntry";

type VehicleEvent = "recordStep" | "completeChecklist" | "takePart" | "close";

/** The next state for each allowed event. States only move forward. */
const VEHICLE_TRANSITIONS: Record<VehicleState, Partial<Record<VehicleEvent, VehicleState>>> = {
  received: { recordStep: "depolluting" },
  depolluting: { recordStep: "depolluting", completeChecklist: "depolluted" },
  depolluted: { recordStep: "depolluted", takePart: "dismantling", close: "closed" },
  dismantling: { recordStep: "dismantling", takePart: "dismantling", close: "closed" },
  closed: {},
};

/** Returns the state after `event`. Throws `vehicle-closed` or `vehicle-not-depolluted`. */
export function getNextVehicleState(state: VehicleState, event: VehicleEvent): VehicleState {
  const nextState = VEHICLE_TRANSITIONS[state][event];
  if (nextState) return nextState;
  throw new DomainError(state === "closed" ? "vehicle-closed" : "vehicle-not-depolluted");
}

export function assertVehicleIsOpen({ status, state }: Pick<Vehicle, "status" | "state">): void {
  if (status === "deleted") throw new DomainError("not-found");
  if (state === "closed") throw new DomainError("vehicle-closed");
}

export function canTakePart({ state }: Pick<Vehicle, "state">): boolean {
  return "takePart" in VEHICLE_TRANSITIONS[state];
}

export function isAwaitingDepollution({ state }: Pick<Vehicle, "state">): boolean {
  return state === "received" || state === "depolluting";
}

/** Only a vehicle with no waste entry and no certificate can be a mere entry mistake. */
export function canDeleteVehicle(vehicle: Pick<Vehicle, "state" | "certificateDate">): boolean {
  return vehicle.state === "received" && vehicle.certificateDate === null;
}

type DepollutionProgress = Pick<Vehicle, "state" | "steps">;

/** Returns the state and step map after a waste entry is recorded. */
export function applyStep(
  vehicle: DepollutionProgress,
  { step, status }: Pick<WasteEntryFields, "step" | "status">,
): DepollutionProgress {
  const steps = { ...vehicle.steps, [step]: status };
  const completesChecklist = isAwaitingDepollution(vehicle) && getOpenSteps(steps).length === 0;
  const event = completesChecklist ? "completeChecklist" : "recordStep";
  return { steps, state: getNextVehicleState(vehicle.state, event) };
}
