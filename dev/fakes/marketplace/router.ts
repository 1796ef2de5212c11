import { Router } from "express";

import type { Endpoints } from "../../endpoints";

export function createMarketplaceRouter(_endpoints: Endpoints): Router {
  return Router();
}
