import { COMPANY_TABLES } from "./companyTables";
import type { ExportEntity } from "./exportRequest";
import type { ExportTable } from "./exportTable";
import { SALES_TABLES } from "./salesTables";
import { YARD_TABLES } from "./yardTables";

export const EXPORT_TABLES: Record<ExportEntity, ExportTable> = {
  ...YARD_TABLES,
  ...SALES_TABLES,
  ...COMPANY_TABLES,
};
