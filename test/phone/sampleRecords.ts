import { buildChannel } from "@bielora/core/channels/channel";
import { buildDraftOrder } from "@bielora/core/orders/order";
import { buildNewPart } from "@bielora/core/stock/newPart";
import { buildVehicle, EMPTY_INTAKE_FIELDS } from "@bielora/core/vehicles/vehicle";

import { createSampleIssuer } from "../support/sampleInvoices";

// A German invoice is not hashed, so the server's module and the Admin SDK need not load.
jest.mock("@bielora/backend/domains/invoices/records", () => ({}));

/** The id of the company and of every record, so that it fits any route's `[id]`. */
export const SAMPLE_ID = "S1";

const createdAt = new Date();
const origin = {
  id: SAMPLE_ID,
  companyId: SAMPLE_ID,
  createdBy: SAMPLE_ID,
  createdAt,
  updatedAt: createdAt,
};

const issuer = createSampleIssuer("DE");

export const SAMPLE_COMPANY = { ...issuer.company, ...origin, pricesIncludeVat: false };

export const SAMPLE_MEMBER = {
  ...origin,
  displayName: "Büro",
  email: "buero@hof.example",
  language: "en",
  role: "admin",
  status: "active",
};

const vehicle = buildVehicle(origin, {
  ...EMPTY_INTAKE_FIELDS,
  plate: "DO-AB 123",
  vin: "VF15RB20A51123456",
  make: "Renault",
  model: "Clio",
  year: 2014,
  fuel: "petrol",
  massKg: 1090,
  entryDate: "2027-01-04",
});

const { part, openingMove } = buildNewPart(
  {
    sku: SAMPLE_ID,
    quantity: 2,
    photos: [SAMPLE_ID],
    fields: { title: "Alternator", vehicleId: SAMPLE_ID, location: "A-1", priceCents: 8900 },
  },
  { companyId: SAMPLE_ID, actorId: SAMPLE_ID, moveId: SAMPLE_ID, now: createdAt },
);

const customer = {
  ...origin,
  name: "Werkstatt am Hafen",
  isBusiness: true,
  taxId: "",
  country: "DE",
  email: "",
  phone: "",
  address: { street: "Hafenstraße 2", postcode: "44147", city: "Dortmund" },
  eInvoiceAddress: "",
  status: "active",
  version: 1,
};

const line = {
  partId: SAMPLE_ID,
  title: part.title,
  qty: 1,
  unitPriceCents: 8900,
  vatRateBps: 1900,
  treatment: "standard",
};

const order = buildDraftOrder(
  {
    customerId: SAMPLE_ID,
    channel: "counter",
    lines: [line],
    discountCents: 0,
    shippingCents: 0,
    pricesIncludeVat: false,
  },
  { ...origin, customerName: customer.name },
);

const invoice = {
  ...issuer.issueInvoice({ lines: [line], customer }),
  ...origin,
  state: "issued",
  creditedQuantities: [0],
  creditedCents: 0,
  payment: null,
  external: null,
  failure: null,
};

const registerEntry = {
  ...origin,
  number: 1,
  kind: "vehicleReceived",
  direction: "in",
  eventDate: vehicle.entryDate,
  wasteCode: "16 01 04",
  massGrams: 1_090_000,
  vehicleId: SAMPLE_ID,
  plate: vehicle.plate,
  shipment: null,
  correctsNumber: null,
  recordedAt: createdAt,
};

export const SAMPLE_RECORD_BY_COLLECTION: Record<string, object | undefined> = {
  members: SAMPLE_MEMBER,
  vehicles: { ...vehicle, state: "dismantling" },
  parts: part,
  stockMoves: openingMove,
  customers: customer,
  orders: order,
  invoices: invoice,
  wasteRegister: registerEntry,
  channels: buildChannel({ ...origin, kind: "marketplace", providerId: "market", name: "Market" }),
};
