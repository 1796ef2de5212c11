import { findChainErrors, findNumberGaps } from "./documentInvariants";
import { findLostWrites } from "./durabilityInvariant";
import { findChannelDifferences, findLedgerErrors, findOversoldParts } from "./stockInvariants";
import { type ClientState, readYardState } from "./yardState";
import type { SeededCompany } from "../../../dev/seed/accounts";

export const INVARIANTS = {
  durability: { title: "Nothing acknowledged is lost", findViolations: findLostWrites },
  overselling: { title: "Nothing is oversold", findViolations: findOversoldParts },
  ledger: { title: "The ledger adds up", findViolations: findLedgerErrors },
  numbering: { title: "Numbers are gapless", findViolations: findNumberGaps },
  chain: { title: "The invoice chain verifies", findViolations: findChainErrors },
  channels: {
    title: "Each channel equals available stock",
    findViolations: findChannelDifferences,
  },
};

export type InvariantName = keyof typeof INVARIANTS;

export interface Violation {
  invariantName: InvariantName;
  message: string;
}

export async function auditYard(
  yard: SeededCompany,
  clientState: ClientState,
): Promise<Violation[]> {
  const state = await readYardState(yard, clientState);
  return Object.entries(INVARIANTS).flatMap(([invariantName, { findViolations }]) =>
    [...findViolations(state)].map((message) => ({ invariantName, message })),
  );
}
