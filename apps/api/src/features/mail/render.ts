import { html } from "hono/html";
import { APP_NAME } from "../../core/http/page";
import type { Fact } from "./facts";

export interface Link {
  label: string;
  url: string;
}

export interface MailContent {
  title: string;
  paragraphs: string[];
  facts: Fact[];
  /** The first is the button. */
  links: Link[];
  unsubscribeUrl: string;
}

const WHY = `You get this because you use ${APP_NAME}, and its app has not shown it to you.`;

const toText = ({ title, paragraphs, facts, links, unsubscribeUrl }: MailContent) =>
  [
    title,
    ...paragraphs,
    facts.map(([label, value]) => `${label}: ${value}`).join("\n"),
    ...links.map(({ label, url }) => `${label}:\n${url}`),
    `-- \n${WHY}\nStop mails about games:\n${unsubscribeUrl}\n`,
  ].join("\n\n");

/** Mail apps drop style sheets, so each element carries its own. The values are LOOK.md's. */
const STYLES = {
  frame:
    "max-width:480px;margin:0 auto;background:#fff;color:#111827;font:16px/1.4 system-ui,Arial,sans-serif;overflow-wrap:anywhere;word-break:break-word",
  band: "margin:0;padding:16px;background:#111827;color:#fff;font-weight:700",
  title: "margin:0 0 12px;font-size:22px;line-height:1.25",
  paragraph: "margin:12px 0",
  label: "margin:0;padding-top:8px;border-top:1px solid #e5e7eb;color:#59616e;font-size:14px",
  value: "margin:0 0 8px",
  button:
    "display:block;padding:13px 16px;border-radius:10px;background:#1264a3;color:#fff;font-weight:600;text-align:center;text-decoration:none",
  link: "display:block;padding:13px 16px;color:#1264a3;font-weight:600;text-align:center",
  footer: "margin:20px 0 0;color:#59616e;font-size:14px",
};

const withBreaks = (text: string) =>
  text.split("\n").map((line, at) => (at === 0 ? line : html`<br />${line}`));

const toLink = ({ label, url }: Link, at: number) =>
  html`<a href="${url}" style="${at === 0 ? STYLES.button : STYLES.link}">${label}</a>`;

const toFact = ([label, value]: Fact) =>
  html`<p style="${STYLES.label}">${label}</p>
    <p dir="auto" style="${STYLES.value}">${withBreaks(value)}</p>`;

const toParagraph = (text: string) => html`<p style="${STYLES.paragraph}">${withBreaks(text)}</p>`;

const toBody = ({ title, paragraphs, facts, links, unsubscribeUrl }: MailContent) =>
  html`<div style="${STYLES.frame}">
    <p style="${STYLES.band}">${APP_NAME}</p>
    <div style="padding:16px">
      <h1 dir="auto" style="${STYLES.title}">${title}</h1>
      ${paragraphs.map(toParagraph)} ${facts.map(toFact)}
      <div style="margin-top:16px">${links.map(toLink)}</div>
      <p style="${STYLES.footer}">
        ${WHY} <a href="${unsubscribeUrl}" style="color:#1264a3">Stop mails about games</a>
      </p>
    </div>
  </div>`;

/** The content as plain text, as an HTML page, and as that page's body. */
export async function renderMail(content: MailContent, subject: string) {
  const body = await toBody(content);
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;background:#f3f4f6">
        ${body}
      </body>
    </html>`;
  return { text: toText(content), body: body.toString(), page: page.toString() };
}
