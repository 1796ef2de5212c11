import { z } from "zod";

import { storefrontSettingsSchema } from "./storefront";
import type { Contract } from "../common/operation";

export const storefrontContract = {
  saveStorefront: { access: "channels.manage", input: storefrontSettingsSchema, output: z.void() },
} satisfies Contract;
