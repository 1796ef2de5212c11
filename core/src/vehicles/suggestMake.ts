import { decodeVIN } from "universal-vin-decoder";

import { vinSchema } from "./vehicle";

// prettier-ignore
const MAKES = [
  "Alfa Romeo", "Audi", "BMW", "BYD", "Chevrolet", "Chrysler", "Citroën", "Dacia", "Daewoo",
  "Daihatsu", "Dodge", "DS", "Fiat", "Ford", "Honda", "Hyundai", "Isuzu", "Iveco", "Jaguar", "Jeep",
  "Kia", "Lada", "Lancia", "Land Rover", "Lexus", "Maserati", "Mazda", "Mercedes-Benz", "MG", "Mini",
  "Mitsubishi", "Nissan", "Opel", "Peugeot", "Polestar", "Porsche", "Renault", "Rover", "Saab",
  "SEAT", "Škoda", "Smart", "SsangYong", "Subaru", "Suzuki", "Tesla", "Toyota", "Volkswagen",
  "Volvo",
];

const MAKE_PATTERN = new RegExp(`(?:^|[ /(])(${MAKES.join("|")})\\b`);

/**
 * Returns the make for a VIN's manufacturer code, or null. The decoder gives free text such as
 * "Adam Opel AG/Vauxhall & Holden", so the first known make in it is taken.
 */
export function suggestMake(typedVin: string): string | null {
  const vin = vinSchema.safeParse(typedVin).data;
  const manufacturer = vin && decodeVIN(vin).info?.manufacturer;
  return MAKE_PATTERN.exec(manufacturer ?? "")?.[1] ?? null;
}
