import { SECOND } from "@rtgo/shared";
import { type TestServer, type TestUser, visitorOf } from "@rtgo/testing";
import { answerPath, unsubscribePath } from "../../../api/src/features/mail/links";

/** The longest that a mail may take to someone with no app connected. */
export const PROMPTLY = 10 * SECOND;

/** Lets what is queued go out, and gives all that a local server has for the user, oldest first. */
export async function mailsOf(server: TestServer, { email }: TestUser, afterMs = PROMPTLY) {
  await server.advance(afterMs);
  const { items } = await visitorOf(server).call("listLocalMail", { query: { to: email } });
  return items.reverse();
}

export const subjectsOf = async (...given: Parameters<typeof mailsOf>) =>
  (await mailsOf(...given)).map(({ subject }) => subject);

export const answerLinkIn = (text = "") => /http\S+\/r\/\S+/.exec(text)![0];
export const unsubscribeLinkIn = (text = "") => /http\S+\/u\/\S+/.exec(text)![0];
export const tokenOf = (link: string) => link.split("/").at(-1)!;

/** The tokens that a mail about this invitation would carry. */
export const tokensFor = ({ ctx }: TestServer, invitation) => ({
  answer: tokenOf(answerPath(ctx, invitation)),
  unsubscribe: tokenOf(unsubscribePath(ctx, invitation.inviteeId)),
});

export const post = (url: string, form: Record<string, string>) =>
  fetch(url, { method: "POST", body: new URLSearchParams(form) });
