import type { MailMessage, MailSender, SmsSender } from "@bielora/core/access/messaging";
import { DomainError } from "@bielora/core/common/errors";

export interface InboxMessage extends MailMessage {
  transport: "mail" | "sms";
}

async function postMessage(fakesUrl: string, message: InboxMessage): Promise<void> {
  const response = await fetch(`${fakesUrl}/inbox/messages`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(message),
  }).catch(() => null);
  if (!response?.ok) throw new DomainError(`${message.transport}-unavailable`);
}

export function createFakeMailSender(fakesUrl: string): MailSender {
  return { sendMail: (message) => postMessage(fakesUrl, { ...message, transport: "mail" }) };
}

export function createFakeSmsSender(fakesUrl: string): SmsSender {
  return {
    sendSms: (message) => postMessage(fakesUrl, { ...message, subject: "SMS", transport: "sms" }),
  };
}

/** Returns the messages sent to `recipient`, newest first. */
export async function listInboxMessages(
  fakesUrl: string,
  recipient: string,
): Promise<InboxMessage[]> {
  const response = await fetch(`${fakesUrl}/inbox/messages?to=${encodeURIComponent(recipient)}`);
  return response.json();
}
