import { createWooCommerceConnector } from "@bielora/connectors/woocommerce/wooCommerceConnector";
import { Router } from "express";

import { BUYER_NAME, CATEGORY_ID } from "../support/samples";

const getGmtTimestamp = () => new Date().toISOString().slice(0, 19);

/** Serves a WordPress collection. A row's id is its index plus one. */
function createCollectionRouter(rows, matchesQuery = (_row, _query) => true) {
  return Router()
    .get("/", ({ query }, response) => {
      const pageSize = Number(query.per_page ?? 10);
      const offset = (Number(query.page ?? 1) - 1) * pageSize;
      response.json(
        rows.filter((row) => matchesQuery(row, query)).slice(offset, offset + pageSize),
      );
    })
    .post("/", ({ body }, response) => {
      rows.push({ ...body, id: rows.length + 1 });
      response.status(201).json(rows.at(-1));
    })
    .put("/:id", ({ params, body }, response) =>
      response.json(Object.assign(rows[Number(params.id) - 1], body)),
    );
}

function buildOrder(id: number, { sku, name, regular_price }) {
  return {
    id,
    status: "processing",
    currency: "EUR",
    customer_id: 0,
    date_created_gmt: getGmtTimestamp(),
    date_modified_gmt: getGmtTimestamp(),
    total: regular_price,
    shipping_total: "0.00",
    shipping_tax: "0.00",
    billing: { company: BUYER_NAME, email: "buyer@garage.example", city: "Berlin", country: "DE" },
    line_items: [{ sku, name, quantity: 1, subtotal: regular_price, subtotal_tax: "0.00" }],
  };
}

export function createFakeWooCommerce() {
  const shop = {
    products: [],
    orders: [],
    notes: [],
    webhooks: [],
    categories: [
      { id: 1, parent: 0, name: "Lighting" },
      { id: Number(CATEGORY_ID), parent: 1, name: "Headlights" },
    ],
    options: {
      woocommerce_currency: "EUR",
      woocommerce_calc_taxes: "yes",
      woocommerce_prices_include_tax: "yes",
      woocommerce_weight_unit: "kg",
    },
  };
  let authorization = `Basic ${btoa("ck_consumer_key:cs_consumer_secret")}`;
  const getActiveProducts = () =>
    shop.products.filter((product) => product.status === "publish" && product.stock_quantity > 0);

  const api = Router()
    .use((request, response, next) =>
      request.headers.authorization === authorization ? next() : response.sendStatus(401),
    )
    .get("/settings/:group/:id", ({ params }, response) =>
      response.json({ value: shop.options[params.id] }),
    )
    .use("/webhooks", createCollectionRouter(shop.webhooks))
    .use("/products/categories", createCollectionRouter(shop.categories))
    .use(
      "/products",
      createCollectionRouter(
        shop.products,
        (product, query) => query.sku.split(",").includes(product.sku) || query.sku === product.sku,
      ),
    )
    .use("/orders/:id/notes", createCollectionRouter(shop.notes))
    .use(
      "/orders",
      createCollectionRouter(
        shop.orders,
        (order, query) => order.date_modified_gmt > query.modified_after,
      ),
    );

  return {
    ...shop,
    router: Router().use("/wp-json/wc/v3", api),
    createRoute: "POST /wp-json/wc/v3/products",
    settings: { shopUrl: "https://shop.example/" },
    credentials: { consumerKey: "ck_consumer_key", consumerSecret: "cs_consumer_secret" },
    createConnector: createWooCommerceConnector,
    buildErrorBody: (message: string) => ({
      code: "rest_invalid_param",
      message,
      data: { status: 400 },
    }),
    revokeAccess() {
      authorization = "";
    },
    getActiveListings: () =>
      getActiveProducts().map((product) => ({
        price: product.regular_price,
        quantity: product.stock_quantity,
        description: product.description,
        photoUrls: product.images.map(({ src }) => src),
      })),
    sellUnit() {
      const [product] = getActiveProducts();
      product.stock_quantity -= 1;
      shop.orders.push(buildOrder(shop.orders.length + 1, product));
      return String(shop.orders.length);
    },
    cancelOrder(orderId: string) {
      const order = shop.orders[Number(orderId) - 1];
      Object.assign(order, { status: "cancelled", date_modified_gmt: getGmtTimestamp() });
      shop.products.find(({ sku }) => sku === order.line_items[0].sku).stock_quantity += 1;
    },
  };
}
