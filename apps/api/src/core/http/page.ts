import { ERROR_STATUS, type ErrorBody } from "@rtgo/shared";
import { html, raw } from "hono/html";

export type Html = ReturnType<typeof html>;

interface Page {
  title: string;
  /** More tags for the head. */
  head?: Html;
  body: Html;
  status?: number;
}

export const APP_NAME = "Real Time Group Outdoor";

/** The values are LOOK.md's. */
const STYLE = `
:root { color-scheme: light dark; --page: #fff; --field: #f3f4f6; --band: #111827; --text: #111827;
  --muted: #59616e; --border: #e5e7eb; --accent: #1264a3 }
@media (prefers-color-scheme: dark) { :root { --page: #1a1d21; --field: #2c2f33; --band: #0d0f12;
  --text: #e5e7eb; --muted: #a7aeba; --border: #374151; --accent: #7ab8ee } }
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.4 system-ui, sans-serif;
  overflow-wrap: anywhere }
header { background: var(--band); color: #fff; font-weight: 700 }
header p, main { max-width: 480px; margin: 0 auto; padding: 16px }
h1 { margin: 4px 0 12px; font-size: 1.375rem; line-height: 1.25 }
p { margin: 12px 0 }
a { color: var(--accent) }
dl { margin: 12px 0 20px; border-top: 1px solid var(--border) }
dt { padding-top: 8px; color: var(--muted); font-size: .875rem }
dd { margin: 0; padding-bottom: 8px; border-bottom: 1px solid var(--border); white-space: pre-line }
.muted { color: var(--muted); font-size: .875rem }
.notice { padding: 12px; border-radius: 8px; background: var(--field); font-weight: 600 }
.button { display: block; width: 100%; min-height: 48px; margin: 12px 0; padding: 12px 16px; border: 0;
  border-radius: 10px; background: #1264a3; color: #fff; font: inherit; font-weight: 600;
  text-align: center; text-decoration: none; cursor: pointer }
.button.secondary { background: var(--field); color: var(--text) }
.button:active { opacity: .7 }`;

/** A page's address holds a secret, so it is kept from caches, search engines and other sites. */
const HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "cache-control": "no-store",
  "referrer-policy": "no-referrer",
  "x-robots-tag": "noindex, nofollow",
  "content-security-policy":
    "default-src 'self'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

/** A small page that needs no other file. Build its parts with `html`, which escapes every value. */
export async function renderPage({ title, head, body, status = 200 }: Page): Promise<Response> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head} ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header><p>${APP_NAME}</p></header>
        <main>${body}</main>
      </body>
    </html>`;
  return new Response(page.toString(), { status, headers: HEADERS });
}

const DEAD_LINK = {
  title: "This link doesn't work",
  advice:
    "It may have been turned off, replaced or copied in part. Ask the organizer for a new one.",
};

/** What a browser is shown when a page's call is refused. */
export function renderRefusalPage({ code, message, field }: ErrorBody): Promise<Response> {
  const { title, advice } =
    code === "not_found" || field === "token"
      ? DEAD_LINK
      : { title: "That didn't work", advice: message };
  return renderPage({
    title,
    status: ERROR_STATUS[code],
    body: html`<h1>${title}</h1>
      <p>${advice}</p>`,
  });
}
