import type { CustomerFields } from "@bielora/core/customers/customer";

import type { DemoYard } from "./demoYard";

type CustomerRow = [
  name: string,
  country: string,
  street: string,
  postcode: string,
  city: string,
  email: string,
  phone: string,
  taxId?: string,
];

/** Fictitious businesses. */
// prettier-ignore
const CUSTOMER_ROWS: Record<DemoYard["size"], CustomerRow[]> = {
  full: [
    ["Harbour Garage", "IE", "2 Harbour Street", "H91 X000", "Galway", "parts@harbour-garage.example", "+353 20 910 0101"],
    ["Canal Motors", "IE", "18 Canal Bank", "N91 X000", "Mullingar", "service@canal-motors.example", "+353 20 910 0102"],
    ["Bridge End Crash Repairs", "IE", "Unit 4, Bridge End", "R35 X000", "Tullamore", "office@bridge-end.example", "+353 20 910 0103"],
    ["Lakeside Taxi Co-op", "IE", "7 Lake View", "N37 X001", "Athlone", "fleet@lakeside-taxi.example", "+353 20 910 0104"],
    ["Old Mill Auto Electrics", "IE", "The Old Mill", "F42 X000", "Roscommon", "info@old-mill-auto.example", "+353 20 910 0105"],
    ["Crossroads Tyre & Service", "IE", "Dublin Road", "N39 X000", "Longford", "desk@crossroads-tyre.example", "+353 20 910 0106"],
    ["Bog Road Van Hire", "IE", "3 Bog Road", "R42 X000", "Birr", "hire@bog-road-vans.example", "+353 20 910 0107"],
    ["Station Yard Classics", "IE", "Station Yard", "H53 X000", "Ballinasloe", "hello@station-classics.example", "+353 20 910 0108"],
    ["Garage du Vieux Port", "FR", "12 quai du Port", "29680", "Roscoff", "atelier@vieux-port.example", "+33 2 61 91 00 00", "FR11123456782"],
    ["Border Auto Spares", "GB", "40 Mill Lane", "BT35 0XX", "Newry", "buying@border-spares.example", "+44 28 9649 6000"],
  ],
  small: [
    ["Kfz-Werkstatt am Hafen", "DE", "Hafenweg 3", "44147", "Dortmund", "teile@werkstatt-hafen.example", "+49 30 23125 001"],
    ["Taxibetrieb Nordstadt", "DE", "Nordring 40", "44787", "Bochum", "fuhrpark@taxi-nordstadt.example", "+49 30 23125 002"],
  ],
};

export function listSampleCustomers(size: DemoYard["size"]): CustomerFields[] {
  return CUSTOMER_ROWS[size].map(
    ([name, country, street, postcode, city, email, phone, taxId = ""]) => ({
      name,
      isBusiness: true,
      taxId,
      country,
      email,
      phone,
      address: { street, postcode, city },
      eInvoiceAddress: "",
    }),
  );
}
