import type { DemoYard } from "./demoYard";

export async function seedVehicles(_yard: DemoYard): Promise<void> {}
