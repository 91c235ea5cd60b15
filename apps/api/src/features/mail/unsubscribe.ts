import { eq } from "drizzle-orm";
import { html } from "hono/html";
import { askToRefresh, type Context, inTransaction } from "../../core/context";
import { renderPage } from "../../core/http/page";
import { users } from "../users/schema";
import { deadLink, userOfUnsubscribeLink } from "./links";

const ASK = html`<h1>Stop mails about games?</h1>
  <p>Invitations, changes and cancellations will then reach you only when you open the app.</p>
  <form method="post"><button class="button">Stop these mails</button></form>`;

const DONE = html`<h1>Mails about games are off</h1>
  <p>You can turn them on again in the app, under Account. Codes for signing in still come.</p>`;

export async function unsubscribePage(ctx: Context, token: string): Promise<Response> {
  const userId = userOfUnsubscribeLink(ctx, token);
  const [user] = await ctx.db
    .select({ wantsMail: users.wantsMail })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw deadLink();
  return renderPage({ title: "Mails about games", body: user.wantsMail ? ASK : DONE });
}

export async function unsubscribe(ctx: Context, token: string): Promise<Response> {
  const userId = userOfUnsubscribeLink(ctx, token);
  await inTransaction(ctx, async (tx) => {
    await tx.db.update(users).set({ wantsMail: false }).where(eq(users.id, userId));
    askToRefresh(tx, [userId], "profile");
  });
  return unsubscribePage(ctx, token);
}
