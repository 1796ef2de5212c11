import type { storefrontContract } from "@bielora/core/storefront/contract";

import { saveStorefront } from "./saveStorefront";
import type { Handlers } from "../../auth/context";

export const storefrontHandlers: Handlers<typeof storefrontContract> = { saveStorefront };
