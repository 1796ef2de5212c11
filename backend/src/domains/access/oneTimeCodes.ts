import { randomInt } from "node:crypto";

import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from "@bielora/core/access/credentials";
import { ACCESS_MESSAGES } from "@bielora/core/access/locales/messages";
import { DomainError } from "@bielora/core/common/errors";
import type { Language } from "@bielora/core/common/language";
import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { DocumentReference } from "firebase-admin/firestore";

import { computeKeyedHash } from "../../auth/crypto";
import { consumeRateLimit, type RateLimit } from "../../auth/rateLimit";
import { getRootCollection } from "../../db/references";
import type { Dependencies } from "../../dependencies";

const SUBJECT_LIMITS: RateLimit[] = [
  { name: "codes-per-subject", maxCount: 5, windowMs: 15 * millisecondsInMinute },
  { name: "daily-codes-per-subject", maxCount: 20, windowMs: millisecondsInDay },
];

export interface CodeDestination {
  transport: "mail" | "sms";
  /** An e-mail address or a mobile number. */
  to: string;
}

interface OneTimeCode {
  id: string;
  codeHash: string;
  destination: CodeDestination;
  failedAttemptCount: number;
  expiresAt: Date;
}

function getCodeReference(
  { firestore, secretKey }: Dependencies,
  subject: string,
): DocumentReference<OneTimeCode> {
  const id = computeKeyedHash(secretKey, "one-time-code-id", subject);
  return getRootCollection<OneTimeCode>(firestore, "oneTimeCodes").doc(id);
}

function hashCode({ secretKey }: Dependencies, subject: string, code: string): string {
  return computeKeyedHash(secretKey, "one-time-code", `${subject}\n${code}`);
}

/** Sends a new six-digit code for `subject`, which replaces that subject's earlier code. */
export async function sendOneTimeCode(
  dependencies: Dependencies,
  subject: string,
  destination: CodeDestination,
  language: Language,
): Promise<void> {
  const { mailSender, smsSender, getNow } = dependencies;
  for (const limit of SUBJECT_LIMITS) await consumeRateLimit(dependencies, limit, subject);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const reference = getCodeReference(dependencies, subject);
  await reference.set({
    id: reference.id,
    codeHash: hashCode(dependencies, subject, code),
    destination,
    failedAttemptCount: 0,
    expiresAt: addMinutes(getNow(), CODE_LIFETIME_MINUTES),
  });

  const { codeSubject, formatCodeText } = ACCESS_MESSAGES[language];
  const message = { to: destination.to, text: formatCodeText(code) };
  if (destination.transport === "mail")
    return mailSender.sendMail({ ...message, subject: codeSubject });
  if (!smsSender) throw new DomainError("sms-unavailable");
  return smsSender.sendSms(message);
}

/** Uses up the code of `subject` and returns where it was sent, or throws why it is not valid. */
export async function redeemOneTimeCode(
  dependencies: Dependencies,
  subject: string,
  code: string,
): Promise<CodeDestination> {
  const reference = getCodeReference(dependencies, subject);
  // A wrong code is returned instead of thrown, because throwing would roll back its count.
  const outcome = await dependencies.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt <= dependencies.getNow()) throw new DomainError("code-expired");
    if (stored.failedAttemptCount >= MAX_CODE_ATTEMPTS)
      throw new DomainError("code-attempts-exceeded");
    if (stored.codeHash === hashCode(dependencies, subject, code)) {
      transaction.delete(reference);
      return stored.destination;
    }
    const failedAttemptCount = stored.failedAttemptCount + 1;
    transaction.update(reference, { failedAttemptCount });
    return new DomainError("wrong-code", { remaining: MAX_CODE_ATTEMPTS - failedAttemptCount });
  });
  if (outcome instanceof DomainError) throw outcome;
  return outcome;
}
