import type { DemoYard } from "./demoYard";

export async function seedInvoices(_yard: DemoYard): Promise<void> {}
