import { randomUUID } from "node:crypto";

import { getAuthorizationReturnUrl } from "@bielora/backend/domains/channels/connection/authorization";
import { getConnectionReference } from "@bielora/backend/domains/channels/connection/connectionRecord";
import { openConnection } from "@bielora/backend/domains/channels/connection/openConnection";
import { ProviderError } from "@bielora/core/channels/providerError";
import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";

import { buildField, createMemoryConnector } from "./support/memoryConnector";
import { createSyncFixture } from "./support/syncFixture";
import { createTestCompany } from "../../support/backend";

const fixture = await createSyncFixture();
const { yard, callChannels } = fixture;

const SHOP_FIELDS = [buildField("shopUrl", "url"), buildField("apiKey", "secret")];
const SHOP_VALUES = { shopUrl: "https://shop.example", apiKey: "secret-value-1" };

async function connectShop() {
  const channel = await fixture.createChannel(createMemoryConnector(SHOP_FIELDS));
  await channel.saveConnection(SHOP_VALUES);
  return channel;
}

async function readCredentials({ id }) {
  return (await openConnection(yard, id)).credentials;
}

describe("credentials", () => {
  test("a secret is neither stored in plain text nor returned", async () => {
    const channel = await connectShop();
    const visibleData = [
      (await getConnectionReference(yard, channel.id).get()).data(),
      await channel.readChannel(),
      await callChannels("getConnection", { connectionId: channel.id }),
    ];
    expect(JSON.stringify(visibleData)).not.toContain(SHOP_VALUES.apiKey);
    expect(await readCredentials(channel)).toEqual({ apiKey: SHOP_VALUES.apiKey });
  });

  test("an empty secret keeps the stored one", async () => {
    const channel = await connectShop();
    await channel.saveConnection({ ...SHOP_VALUES, apiKey: "" });
    expect(await readCredentials(channel)).toEqual({ apiKey: SHOP_VALUES.apiKey });
  });

  test("a secret that fails the connection test does not replace the stored one", async () => {
    const channel = await connectShop();
    channel.connector.testConnection.mockRejectedValueOnce(
      new ProviderError("provider-unauthorized"),
    );
    await expect(channel.saveConnection({ ...SHOP_VALUES, apiKey: "wrong" })).rejects.toMatchObject(
      {
        code: "provider-unauthorized",
      },
    );
    expect(await readCredentials(channel)).toEqual({ apiKey: SHOP_VALUES.apiKey });
  });

  test("a stored secret is never sent to another address", async () => {
    const channel = await connectShop();
    await expect(
      channel.saveConnection({ shopUrl: "https://other.example" }),
    ).rejects.toMatchObject({
      code: "connection-address-fixed",
    });
    expect(channel.connector.testConnection).toHaveBeenCalledOnce();
  });

  test("concurrent token refreshes run one after another, once each", async () => {
    const channel = await connectShop();
    const connections = await Promise.all(range(4).map(() => openConnection(yard, channel.id)));
    const refreshToken = vi.fn(async ({ token = "" }) => ({ token: `${token}+` }));
    await Promise.all(connections.map((connection) => connection.updateCredentials(refreshToken)));
    expect(refreshToken).toHaveBeenCalledTimes(4);
    expect(await readCredentials(channel)).toEqual({ token: "++++" });
  });

  test("remote state is separate for each connection", async () => {
    const first = await openConnection(yard, (await connectShop()).id);
    const second = await openConnection(yard, (await connectShop()).id);
    await first.setRemoteState("listing/A 1", { productId: "7" });
    expect(await first.getRemoteState("listing/A 1")).toEqual({ productId: "7" });
    expect(await second.getRemoteState("listing/A 1")).toEqual({});
  });
});

describe("OAuth", () => {
  async function startAttempt(platform = "web") {
    const oauth = {
      getAuthorizationUrl: ({ state }) => `https://provider.example/?state=${state}`,
      exchangeCode: async ({ code }) => ({ accessToken: `token-for-${code}` }),
    };
    const channel = await fixture.createChannel({ ...createMemoryConnector(), oauth });
    const attempt = await callChannels("startAuthorization", {
      connectionId: channel.id,
      platform,
    });
    const state = new URL(attempt.authorizationUrl).searchParams.get("state");
    return { channel, callback: { state, code: "abc" } };
  }
  const EXPIRED = { code: "connection-authorization-expired" };

  test("completing an attempt stores the tokens", async () => {
    const { channel, callback } = await startAttempt();
    await callChannels("completeAuthorization", callback);
    expect(await readCredentials(channel)).toEqual({ accessToken: "token-for-abc" });
  });

  test("the callback returns a phone to the app", async () => {
    const { callback } = await startAttempt("native");
    expect(await getAuthorizationReturnUrl(yard, callback)).toBe(
      `bielora://channels/authorize?state=${callback.state}&code=abc`,
    );
  });

  test("an attempt completes only once", async () => {
    const { callback } = await startAttempt();
    await callChannels("completeAuthorization", callback);
    await expect(callChannels("completeAuthorization", callback)).rejects.toMatchObject(EXPIRED);
  });

  test("another user cannot complete an attempt", async () => {
    const { callback } = await startAttempt();
    const { admin } = await createTestCompany();
    await expect(admin.call("channels", "completeAuthorization", callback)).rejects.toMatchObject(
      EXPIRED,
    );
  });

  test("an attempt expires after 30 minutes", async () => {
    const { callback } = await startAttempt();
    fixture.advanceSeconds(1800);
    await expect(callChannels("completeAuthorization", callback)).rejects.toMatchObject(EXPIRED);
  });
});

describe("channels", () => {
  test("a missing required field is named", async () => {
    const channel = await fixture.createChannel(createMemoryConnector(SHOP_FIELDS));
    await expect(channel.saveConnection({ shopUrl: SHOP_VALUES.shopUrl })).rejects.toMatchObject({
      code: "invalid-input",
      params: { field: "apiKey" },
    });
  });

  test("a channel in another currency is refused", async () => {
    const channel = await fixture.createChannel();
    channel.connector.getPricing.mockResolvedValue({ currency: "GBP", pricesIncludeVat: true });
    await expect(channel.saveConnection()).rejects.toMatchObject({
      code: "channel-currency-mismatch",
      params: { currency: "GBP", companyCurrency: "EUR" },
    });
  });

  test("the markup starts at the VAT rate when net prices go to a VAT-inclusive channel", async () => {
    const channel = await fixture.createChannel();
    channel.connector.getPricing.mockResolvedValue({ currency: "EUR", pricesIncludeVat: true });
    await channel.saveConnection();
    expect(await channel.readChannel()).toMatchObject({ markupBps: 2300, enabled: false });
  });

  test("a channel cannot be enabled before it is connected", async () => {
    const { id: channelId } = await fixture.createChannel();
    await expect(callChannels("enableChannel", { channelId })).rejects.toMatchObject({
      code: "channel-not-connected",
    });
  });

  test("a channel that requires categories cannot be enabled with none mapped", async () => {
    const channel = await fixture.createChannel({
      ...createMemoryConnector(),
      requirements: ["category"],
    });
    await channel.saveConnection();
    await expect(callChannels("enableChannel", { channelId: channel.id })).rejects.toMatchObject({
      code: "channel-categories-required",
    });
  });

  test("an enabled channel cannot be removed", async () => {
    const { id: channelId } = await fixture.addChannel();
    await expect(callChannels("removeChannel", { channelId })).rejects.toMatchObject({
      code: "channel-still-enabled",
    });
  });

  async function startWithdrawal() {
    const channel = await fixture.addChannel();
    await fixture.addPart();
    await callChannels("disableChannel", { channelId: channel.id, withdrawsListings: true });
    return channel;
  }

  test("a channel can be removed only after its listings are withdrawn", async () => {
    const { id: channelId } = await startWithdrawal();
    await expect(callChannels("removeChannel", { channelId })).rejects.toThrow("still-withdrawing");
    await fixture.runSweep();
    await expect(callChannels("removeChannel", { channelId })).resolves.toBeUndefined();
  });

  test("a channel cannot be removed while a withdrawal waits for a retry", async () => {
    const { id: channelId, connector } = await startWithdrawal();
    connector.withdrawListing.mockRejectedValue(new ProviderError("provider-unavailable"));
    await fixture.runSweep();
    await expect(callChannels("removeChannel", { channelId })).rejects.toThrow("still-withdrawing");
  });

  test("a channel whose access is revoked can be removed during its withdrawal", async () => {
    const { id: channelId, connector } = await fixture.addChannel();
    await callChannels("disableChannel", { channelId, withdrawsListings: true });
    connector.pullOrders.mockRejectedValue(new ProviderError("provider-unauthorized"));
    await fixture.runSweep();
    await callChannels("resendStock", { channelId });
    await expect(callChannels("removeChannel", { channelId })).resolves.toBeUndefined();
  });

  test("removing a channel deletes its connection and jobs", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart();
    await callChannels("disableChannel", { channelId: channel.id, withdrawsListings: false });
    await callChannels("removeChannel", { channelId: channel.id });
    expect(await callChannels("getConnection", { connectionId: channel.id })).toBeNull();
    expect(await channel.readJob(part)).toBeUndefined();
  });
});

describe("invoicing software", () => {
  async function createInvoicingCaller(country: string) {
    const { descriptor } = createMemoryConnector();
    const invoicingConnectors = [{ country, descriptor: { ...descriptor, kind: "invoicing" } }];
    const { admin } = await createTestCompany({ dependencies: { invoicingConnectors } });
    return () =>
      admin.call("channels", "createChannel", {
        channelId: randomUUID(),
        providerId: descriptor.id,
      });
  }

  test("a company can have only one", async () => {
    const createChannel = await createInvoicingCaller("IE");
    await createChannel();
    await expect(createChannel()).rejects.toMatchObject({ code: "channel-invoicing-exists" });
  });

  test("that of another country is refused", async () => {
    const createChannel = await createInvoicingCaller("PT");
    await expect(createChannel()).rejects.toMatchObject({ code: "connection-provider-missing" });
  });
});
