import { ENDPOINTS } from "./stack";
import { listInboxMessages } from "../../dev/fakes/inbox/client";

export async function readLatestMessage(recipient: string) {
  const [message] = await listInboxMessages(ENDPOINTS.fakesUrl, recipient);
  if (!message) throw new Error(`No message was sent to ${recipient}`);
  return message;
}

export async function readLatestCode(recipient: string): Promise<string> {
  const { text } = await readLatestMessage(recipient);
  const code = / (\d{6})\./.exec(text)?.[1];
  if (!code) throw new Error(`The latest message to ${recipient} has no code: ${text}`);
  return code;
}
