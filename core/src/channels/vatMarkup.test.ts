import { expect, test } from "vitest";

import { listMarkupChanges } from "./vatMarkup";

const SETTINGS = {
  net: { defaultVatRateBps: 1900, pricesIncludeVat: false },
  gross: { defaultVatRateBps: 1900, pricesIncludeVat: true },
  "net at 21%": { defaultVatRateBps: 2100, pricesIncludeVat: false },
};

const MARKETPLACE = { id: "ebay", kind: "marketplace", providerId: "ebay", isConnected: true };

function getNewMarkupBps(channel, previous: string, next: string): number {
  const [change] = listMarkupChanges([channel], SETTINGS[previous], SETTINGS[next]);
  return (change ?? channel).markupBps;
}

test.each([
  ["net", "gross", 1900, 0],
  ["net", "gross", 3090, 1000],
  ["net", "gross", 500, 500],
  ["gross", "net", 0, 1900],
  ["gross", "net", 1000, 3090],
  ["gross", "net", 50_000, 50_000],
  ["net", "net at 21%", 1900, 2100],
])(
  "from %s to %s prices, a VAT-inclusive channel's markup of %i becomes %i",
  (previous, next, markupBps, expected) => {
    const channel = { ...MARKETPLACE, pricesIncludeVat: true, markupBps };
    expect(getNewMarkupBps(channel, previous, next)).toBe(expected);
  },
);

test.each([
  ["net", "gross", 0, -1597],
  ["gross", "net", -1597, 0],
  ["net", "net at 21%", 1000, 1000],
])(
  "from %s to %s prices, a net channel's markup of %i becomes %i",
  (previous, next, markupBps, expected) => {
    const channel = { ...MARKETPLACE, pricesIncludeVat: false, markupBps };
    expect(getNewMarkupBps(channel, previous, next)).toBe(expected);
  },
);

test.each([
  { id: "website", kind: "website", providerId: null },
  { ...MARKETPLACE, kind: "invoicing" },
  { ...MARKETPLACE, isConnected: false },
])("the markup of %o does not depend on the VAT settings", (fields) => {
  const channel = { ...fields, pricesIncludeVat: false, markupBps: 0 };
  expect(listMarkupChanges([channel], SETTINGS.net, SETTINGS.gross)).toEqual([]);
});
