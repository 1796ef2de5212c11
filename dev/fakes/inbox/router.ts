import { json, Router } from "express";
import { html } from "hono/html";

import type { InboxMessage } from "./client";
import { type Endpoints, PROJECT_ID } from "../../endpoints";

interface AuthLink {
  email: string;
  requestType: string;
  oobLink: string;
}

/** The Auth emulator keeps password reset and verification links instead of mailing them. */
async function listAuthLinks(authUrl: string): Promise<AuthLink[]> {
  const response = await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return ((await response.json()) as { oobCodes: AuthLink[] }).oobCodes;
}

export function createInboxRouter(
  endpoints: Endpoints,
  onMessage?: (message: InboxMessage) => void,
): Router {
  const messages: InboxMessage[] = [];
  return Router()
    .post("/messages", json({ limit: "30mb" }), (request, response) => {
      messages.unshift(request.body);
      onMessage?.(request.body);
      response.sendStatus(204);
    })
    .get("/messages", (request, response) => {
      response.json(messages.filter((message) => message.to === request.query.to));
    })
    .get("/", async (_request, response) => {
      const authLinks = await listAuthLinks(endpoints.authUrl);
      const page = await html`<!doctype html>
        <meta charset="utf-8" />
        <meta http-equiv="refresh" content="5" />
        <title>Bielora development inbox</title>
        <body style="font: 16px system-ui; max-width: 48rem; margin: 2rem auto">
          <h1>Development inbox</h1>
          ${messages.map(
            (message) =>
              html`<h2>${message.subject}</h2>
                <p>To: ${message.to}</p>
                <pre style="white-space: pre-wrap">${message.text}</pre>
                ${(message.attachments ?? []).map(
                  (file) =>
                    html`<p>
                      <a
                        download="${file.filename}"
                        href="data:${file.contentType};base64,${file.contentBase64}"
                        >${file.filename}</a
                      >
                    </p>`,
                )}`,
          )}
          <h2>Links from Firebase Authentication</h2>
          ${authLinks.map((link) => html`<p><a href="${link.oobLink}">${link.requestType}: ${link.email}</a></p>`)}
        </body>`;
      response.send(String(page));
    });
}
