import type { DemoYard } from "./demoYard";

export async function seedStorefront(_yard: DemoYard): Promise<void> {}
