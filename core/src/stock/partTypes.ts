import type { PartSide } from "./part";

const NO_SIDES: PartSide[] = [];
const LEFT_RIGHT: PartSide[] = ["left", "right"];
const FRONT_REAR: PartSide[] = ["front", "rear"];
const CORNERS: PartSide[] = ["frontLeft", "frontRight", "rearLeft", "rearRight"];

/** Group → part type → the sides it is fitted on. Parts store these ids, so never rename one. */
const PART_TYPE_TABLE = {
  engine: {
    engine: NO_SIDES,
    cylinderHead: NO_SIDES,
    engineBlock: NO_SIDES,
    crankshaft: NO_SIDES,
    camshaft: NO_SIDES,
    oilSump: NO_SIDES,
    oilPump: NO_SIDES,
    valveCover: NO_SIDES,
    engineMount: LEFT_RIGHT,
    engineCover: NO_SIDES,
    turbocharger: NO_SIDES,
    intakeManifold: NO_SIDES,
    throttleBody: NO_SIDES,
    airFilterBox: NO_SIDES,
    airFlowMeter: NO_SIDES,
    vacuumPump: NO_SIDES,
    ignitionCoil: NO_SIDES,
  },
  fuelExhaust: {
    injector: NO_SIDES,
    injectionPump: NO_SIDES,
    fuelPump: NO_SIDES,
    fuelRail: NO_SIDES,
    fuelTank: NO_SIDES,
    adBlueTank: NO_SIDES,
    egrValve: NO_SIDES,
    exhaustManifold: NO_SIDES,
    catalyticConverter: NO_SIDES,
    particulateFilter: NO_SIDES,
    silencer: NO_SIDES,
    lambdaSensor: NO_SIDES,
  },
  cooling: {
    radiator: NO_SIDES,
    radiatorFan: NO_SIDES,
    intercooler: NO_SIDES,
    oilCooler: NO_SIDES,
    waterPump: NO_SIDES,
    expansionTank: NO_SIDES,
    acCompressor: NO_SIDES,
    acCondenser: NO_SIDES,
    heaterBlower: NO_SIDES,
    heaterMatrix: NO_SIDES,
    climateControl: NO_SIDES,
  },
  transmission: {
    manualGearbox: NO_SIDES,
    automaticGearbox: NO_SIDES,
    clutchKit: NO_SIDES,
    flywheel: NO_SIDES,
    driveshaft: CORNERS,
    propshaft: NO_SIDES,
    differential: FRONT_REAR,
    transferCase: NO_SIDES,
    gearLever: NO_SIDES,
  },
  suspension: {
    shockAbsorber: CORNERS,
    coilSpring: CORNERS,
    controlArm: CORNERS,
    steeringKnuckle: CORNERS,
    wheelHub: CORNERS,
    antiRollBar: FRONT_REAR,
    subframe: FRONT_REAR,
    rearAxle: NO_SIDES,
    steeringRack: NO_SIDES,
    steeringColumn: NO_SIDES,
    steeringPump: NO_SIDES,
  },
  brakesWheels: {
    brakeCaliper: CORNERS,
    brakeDisc: FRONT_REAR,
    brakeServo: NO_SIDES,
    masterCylinder: NO_SIDES,
    absPump: NO_SIDES,
    handbrake: NO_SIDES,
    pedalBox: NO_SIDES,
    alloyWheel: NO_SIDES,
    steelWheel: NO_SIDES,
    tyre: NO_SIDES,
    spareWheel: NO_SIDES,
    wheelTrim: NO_SIDES,
  },
  body: {
    bonnet: NO_SIDES,
    bumper: FRONT_REAR,
    bumperBeam: FRONT_REAR,
    wing: LEFT_RIGHT,
    grille: NO_SIDES,
    frontPanel: NO_SIDES,
    tailgate: NO_SIDES,
    bootLid: NO_SIDES,
    spoiler: NO_SIDES,
    sideSkirt: LEFT_RIGHT,
    wheelArchLiner: CORNERS,
    fuelFlap: NO_SIDES,
    roofRails: NO_SIDES,
    towBar: NO_SIDES,
  },
  doorsGlass: {
    door: CORNERS,
    slidingDoor: LEFT_RIGHT,
    doorMirror: LEFT_RIGHT,
    doorHandle: CORNERS,
    doorLock: CORNERS,
    windowRegulator: CORNERS,
    doorGlass: CORNERS,
    quarterGlass: CORNERS,
    windscreen: NO_SIDES,
    rearWindow: NO_SIDES,
    sunroof: NO_SIDES,
    tailgateLock: NO_SIDES,
  },
  lighting: {
    headlight: LEFT_RIGHT,
    tailLight: LEFT_RIGHT,
    fogLight: LEFT_RIGHT,
    indicator: LEFT_RIGHT,
    daytimeLight: LEFT_RIGHT,
    thirdBrakeLight: NO_SIDES,
    interiorLight: NO_SIDES,
    headlightBallast: NO_SIDES,
  },
  electrical: {
    alternator: NO_SIDES,
    starterMotor: NO_SIDES,
    battery: NO_SIDES,
    engineControlUnit: NO_SIDES,
    bodyControlUnit: NO_SIDES,
    fuseBox: NO_SIDES,
    wiringHarness: NO_SIDES,
    ignitionLock: NO_SIDES,
    wiperMotor: FRONT_REAR,
    washerTank: NO_SIDES,
    parkingSensor: FRONT_REAR,
    reversingCamera: NO_SIDES,
    horn: NO_SIDES,
  },
  interior: {
    seat: CORNERS,
    rearBench: NO_SIDES,
    dashboard: NO_SIDES,
    instrumentCluster: NO_SIDES,
    steeringWheel: NO_SIDES,
    columnSwitch: NO_SIDES,
    windowSwitch: CORNERS,
    radio: NO_SIDES,
    display: NO_SIDES,
    centreConsole: NO_SIDES,
    gloveBox: NO_SIDES,
    doorCard: CORNERS,
    interiorMirror: NO_SIDES,
    sunVisor: LEFT_RIGHT,
    parcelShelf: NO_SIDES,
  },
  safety: {
    driverAirbag: NO_SIDES,
    passengerAirbag: NO_SIDES,
    curtainAirbag: LEFT_RIGHT,
    seatAirbag: LEFT_RIGHT,
    kneeAirbag: NO_SIDES,
    airbagControlUnit: NO_SIDES,
    seatBelt: CORNERS,
    beltPretensioner: CORNERS,
  },
  highVoltage: {
    tractionBattery: NO_SIDES,
    tractionMotor: NO_SIDES,
    inverter: NO_SIDES,
    onboardCharger: NO_SIDES,
    chargingPort: NO_SIDES,
  },
};

export type PartGroup = keyof typeof PART_TYPE_TABLE;
export type PartTypeId = { [Group in PartGroup]: keyof (typeof PART_TYPE_TABLE)[Group] }[PartGroup];

export interface PartType {
  id: PartTypeId;
  group: PartGroup;
  sides: PartSide[];
}

export const PART_GROUPS = Object.keys(PART_TYPE_TABLE) as PartGroup[];

export const PART_TYPES: PartType[] = PART_GROUPS.flatMap((group) =>
  Object.entries(PART_TYPE_TABLE[group]).map(([id, sides]) => ({
    id: id as PartTypeId,
    group,
    sides,
  })),
);

const PART_TYPES_BY_ID = new Map<string | null, PartType>(
  PART_TYPES.map((partType) => [partType.id, partType]),
);

/** Returns undefined for null and for an id that this release does not define. */
export function findPartType(id: string | null): PartType | undefined {
  return PART_TYPES_BY_ID.get(id);
}
