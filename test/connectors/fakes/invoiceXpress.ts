import { createInvoiceXpressConnector } from "@bielora/connectors/invoicexpress/invoiceXpressConnector";
import { round, sumBy } from "es-toolkit";

import { createPdfStorageRouter, PDF_URL } from "./pdfStorage";

const TAXES = [
  { name: "IVA23", value: 23, region: "PT" },
  { name: "IVA6", value: "6.0", region: "PT" },
  { name: "Isento", value: 0, region: "PT" },
];

/** As at InvoiceXpress, an unknown tax name selects the default tax. */
function computeTotal(items) {
  const getRate = (item) =>
    Number((TAXES.find(({ name }) => name === item.tax.name) ?? TAXES[0]).value);
  return round(
    sumBy(items, (item) => item.quantity * item.unit_price * (1 + getRate(item) / 100)),
    2,
  );
}

export function createFakeInvoiceXpress() {
  const documents = [];
  const clients = [];
  const findClient = (code) => clients.find((client) => client.code === code);

  function createDocument({ params, body: { invoice } }, response) {
    if (!findClient(invoice.client.code))
      clients.push({ ...invoice.client, id: String(clients.length) });
    const client = { ...findClient(invoice.client.code) };
    const document = {
      ...invoice,
      client,
      id: documents.length,
      status: "draft",
      total: computeTotal(invoice.items),
    };
    documents.push(document);
    response.status(201).json({ [params.collection.slice(0, -1)]: document });
  }

  function changeState({ params, body }, response) {
    const document = documents[params.id];
    if (document.status !== "draft")
      return response.status(422).json({ errors: [{ error: "Not a draft." }] });
    const isDeleted = body.invoice.state === "deleted";
    Object.assign(
      document,
      isDeleted
        ? { status: "deleted" }
        : { status: "final", inverted_sequence_number: `A/${document.id + 1}` },
    );
    response.json({ invoice: document });
  }

  const getDocuments = () => documents.filter(({ status }) => status !== "deleted");
  const router = createPdfStorageRouter()
    .use(({ query }, response, next) =>
      query.api_key === "invoicexpress-key" ? next() : response.sendStatus(401),
    )
    .get("/taxes.json", (_request, response) => response.json({ taxes: TAXES }))
    .get("/api/pdf/:id.json", (_request, response) =>
      response.json({ output: { pdfUrl: PDF_URL } }),
    )
    .get("/clients/find-by-code.json", ({ query }, response) => {
      const client = findClient(query.client_code);
      response.status(client ? 200 : 404).json({ client });
    })
    .put("/clients/:id.json", ({ params, body }, response) =>
      response.json(Object.assign(clients[params.id], body.client)),
    )
    .get("/invoices.json", ({ query }, response) =>
      response.json({
        invoices: getDocuments().filter(({ reference }) => reference === query.reference),
      }),
    )
    .post("/:collection.json", createDocument)
    .get("/:collection/:id.json", ({ params }, response) =>
      response.json({ invoice: documents[params.id] }),
    )
    .put("/:collection/:id/change-state.json", changeState);

  return {
    router,
    getDocuments,
    country: "PT" as const,
    firstNumber: "FT A/1",
    createRoute: "POST /invoices.json",
    finalizeRoute: "PUT /invoices/0/change-state.json",
    settings: { accountName: "harbour" },
    credentials: { apiKey: "invoicexpress-key" },
    createConnector: createInvoiceXpressConnector,
    buildErrorBody: (error: string) => ({ errors: [{ error }] }),
  };
}
