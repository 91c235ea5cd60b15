import { errorSchema, gameIdSchema, invitationSchema, toIso } from "@rtgo/shared";
import { z } from "zod";
import type { AccountScope } from "../account/scope";
import type { Queued } from "../outbox/kinds";
import { dropRefusalsOnceReinvited, dropRewoundReplies } from "./disproved";
import { queuedStepSchema, type Step } from "./shown-invitation";

const MAX_KEPT = 50;

const refusedAnswerSchema = z.object({
  gameId: gameIdSchema,
  gameTitle: z.string(),
  /** When an undo is refused, its answer stands. */
  step: z.enum(["answer", "undo"]).default("answer"),
  error: errorSchema,
});
export type RefusedAnswer = z.infer<typeof refusedAnswerSchema>;

/** Carries answers to the server, and keeps what it said to each. */
export function createAnswerQueue(scope: AccountScope) {
  const { api, device, keptStore, outbox, queries } = scope;
  const phone = keptStore("invitations/phone", z.object({ id: z.string(), turn: z.number() }), {
    id: device.newId(),
    turn: 0,
  });
  // A fetch that was already under way can bring back an older copy than these.
  const acknowledged = keptStore("invitations/acknowledged", z.array(invitationSchema), []);
  scope.onDispose(dropRewoundReplies(scope.queryClient, acknowledged));
  const refused = keptStore("invitations/refused", z.array(refusedAnswerSchema), []);
  scope.onDispose(dropRefusalsOnceReinvited(scope.queryClient, refused));

  function post({ payload: step, clientId, queuedAt }: Queued<Step>) {
    const params = { id: step.invitationId };
    const from = { id: phone.getState().id, turn: step.turn };
    if (step.type === "undo") {
      const { answerClientId } = step;
      return api.undoAnswer({
        params,
        body: { answerClientId, madeAt: toIso(queuedAt), phone: from },
      });
    }
    const { answer, version, shows } = step;
    return api.answerInvitation({
      params,
      body: { answer, version, clientId, reason: shows.declineReason, phone: from },
    });
  }

  const withoutRefusalFor = (gameId: string) =>
    refused.getState().filter((entry) => entry.gameId !== gameId);
  const dismissRefusal = (gameId: string) => refused.setState(withoutRefusalFor(gameId), true);

  const queue = outbox.register<Step>({
    name: "answer",
    schema: queuedStepSchema,
    lane: ({ invitationId }) => `answer/${invitationId}`,
    replaces: (newer, older) =>
      older.type === "answer" && older.invitationId === newer.invitationId,
    async send(item) {
      const invitation = await post(item);
      const others = acknowledged.getState().filter(({ id }) => id !== invitation.id);
      acknowledged.setState([...others, invitation].slice(-MAX_KEPT), true);
      dismissRefusal(invitation.gameId);
      // To answer is to read the notices about the game.
      void queries.invalidate("listNotices");
      void queries.invalidateTopic("games");
    },
    onRefused({ payload: { gameId, gameTitle, type } }, { body: error }) {
      const kept = [...withoutRefusalFor(gameId), { gameId, gameTitle, step: type, error }];
      refused.setState(kept.slice(-MAX_KEPT), true);
      void queries.invalidateTopic("games");
    },
  });

  return {
    queue,
    acknowledged,
    refused,
    dismissRefusal,
    nextTurn() {
      phone.setState(({ turn }) => ({ turn: turn + 1 }));
      return phone.getState().turn;
    },
  };
}
