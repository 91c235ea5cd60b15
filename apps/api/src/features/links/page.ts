import { ACTIVITY_NAMES, LINK_PAGE_PATH, LINK_SCREEN_PATH } from "@rtgo/shared";
import { html } from "hono/html";
import type { Context } from "../../core/context";
import { APP_NAME, renderPage } from "../../core/http/page";
import { webAppScripts } from "../../core/http/web-app";
import { formatGameTime } from "../games/game-time";
import { formatHeadCount } from "../games/head-count";
import { previewLink } from "./held-link";
import { linkUrlOf } from "./own-link";

/** What a link opens. The web app loads while it is being read. */
export async function renderLinkPage(ctx: Context, heldToken: string): Promise<Response> {
  const { token, ...game } = await previewLink(ctx, heldToken);
  const { WEB_DIR } = ctx.config;
  const scripts = WEB_DIR ? await webAppScripts(WEB_DIR) : [];
  const organizer = html`<bdi>${game.organizerName}</bdi>`;
  const activity = ACTIVITY_NAMES[game.activityType];
  const when = formatGameTime(game);
  // Messengers keep a preview for days, so it holds no count.
  const summary = `${game.organizerName} invites you · ${activity} · ${when}`;

  const head = html`<meta name="description" content="${summary}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${APP_NAME}" />
    <meta property="og:title" content="${game.title}" />
    <meta property="og:description" content="${summary}" />
    ${ctx.publicUrl() && html`<meta property="og:url" content="${linkUrlOf(ctx, token)}" />`}
    <meta name="twitter:card" content="summary" />
    ${scripts.map((src) => html`<link rel="prefetch" as="script" href="${src}" />`)}`;

  const body = html`<p class="muted">${organizer} invites you</p>
    <h1 dir="auto">${game.title}</h1>
    <dl>
      <dt>${activity}</dt>
      <dd>${when}${game.state === "live" ? " · Live now" : ""}</dd>
      <dt>Players</dt>
      <dd>${formatHeadCount(game)}</dd>
    </dl>
    <p>
      This link is an offer of friendship: joining makes you and ${organizer} friends in the app.
      ${game.needsApproval ? html`${organizer} approves each newcomer first.` : ""}
    </p>
    ${WEB_DIR && html`<a class="button" href="${LINK_SCREEN_PATH}${token}">Join this game</a>`}
    <a class="button secondary" href="rtgo:/${LINK_PAGE_PATH}${token}">Open in the installed app</a>
    <p class="muted">Answering is free${WEB_DIR ? ", and needs no download" : ""}.</p>`;

  return renderPage({ title: game.title, head, body });
}
