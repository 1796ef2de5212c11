import type { ScheduledTask } from "./scheduledTask";
import { sweepExternalDocuments } from "../domains/invoices/external/submitExternalDocument";
import { sweepVerifactuRecords } from "../domains/invoices/verifactu/sendRecords";

export const INVOICE_TASKS: ScheduledTask[] = [
  { name: "sweepExternalInvoices", intervalMinutes: 1, run: sweepExternalDocuments },
  { name: "sendVerifactuRecords", intervalMinutes: 1, run: sweepVerifactuRecords },
];
