import {
  type Answer,
  type Game,
  type GameId,
  type Invitation,
  isPlayer,
  meaningOf,
  MINUTE,
} from "@rtgo/shared";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import type { Live } from "../live/live";
import { createAnswerQueue } from "./answer-queue";
import {
  lastHeard,
  showInvitation,
  shownAnswerOf,
  stateWhileWaiting,
  type Step,
} from "./shown-invitation";

const UNDO_OFFERED_MS = MINUTE;

/** A game as it was fetched. Its invitation's version tells the server which plan was on screen. */
type InvitedGame = Pick<Game, "id" | "title" | "places" | "answerBy"> & { invitation: Invitation };

/** Answers that apply at once, and reach the server when they can. */
export function createInvitations(scope: AccountScope, live: Live) {
  const { clock, device, outbox } = scope;
  const { queue, acknowledged, refused, dismissRefusal, nextTurn } = createAnswerQueue(scope);
  /** For each game that was just answered, the step that would take the answer back. */
  const undoable = createStore<Partial<Record<GameId, Step>>>(() => ({}));
  const cancelExpiry = new Map<GameId, () => void>();

  const waitingFor = (gameId: GameId) =>
    queue.waiting.getState().filter(({ payload }) => payload.gameId === gameId);

  const shown = (invitation: Invitation) =>
    showInvitation(invitation, acknowledged.getState(), queue.waiting.getState());

  function offerUndo(gameId: GameId, step: Step | undefined) {
    cancelExpiry.get(gameId)?.();
    undoable.setState({ [gameId]: step });
    if (!step) return;
    const withdraw = () => offerUndo(gameId, undefined);
    cancelExpiry.set(gameId, clock.after(UNDO_OFFERED_MS, withdraw));
  }

  async function take(step: Step, clientId: string) {
    dismissRefusal(step.gameId);
    const queued = queue.add({ ...step, turn: nextTurn() }, clientId);
    // The GPS stops now, and not only once the server has heard.
    const leavesLiveGame = !isPlayer(step.shows) && live.store.getState().gameId === step.gameId;
    await Promise.all([queued, leavesLiveGame && live.leave()]);
  }

  refused.subscribe((now, before) => {
    for (const entry of now) if (!before.includes(entry)) offerUndo(entry.gameId, undefined);
  });
  scope.onDispose(() => cancelExpiry.forEach((cancel) => cancel()));

  return {
    waiting: queue.waiting,
    acknowledged,
    undoable,
    /** Answers that the server turned down. Each stays until it is dismissed. */
    refused,
    dismissRefusal,
    shown,

    /** Accepts, reconfirms, declines or leaves. To decline again is to give a reason. */
    async answer(game: InvitedGame, answer: Answer, reason?: string) {
      const { id: gameId, title, invitation } = game;
      const before = shown(invitation);
      const declineReason = (answer === "declined" && reason?.trim()) || null;
      const repeats = meaningOf(before).answer === answer && !before.needsReconfirm;
      if (repeats && (declineReason ?? before.declineReason) === before.declineReason) return;

      const clientId = device.newId();
      const about = { invitationId: invitation.id, gameId, gameTitle: title, turn: 0 };
      // This answer may replace an unsent one, which the server then could not go back to.
      const unsent = waitingFor(gameId).at(-1)?.payload;
      const state = stateWhileWaiting(game, before, answer);
      const shows = { state, declineReason, needsReconfirm: false, acceptedPlan: null };
      const undone = {
        ...before,
        state: stateWhileWaiting(game, { ...before, state }, before.state),
      };
      const back: Step =
        unsent?.type === "answer"
          ? unsent
          : { ...about, type: "undo", answerClientId: clientId, shows: shownAnswerOf(undone) };
      offerUndo(gameId, repeats ? undefined : back);

      await take(
        { ...about, type: "answer", answer, version: invitation.version, shows },
        clientId,
      );
    },

    async undo(gameId: GameId) {
      const step = undoable.getState()[gameId];
      if (!step) return;
      offerUndo(gameId, undefined);
      const answerIsWaiting = () =>
        step.type === "undo" &&
        waitingFor(gameId).some(({ clientId }) => clientId === step.answerClientId);
      const wasWaiting = answerIsWaiting();
      const clientId = device.newId();
      const taken = take(step, clientId);
      // The undo replaced an answer that never left the phone, so there is nothing to send.
      if (wasWaiting && !answerIsWaiting()) queue.discard((item) => item.clientId === clientId);
      await taken;
    },

    /** Whether the server counts the user as a player, whatever still waits on this phone. */
    isConfirmedPlayer: (invitation: Invitation) =>
      isPlayer(lastHeard(invitation, acknowledged.getState())),

    /** Sends the game's answer now, for what can't go on without it. */
    async deliver(gameId: GameId): Promise<"settled" | "waiting"> {
      await outbox.flush();
      return waitingFor(gameId).length > 0 ? "waiting" : "settled";
    },
  };
}
