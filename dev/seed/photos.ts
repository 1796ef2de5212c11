import type { DemoYard } from "./demoYard";

export async function seedPhotos(_yard: DemoYard): Promise<void> {}
