import { ProviderError } from "@bielora/core/channels/providerError";
import { PART_CONDITIONS } from "@bielora/core/stock/part";
import { range } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";

import { createSyncFixture } from "./support/syncFixture";
import { buildOrderLine, insertOrder } from "../../../dev/seed/records/orders";
import { insertParts } from "../../../dev/seed/records/parts";
import { createRandom } from "../../support/random";

const ROUND_COUNT = 6;
const STEPS_PER_ROUND = 7;
const CHANNEL_TERMS = [
  { markupBps: 0, conditions: PART_CONDITIONS },
  { markupBps: 10_000, conditions: ["used"] },
];

/**
 * Runs random edits and sales. Their trigger events are delivered late, repeatedly and out of order,
 * and a send can fail before or after it takes effect, or have its part change meanwhile.
 */
async function simulateYard(seed: number) {
  const random = createRandom(seed);
  const fixture = await createSyncFixture();
  const parts = await insertParts(
    fixture.yard,
    range(6).map((index) => ({ sku: `P-${index}`, quantity: 1 + (index % 3) })),
  );
  const events = [];
  const deliveredEvents = new Set();
  const soldSkus = new Set<string>();
  const relistedSkus: string[] = [];
  let hasFaults = true;

  async function editPart(part = random.pickItem(parts)) {
    const changes = random.pickItem([
      { priceCents: random.nextInt(0, 5) * 1000 },
      { condition: random.pickItem(PART_CONDITIONS) },
      { isUnlisted: random.nextInt(0, 3) === 0 },
    ]);
    events.push(await fixture.writePart(part, changes));
  }

  async function sellUnit(part = random.pickItem(parts)) {
    // The last two parts are never sold, so that the final state has listings to compare.
    if (soldSkus.has(part.sku) || parts.slice(-2).includes(part)) return editPart(part);
    const order = {
      lines: [buildOrderLine(part)],
      state: random.pickItem(["confirmed", "shipped"]),
    };
    const event = await fixture.captureChange(part, () => insertOrder(fixture.yard, order));
    if (event.after.quantity === event.after.reserved) soldSkus.add(part.sku);
    events.push(event);
  }

  async function deliverEvent(event) {
    deliveredEvents.add(event);
    await fixture.deliverChange(event);
  }

  async function deliverLatestEvent() {
    if (events.length > 0) await deliverEvent(events.at(-1));
  }

  async function deliverAnyEvent() {
    if (events.length > 0) await deliverEvent(random.pickItem(events));
  }

  async function advanceAndSweep() {
    fixture.advanceSeconds(random.pickItem([60, 300, 1800]));
    await fixture.runSweep();
  }

  function injectFaults({ connector, listings }, channelIndex: number) {
    const faultRandom = createRandom(seed * 10 + channelIndex);
    const withdrawnSoldSkus = new Set<string>();
    async function sendWithFault(sku: string, applyRequest: () => void) {
      const fault = hasFaults && faultRandom.pickItem(["none", "refused", "lostReply", "slow"]);
      // Only one channel runs steps, so that two sales never race for the same unit.
      if (fault === "slow" && channelIndex === 0) {
        await random.pickItem([editPart, sellUnit])(parts.find((part) => part.sku === sku));
        await deliverEvent(events.at(-1));
      }
      if (fault !== "refused") applyRequest();
      if (fault === "refused" || fault === "lostReply")
        throw new ProviderError("provider-unavailable");
    }
    connector.publishListing.mockImplementation((_connection, listing) =>
      sendWithFault(listing.sku, () => {
        if (withdrawnSoldSkus.has(listing.sku)) relistedSkus.push(listing.sku);
        listings.set(listing.sku, listing);
      }),
    );
    connector.withdrawListing.mockImplementation((_connection, sku) =>
      sendWithFault(sku, () => {
        if (soldSkus.has(sku)) withdrawnSoldSkus.add(sku);
        listings.delete(sku);
      }),
    );
  }

  const channels = [];
  for (const terms of CHANNEL_TERMS)
    channels.push({ ...terms, ...(await fixture.addChannel(terms)) });
  channels.forEach(injectFaults);

  /** Every event arrives at least once, the providers recover, and an admin retries what failed. */
  async function drainQueues() {
    hasFaults = false;
    for (const event of events.toReversed()) {
      if (!deliveredEvents.has(event)) await deliverEvent(event);
    }
    await fixture.callChannels("retryFailedSyncJobs", null);
    fixture.advanceSeconds(1800);
    await fixture.runSweep();
    hasFaults = true;
  }

  const steps = [
    editPart,
    editPart,
    sellUnit,
    deliverLatestEvent,
    deliverLatestEvent,
    deliverAnyEvent,
    advanceAndSweep,
  ];
  const comparisons = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (let step = 0; step < STEPS_PER_ROUND; step += 1) await random.pickItem(steps)();
    await drainQueues();
    const currentParts = await Promise.all(parts.map(fixture.readPart));
    comparisons.push(...channels.map((channel) => buildComparison(channel, currentParts)));
  }
  return { comparisons, soldSkus, relistedSkus };
}

function buildComparison({ listings, conditions, markupBps }, parts) {
  const expected = parts
    .filter((part) => !part.isUnlisted && part.priceCents > 0 && part.quantity > part.reserved)
    .filter((part) => conditions.includes(part.condition))
    .map((part) => [
      part.sku,
      part.quantity - part.reserved,
      part.priceCents * (1 + markupBps / 10_000),
    ]);
  const actual = [...listings.values()].map((listing) => [
    listing.sku,
    listing.availableQuantity,
    listing.priceCents,
  ]);
  return { actual: actual.sort(), expected };
}

describe.each([1, 2, 3])("seed %i", (seed) => {
  let result: Awaited<ReturnType<typeof simulateYard>>;
  beforeAll(async () => void (result = await simulateYard(seed)));

  test("each channel ends every round equal to the available stock", () => {
    for (const { actual, expected } of result.comparisons) expect(actual).toEqual(expected);
  });

  test("a sold part is never relisted", () => {
    expect(result.soldSkus.size).toBeGreaterThan(0);
    expect(result.relistedSkus).toEqual([]);
  });
});
