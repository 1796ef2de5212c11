import { once } from "node:events";

import { createStoreApp } from "@bielora/backend/api/storefront/storeApp";
import express from "express";
import { onTestFinished } from "vitest";

import { LOOPBACK_HOST } from "../../../dev/endpoints";
import { enableStorefront } from "../../../dev/seed/storefront";
import { createTestCompany } from "../../support/backend";

/** Serves a new company's store from this process. Call it inside a test. */
export async function startStore(settings = {}) {
  let clockOffsetMs = 0;
  const server = express()
    .use(express.urlencoded())
    .use(
      "/store",
      createStoreApp(() => yard),
    )
    .listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  onTestFinished(() => void server.close());

  const yard = await createTestCompany({
    dependencies: {
      functionsUrl: `http://${LOOPBACK_HOST}:${server.address().port}`,
      getNow: () => new Date(Date.now() + clockOffsetMs),
    },
  });
  const url = await enableStorefront(yard, settings);

  /** Sends a GET, or a POST if `form` is given. */
  async function requestPage(path: string, form?: Record<string, string>) {
    const init = form && { method: "POST", body: new URLSearchParams(form) };
    const response = await fetch(url + path, init);
    return { status: response.status, html: await response.text() };
  }

  /** Returns the ids of the parts that a list page links to. */
  async function listPartIds(query = "") {
    const { html } = await requestPage(`/en/parts?${query}`);
    return [...html.matchAll(/\/parts\/([\w~-]+)"/g)].map((match) => match[1]);
  }

  return {
    yard,
    url,
    requestPage,
    listPartIds,
    advanceClock: (ms: number) => (clockOffsetMs += ms),
  };
}
