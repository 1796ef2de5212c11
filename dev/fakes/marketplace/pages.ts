import { formatFixedPoint } from "@bielora/core/common/decimal";
import type { Markup } from "@bielora/core/common/printDocument";
import { html, raw } from "hono/html";

import type { MarketplaceListing, MarketplaceOrder, SellerAccount } from "./store";

const STYLES = `
  body { margin: 0; padding: 1.5rem; background: #fafaf9; color: #1c1917; font: 15px/1.4 system-ui; }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(19rem, 100%), 1fr)); gap: 1rem; align-items: start; }
  h2 { font-size: 1.1rem; overflow-wrap: anywhere; }
  h3 { font-size: 1rem; }
  section { padding: 0 1rem 1rem; border: 1px solid #d6d3d1; border-radius: 8px; background: white; }
  article { display: flex; align-items: center; gap: 0.75rem; padding: 0.5rem 0; border-top: 1px solid #e7e5e4; }
  article div { flex: 1; }
  img { width: 48px; height: 48px; object-fit: cover; border-radius: 4px; }
  small { display: block; color: #57534e; }
  button, input { padding: 0.4rem 0.75rem; font: inherit; }
  form[role=search] { margin-bottom: 1rem; }
`;

export interface SellerView {
  account: SellerAccount;
  listings: MarketplaceListing[];
  orders: MarketplaceOrder[];
}

function renderPage(body: Markup): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>Development marketplace</title>
        ${raw(`<style>${STYLES}</style>`)}
        <h1>Development marketplace</h1>
        ${body}
      </html>`,
  );
}

function renderAction(path: string, label: string): Markup {
  return html`<form method="post" action="/marketplace/${path}"><button>${label}</button></form>`;
}

function renderListing(account: SellerAccount, listing: MarketplaceListing): Markup {
  const price = `${formatFixedPoint(listing.priceCents, 2)} ${account.currency}`;
  return html`<article>
    ${listing.photoUrls.slice(0, 1).map((url) => html`<img src="${url}" alt="" loading="lazy" />`)}
    <div>
      ${listing.title}
      <small>${listing.sku} · ${price} · ${listing.availableQuantity} available</small>
    </div>
    ${renderAction(`${account.id}/listings/${listing.id}/buy`, "Buy")}
  </article>`;
}

function renderOrder(account: SellerAccount, order: MarketplaceOrder): Markup {
  return html`<article>
    <div>
      ${order.details.lines[0]?.title}
      <small>Order ${order.id} · ${order.state} ${order.trackingNumber}</small>
    </div>
    ${order.state === "paid" && renderAction(`${account.id}/orders/${order.id}/cancel`, "Cancel")}
  </article>`;
}

function renderSeller({ account, listings, orders }: SellerView): Markup {
  return html`<section aria-label="${account.name}">
    <h2>${account.name}</h2>
    ${renderAction(`${account.id}/outage`, account.hasOutage ? "End outage" : "Simulate outage")}
    ${orders.length > 0 && html`<h3>Orders</h3>`}
    ${orders.map((order) => renderOrder(account, order))}
    <h3>Latest listings</h3>
    ${listings.length === 0 && html`<p>No listings</p>`}
    ${listings.map((listing) => renderListing(account, listing))}
  </section>`;
}

// Reloads the page unless the search field is in use.
const REFRESH_SCRIPT = `
  const timer = setInterval(() => {
    if (document.activeElement.tagName !== "INPUT") location.reload();
  }, 3000);
  addEventListener("submit", () => clearInterval(timer));
`;

export function renderOverviewPage(sellers: SellerView[], sku: string): string {
  return renderPage(
    html`<form role="search">
        <input name="sku" value="${sku}" aria-label="Stock number" placeholder="Stock number" />
        <button>Find</button>
      </form>
      <main>${sellers.map(renderSeller)}</main>
      ${raw(`<script>${REFRESH_SCRIPT}</script>`)}`,
  );
}

/** The OAuth consent page. The seller name serves as the authorization code. */
export function renderConsentPage(redirectUri: string, state: string): string {
  return renderPage(
    html`<form action="${redirectUri}">
      <p>Bielora asks to manage your listings and orders.</p>
      <input type="hidden" name="state" value="${state}" />
      <label>Seller name <input name="code" required /></label>
      <button>Allow</button>
      <a href="${redirectUri}?state=${state}">Deny</a>
    </form>`,
  );
}
