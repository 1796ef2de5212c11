import { randomUUID } from "node:crypto";

import { buildDefaultSettings } from "@bielora/core/storefront/storefront";
import { pick } from "es-toolkit";

import { SAMPLE_CATALOGUE } from "../../../../dev/fakes/catalogue";
import { DEMO_API_KEY, DEMO_MARKET } from "../../../../dev/fakes/marketplace/descriptors";
import type { SeededCompany } from "../../../../dev/seed/accounts";
import { connectSampleCatalogue } from "../../../../dev/seed/records/catalogue";
import { connectFakeChannel } from "../../../../dev/seed/records/channels";
import { insertCustomer } from "../../../../dev/seed/records/customers";
import { buildOrderLine, insertOrder } from "../../../../dev/seed/records/orders";
import { insertPart } from "../../../../dev/seed/records/parts";
import { insertVehicle } from "../../../../dev/seed/records/vehicles";
import { issueNewInvoice } from "../../../support/invoices";
import { SAMPLE_DATE as date, SAMPLE_SHIPMENT as shipment } from "../../../support/vehicleCommands";

/** An input, or a function that creates one if a successful call consumes its id or record. */
export type InputSource = object | null | (() => object | Promise<object>);

const email = "buyer@test.example";
const address = { street: "5 Dock Road", postcode: "H91", city: "Galway" };
const vehicle = { make: "Renault", model: "Clio", year: 2014, vin: "VF15RB20A51123456" };

function buildAccountInputs({ company, sales }: SeededCompany) {
  return {
    getSignInOptions: {},
    requestSignInCode: { email, transport: "mail", language: "en" },
    verifySignInCode: { email, code: "123456" },
    refreshClaims: {},
    listInvitations: {},
    acceptInvitation: { companyId: company.id },
    deleteAccount: {},
    requestPhoneCode: { phone: "+353209123456" },
    confirmPhone: { code: "123456" },
    removePhone: {},
    inviteMember: { email, role: "sales", language: "en" },
    changeRole: { memberId: sales.userId, role: "operator" },
    removeMember: { memberId: sales.userId },
    closeCompany: {},
    createCompany: pick(company, ["name", "taxId", "wasteLicence", "country", "invoicePrefix"]),
    updateInvoiceSeries: { invoicePrefix: "INV", nextInvoiceNo: 10 },
    updateVatSettings: pick(company, ["defaultVatRateBps", "pricesIncludeVat"]),
  };
}

function buildVehicleInputs(yard: SeededCompany) {
  const load = {
    wasteCode: "16 06 01",
    massGrams: 1000,
    isWeighed: true,
    eventDate: date,
    shipment,
  };
  const withNewVehicle = (fields: object) => async () => ({
    vehicleId: (await insertVehicle(yard)).id,
    expectedRevision: 0,
    fields,
  });
  return {
    issueCertificate: withNewVehicle({
      holder: { name: "Harbour Garage", idNumber: "1", nationality: "IE", address },
      registrationCountry: "IE",
      vehicleClass: "M1",
      papers: "destroyed",
      authorityName: "County Council",
      authorityAddress: "1 Civic Square",
    }),
    recordStateCertificate: withNewVehicle({ number: "C-1", issueDate: date }),
    eraseHolder: { vehicleId: randomUUID() },
    updateRegister: {},
    recordLoad: () => ({ loadId: randomUUID(), fields: { ...load, clearsBalance: true } }),
    correctEntry: { entryNumber: 2, fields: { ...load, reason: "Weighed again" } },
    getYearlyReport: { year: 2026 },
    saveShredderShares: { year: 2026, shares: { recycledBps: 7500, energyRecoveredBps: 500 } },
  };
}

async function buildStockInputs(yard: SeededCompany) {
  const { id: partId } = await insertPart(yard);
  const changes = { location: "A1", priceCents: 100, isUnlisted: false, status: "active" };
  const buildBatch = (entity: string, values: object) => ({
    entity,
    rows: [{ rowNumber: 2, values }],
    fileKey: "0A1B2C3D",
    updatesQuantities: true,
    donorState: "closed",
  });
  const intake = { plate: "141-D-1", fuel: "petrol", massKg: 1090, entryDate: date };
  await connectSampleCatalogue(yard);
  return {
    allocatePrefix: {},
    patchParts: { patches: [{ partId, changes }] },
    removePart: { partId },
    listChanges: {
      collectionName: "parts",
      sinceMs: 1,
      pageToken: { seconds: 1, nanoseconds: 1, id: partId },
    },
    lookUpParts: [
      { kind: "reference", language: "en", reference: "1K0" },
      { kind: "vehicle", language: "en", vehicle, text: "Alternator" },
    ],
    getPriceHistory: { reference: "1K0" },
    selectProvider: { providerId: SAMPLE_CATALOGUE.id },
    disconnectProvider: null,
    exportPage: { entity: "stockMoves", fromDate: date, toDate: date, cursor: { id: "a", date } },
    importRows: [
      buildBatch("parts", {
        sku: "I-1",
        title: "Door",
        partType: "door",
        iamRefs: ["A"],
        vin: vehicle.vin,
      }),
      buildBatch("vehicles", { ...vehicle, ...intake }),
      buildBatch("customers", { id: "a", name: "Harbour Garage", taxId: "IE1234567T", email }),
    ],
  };
}

async function buildSalesInputs(yard: SeededCompany) {
  const { id: customerId } = await insertCustomer(yard);
  const { id: invoiceId, orderId } = await issueNewInvoice(yard);
  const withNewOrder = (fields: object) => async () => ({
    orderId: (await insertOrder(yard, { state: "confirmed" })).id,
    ...fields,
  });
  const sale = {
    customerId,
    channel: "counter",
    lines: [buildOrderLine(await insertPart(yard, { quantity: 1000 }))],
    discountCents: 0,
    shippingCents: 0,
    pricesIncludeVat: false,
  };
  const terms = { paymentMethod: "cash", isPaid: false, dueDate: "2099-01-01", note: "Thanks" };
  return {
    removeCustomer: { customerId },
    restoreCustomer: { customerId },
    confirmOrder: { orderId, version: 1 },
    shipOrder: withNewOrder({ carrier: "An Post", trackingNumber: "1" }),
    cancelOrder: { orderId },
    dismissOrderFlag: { orderId },
    completeCounterSale: () => ({ orderId: randomUUID(), fields: sale, paymentMethod: "cash" }),
    previewInvoice: { orderId, customerId },
    saveRequiredDetails: {
      customerId,
      details: { sellerPhone: "1", buyerAddress: address, buyerTaxId: "IE1234567T" },
    },
    issueInvoice: withNewOrder({ customerId, ...terms }),
    issueCreditNote: () => ({
      invoiceId,
      creditNoteId: randomUUID(),
      quantities: [1],
      reason: "Returned",
      shouldRestock: false,
    }),
    markInvoicePaid: { invoiceId, date, method: "cash" },
    markInvoiceUnpaid: { invoiceId },
    getInvoiceFile: { invoiceId, format: "pdf" },
    emailInvoice: { invoiceId, to: email },
    retryInvoice: { invoiceId },
    discardInvoiceDraft: { invoiceId },
    dismissInvoiceFailure: { invoiceId },
    getVatSummary: { from: date, to: date },
    getSaftFile: { month: "2026-03" },
    getInvoicingStatus: null,
    saveInvoicingSettings: {
      iban: "IE29AIBK93115212345678",
      paymentTermDays: 30,
      registration: "Ltd",
      usesMarginScheme: false,
      seriesCodes: { "INV-2026": "AAJFJMVN" },
    },
    saveCertificate: { pkcs12Base64: "AAAA", password: "secret" },
    removeCertificate: null,
  };
}

async function buildChannelInputs(yard: SeededCompany) {
  const { id: channelId } = await connectFakeChannel(yard);
  const values = { seller: yard.companyId, apiKey: DEMO_API_KEY };
  const jobId = `${channelId}_A`;
  return {
    listProviders: null,
    createChannel: () => ({ channelId: randomUUID(), providerId: DEMO_MARKET.id }),
    createWebsiteChannel: { name: "Website" },
    saveChannelSettings: { channelId, settings: { name: "A", markupBps: 0, conditions: ["used"] } },
    enableChannel: { channelId },
    disableChannel: { channelId, withdrawsListings: true },
    resendStock: { channelId },
    removeChannel: { channelId },
    getConnection: { connectionId: channelId },
    startAuthorization: { connectionId: channelId, platform: "web" },
    completeAuthorization: { state: "a", code: "a" },
    loadConnectionOptions: { connectionId: channelId, values },
    saveConnection: { connectionId: channelId, values },
    listCategories: { channelId },
    saveCategories: { channelId, categories: { fallback: { id: "other", name: "Other" } } },
    retrySyncJob: { jobId },
    retryOrderSyncJob: { jobId },
    dismissOrderSyncJob: { jobId },
    retryFailedSyncJobs: null,
    createApiKey: { label: "Website", scope: "stock", allowsChanges: false },
    revokeApiKey: { keyId: "a" },
    saveStorefront: { ...buildDefaultSettings(yard.company), slug: yard.companyId.toLowerCase() },
  };
}

/** Returns valid inputs by operation name. A list holds one input for each variant of a union. */
export async function createValidInputs(
  yard: SeededCompany,
): Promise<Record<string, InputSource | InputSource[]>> {
  return {
    ...buildAccountInputs(yard),
    ...buildVehicleInputs(yard),
    ...(await buildChannelInputs(yard)),
    ...(await buildStockInputs(yard)),
    ...(await buildSalesInputs(yard)),
  };
}
