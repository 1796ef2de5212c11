/** Inlined in every page. The colours are those of the app; the font is the visitor's own. */
export const STORE_STYLES = `
:root { color-scheme: light dark; --primary: #2563eb; --on-primary: #fff; --tint: #dbeafe; --on-tint: #1d4ed8;
  --background: #f8fafc; --card: #fff; --well: #f1f5f9; --text: #0f172a; --secondary: #475569; --hint: #64748b;
  --divider: #e2e8f0; --success: #15803d; --success-fill: #dcfce7; --danger: #b91c1c; --danger-fill: #fee2e2; }
@media (prefers-color-scheme: dark) {
  :root { --primary: #60a5fa; --on-primary: #0f172a; --tint: #1e3a8a; --on-tint: #dbeafe;
    --background: #0f172a; --card: #1e293b; --well: #334155; --text: #f8fafc; --secondary: #cbd5e1; --hint: #94a3b8;
    --divider: #334155; --success: #dcfce7; --success-fill: #14532d; --danger: #fecaca; --danger-fill: #7f1d1d; }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { display: flex; flex-direction: column; min-height: 100vh; background: var(--background); color: var(--text);
  font: 16px/1.5 Inter, -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 1.5rem; line-height: 1.25; }
h2 { font-size: 1.125rem; }
a { color: var(--primary); text-decoration: none; }
a:hover { text-decoration: underline; }
ul { padding: 0; list-style: none; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
.container { width: 100%; max-width: 1200px; margin-inline: auto; padding-inline: 16px; }
main.container { flex: 1; display: grid; align-content: start; gap: 24px; padding-block: 16px 48px; }
.stack { display: grid; gap: 12px; align-content: start; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.spread { display: flex; align-items: center; justify-content: space-between; gap: 8px 16px; }
.card { padding: 16px; background: var(--card); border: 1px solid var(--divider); border-radius: 12px; }
.narrow { width: 100%; max-width: 640px; margin-inline: auto; }
.message { justify-items: center; padding-block: 48px; text-align: center; }
.secondary { color: var(--secondary); font-size: 0.875rem; }
.multiline { white-space: pre-line; }
.code { font-family: ui-monospace, Menlo, monospace; }
.amount { flex: none; font-weight: 600; }
.badge { padding: 2px 10px; border-radius: 999px; background: var(--tint); color: var(--on-tint); font-size: 0.75rem; font-weight: 600; }
.success { background: var(--success-fill); color: var(--success); }
.alert { padding: 12px 16px; border-radius: 8px; background: var(--danger-fill); color: var(--danger); }
.button { display: inline-flex; flex: none; align-items: center; justify-content: center; min-height: 48px; padding: 8px 16px;
  border: 1px solid var(--primary); border-radius: 8px; background: var(--primary); color: var(--on-primary);
  font: inherit; font-weight: 600; text-align: center; cursor: pointer; }
.button:hover, .button:active { filter: brightness(0.92); text-decoration: none; }
.outlined { border-color: var(--hint); background: var(--card); color: var(--primary); }

input, select { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--hint); border-radius: 8px;
  background: var(--card); color: var(--text); font: inherit; }
::placeholder { color: var(--hint); opacity: 1; }
input[type="radio"] { flex: none; width: 20px; min-height: 20px; accent-color: var(--primary); }
[aria-invalid="true"] { border: 2px solid var(--danger); }
fieldset { padding: 0; border: 0; }
legend { margin-bottom: 8px; padding: 0; font-weight: 600; }
.field { display: grid; gap: 4px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field small { color: var(--danger); }
.choice { padding: 12px; border: 1px solid var(--hint); border-radius: 8px; cursor: pointer; }
.choice span:first-of-type { flex: 1; }
.choice:has(:checked) { border-color: var(--primary); background: var(--tint); color: var(--on-tint); }
form:has([value="collection"]:checked) .address { display: none; }

header { border-bottom: 1px solid var(--divider); background: var(--card); }
header .container { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; padding-block: 8px; }
.brand { display: flex; flex: 1; align-items: center; gap: 12px; min-height: 48px; color: inherit; font-weight: 700; line-height: 1.2; }
.brand img { flex: none; max-width: 96px; height: 40px; border-radius: 8px; background: #fff; object-fit: contain; }
.search { display: flex; gap: 8px; width: 100%; max-width: 640px; }
.search .button { width: 48px; padding: 12px; }
header .search { order: 1; margin-bottom: 4px; }
.languages { position: relative; flex: none; }
.languages summary { display: flex; align-items: center; gap: 8px; padding: 12px 4px; font-weight: 600; cursor: pointer; }
.languages summary::-webkit-details-marker { display: none; }
.languages summary::after { content: ""; width: 8px; height: 8px; margin-top: -4px; border: solid; border-width: 0 2px 2px 0; rotate: 45deg; }
.languages ul { position: absolute; right: 0; z-index: 1; width: 160px; padding: 4px; box-shadow: 0 8px 24px #0f172a33; }
.languages a { display: block; padding: 10px 12px; }
footer { padding-block: 24px; border-top: 1px solid var(--divider); background: var(--card); }
footer .container { display: grid; grid-template-columns: repeat(auto-fit, minmax(240px, 1fr)); gap: 24px; }
footer h2 { margin-bottom: 4px; color: var(--text); font-size: 1rem; }
footer a { display: block; padding-block: 8px; }

.hero { padding: 24px 16px; border-radius: 16px; background: linear-gradient(120deg, #172554, #1d4ed8); color: #fff; }
.hero .button { border-color: #fff; background: #0f172a; color: #fff; }
.hero :focus-visible { outline-color: #fff; }
.makes { display: grid; grid-template-columns: repeat(auto-fill, minmax(140px, 1fr)); gap: 8px; }
.makes a { height: 100%; padding: 12px; gap: 4px; color: inherit; font-size: 0.875rem; font-weight: 600; }
.count { flex: none; color: var(--secondary); font-size: 0.75rem; font-weight: 400; }
.parts { display: grid; grid-template-columns: repeat(auto-fill, minmax(136px, 1fr)); gap: 12px; }
.part { display: flex; flex-direction: column; height: 100%; padding: 0; overflow: hidden; color: inherit; }
.part:hover, .makes a:hover { border-color: var(--primary); text-decoration: none; }
.part-body { display: flex; flex: 1; flex-direction: column; gap: 2px; padding: 12px; }
.part-body .secondary { font-size: 0.75rem; }
.part-title { display: -webkit-box; overflow: hidden; font-size: 0.875rem; font-weight: 600; line-height: 1.35;
  -webkit-box-orient: vertical; -webkit-line-clamp: 3; hyphens: auto; }
.part-price { margin-top: auto; padding-top: 8px; font-size: 1.125rem; font-weight: 700; }
.photo { display: block; width: 100%; aspect-ratio: 4 / 3; background: var(--well); color: var(--hint); object-fit: cover; }
.listing, .product { display: grid; gap: 16px; align-items: start; }
.filter h2 { margin-bottom: 4px; color: var(--secondary); font-size: 0.75rem; letter-spacing: 0.04em; text-transform: uppercase; }
.chips { display: flex; gap: 8px; overflow-x: auto; }
.chips li { flex: none; }
.chips a { min-height: 44px; padding: 0 12px; gap: 8px; border: 1px solid var(--divider); border-radius: 8px; background: var(--card);
  color: inherit; font-size: 0.875rem; }
.chips [aria-current="true"] { border-color: var(--primary); background: var(--tint); color: var(--on-tint); font-weight: 600; }
.gallery { display: flex; overflow-x: auto; border-radius: 12px; scroll-snap-type: x mandatory; }
.gallery .photo { flex: none; object-fit: contain; scroll-snap-align: center; scroll-margin-top: 100vh; }
.thumbnails .photo { width: 72px; border-radius: 8px; }
.price { font-size: 2rem; line-height: 1.2; }
dl > div { padding-block: 10px; border-top: 1px solid var(--divider); font-size: 0.875rem; }
dt { flex: 1; min-width: auto; color: var(--secondary); overflow-wrap: normal; }
dd { font-weight: 600; text-align: right; }
.order-line { display: grid; grid-template-columns: 96px 1fr; gap: 12px; align-items: center; }
.order-line .photo { border-radius: 8px; }

@media (max-width: 899px) {
  .makes li:nth-child(n + 7) { display: none; }
  .product h1 { font-size: 1.25rem; }
  .filter li:first-child { order: -2; }
  .filter li:not(:first-child):has([aria-current="true"]) { order: -1; }
}
@media (min-width: 900px) {
  h1 { font-size: 1.75rem; }
  main.container { padding-top: 24px; gap: 32px; }
  header .search { order: 0; flex: 2; margin: 4px 0; }
  .brand { font-size: 1.125rem; }
  .card.stack:not(.message) { padding: 24px; }
  .hero { padding: 56px 48px; }
  .hero h1 { font-size: 2.5rem; }
  .parts { grid-template-columns: repeat(4, 1fr); gap: 16px; }
  .listing { grid-template-columns: 240px 1fr; gap: 32px; }
  .filter .chips { display: block; max-height: 400px; overflow-y: auto; }
  .filter .chips a { min-height: 36px; border: 0; }
  .filter .chips a:not([aria-current="true"]) { background: none; }
  .product { grid-template-columns: 7fr 5fr; grid-template-rows: auto 1fr; gap: 16px 32px; }
  .product > :first-child { grid-row: span 2; }
}
`;
