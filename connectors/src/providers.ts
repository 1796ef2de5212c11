import type { CatalogueProvider } from "@bielora/core/catalogue/provider";
import type { ChannelConnector } from "@bielora/core/channels/connector";
import { parseSettings } from "@bielora/core/common/settings";
import { z } from "zod";

import { createEbayConnector } from "./ebay/ebayConnector";
import { publicTransport } from "./http/publicTransport";
import { createOvokoConnector } from "./ovoko/ovokoConnector";
import { createTecDocProvider } from "./tecdoc/tecDocProvider";
import { createWallapopConnector } from "./wallapop/wallapopConnector";
import { createWooCommerceConnector } from "./woocommerce/wooCommerceConnector";

const ebayApplicationSchema = z
  .object({
    EBAY_CLIENT_ID: z.string().min(1),
    EBAY_CLIENT_SECRET: z.string().min(1),
    EBAY_RU_NAME: z.string().min(1),
    EBAY_VERIFICATION_TOKEN: z.string().regex(/^[\w-]{32,80}$/),
  })
  .transform((settings) => ({
    clientId: settings.EBAY_CLIENT_ID,
    clientSecret: settings.EBAY_CLIENT_SECRET,
    ruName: settings.EBAY_RU_NAME,
    verificationToken: settings.EBAY_VERIFICATION_TOKEN,
  }));

const wallapopApplicationSchema = z
  .object({ WALLAPOP_CLIENT_ID: z.string().min(1), WALLAPOP_CLIENT_SECRET: z.string().min(1) })
  .transform((settings) => ({
    clientId: settings.WALLAPOP_CLIENT_ID,
    clientSecret: settings.WALLAPOP_CLIENT_SECRET,
  }));

/** eBay and Wallapop are offered only if `environment` has the client id of a registered application. */
export function createChannelConnectors(environment: NodeJS.ProcessEnv): ChannelConnector[] {
  const connectors = [
    createOvokoConnector(publicTransport),
    createWooCommerceConnector(publicTransport),
  ];
  if (environment.EBAY_CLIENT_ID) {
    connectors.push(
      createEbayConnector(publicTransport, parseSettings(ebayApplicationSchema, environment)),
    );
  }
  if (environment.WALLAPOP_CLIENT_ID) {
    connectors.push(
      createWallapopConnector(
        publicTransport,
        parseSettings(wallapopApplicationSchema, environment),
      ),
    );
  }
  return connectors.sort((left, right) =>
    left.descriptor.name.localeCompare(right.descriptor.name),
  );
}

export function createCatalogueProviders(): CatalogueProvider[] {
  return [createTecDocProvider(publicTransport)];
}
