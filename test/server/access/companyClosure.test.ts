import { getConnectionReference } from "@bielora/backend/domains/channels/connection/connectionRecord";
import { getSenderReference } from "@bielora/backend/domains/invoices/verifactu/certificate";
import { describe, expect, test } from "vitest";

import { createTestCompany } from "../../support/backend";
import { issueNewInvoice } from "../../support/invoices";
import { createCertificateUpload } from "../../support/pkcs12";
import { createSyncFixture } from "../channels/support/syncFixture";

async function closeCompany({ admin, operator, sales }) {
  await admin.call("access", "removeMember", { memberId: operator.userId });
  await admin.call("access", "removeMember", { memberId: sales.userId });
  await admin.call("access", "closeCompany", {});
}

describe("closing a company with a disabled marketplace", () => {
  async function startWithdrawal() {
    const fixture = await createSyncFixture();
    const { id: channelId } = await fixture.addChannel();
    await fixture.addPart();
    await fixture.callChannels("disableChannel", { channelId, withdrawsListings: true });
    return { ...fixture, channelId };
  }

  test("is refused until the listings are withdrawn", async () => {
    const { yard } = await startWithdrawal();
    await expect(closeCompany(yard)).rejects.toThrow("company-has-listings");
  });

  test("deletes the provider's credentials", async () => {
    const { yard, channelId, runSweep } = await startWithdrawal();
    await runSweep();
    await closeCompany(yard);
    expect((await getConnectionReference(yard, channelId).get()).exists).toBe(false);
  });
});

describe("closing a company with a Verifactu certificate", () => {
  const certificateUpload = createCertificateUpload();

  async function createSpanishYard() {
    const yard = await createTestCompany({ country: "ES" });
    await yard.admin.call("invoices", "saveCertificate", certificateUpload);
    return yard;
  }

  test("is refused until its records are sent", async () => {
    const yard = await createSpanishYard();
    await issueNewInvoice(yard);
    await expect(closeCompany(yard)).rejects.toThrow("company-has-unsent-invoices");
  });

  test("deletes the private key", async () => {
    const yard = await createSpanishYard();
    await closeCompany(yard);
    expect((await getSenderReference(yard).get()).exists).toBe(false);
  });
});
