import { clamp } from "es-toolkit";

import {
  type Channel,
  hasListings,
  MAX_MARKUP_BPS,
  MIN_MARKUP_BPS,
  STORE_CHANNEL_ID,
} from "./channel";
import { convertPriceCents } from "./vatBasis";
import { BASIS_POINTS_PER_UNIT, multiplyAndRound } from "../common/money";
import type { VatSettings } from "../company/company";

/**
 * Returns the markup that only converts stock prices to a channel's VAT basis: the VAT rate for net
 * prices on a VAT-inclusive channel, negative for the opposite case, and otherwise 0.
 */
export function getVatMarkupBps(settings: VatSettings, channelPricesIncludeVat: boolean): number {
  const factorBps = convertPriceCents(BASIS_POINTS_PER_UNIT, {
    vatRateBps: settings.defaultVatRateBps,
    sourceIncludesVat: settings.pricesIncludeVat,
    targetIncludesVat: channelPricesIncludeVat,
  });
  return factorBps - BASIS_POINTS_PER_UNIT;
}

/** Replaces the VAT share of `markupBps`, and keeps the share that is the company's margin. */
export function rebaseMarkupBps(
  markupBps: number,
  previousVatMarkupBps: number,
  nextVatMarkupBps: number,
): number {
  // This markup does not contain the VAT, so removing the VAT would undercut the stock price.
  if (previousVatMarkupBps > 0 && markupBps < previousVatMarkupBps) return markupBps;
  const factorBps = multiplyAndRound(
    BASIS_POINTS_PER_UNIT + markupBps,
    BASIS_POINTS_PER_UNIT + nextVatMarkupBps,
    BASIS_POINTS_PER_UNIT + previousVatMarkupBps,
  );
  return clamp(factorBps - BASIS_POINTS_PER_UNIT, MIN_MARKUP_BPS, MAX_MARKUP_BPS);
}

/** False for the website channel, which follows the company's basis. */
function hasOwnVatBasis(channel: Channel): boolean {
  return channel.id === STORE_CHANNEL_ID || (hasListings(channel) && channel.isConnected);
}

/** Returns the channels whose markup changes with the company's VAT settings, and the new markups. */
export function listMarkupChanges(
  channels: Channel[],
  previousSettings: VatSettings,
  nextSettings: VatSettings,
): { channel: Channel; markupBps: number }[] {
  return channels
    .filter(hasOwnVatBasis)
    .map((channel) => ({
      channel,
      markupBps: rebaseMarkupBps(
        channel.markupBps,
        getVatMarkupBps(previousSettings, channel.pricesIncludeVat),
        getVatMarkupBps(nextSettings, channel.pricesIncludeVat),
      ),
    }))
    .filter(({ channel, markupBps }) => markupBps !== channel.markupBps);
}
