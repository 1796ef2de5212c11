import { DomainError } from "@bielora/core/common/errors";
import { describe, expect, test } from "vitest";

import {
  listAcceptedMutations,
  listInvalidValues,
  listMutations,
  listUnusualValues,
  sampleInvalidValue,
} from "./support/mutations";
import { createValidInputs } from "./support/validInputs";
import { spyOnWrites } from "./support/writeSpy";
import { createTestCompany } from "../../support/backend";
import { OPERATIONS } from "../../support/operations";

const yard = await createTestCompany();
const validInputs = await createValidInputs(yard);

const CASES = OPERATIONS.flatMap((operation) =>
  [validInputs[operation.operationName]].flat().map((source) => ({
    ...operation,
    createInput: async () => (typeof source === "function" ? source() : source),
  })),
);

test("the write spy counts the writes of a transaction", async () => {
  const { getWriteCount } = spyOnWrites();
  await yard.admin.call("stock", "allocatePrefix", {});
  expect(getWriteCount()).toBe(1);
});

describe.each(CASES)("$callableName $operationName", (operation) => {
  const { callableName, operationName, input: schema, createInput } = operation;

  /** Returns `accepted`, the code of a refusal, or the message of what would be an HTTP 500. */
  async function getOutcome(inputJson: string): Promise<string> {
    try {
      await yard.admin.call(callableName, operationName, JSON.parse(inputJson));
      return "accepted";
    } catch (error) {
      return error instanceof DomainError ? error.code : `unhandled: ${error.message}`;
    }
  }

  test("has a valid input in validInputs.ts", async () => {
    expect(schema.safeParse(await createInput()).error).toBeUndefined();
  });

  test("validates every field against every invalid value", async () => {
    expect(listAcceptedMutations(schema, await createInput(), listInvalidValues)).toEqual([]);
  });

  test("refuses an invalid value in any field without writing", async () => {
    const input = await createInput();
    const { getWriteCount } = spyOnWrites();
    const results = await Promise.all(
      listMutations(input, sampleInvalidValue).map(async ({ description, applyTo }) => ({
        description,
        outcome: await getOutcome(applyTo(input)),
      })),
    );
    expect(results.filter(({ outcome }) => outcome !== "invalid-input")).toEqual([]);
    expect(getWriteCount()).toBe(0);
  });

  test("handles each unusual value that passes validation", async () => {
    const input = await createInput();
    const mutations = listAcceptedMutations(schema, input, listUnusualValues);
    const results = [];
    for (const { description, applyTo } of mutations) {
      results.push({ description, outcome: await getOutcome(applyTo(await createInput())) });
    }
    expect(results.filter(({ outcome }) => outcome.startsWith("unhandled"))).toEqual([]);
  });
});
