import type { Fuel, VehicleState } from "@bielora/core/vehicles/vehicle";

export type SampleVehicle = [
  daysSinceEntry: number,
  state: VehicleState,
  make: string,
  model: string,
  year: number,
  fuel: Fuel,
  massKg: number,
  /** The first 11 characters. The serial number is generated. */
  vinPrefix: string,
  engineCode: string,
  gearboxCode: string,
  pricePaidEuros: number,
];

// prettier-ignore
export const SAMPLE_VEHICLES: SampleVehicle[] = [
  [358, "closed", "Volkswagen", "Golf", 2010, "diesel", 1314, "WVWZZZ1KZAW", "CAYC", "LHW", 650],
  [341, "closed", "Ford", "Fiesta", 2011, "petrol", 1041, "WF0JXXGAJJB", "SNJB", "IB5", 380],
  [322, "closed", "Toyota", "Avensis", 2009, "diesel", 1545, "SB1BD76L30E", "1AD-FTV", "EA62", 720],
  [297, "closed", "Opel", "Corsa", 2012, "petrol", 1163, "W0L0SDL68C4", "A12XER", "F13", 340],
  [276, "closed", "Renault", "Mégane", 2011, "diesel", 1290, "VF1BZ1A0545", "K9K 830", "JR5", 450],
  [251, "closed", "Toyota", "Prius", 2010, "hybrid", 1445, "JTDKN36U601", "2ZR-FXE", "P410", 1350],
  [228, "closed", "Peugeot", "308", 2012, "diesel", 1393, "VF34C9HP0CS", "9HP", "BE4", 520],
  [204, "closed", "Fiat", "Panda", 2013, "lpg", 1090, "ZFA31200003", "169A4000", "C514", 300],
  [183, "dismantling", "BMW", "320d", 2013, "diesel", 1495, "WBA3D31060F", "N47D20C", "GS6-45DZ", 1900],
  [161, "dismantling", "Nissan", "Qashqai", 2014, "diesel", 1440, "SJNFAAJ11U1", "K9K 636", "TL4", 1250],
  [139, "dismantling", "Škoda", "Octavia", 2015, "diesel", 1305, "TMBAG7NE5F0", "CLHA", "MWW", 1400],
  [118, "dismantling", "Ford", "Focus", 2014, "diesel", 1344, "WF0KXXGCBKE", "T1DB", "B6", 850],
  [97, "dismantling", "Audi", "A4", 2012, "diesel", 1550, "WAUZZZ8K4CA", "CJCA", "MVT", 1600],
  [78, "dismantling", "Hyundai", "i30", 2015, "diesel", 1380, "TMAD351UAFJ", "D4FB", "M6CF3", 980],
  [61, "dismantling", "Renault", "Clio", 2014, "petrol", 1090, "VF15RBU0D50", "D4F 740", "JH3", 560],
  [46, "dismantling", "Mercedes-Benz", "C 220", 2011, "diesel", 1600, "WDD2040022A", "OM651", "722.9", 1750],
  [33, "dismantling", "Volkswagen", "Polo", 2015, "petrol", 1055, "WVWZZZ6RZFY", "CHYA", "PED", 900],
  [24, "depolluted", "Kia", "Sportage", 2013, "diesel", 1490, "U5YPC815ADL", "D4FD", "M6GF2", 1150],
  [19, "depolluted", "Nissan", "Leaf", 2015, "electric", 1549, "SJNFAAZE0U6", "EM57", "RE1F61B", 2100],
  [15, "depolluted", "SEAT", "Ibiza", 2012, "petrol", 1049, "VSSZZZ6JZCR", "CGPA", "LNR", 420],
  [13, "depolluting", "Citroën", "C4 Picasso", 2011, "diesel", 1564, "VF7UD9HR8BJ", "9HR", "MCM", 400],
  [6, "depolluting", "Toyota", "Auris", 2014, "hybrid", 1460, "SB1MS3JE70E", "2ZR-FXE", "P410", 1800],
  [4, "received", "Volvo", "V40", 2014, "diesel", 1432, "YV1MV8451E2", "D4162T", "B6", 1100],
  [2, "received", "Opel", "Astra", 2013, "diesel", 1503, "W0LPD6EG9DG", "A17DTS", "M32", 480],
  [0, "received", "Dacia", "Sandero", 2016, "petrol", 1037, "UU15SDE3354", "D4F 732", "JH3", 520],
];
