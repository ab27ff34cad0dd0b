import type { FastifyReply } from 'fastify';

import { type Content, Html, html } from './html';

/** LOOK.md's values. The fonts come with the web build, and a page reads as well without them. */
const STYLE = new Html(`<style>
  @font-face { font-family: Atkinson; src: url(/fonts/atkinson-400.woff2); font-display: swap; }
  @font-face { font-family: Atkinson; src: url(/fonts/atkinson-700.woff2); font-display: swap; font-weight: 700; }
  :root { color-scheme: light dark; --ink: #14212b; --muted: #55616b; --brand: #0b5563; --on-brand: #fff;
    --ground: #f4f5f3; --card: #fff; --tint: #e6f1f0; --line: #dadfdf; --outline: #7b868e;
    --warning: #8a4b00; --warning-tint: #fdebcb; --danger: #b3261e; --danger-tint: #fce9e7; }
  @media (prefers-color-scheme: dark) { :root { --ink: #edf1f2; --muted: #a7b3bb; --brand: #7ccbd6; --on-brand: #06262c;
    --ground: #0e161c; --card: #18232b; --tint: #16343a; --line: #2e3d47; --outline: #7d8b95;
    --warning: #f2bb6b; --warning-tint: #3a2a10; --danger: #ff9c94; --danger-tint: #401c19; } }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--ground); color: var(--ink); font: 1rem/1.4 Atkinson, system-ui, sans-serif; overflow-wrap: anywhere; }
  header { background: var(--card); }
  header > div, main { max-width: 32rem; margin: auto; padding: 0.75rem; }
  header > div { padding: 0.75rem 1rem; }
  main > * + *, .stack > * + * { margin-top: 0.625rem; }
  h1, .large { padding: 0; font-size: 1.25rem; line-height: 1.25; font-weight: 700; }
  h2 { font-size: 1rem; padding: 0.375rem 0.25rem 0; }
  a { color: var(--brand); }
  small, dt, .small { display: block; font-size: 0.875rem; color: var(--muted); }
  dd { font-weight: 700; }
  .card { background: var(--card); border: 1px solid var(--line); border-radius: 1rem; padding: 0.75rem; }
  .card.new { border: 2px solid var(--brand); }
  .rows { padding: 0 0.75rem; }
  .rows > * { display: block; min-height: 2.75rem; padding: 0.625rem 0; color: inherit; text-decoration: none; }
  .rows > * + * { border-top: 1px solid var(--line); }
  .apart { display: flex; gap: 0.75rem; align-items: baseline; justify-content: space-between; }
  .apart > :last-child:not(:only-child) { flex: none; }
  .badge { background: var(--tint); color: var(--brand); border-radius: 0.5rem; padding: 0.2rem 0.5rem; margin-right: 0.375rem; }
  .urgent { font-size: 0.875rem; font-weight: 700; color: var(--warning); }
  .note { background: var(--tint); padding: 0.625rem 0.75rem; border-radius: 0.75rem; }
  .note.warning { background: var(--warning-tint); color: var(--warning); }
  .note.danger { background: var(--danger-tint); color: var(--danger); }
  .buttons { display: flex; gap: 0.5rem; }
  button, .button, input { display: block; width: 100%; min-height: 3rem; padding: 0.7rem; border-radius: 0.75rem; font: inherit; }
  button, .button { border: 1px solid var(--brand); background: var(--card); color: var(--brand); font-weight: 700;
    text-align: center; text-decoration: none; cursor: pointer; }
  input { border: 1px solid var(--outline); background: var(--card); color: inherit; margin-top: 0.25rem; }
  label { display: block; }
  summary, .link { display: list-item; padding: 0.7rem 0.25rem; color: var(--brand); font-weight: 700; cursor: pointer; }
  .link { display: inline-block; width: auto; border: 0; background: none; }
  .main { background: var(--brand); color: var(--on-brand); }
  button.danger { border-color: var(--danger); color: var(--danger); }
  button:active, a:active { opacity: 0.7; }
  :focus-visible { outline: 3px solid var(--ink); outline-offset: 2px; }
</style>`);

export interface Page {
  title: string;
  subtitle?: string;
  /** It belongs to a stand-in, and says so. */
  standIn?: boolean;
  body: Content;
}

export type Fact = [label: string, value: Content];

/** A fact with no value is left out. */
export function factList(facts: Fact[]): Html {
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd><bdi>${value}</bdi></dd>
        </div>`,
    );
  return html`<dl class="card rows">${rows}</dl>`;
}

/** Sends a page that runs no script, can't be framed, and gives its address to no other site. */
export function show(reply: FastifyReply, { title, subtitle, standIn, body }: Page, status = 200): FastifyReply {
  const { markup } = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            ${subtitle && html`<small>${subtitle}</small>`}
          </div>
        </header>
        <main>
          ${standIn && html`<p class="note warning"><strong>Stand-in.</strong> No money is taken. Not valid for travel.</p>`}
          ${body}
        </main>
      </body>
    </html>`;
  return reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; frame-ancestors 'none'",
    )
    .header('referrer-policy', 'no-referrer')
    .header('cache-control', 'no-store')
    .send(markup);
}
