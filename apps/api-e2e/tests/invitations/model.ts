/** The rules of docs/invitations.md, written again without the server's code, as its judge. */
export const START = {
  game: "planned",
  friends: true,
  plan: 0,
  state: "invited",
  version: 1,
  askedAgain: false,
  removedAfterDeclining: false,
  reminded: false,
  /** The current answer: its id, the plan that it was given to, and what was there before. */
  answer: null,
  answerVersion: 0,
  received: [],
};

const isOpen = (model) => model.game === "planned" || model.game === "live";
const moved = (model, change) => ({ ...model, ...change, version: model.version + 1 });
const removed = (model) =>
  model.state === "removed"
    ? model
    : moved(model, {
        state: "removed",
        answer: null,
        answerVersion: 0,
        removedAfterDeclining: model.state === "declined",
      });

export const needsReconfirm = (model) =>
  model.state === "accepted" && model.answer.plan !== model.plan;

/** Each gives the next model, or the code of the refusal. */
export const RULES = {
  invite(model) {
    if (!isOpen(model)) return "game_over";
    if (model.state === "invited" || model.state === "accepted") return model;
    if (!model.friends) return "not_friends";
    const again = model.state === "declined" || model.removedAfterDeclining;
    if (again && model.askedAgain) return "already_asked_again";
    return moved(model, {
      state: "invited",
      answer: null,
      answerVersion: 0,
      askedAgain: again || model.askedAgain,
      removedAfterDeclining: false,
    });
  },
  answer(before, { answer, seen, clientId }) {
    if (before.received.includes(clientId)) return before;
    if (before.state === "removed") return "invitation_removed";
    if (!isOpen(before)) return "game_over";
    const model = { ...before, received: [...before.received, clientId] };
    if (model.state === answer) {
      if (!needsReconfirm(model) || seen.plan <= model.answer.plan) return model;
    } else {
      if (model.state === "declined" && !model.friends) return "not_friends";
      if (seen.version < model.answerVersion) return "stale_answer";
    }
    const previous = { state: model.state, answer: model.answer };
    return moved(model, {
      state: answer,
      answer: { clientId, plan: seen.plan, previous },
      answerVersion: model.version + 1,
    });
  },
  undo(before, { answerClientId }) {
    const receipt = `undo ${answerClientId}`;
    if (before.received.includes(receipt)) return before;
    const model = { ...before, received: [...before.received, receipt, answerClientId] };
    if (!before.received.includes(answerClientId)) return model;
    if (model.state === "removed") return "invitation_removed";
    if (!isOpen(model)) return "game_over";
    if (model.state === "invited") return model;
    if (model.state === "declined" && !model.friends) return "not_friends";
    if (model.answer.clientId !== answerClientId) return "stale_answer";
    const { state, answer } = model.answer.previous;
    return moved(model, {
      state,
      answer: answer && { plan: answer.plan },
      answerVersion: state === "invited" ? 0 : model.version + 1,
    });
  },
  remove: (model) => (isOpen(model) ? removed(model) : "game_over"),
  unfriend(model) {
    const removes = model.friends && isOpen(model) && model.state !== "accepted";
    return { ...(removes ? removed(model) : model), friends: false };
  },
  block: (model) => ({ ...(isOpen(model) ? removed(model) : model), friends: false }),
  move: (model) => (isOpen(model) ? moved(model, { plan: model.plan + 1 }) : "game_over"),
  rename: (model) => (isOpen(model) ? model : "game_over"),
  remind(model) {
    if (!isOpen(model)) return "game_over";
    return model.reminded ? "reminded_recently" : { ...model, reminded: model.state === "invited" };
  },
  start: (model) => (isOpen(model) ? { ...model, game: "live" } : "game_over"),
  end(model) {
    if (model.game === "planned") return "game_not_live";
    return model.game === "cancelled" ? "game_over" : { ...model, game: "ended" };
  },
  cancel(model) {
    if (model.game === "live") return "game_live";
    return model.game === "planned" ? { ...model, game: "cancelled" } : model;
  },
};
