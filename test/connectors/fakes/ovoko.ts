import { createOvokoConnector } from "@bielora/connectors/ovoko/ovokoConnector";
import { Router } from "express";

import { BUYER_NAME, CATEGORY_ID } from "../support/samples";

const DICTIONARIES = {
  categories: [
    { id: "1", parent_id: "0", level: "1", en: "Lighting" },
    { id: CATEGORY_ID, parent_id: "1", level: "3", en: "Headlights" },
  ],
  part_quality: { 0: { en: "Used" }, 1: { en: "New" } },
  car_status: [{ id: "2", en: "Dismantled" }],
  car_brands: [{ id: "7", name: "Renault" }],
  car_models: [
    { id: "30", name: "Clio III", year_start: "2005", year_end: "2012" },
    { id: "31", name: "Clio IV", year_start: "2012", year_end: "2019" },
  ],
};

const succeedWith = (getBody) => (request, response) =>
  response.json({ status_code: "R200", msg: "OK", ...getBody(request) });

const filterByExternalIds = (rows, query) =>
  rows.filter((row) => query.external_ids?.split(",").includes(row.external_id));

/** Appends `fields` with the row's index as its id, and returns that id. */
function insertRow(rows, fields) {
  const id = String(rows.length);
  rows.push({ ...fields, id });
  return id;
}

export function createFakeOvoko() {
  const account = { cars: [], parts: [], orders: [] };
  const { cars, parts, orders } = account;
  let userToken = "ovoko-user-token";
  const getActiveParts = () => parts.filter(({ status }) => status === "0");

  const router = Router()
    .use(({ body }, response, next) =>
      body.user_token === userToken
        ? next()
        : response.json({ status_code: "R401", msg: "Unauthorized" }),
    )
    .post(
      "/get/:dictionary{/:brandId}",
      succeedWith(({ params }) => ({ list: DICTIONARIES[params.dictionary] })),
    )
    .post(
      "/v2/get/cars",
      succeedWith(({ query }) => ({ data: filterByExternalIds(cars, query) })),
    )
    .post(
      "/v2/get/parts",
      succeedWith(({ query }) => ({ data: filterByExternalIds(parts, query) })),
    )
    .post(
      "/crm/importCar",
      succeedWith(({ body }) => ({ car_id: insertRow(cars, body) })),
    )
    .post(
      "/crm/importPart",
      succeedWith(({ body }) => ({ part_id: insertRow(parts, body) })),
    )
    .post(
      ["/crm/updatePart", "/crm/changePartStatus"],
      succeedWith(({ body }) => void Object.assign(parts[body.part_id], body)),
    )
    .post(
      "/v2/get/orders/:from/:to",
      succeedWith(({ params }) => ({
        list: orders.filter(
          ({ order_date }) => order_date >= params.from && order_date.slice(0, 10) <= params.to,
        ),
      })),
    );

  return {
    ...account,
    router,
    createRoute: "POST /crm/importPart",
    settings: {
      username: "yard",
      usedQualityId: "0",
      newQualityId: "1",
      remanQualityId: "1",
      carStatusId: "2",
    },
    credentials: { password: "ovoko password&1", userToken },
    createConnector: createOvokoConnector,
    buildErrorBody: (message: string) => ({ status_code: "R400", msg: message }),
    revokeAccess() {
      userToken = "";
    },
    getActiveListings: () =>
      getActiveParts().map((part) => ({
        price: part.price,
        quantity: 1,
        description: part.notes,
        photoUrls: [part["photos[]"]].flat(),
      })),
    sellUnit(orderedAt = new Date()) {
      const [part] = getActiveParts();
      part.status = "2";
      return insertRow(orders, {
        order_id: String(orders.length),
        // The Swedish locale formats as "YYYY-MM-DD hh:mm:ss".
        order_date: orderedAt.toLocaleString("sv-SE", { timeZone: "Europe/Vilnius" }),
        order_status: "NEW",
        client_name: BUYER_NAME,
        company_title: null,
        item_list: [
          {
            id: part.id,
            external_id: part.external_id,
            name: "Headlight",
            sell_price: { seller: { amount: part.price, currency: "EUR" } },
          },
        ],
      });
    },
    cancelOrder(orderId: string) {
      orders[orderId].order_status = "CANCELLED";
      parts[orders[orderId].item_list[0].id].status = "0";
    },
  };
}
