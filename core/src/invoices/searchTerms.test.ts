import { expect, test } from "vitest";

import { listSearchTerms, toSearchTerm } from "./searchTerms";

const INVOICE = {
  legalNumber: "RE-2027-00042",
  sequence: 42,
  buyer: { name: "Werkstatt Süd GmbH" },
};

test.each(["re-2027-00042", "RE-2027", "00042", "42", "werk", "sud", "Süd Gm"])(
  "%j finds the invoice",
  (text) => {
    expect(listSearchTerms(INVOICE)).toContain(toSearchTerm(text));
  },
);
