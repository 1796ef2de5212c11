import { MEMBERS } from "@bielora/core/access/member";
import { FieldValue } from "firebase-admin/firestore";

import { readMemberLanguage } from "./memberLanguage";
import { redeemOneTimeCode, sendOneTimeCode } from "./oneTimeCodes";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";

function getCodeSubject(context: CompanyContext): string {
  return `phone:${context.actorId}`;
}

async function savePhone(context: CompanyContext, phone: string | null): Promise<void> {
  await getCollection(context, MEMBERS)
    .doc(context.actorId)
    .update({ phone, updatedAt: FieldValue.serverTimestamp() });
}

export async function requestPhoneCode(
  context: CompanyContext,
  { phone }: { phone: string },
): Promise<void> {
  const member = await readRequired(getCollection(context, MEMBERS).doc(context.actorId));
  const language = await readMemberLanguage(context.firestore, member);
  await sendOneTimeCode(
    context,
    getCodeSubject(context),
    { transport: "sms", to: phone },
    language,
  );
}

export async function confirmPhone(
  context: CompanyContext,
  { code }: { code: string },
): Promise<void> {
  const destination = await redeemOneTimeCode(context, getCodeSubject(context), code);
  await savePhone(context, destination.to);
}

export function removePhone(context: CompanyContext): Promise<void> {
  return savePhone(context, null);
}
