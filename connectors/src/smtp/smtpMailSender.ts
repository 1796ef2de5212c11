import type { MailSender } from "@bielora/core/access/messaging";
import { DomainError } from "@bielora/core/common/errors";

interface SmtpSettings {
  /** A nodemailer connection URL, such as `smtps://user:password@host:465`. */
  url: string;
  from: string;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailSender({ url, from }: SmtpSettings): MailSender {
  // nodemailer reads transport options from the URL's query; values already in `url` take priority.
  const connectionUrl = new URL(url);
  const defaults = {
    requireTLS: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!connectionUrl.searchParams.has(name)) connectionUrl.searchParams.set(name, String(value));
  }

  return {
    async sendMail({ attachments = [], ...message }) {
      const { createTransport } = await import("nodemailer");
      try {
        await createTransport(connectionUrl.href).sendMail({
          ...message,
          from,
          attachments: attachments.map(({ contentBase64, ...attachment }) => ({
            ...attachment,
            content: Buffer.from(contentBase64, "base64"),
          })),
        });
      } catch (error) {
        console.error("SMTP delivery failed:", (error as Error).message);
        throw new DomainError("mail-unavailable");
      }
    },
  };
}
