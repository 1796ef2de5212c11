import { shareInvoice } from "./shareInvoice";
import { callOperation } from "../../../services/callOperation";
import { shareFile, sharePdf } from "../../../services/sharing";

jest.mock("../../../services/callOperation", () => ({ callOperation: jest.fn() }));
jest.mock("../../../services/sharing", () => ({ shareFile: jest.fn(), sharePdf: jest.fn() }));

const INVOICE = {
  id: "invoice",
  kind: "invoice",
  number: "FT-2027-00001",
  legalNumber: "FT-2027-00001",
  language: "es",
  currency: "EUR",
  issueDate: "2027-03-15",
  supplyDate: "2027-03-15",
  dueDate: "2027-03-15",
  seller: {
    name: "Desguaces La Ribera",
    country: "ES",
    registration: "",
    address: { street: "", postcode: "", city: "" },
  },
  note: "",
  lines: [],
  taxGroups: [],
  legalNotes: [],
  isFiscal: true,
  fiscalRecord: { qrText: "nif=B12345674", qrHeading: "QR tributario:" },
  external: null,
};

beforeEach(() => jest.clearAllMocks());

test("our own PDF is rendered on the device, with its QR code", async () => {
  await shareInvoice(INVOICE, "pdf");
  expect(sharePdf).toHaveBeenCalledWith(
    expect.stringMatching(/QR tributario:.*<svg/s),
    INVOICE.number,
  );
  expect(callOperation).not.toHaveBeenCalled();
});

test("the PDF of outside software is shared byte for byte", async () => {
  callOperation.mockResolvedValue({
    fileName: "1.pdf",
    mimeType: "application/pdf",
    contentBase64: "Jf8A",
  });
  await shareInvoice({ ...INVOICE, external: { providerId: "software" } }, "pdf");
  expect(shareFile).toHaveBeenCalledWith({
    fileName: "1.pdf",
    mimeType: "application/pdf",
    chunks: [Uint8Array.of(37, 255, 0)],
  });
});

test("a Portuguese original is requested from the server", async () => {
  callOperation.mockResolvedValue({ contentBase64: "" });
  await shareInvoice({ ...INVOICE, isOriginalUnprinted: true }, "pdf");
  expect(callOperation).toHaveBeenCalledWith("invoices", "getInvoiceFile", {
    invoiceId: INVOICE.id,
    format: "pdf",
  });
});
