import { describe, expect, test } from "vitest";

import { createRecordConverter } from "./collection";

const DATE = new Date("2026-03-02T10:00:00Z");
const TIMESTAMP = { toDate: () => DATE };

function convertDocument(fields: object): object {
  return createRecordConverter().fromFirestore({ id: "A-1", data: () => fields });
}

describe("createRecordConverter", () => {
  test("converts timestamps in fields, maps and arrays", () => {
    const record = convertDocument({
      createdAt: TIMESTAMP,
      payment: { paidAt: TIMESTAMP },
      attempts: [TIMESTAMP, { sentAt: TIMESTAMP }],
    });

    expect(record).toEqual({
      id: "A-1",
      createdAt: DATE,
      payment: { paidAt: DATE },
      attempts: [DATE, { sentAt: DATE }],
    });
  });

  test("keeps nulls, bytes and a map whose toDate field is text", () => {
    const buildFields = () => ({
      closedAt: null,
      content: new Uint8Array([1, 2]),
      period: { toDate: "2026-03-02" },
    });

    expect(convertDocument(buildFields())).toEqual({ ...buildFields(), id: "A-1" });
  });
});
