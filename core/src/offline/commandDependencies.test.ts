import { expect, test } from "vitest";

import { rejectDependents } from "./commandDependencies";

test("a rejected vehicle rejects its new part and that part's edits", () => {
  const commands = [
    {
      id: "vehicle",
      type: "createVehicle",
      writes: [{ type: "set", collectionName: "vehicles", id: "V1", fields: {} }],
    },
    {
      id: "part",
      type: "createPart",
      input: { sku: "P1", fields: { vehicleId: "V1" } },
      writes: [{ type: "set", collectionName: "parts", id: "P1", fields: { sku: "P1" } }],
    },
    {
      id: "adjustment",
      type: "adjustQuantity",
      input: { partId: "P1" },
      writes: [{ type: "update", collectionName: "parts", id: "P1", fields: {} }],
    },
  ].map((command) => ({ ...command, status: "pending" }));

  expect(rejectDependents(commands, commands[0])).toMatchObject([
    { id: "part", error: { code: "earlier-edit-rejected" } },
    { id: "adjustment", error: { code: "part-not-created" } },
  ]);
});
