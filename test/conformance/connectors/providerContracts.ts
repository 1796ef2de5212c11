import { mapKeys, mapValues, once } from "es-toolkit";
import { afterEach, expect } from "vitest";

import { readContract, resolvePointer } from "./contractFiles";
import {
  OAUTH_TOKEN_DOCUMENT,
  OVOKO_SUPPLEMENT,
  WOOCOMMERCE_SUPPLEMENT,
} from "./contractSupplements";
import { createOpenApiValidator } from "./openApiValidator";
import { createTecDocValidator } from "./tecDocValidator";
import { PDF_STORAGE_ORIGIN } from "../../connectors/fakes/pdfStorage";
import { type RecordedRequest, takeRecordedRequests } from "../../connectors/support/fakeServer";

function readSupplementedContract(relativePath: string, paths: object) {
  const document = readContract(relativePath);
  return { ...document, paths: { ...paths, ...document.paths } };
}

/** eBay's file has no enums, limits or required fields; the overlay adds those stated in its prose. */
function readEbayInventoryContract() {
  const document = readContract("ebay/sell_inventory_v1_oas3.json");
  const overlay = readContract("ebay/inventory.overlay.derived.json");
  for (const [pointer, keywords] of Object.entries(overlay.merge)) {
    Object.assign(resolvePointer(document, pointer), keywords);
  }
  return document;
}

function readWallapopContract(name: string) {
  const document = readContract(`wallapop/${name}.yaml`);
  return {
    ...document,
    paths: mapKeys(document.paths, (_item, path) => path.replace(`/${name}`, "")),
  };
}

/** Each document's paths are relative to its key. */
const OPENAPI_DOCUMENTS = {
  "https://api.ebay.com/identity/v1/oauth2": () => OAUTH_TOKEN_DOCUMENT,
  "https://api.ebay.com/sell/inventory/v1": readEbayInventoryContract,
  "https://api.ebay.com/sell/fulfillment/v1": () =>
    readContract("ebay/sell_fulfillment_v1_oas3.json"),
  "https://api.ebay.com/sell/account/v1": () => readContract("ebay/sell_account_v1_oas3.json"),
  "https://api.ebay.com/commerce/taxonomy/v1": () =>
    readContract("ebay/commerce_taxonomy_v1_oas3.json"),
  "https://api.ebay.com/commerce/notification/v1": () =>
    readContract("ebay/commerce_notification_v1_oas3.json"),
  "https://api.rrr.lt": () =>
    readSupplementedContract("ovoko/openapi.derived.json", OVOKO_SUPPLEMENT),
  "https://iam.wallapop.com/realms/wallapop-connect/protocol/openid-connect": () =>
    OAUTH_TOKEN_DOCUMENT,
  "https://connect.wallapop.com/items": () => readWallapopContract("items"),
  "https://connect.wallapop.com/transactions": () => readWallapopContract("transactions"),
  "https://connect.wallapop.com/webhooks": () => readWallapopContract("webhooks"),
  "https://shop.example/wp-json/wc/v3": () =>
    readSupplementedContract("woocommerce/woocommerce-openapi-3.0.x.yml", WOOCOMMERCE_SUPPLEMENT),
  "https://harbour.app.invoicexpress.com": () => readContract("invoicexpress/openapi.yaml"),
  "https://api-v2.fattureincloud.it": () => readContract("fattureincloud/openapi-enriched.yaml.gz"),
  "https://app.pennylane.com": () => readContract("pennylane/accounting.json.gz"),
};

const VALIDATORS = {
  ...mapValues(OPENAPI_DOCUMENTS, (readDocument, baseUrl) =>
    once(() =>
      createOpenApiValidator(readDocument(), baseUrl.replace(new URL(baseUrl).origin, "")),
    ),
  ),
  "https://webservice.tecalliance.services": once(createTecDocValidator),
};

export function findViolations(request: RecordedRequest): string[] {
  const baseUrl = Object.keys(VALIDATORS).find((candidate) =>
    request.url.href.startsWith(candidate),
  );
  const violations = baseUrl ? VALIDATORS[baseUrl]()(request) : ["no contract covers this URL"];
  return violations.map((violation) => `${request.method} ${request.url.pathname}: ${violation}`);
}

/** Fails any test of the current file that sent a request which violates its provider's contract. */
export function validateRequestsAfterEachTest(): void {
  afterEach(() => {
    // A PDF is downloaded from a link in a response, which is not an API operation.
    const requests = takeRecordedRequests().filter(({ url }) => url.origin !== PDF_STORAGE_ORIGIN);
    expect(requests.flatMap(findViolations)).toEqual([]);
  });
}
