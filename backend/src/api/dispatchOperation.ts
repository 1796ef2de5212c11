import { DomainError } from "@bielora/core/common/errors";
import type { Contract, Operation } from "@bielora/core/common/operation";
import { parseInput } from "@bielora/core/common/validation";
import { type CallableName, CONTRACTS, type Contracts } from "@bielora/core/contracts";
import { z } from "zod";

import { authorizeRequest, type Handlers, type RequestContext } from "../auth/context";
import { isContentionError } from "../db/contention";
import { accessHandlers } from "../domains/access/handlers";
import { catalogueHandlers } from "../domains/catalogue/handlers";
import { channelsHandlers } from "../domains/channels/handlers";
import { companyHandlers } from "../domains/company/handlers";
import { customersHandlers } from "../domains/customers/handlers";
import { invoicesHandlers } from "../domains/invoices/handlers";
import { offlineHandlers } from "../domains/offline/handlers";
import { ordersHandlers } from "../domains/orders/handlers";
import { stockHandlers } from "../domains/stock/handlers";
import { storefrontHandlers } from "../domains/storefront/handlers";
import { transferHandlers } from "../domains/transfer/handlers";
import { vehiclesHandlers } from "../domains/vehicles/handlers";
import { wasteHandlers } from "../domains/waste/handlers";

const HANDLERS: { [Name in CallableName]: Handlers<Contracts[Name]> } = {
  access: accessHandlers,
  company: companyHandlers,
  vehicles: vehiclesHandlers,
  waste: wasteHandlers,
  stock: stockHandlers,
  offline: offlineHandlers,
  catalogue: catalogueHandlers,
  customers: customersHandlers,
  orders: ordersHandlers,
  invoices: invoicesHandlers,
  channels: channelsHandlers,
  storefront: storefrontHandlers,
  transfer: transferHandlers,
};

type Handler = (context: RequestContext, input: unknown) => Promise<unknown>;

/** Authorizes, validates and runs one `{ operation, input }` request to a callable. */
export async function dispatchOperation(
  context: RequestContext,
  callableName: CallableName,
  body: unknown,
): Promise<unknown> {
  const contract: Contract = CONTRACTS[callableName];
  const handlers: Record<string, unknown> = HANDLERS[callableName];
  const request = parseInput(
    z.object({ operation: z.enum(Object.keys(contract)), input: z.unknown() }),
    body,
  );
  const operation = contract[request.operation] as Operation;
  const handler = handlers[request.operation] as Handler;
  const authorizedContext = await authorizeRequest(context, operation.access);
  try {
    return await handler(authorizedContext, parseInput(operation.input, request.input));
  } catch (error) {
    throw isContentionError(error) ? new DomainError("server-busy") : error;
  }
}
