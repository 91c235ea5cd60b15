import type { mailEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { answerFromMail, answerPage } from "./answer-page";
import { listLocalMail, localMailboxPage } from "./local-mailbox";
import { unsubscribe, unsubscribePage } from "./unsubscribe";

export const mailRoutes: Handlers<typeof mailEndpoints> = {
  getAnswerPage: ({ ctx, params }) => answerPage(ctx, params.token),
  answerFromMail: ({ ctx, params, form }) => answerFromMail(ctx, params.token, form),
  getUnsubscribePage: ({ ctx, params }) => unsubscribePage(ctx, params.token),
  unsubscribe: ({ ctx, params }) => unsubscribe(ctx, params.token),
  listLocalMail: ({ ctx, query }) => listLocalMail(ctx, query),
  getLocalMailbox: ({ ctx, params }) => localMailboxPage(ctx, params.userId),
};
