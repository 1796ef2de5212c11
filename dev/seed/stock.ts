import type { DemoYard } from "./demoYard";

export async function seedStock(_yard: DemoYard): Promise<void> {}
