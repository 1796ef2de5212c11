import { createPennylaneConnector } from "@bielora/connectors/pennylane/pennylaneConnector";
import { sumBy } from "es-toolkit";
import { Router } from "express";

import { createPdfStorageRouter, PDF_URL } from "./pdfStorage";

const API_PATH = "/api/external/v2";
const VAT_FACTORS = { FR_200: 1.2, FR_100: 1.1 };

const buildErrorBody = (error: string) => ({ error, status: 422 });

function filterItems(items, { filter = "[]" }) {
  return {
    items: items.filter((item) =>
      JSON.parse(filter).every(({ field, value }) => item[field] === value),
    ),
  };
}

function computeTotal(lines) {
  return sumBy(
    lines,
    (line) =>
      line.quantity * Number(line.raw_currency_unit_price) * (VAT_FACTORS[line.vat_rate] ?? 1),
  ).toFixed(2);
}

export function createFakePennylane() {
  const documents = [];
  const customers = [];
  const getDocuments = () => documents.filter(({ isDeleted }) => !isDeleted);

  const invoicesRouter = Router()
    .get("/", ({ query }, response) => response.json(filterItems(getDocuments(), query)))
    .post("/", ({ body }, response) => {
      documents.push({
        ...body,
        id: documents.length,
        status: "draft",
        invoice_number: "",
        currency_amount: computeTotal(body.invoice_lines),
        public_file_url: null,
      });
      response.status(201).json(documents.at(-1));
    })
    .get("/:id", ({ params }, response) => response.json(documents[params.id]))
    .delete("/:id", ({ params }, response) => {
      documents[params.id].isDeleted = true;
      response.sendStatus(204);
    })
    .put("/:id/finalize", ({ params }, response) => {
      const document = documents[params.id];
      if (!document.draft) return response.status(422).json(buildErrorBody("Already finalized."));
      response.json(
        Object.assign(document, {
          draft: false,
          status: "upcoming",
          invoice_number: `F-${document.id + 1}`,
          public_file_url: PDF_URL,
        }),
      );
    })
    .post("/:id/link_credit_note", ({ params, body }, response) => {
      documents[body.credit_note_id].credited_invoice = { id: Number(params.id) };
      response.json(documents[params.id]);
    });

  const api = Router()
    .use(({ headers }, response, next) =>
      headers.authorization === "Bearer pennylane-token" ? next() : response.sendStatus(401),
    )
    .use("/customer_invoices", invoicesRouter)
    .get("/customers", ({ query }, response) => response.json(filterItems(customers, query)))
    .post(["/company_customers", "/individual_customers"], ({ body }, response) => {
      customers.push({ ...body, id: customers.length });
      response.status(201).json(customers.at(-1));
    })
    .put(["/company_customers/:id", "/individual_customers/:id"], ({ params, body }, response) =>
      response.json(Object.assign(customers[params.id], body)),
    );

  return {
    router: createPdfStorageRouter().use(API_PATH, api),
    customers,
    getDocuments,
    buildErrorBody,
    country: "FR" as const,
    firstNumber: "F-1",
    createRoute: `POST ${API_PATH}/customer_invoices`,
    finalizeRoute: `PUT ${API_PATH}/customer_invoices/0/finalize`,
    settings: {},
    credentials: { apiToken: "pennylane-token" },
    createConnector: createPennylaneConnector,
  };
}
