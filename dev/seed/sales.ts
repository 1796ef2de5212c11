import type { DemoYard } from "./demoYard";

export async function seedSales(_yard: DemoYard): Promise<void> {}
