import { createWebsiteChannel } from "@bielora/backend/domains/channels/createChannel";

import type { DemoYard } from "./demoYard";
import { connectSampleCatalogue } from "./records/catalogue";
import { connectFakeChannel } from "./records/channels";
import { DEMO_AUCTIONS } from "../fakes/marketplace/descriptors";

export async function seedChannels(yard: DemoYard): Promise<void> {
  const seller = yard.company.name;
  await connectSampleCatalogue(yard);
  await connectFakeChannel(yard, { seller });
  if (yard.size === "small") return;
  await connectFakeChannel(yard, {
    seller,
    provider: DEMO_AUCTIONS,
    settings: { conditions: ["used"], markupBps: 3500 },
  });
  await createWebsiteChannel(yard, { name: "Website" });
}
