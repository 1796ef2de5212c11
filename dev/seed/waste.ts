import type { DemoYard } from "./demoYard";

export async function seedWaste(_yard: DemoYard): Promise<void> {}
