import { getMemberLanguage, type Member } from "@bielora/core/access/member";
import type { Language } from "@bielora/core/common/language";
import type { Firestore } from "firebase-admin/firestore";

import { getCompanyReference, readRequired } from "../../db/references";

export async function readMemberLanguage(firestore: Firestore, member: Member): Promise<Language> {
  const company = await readRequired(
    getCompanyReference({ firestore, companyId: member.companyId }),
  );
  return getMemberLanguage(member, company);
}
