import type { HttpTransport } from "@bielora/connectors/http/transport";
import type { ChannelConnection, RemoteState } from "@bielora/core/channels/connector";
import type { Credentials, ProviderSettings } from "@bielora/core/channels/provider";
import { memoize, Mutex } from "es-toolkit";
import type { Router } from "express";

import { startFakeServer } from "./fakeServer";

export interface FakeProvider<Connector = unknown> {
  router: Router;
  settings: ProviderSettings;
  credentials: Credentials;
  createConnector(transport: HttpTransport): Connector;
}

function createMemoryConnection({ settings, credentials }: FakeProvider): ChannelConnection {
  const remoteStates = new Map<string, RemoteState>();
  const getMutex = memoize((_key: string) => new Mutex());
  let storedCredentials = { ...credentials };

  async function runWithLock<Result>(key: string, task: () => Promise<Result>) {
    await getMutex(key).acquire();
    return task().finally(() => getMutex(key).release());
  }

  return {
    company: {
      name: "Harbour Auto Parts",
      country: "IE",
      currency: "EUR",
      address: { street: "1 Quay Road", postcode: "T12 X5R7", city: "Cork" },
      email: "yard@harbour.example",
      phone: "",
    },
    connectedAt: new Date(Date.now() - 60_000),
    settings: { ...settings },
    get credentials() {
      return storedCredentials;
    },
    updateCredentials: (update) =>
      runWithLock("credentials", async () => (storedCredentials = await update(storedCredentials))),
    getRemoteState: async (key) => remoteStates.get(key) ?? {},
    setRemoteState: async (key, state) => void remoteStates.set(key, state),
    runWithLock,
  };
}

/** Connects the real connector to `fake` over loopback HTTP, with in-memory connection state. */
export async function connectProvider<Fake extends FakeProvider>(fake: Fake) {
  const server = await startFakeServer(fake.router);
  const connector = fake.createConnector(server.transport) as ReturnType<Fake["createConnector"]>;
  return { fake, server, connector, connection: createMemoryConnection(fake) };
}
