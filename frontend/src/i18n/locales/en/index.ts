import access from "./access.json";
import catalogue from "./catalogue.json";
import channels from "./channels.json";
import common from "./common.json";
import company from "./company.json";
import connectors from "./connectors.json";
import customers from "./customers.json";
import dashboard from "./dashboard.json";
import invoices from "./invoices.json";
import labels from "./labels.json";
import offline from "./offline.json";
import orders from "./orders.json";
import photos from "./photos.json";
import reports from "./reports.json";
import scanning from "./scanning.json";
import stock from "./stock.json";
import storefront from "./storefront.json";
import transfer from "./transfer.json";
import vehicles from "./vehicles.json";
import waste from "./waste.json";

export const en = {
  access,
  catalogue,
  channels,
  common,
  company,
  connectors,
  customers,
  dashboard,
  invoices,
  labels,
  offline,
  orders,
  photos,
  reports,
  scanning,
  stock,
  storefront,
  transfer,
  vehicles,
  waste,
};
