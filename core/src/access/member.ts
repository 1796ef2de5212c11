import { z } from "zod";

import type { Role } from "./permissions";
import { type CompanyRecord, defineCollection } from "../common/collection";
import { type Language, LANGUAGES } from "../common/language";
import { createTextSchema } from "../common/validation";
import { type Company, getCompanyLanguage } from "../company/company";

/** The Member fields that their own user may write. A null `language` means the company's. */
export const profileSchema = z.object({
  displayName: createTextSchema(100).min(1),
  language: z.enum(LANGUAGES).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export interface Member extends CompanyRecord, Profile {
  /** Equals `id`, except while `status` is `invited`, when it is null. */
  userId: string | null;
  email: string;
  /** Confirmed mobile number in E.164 format. */
  phone: string | null;
  role: Role;
  status: "invited" | "active" | "removed";
  /** ID tokens with an earlier `auth_time` (epoch seconds) are rejected. */
  minAuthTime: number;
  createdAt: Date;
  updatedAt: Date;
}

export const MEMBERS = defineCollection<Member>("members");

export function getMemberLanguage(
  member: Pick<Member, "language">,
  company: Pick<Company, "country">,
): Language {
  return member.language ?? getCompanyLanguage(company);
}

/** True if `memberId` is the only active admin among `members`. */
export function isLastAdmin(members: readonly Member[], memberId: string): boolean {
  const admins = members.filter((member) => member.status === "active" && member.role === "admin");
  return admins.length === 1 && admins[0]?.id === memberId;
}
