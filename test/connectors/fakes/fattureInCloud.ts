import { createFattureInCloudConnector } from "@bielora/connectors/fattureincloud/fattureInCloudConnector";
import { omit, round, sumBy } from "es-toolkit";
import { Router } from "express";

import { createPdfStorageRouter, PDF_URL } from "./pdfStorage";

const VAT_TYPES = [
  { id: 9, value: 22, description: "Disattivata", is_disabled: true },
  { id: 0, value: 22, description: "" },
  { id: 3, value: 10, description: "" },
  { id: 30, value: 0, description: "Non imponibile art. 41" },
  { id: 32, value: 0, description: "Regime del margine" },
];

const buildErrorBody = (message: string) => ({ error: { message } });

function computeTotal({ items_list, use_gross_prices }) {
  const getRate = (item) => VAT_TYPES.find(({ id }) => id === item.vat.id).value;
  const getGrossPrice = (item) =>
    use_gross_prices ? item.gross_price : item.net_price * (1 + getRate(item) / 100);
  return round(
    sumBy(items_list, (item) => item.qty * getGrossPrice(item)),
    2,
  );
}

/** Only the detailed fieldset has the e-invoice status. */
const applyFieldset = (document, { fieldset }) =>
  fieldset === "detailed" ? document : omit(document, ["ei_status"]);

export function createFakeFattureInCloud() {
  const documents = [];
  const getDocuments = () => documents.filter(({ isDeleted }) => !isDeleted);

  const documentsRouter = Router()
    .get("/", ({ query }, response) => {
      const matches = getDocuments().filter(
        ({ type, subject }) => type === query.type && query.q?.includes(`'${subject}'`),
      );
      response.json({ data: matches.map((document) => applyFieldset(document, query)) });
    })
    .post("/totals", ({ body }, response) =>
      response.json({ data: { amount_gross: computeTotal(body.data) } }),
    )
    .post("/", ({ body: { data } }, response) => {
      const total = computeTotal(data);
      if (total !== data.payments_list[0].amount)
        return response.status(422).json(buildErrorBody("Payments differ from the total."));
      const id = documents.length;
      documents.push({
        ...data,
        id,
        number: id + 1,
        numeration: "/E",
        amount_gross: total,
        ei_status: "not_sent",
        url: PDF_URL,
      });
      response.json({ data: documents[id] });
    })
    .get("/:id", ({ params, query }, response) =>
      response.json({ data: applyFieldset(documents[params.id], query) }),
    )
    .delete("/:id", ({ params }, response) => {
      documents[params.id].isDeleted = true;
      response.end();
    })
    .get("/:id/e_invoice/xml_verify", (_request, response) =>
      response.json({ data: { success: true } }),
    )
    .post("/:id/e_invoice/send", ({ params }, response) => {
      if (documents[params.id].ei_status !== "not_sent")
        return response.status(422).json(buildErrorBody("Already sent."));
      documents[params.id].ei_status = "pending";
      response.json({ data: { name: "CARICATO" } });
    });

  const router = createPdfStorageRouter()
    .use(({ headers }, response, next) =>
      headers.authorization === "Bearer fic-token" ? next() : response.sendStatus(401),
    )
    .get("/c/12345/info/vat_types", (_request, response) => response.json({ data: VAT_TYPES }))
    .use("/c/12345/issued_documents", documentsRouter);

  return {
    router,
    getDocuments,
    buildErrorBody,
    country: "IT" as const,
    firstNumber: "1/E",
    createRoute: "POST /c/12345/issued_documents",
    finalizeRoute: "POST /c/12345/issued_documents/0/e_invoice/send",
    settings: { companyId: "12345", intraEuVatTypeId: "30", marginVatTypeId: "32" },
    credentials: { accessToken: "fic-token" },
    createConnector: createFattureInCloudConnector,
  };
}
