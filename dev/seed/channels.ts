import type { DemoYard } from "./demoYard";

export async function seedChannels(_yard: DemoYard): Promise<void> {}
