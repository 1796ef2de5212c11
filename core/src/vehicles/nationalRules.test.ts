import { expect, test } from "vitest";

import { getDepollutionDeadline } from "./nationalRules";

const FRIDAY = "2027-01-08";
const vehicle = { state: "received", entryDate: FRIDAY, certificateDate: null } as const;

test("Italy counts ten working days from the entry", () => {
  expect(getDepollutionDeadline(vehicle, "IT", FRIDAY)?.dueDate).toBe("2027-01-22");
});

test("Spain counts thirty days from the certificate", () => {
  const certified = { ...vehicle, certificateDate: "2027-01-12" };
  expect(getDepollutionDeadline(certified, "ES", FRIDAY)?.dueDate).toBe("2027-02-11");
});

test("Spain counts from the entry until there is a certificate", () => {
  expect(getDepollutionDeadline(vehicle, "ES", FRIDAY)?.dueDate).toBe("2027-02-07");
});

test("Portugal counts thirty days from the entry", () => {
  expect(getDepollutionDeadline(vehicle, "PT", FRIDAY)?.dueDate).toBe("2027-02-07");
});

test("a vehicle becomes overdue on the day after its due date", () => {
  expect(getDepollutionDeadline(vehicle, "IT", "2027-01-22")?.isOverdue).toBe(false);
  expect(getDepollutionDeadline(vehicle, "IT", "2027-01-23")?.isOverdue).toBe(true);
});

test("a depolluted vehicle has no deadline", () => {
  expect(getDepollutionDeadline({ ...vehicle, state: "depolluted" }, "IT", FRIDAY)).toBeNull();
});

test("a country without a period has no deadline", () => {
  expect(getDepollutionDeadline(vehicle, "FR", FRIDAY)).toBeNull();
});
