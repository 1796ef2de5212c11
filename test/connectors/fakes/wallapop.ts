import { randomUUID } from "node:crypto";

import type { HttpTransport } from "@bielora/connectors/http/transport";
import { createWallapopConnector } from "@bielora/connectors/wallapop/wallapopConnector";
import { Router } from "express";

import { createFakeOAuth, OAUTH_APPLICATION } from "./oauth";
import { BUYER_NAME, CATEGORY_ID } from "../support/samples";

const PAGE_SIZE = 40;
const TOKEN_PATH = "/realms/wallapop-connect/protocol/openid-connect/token";
const SET_FLAG = { flag: true };

const CATEGORIES = [
  {
    id: 1,
    name: "Lighting",
    assignable_to_item: false,
    subcategories: [{ id: Number(CATEGORY_ID), name: "Headlights", assignable_to_item: true }],
  },
];
const ATTRIBUTES = [
  { id: "brand", type: "text", is_mandatory: false, max_length: 75 },
  {
    id: "condition",
    type: "discrete_values",
    is_mandatory: true,
    options: { max_choices: 1, values: [{ id: "new" }, { id: "good" }] },
  },
];

const buildErrorBody = (message: string) => ({ code: "INVALID_BODY_REQUEST", message });
const isActive = (item) => !item.inactive && !item.sold;

function getPage(items, since = "0") {
  const end = Number(since) + PAGE_SIZE;
  return {
    data: items.slice(Number(since), end),
    meta: { pagination: end < items.length ? { next: String(end) } : null },
  };
}

function createItemsRouter({ items, plan }) {
  const getLimitFlag = () =>
    items.filter(isActive).length < plan.listingLimit ? undefined : SET_FLAG;
  const updateItem = (getChanges) => (request, response) => {
    Object.assign(items[request.params.id], getChanges(request));
    response.sendStatus(204);
  };
  return Router()
    .get("/categories", (_request, response) => response.json({ categories: CATEGORIES }))
    .get("/categories/:id/attributes", (_request, response) =>
      response.json({ attributes: ATTRIBUTES }),
    )
    .get("/limits", (_request, response) => response.json({ limits: [] }))
    .get("/", ({ query }, response) => response.json(getPage(items.filter(isActive), query.since)))
    .get("/inactive", ({ query }, response) =>
      response.json(
        getPage(
          items.filter((item) => item.inactive),
          query.since,
        ),
      ),
    )
    .get("/:id", ({ params }, response) => response.json(items[params.id]))
    .post("/", ({ body }, response) => {
      const id = String(items.length);
      const images = [{ id: randomUUID(), url: body.main_image.url }];
      items.push({ ...body.item, id, images, stock: body.stock, inactive: getLimitFlag() });
      response.status(201).json({ id });
    })
    .put(
      "/:id",
      updateItem(({ body }) => ({ ...body.item, stock: body.stock })),
    )
    .put(
      "/:id/activate",
      updateItem(() => ({ inactive: getLimitFlag() })),
    )
    .put(
      "/:id/inactivate",
      updateItem(() => ({ inactive: SET_FLAG })),
    )
    .post("/:id/images", ({ params, body }, response) => {
      const image = { id: randomUUID(), url: body.url };
      items[params.id].images.splice(body.order, 0, image);
      response.status(201).json(image);
    })
    .delete("/:id/images/:imageId", ({ params }, response) => {
      const item = items[params.id];
      if (item.images.length === 1) return response.status(400).json(buildErrorBody("Last image."));
      item.images = item.images.filter(({ id }) => id !== params.imageId);
      response.sendStatus(204);
    });
}

function createTransactionsRouter({ requests, transactions }) {
  const findById = (rows, { id }) => rows.find((row) => row.id === id);
  return Router()
    .get("/requests/pending", (_request, response) =>
      response.json({ requests: requests.filter(({ status }) => status === "pending") }),
    )
    .get("/requests/:id", ({ params }, response) => response.json(findById(requests, params)))
    .get("/pending", (_request, response) =>
      response.json({
        transactions: transactions.filter(({ delivery_status }) =>
          delivery_status.startsWith("pending"),
        ),
      }),
    )
    .get("/:id", ({ params }, response) => response.json(findById(transactions, params)))
    .post("/:id/delivery/register", ({ params }, response) => {
      findById(transactions, params).delivery_id = randomUUID();
      response.status(201).end();
    });
}

export function createFakeWallapop() {
  const oauth = createFakeOAuth({ rotatesRefreshToken: true });
  const account = {
    items: [],
    requests: [],
    transactions: [],
    webhooks: [],
    plan: { listingLimit: Infinity },
  };
  const findRequest = (requestId: string) => account.requests.find(({ id }) => id === requestId);

  const router = Router()
    .post(TOKEN_PATH, oauth.issueTokens)
    .use(oauth.requireAccessToken)
    .use("/items", createItemsRouter(account))
    .use("/transactions", createTransactionsRouter(account))
    .get("/webhooks", (_request, response) => response.json(account.webhooks))
    .post("/webhooks", ({ body }, response) => {
      account.webhooks.push({ ...body, id: randomUUID(), token: randomUUID() });
      response.json(account.webhooks.at(-1));
    });

  return {
    ...oauth,
    ...account,
    router,
    buildErrorBody,
    createRoute: "POST /items",
    tokenRoute: `POST ${TOKEN_PATH}`,
    settings: {},
    createConnector: (transport: HttpTransport) =>
      createWallapopConnector(transport, OAUTH_APPLICATION),
    getActiveListings: () =>
      account.items.filter(isActive).map((item) => ({
        price: item.price.cash_amount.toFixed(2),
        quantity: item.stock?.units ?? 1,
        description: item.description,
        photoUrls: item.images.map(({ url }) => url),
      })),
    sellUnit() {
      const item = account.items.find(isActive);
      if (item.stock?.units > 1) item.stock.units -= 1;
      else item.sold = SET_FLAG;
      const id = randomUUID();
      account.requests.push({
        id,
        status: "pending",
        item_ids: [item.id],
        buyer_user_id: "v9owzy2j5g7x",
        buyer_information: { name: BUYER_NAME, postal_code: 8001, country: "ES" },
        seller_revenue: { item_price: { amount: item.price.cash_amount, currency: "EUR" } },
      });
      return id;
    },
    cancelOrder(requestId: string) {
      findRequest(requestId).status = "cancelled by the buyer";
    },
    acceptRequest(requestId: string) {
      const request = Object.assign(findRequest(requestId), { status: "accepted" });
      const transaction = {
        ...request,
        id: randomUUID(),
        request_id: requestId,
        delivery_id: null,
        delivery_status: "pending registration",
      };
      account.transactions.push(transaction);
      return transaction;
    },
  };
}
