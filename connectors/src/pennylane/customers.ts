import type { Buyer } from "@bielora/core/invoices/invoice";
import type { OutgoingDocument } from "@bielora/core/invoices/invoicingConnector";
import { getSiren, getVatNumber } from "@bielora/core/invoices/taxNumbers";
import { z } from "zod";

import { findByReference } from "./api";
import type { ApiClient } from "../http/client";

/** Sent for a field that Pennylane requires and a sale to a consumer does not record. */
const NOT_RECORDED = "-";

const WALK_IN_CUSTOMER = {
  first_name: "Client",
  last_name: "Comptoir",
  billing_address: {
    address: NOT_RECORDED,
    postal_code: NOT_RECORDED,
    city: NOT_RECORDED,
    country_alpha2: "FR",
  },
};

const customerSchema = z.object({ id: z.int() });

function buildCustomerFields(buyer: Buyer): object {
  const { street, postcode, city } = buyer.address;
  const contact = {
    emails: buyer.email ? [buyer.email] : [],
    billing_address: {
      address: street || NOT_RECORDED,
      postal_code: postcode || NOT_RECORDED,
      city: city || NOT_RECORDED,
      country_alpha2: buyer.country,
    },
  };
  if (buyer.isBusiness) {
    return {
      ...contact,
      name: buyer.name,
      reg_no: getSiren(buyer) ?? undefined,
      vat_number: getVatNumber(buyer) ?? undefined,
    };
  }
  const [firstName, ...otherNames] = buyer.name.split(/\s+/);
  return { ...contact, first_name: firstName, last_name: otherNames.join(" ") || NOT_RECORDED };
}

/** Creates or updates the document's buyer and returns Pennylane's customer id. */
export async function upsertCustomer(
  client: ApiClient,
  { buyer, customerId }: OutgoingDocument,
): Promise<number> {
  // A Pennylane customer cannot change its type, so the type is part of the reference.
  const type = buyer?.isBusiness ? "company" : "individual";
  const reference = `bielora-${type}-${customerId ?? "walk-in"}`;
  const json = {
    ...(buyer ? buildCustomerFields(buyer) : WALK_IN_CUSTOMER),
    external_reference: reference,
  };
  const path = `/${type}_customers`;
  const existing = await findByReference(client, "/customers", reference, customerSchema);
  const { id } = await client.fetchJson(
    existing
      ? { method: "PUT", path: `${path}/${existing.id}`, json }
      : { method: "POST", path, json },
    customerSchema,
  );
  return id;
}
