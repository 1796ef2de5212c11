import { once } from "node:events";

import { createSmtpMailSender } from "@bielora/connectors/smtp/smtpMailSender";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test, vi } from "vitest";

const MESSAGE = { to: "sales@yard.example", subject: "Ihr Bielora-Code für heute", text: "123456" };

/** Starts a plaintext SMTP server on loopback that accepts one login. */
async function startSmtpServer() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === "secret"
        ? callback(null, { user: username })
        : callback(new Error("Invalid login")),
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
  });
  const socketServer = server.listen(0, "127.0.0.1");
  await once(socketServer, "listening");
  onTestFinished(() => server.close());
  vi.spyOn(console, "error").mockImplementation(() => {});
  return { messages, address: `127.0.0.1:${socketServer.address().port}` };
}

function createSender(url: string) {
  return createSmtpMailSender({ url, from: "Bielora <no-reply@bielora.example>" });
}

test("delivers a message with its attachment", async () => {
  const { messages, address } = await startSmtpServer();
  const attachments = [
    { filename: "RE-1.xml", contentType: "application/xml", contentBase64: btoa("<a/>") },
  ];
  await createSender(`smtp://user:secret@${address}?requireTLS=false`).sendMail({
    ...MESSAGE,
    attachments,
  });

  expect(messages).toMatchObject([
    { subject: MESSAGE.subject, to: { text: MESSAGE.to }, text: "123456" },
  ]);
  expect(messages[0].attachments[0].content.toString()).toBe("<a/>");
});

test("a line break in the subject does not add a header", async () => {
  const { messages, address } = await startSmtpServer();
  await createSender(`smtp://user:secret@${address}?requireTLS=false`).sendMail({
    ...MESSAGE,
    subject: "Yard\r\nX-Injected: yes",
  });
  expect(messages[0].headers.has("x-injected")).toBe(false);
});

test("a rejected login is reported as mail-unavailable", async () => {
  const { address } = await startSmtpServer();
  await expect(
    createSender(`smtp://user:wrong@${address}?requireTLS=false`).sendMail(MESSAGE),
  ).rejects.toMatchObject({ code: "mail-unavailable" });
});

test("by default nothing is sent to a server without TLS", async () => {
  const { messages, address } = await startSmtpServer();
  await expect(
    createSender(`smtp://user:secret@${address}`).sendMail(MESSAGE),
  ).rejects.toMatchObject({ code: "mail-unavailable" });
  expect(messages).toEqual([]);
});
