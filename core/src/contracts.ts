import { accessContract } from "./access/contract";
import { catalogueContract } from "./catalogue/contract";
import { channelsContract } from "./channels/contract";
import type { OperationInput, OperationOutput } from "./common/operation";
import { companyContract } from "./company/contract";
import { customersContract } from "./customers/contract";
import { invoicesContract } from "./invoices/contract";
import { offlineContract } from "./offline/contract";
import { ordersContract } from "./orders/contract";
import { stockContract } from "./stock/contract";
import { storefrontContract } from "./storefront/contract";
import { transferContract } from "./transfer/contract";
import { vehiclesContract } from "./vehicles/contract";
import { wasteContract } from "./waste/contract";

/** One callable function per key. A request body is `{ operation, input }`. */
export const CONTRACTS = {
  access: accessContract,
  company: companyContract,
  vehicles: vehiclesContract,
  waste: wasteContract,
  stock: stockContract,
  offline: offlineContract,
  catalogue: catalogueContract,
  customers: customersContract,
  orders: ordersContract,
  invoices: invoicesContract,
  channels: channelsContract,
  storefront: storefrontContract,
  transfer: transferContract,
};

export type Contracts = typeof CONTRACTS;
export type CallableName = keyof Contracts;

/** Signature of every typed client of the callables. */
export type OperationCaller = <Name extends CallableName, Key extends keyof Contracts[Name]>(
  callableName: Name,
  operation: Key,
  input: OperationInput<Contracts[Name][Key]>,
) => Promise<OperationOutput<Contracts[Name][Key]>>;
