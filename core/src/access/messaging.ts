export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; contentBase64: string }[];
}

export interface MailSender {
  /** Rejects with the `mail-unavailable` error when the message is not accepted. */
  sendMail(message: MailMessage): Promise<void>;
}

export interface SmsMessage {
  /** Mobile number in E.164 format. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Rejects with the `sms-unavailable` error when the message is not accepted. */
  sendSms(message: SmsMessage): Promise<void>;
}
