import { EMPTY_ADDRESS } from "@bielora/core/common/validation";
import {
  type Company,
  type CompanySetup,
  DATA_FORMAT_VERSION,
} from "@bielora/core/company/company";
import { COUNTRY_DEFAULTS } from "@bielora/core/company/countries";
import { FieldValue } from "firebase-admin/firestore";

import type { UserContext } from "../../auth/context";
import { getRootCollection } from "../../db/references";
import { getMembershipReference, syncClaims, writeActiveMember } from "../access/membership";

/** Idempotent: a user who already has a company gets that company's id. */
export async function createCompany(
  context: UserContext,
  setup: CompanySetup,
): Promise<{ companyId: string }> {
  const { firestore, user } = context;
  const companyId = await firestore.runTransaction(async (transaction) => {
    const membership = (await transaction.get(getMembershipReference(firestore, user.uid))).data();
    if (membership) return membership.companyId;

    const reference = getRootCollection<Company>(firestore, "companies").doc();
    const defaults = COUNTRY_DEFAULTS[setup.country];
    transaction.create(reference, {
      ...setup,
      id: reference.id,
      companyId: reference.id,
      formatVersion: DATA_FORMAT_VERSION,
      currency: defaults.currency,
      timeZone: defaults.timeZone,
      defaultVatRateBps: defaults.vatRateBps,
      pricesIncludeVat: false,
      address: EMPTY_ADDRESS,
      email: "",
      phone: "",
      nextInvoiceNo: 1,
      invoiceYear: null,
      nextCreditNoteNo: 1,
      creditNoteYear: null,
      closedAt: null,
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
    writeActiveMember({ firestore, companyId: reference.id }, transaction, user, "admin");
    return reference.id;
  });
  await syncClaims(context, user.uid);
  return { companyId };
}
