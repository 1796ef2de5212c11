import type { SettingOption } from "@bielora/core/channels/provider";
import { z } from "zod";

import type { EbaySite } from "./sites";
import { textSchema } from "../common/schemas";
import type { ApiClient } from "../http/client";

const policiesSchema = z.array(z.record(z.string(), textSchema)).default([]);

async function fetchPolicies(
  client: ApiClient,
  site: EbaySite,
  type: "fulfillment" | "payment" | "return",
): Promise<SettingOption[]> {
  const body = await client.fetchJson(
    { path: `/account/v1/${type}_policy`, query: { marketplace_id: site.id } },
    z.looseObject({}),
  );
  return client
    .parseBody(body[`${type}Policies`], policiesSchema)
    .map((policy) => ({ value: policy[`${type}PolicyId`] ?? "", label: policy.name ?? "" }));
}

export async function fetchPolicyOptions(
  client: ApiClient,
  site: EbaySite,
): Promise<Record<string, SettingOption[]>> {
  const [fulfillmentPolicyId, paymentPolicyId, returnPolicyId] = await Promise.all([
    fetchPolicies(client, site, "fulfillment"),
    fetchPolicies(client, site, "payment"),
    fetchPolicies(client, site, "return"),
  ]);
  return { fulfillmentPolicyId, paymentPolicyId, returnPolicyId };
}
