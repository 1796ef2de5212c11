import type { LookupAddress } from "node:dns";
import { lookup } from "node:dns/promises";
import { isIP, type LookupFunction } from "node:net";

import { ProviderError } from "@bielora/core/channels/providerError";
import ipaddr from "ipaddr.js";

import { createHttpTransport, type HttpTransport } from "./transport";

type HostResolver = (hostname: string) => Promise<LookupAddress[]>;

const REQUEST_TIMEOUT_MS = 25_000;
const IPV6_GLOBAL_UNICAST = ipaddr.parseCIDR("2000::/3");

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  if (parsed.kind() === "ipv6" && !parsed.match(IPV6_GLOBAL_UNICAST)) return false;
  return parsed.range() === "unicast";
}

/** IP literals are refused because Node connects to them without calling `lookup`. */
export function isAllowedUrl(url: URL): boolean {
  const isIpLiteral = url.hostname.startsWith("[") || isIP(url.hostname) !== 0;
  return url.protocol === "https:" && !isIpLiteral;
}

/** The socket connects to the addresses checked here, so DNS rebinding cannot bypass the check. */
function createPublicLookup(resolveHost: HostResolver): LookupFunction {
  return (hostname, options, callback) => {
    resolveHost(hostname).then(
      (addresses) => {
        const [first] = addresses;
        if (!first || !addresses.every(({ address }) => isPublicAddress(address))) {
          callback(new ProviderError("provider-address-refused"), []);
        } else if (options.all) {
          callback(null, addresses);
        } else {
          callback(null, first.address, first.family);
        }
      },
      (error: Error) => callback(error, []),
    );
  };
}

/** Returns a transport that reaches only public addresses, and only over HTTPS. */
export function createPublicTransport(resolveHost: HostResolver): HttpTransport {
  const send = createHttpTransport({ lookup: createPublicLookup(resolveHost) }, REQUEST_TIMEOUT_MS);
  return async (request) => {
    if (!isAllowedUrl(request.url)) throw new ProviderError("provider-address-refused");
    return send(request);
  };
}

export const publicTransport = createPublicTransport((hostname) => lookup(hostname, { all: true }));
