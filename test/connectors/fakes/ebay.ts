import { generateKeyPairSync, sign } from "node:crypto";

import { createEbayConnector } from "@bielora/connectors/ebay/ebayConnector";
import type { HttpTransport } from "@bielora/connectors/http/transport";
import { Router } from "express";

import { createFakeOAuth, OAUTH_APPLICATION } from "./oauth";
import { BUYER_NAME, CATEGORY_ID } from "../support/samples";

export const EBAY_APPLICATION = {
  ...OAUTH_APPLICATION,
  ruName: "Bielora-RuName",
  verificationToken: "v".repeat(32),
};

const CATEGORY_TREE = {
  category: { categoryId: "131090", categoryName: "Vehicle Parts" },
  childCategoryTreeNodes: [
    {
      category: { categoryId: "1", categoryName: "Lighting" },
      childCategoryTreeNodes: [
        {
          category: { categoryId: CATEGORY_ID, categoryName: "Headlights" },
          leafCategoryTreeNode: true,
        },
      ],
    },
  ],
};

const buildErrorBody = (message: string) => ({ errors: [{ errorId: 25002, message }] });

function createInventoryRouter({ locations, items, offers }) {
  return Router()
    .get("/location/:key", ({ params }, response) =>
      response.status(locations.has(params.key) ? 200 : 404).json({}),
    )
    .post("/location/:key", ({ params }, response) => {
      locations.add(params.key);
      response.sendStatus(204);
    })
    .put("/inventory_item/:sku", ({ params, body }, response) => {
      items.set(params.sku, body);
      response.sendStatus(204);
    })
    .get("/offer", ({ query }, response) => {
      const matches = offers.filter(({ sku }) => sku === query.sku);
      if (matches.length === 0) return response.status(404).json(buildErrorBody("No offer."));
      response.json({ offers: matches });
    })
    .post("/offer", ({ body }, response) => {
      if (
        !items.has(body.sku) ||
        !locations.has(body.merchantLocationKey) ||
        offers.some((offer) => offer.sku === body.sku && offer.marketplaceId === body.marketplaceId)
      ) {
        return response
          .status(400)
          .json(buildErrorBody("Duplicate offer, or unknown item or location."));
      }
      const offerId = String(offers.length);
      offers.push({ ...body, offerId, status: "UNPUBLISHED" });
      response.status(201).json({ offerId });
    })
    .put("/offer/:id", ({ params, body }, response) => {
      Object.assign(offers[params.id], body);
      response.sendStatus(204);
    })
    .post("/offer/:id/publish", ({ params }, response) => {
      Object.assign(offers[params.id], {
        status: "PUBLISHED",
        listing: { listingStatus: "ACTIVE", soldQuantity: 0 },
      });
      response.json({ listingId: "110000" });
    })
    .post("/offer/:id/withdraw", ({ params }, response) => {
      const offer = offers[params.id];
      if (offer.listing?.listingStatus !== "ACTIVE")
        return response.status(400).json(buildErrorBody("Not active."));
      Object.assign(offer, { status: "UNPUBLISHED", listing: undefined });
      response.json({ listingId: "110000" });
    });
}

function createFulfillmentRouter({ orders }) {
  return Router()
    .get("/order", ({ query }, response) => {
      const [, modifiedSince] = /\[(.+)\.\.\]/.exec(String(query.filter));
      const matches = orders.filter((order) => order.lastModifiedDate >= modifiedSince);
      const end = Number(query.offset) + Number(query.limit);
      response.json({
        orders: matches.slice(Number(query.offset), end),
        next: end < matches.length ? "next" : undefined,
      });
    })
    .get("/order/:id", ({ params }, response) => response.json(orders[params.id]))
    .post("/order/:id/shipping_fulfillment", ({ params }, response) => {
      orders[params.id].lineItems[0].lineItemFulfillmentStatus = "FULFILLED";
      response.status(201).end();
    });
}

function buildOrder(orderId: string, { sku, pricingSummary: { price } }) {
  const now = new Date().toISOString();
  const contactAddress = {
    addressLine1: "2 Main Street",
    postalCode: "10115",
    city: "Berlin",
    countryCode: "DE",
  };
  return {
    orderId,
    creationDate: now,
    lastModifiedDate: now,
    orderPaymentStatus: "PAID",
    cancelStatus: { cancelState: "NONE_REQUESTED" },
    buyer: { username: "garage_central" },
    fulfillmentStartInstructions: [
      {
        shippingStep: {
          shipTo: { fullName: BUYER_NAME, email: "buyer@garage.example", contactAddress },
        },
      },
    ],
    lineItems: [{ lineItemId: "1", sku, title: "Headlight", quantity: 1, lineItemCost: price }],
    pricingSummary: { total: price },
  };
}

export function createFakeEbay() {
  const oauth = createFakeOAuth({ rotatesRefreshToken: false });
  const account = { locations: new Set(), items: new Map(), offers: [], orders: [] };
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const getActiveOffers = () =>
    account.offers.filter(({ listing }) => listing?.listingStatus === "ACTIVE");

  const router = Router()
    .post("/identity/v1/oauth2/token", oauth.issueTokens)
    .use(oauth.requireAccessToken)
    .use("/sell/inventory/v1", createInventoryRouter(account))
    .use("/sell/fulfillment/v1", createFulfillmentRouter(account))
    .get("/sell/account/v1/:resource", ({ params }, response) => {
      const type = params.resource.replace("_policy", "");
      response.json({
        [`${type}Policies`]: [
          { [`${type}PolicyId`]: "61", name: `Standard ${type}`, categoryTypes: [] },
        ],
      });
    })
    .get("/commerce/taxonomy/v1/get_default_category_tree_id", (_request, response) =>
      response.json({ categoryTreeId: "205" }),
    )
    .get("/commerce/taxonomy/v1/category_tree/205/get_category_subtree", (_request, response) =>
      response.json({ categorySubtreeNode: CATEGORY_TREE }),
    )
    .get("/commerce/notification/v1/public_key/key-1", (_request, response) =>
      response.json({
        key: String(publicKey.export({ type: "spki", format: "pem" })).replaceAll("\n", ""),
      }),
    );

  return {
    ...oauth,
    ...account,
    router,
    buildErrorBody,
    createRoute: "POST /sell/inventory/v1/offer",
    tokenRoute: "POST /identity/v1/oauth2/token",
    settings: {
      marketplaceId: "EBAY_IE",
      fulfillmentPolicyId: "61",
      paymentPolicyId: "61",
      returnPolicyId: "61",
    },
    createConnector: (transport: HttpTransport) => createEbayConnector(transport, EBAY_APPLICATION),
    getActiveListings: () =>
      getActiveOffers().map((offer) => ({
        price: offer.pricingSummary.price.value,
        quantity: offer.availableQuantity,
        description: offer.listingDescription,
        photoUrls: account.items.get(offer.sku).product.imageUrls,
      })),
    sellUnit() {
      const [offer] = getActiveOffers();
      offer.availableQuantity -= 1;
      offer.listing.soldQuantity += 1;
      if (offer.availableQuantity === 0) offer.listing.listingStatus = "ENDED";
      const orderId = String(account.orders.length);
      account.orders.push(buildOrder(orderId, offer));
      return orderId;
    },
    cancelOrder(orderId: string) {
      Object.assign(account.orders[orderId], {
        cancelStatus: { cancelState: "CANCELED" },
        lastModifiedDate: new Date().toISOString(),
      });
    },
    signNotification(body: string) {
      const signature = sign("sha1", Buffer.from(body), privateKey).toString("base64");
      return btoa(JSON.stringify({ alg: "ecdsa", kid: "key-1", signature, digest: "SHA1" }));
    },
  };
}
