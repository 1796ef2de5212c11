import type { DemoYard } from "./demoYard";

export async function seedApiKeys(_yard: DemoYard): Promise<{ stock: string; ecommerce: string }> {
  return { stock: "", ecommerce: "" };
}
