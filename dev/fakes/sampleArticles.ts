import type { PartTypeId } from "@bielora/core/stock/partTypes";

export interface SampleArticle {
  make: string;
  model: string;
  partType: PartTypeId;
  oeRef: string;
  iamRefs: string[];
  priceCents: number | null;
}

/** Illustrative data in the formats of real references. It says nothing about what fits a car. */
export const SAMPLE_ARTICLES: SampleArticle[] = [
  {
    make: "Volkswagen",
    model: "Golf",
    partType: "alternator",
    oeRef: "03L 903 023 F",
    iamRefs: ["ALT-4410", "GEN 140-21"],
    priceCents: 24900,
  },
  {
    make: "Volkswagen",
    model: "Golf",
    partType: "brakeDisc",
    oeRef: "1K0 615 301 AA",
    iamRefs: ["BD-3120", "DF 4295"],
    priceCents: 4250,
  },
  {
    make: "Volkswagen",
    model: "Golf",
    partType: "headlight",
    oeRef: "5K1 941 005 M",
    iamRefs: ["HL-2207"],
    priceCents: 13900,
  },
  {
    make: "Volkswagen",
    model: "Golf",
    partType: "shockAbsorber",
    oeRef: "1K0 413 031 BS",
    iamRefs: ["SA-3175"],
    priceCents: null,
  },
  {
    make: "Renault",
    model: "Clio",
    partType: "alternator",
    oeRef: "23 10 045 27R",
    iamRefs: ["ALT-5208", "GEN 120-07"],
    priceCents: 21400,
  },
  {
    make: "Renault",
    model: "Clio",
    partType: "headlight",
    oeRef: "26 06 034 42R",
    iamRefs: ["HL-1930"],
    priceCents: 11850,
  },
  {
    make: "Renault",
    model: "Clio",
    partType: "brakeCaliper",
    oeRef: "41 01 114 95R",
    iamRefs: ["BC-7702"],
    priceCents: 7600,
  },
  {
    make: "Ford",
    model: "Focus",
    partType: "alternator",
    oeRef: "AV6N-10300-GC",
    iamRefs: ["ALT-6113"],
    priceCents: 23200,
  },
  {
    make: "Ford",
    model: "Focus",
    partType: "steeringRack",
    oeRef: "BV6C-3D070-AF",
    iamRefs: ["SR-9051"],
    priceCents: 61500,
  },
  {
    make: "Toyota",
    model: "Corolla",
    partType: "headlight",
    oeRef: "81170-02E50",
    iamRefs: ["HL-3344"],
    priceCents: 16400,
  },
  {
    make: "Opel",
    model: "Astra",
    partType: "absPump",
    oeRef: "13 384 012",
    iamRefs: ["ABS-1180"],
    priceCents: 48900,
  },
  {
    make: "Peugeot",
    model: "308",
    partType: "driveshaft",
    oeRef: "98 066 991 80",
    iamRefs: ["DS-2640"],
    priceCents: 12700,
  },
];
