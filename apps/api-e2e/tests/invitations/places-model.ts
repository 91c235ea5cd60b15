/** Places, the waiting list and requests, written again without the server's code, as its judge. */
export function createModel(states, places) {
  /** Those who wait or ask, in their order of arrival. */
  let arrivals = [];
  let isLate = false;
  /** For each person, the state that an undo would bring back. */
  const before = {};

  const inState = (...wanted) => arrivals.filter((name) => wanted.includes(states[name]));
  const going = () => Object.values(states).filter((state) => state === "accepted").length;
  const hasRoom = () => places === null || going() < places;
  const arrive = (name) => (arrivals = [...arrivals.filter((other) => other !== name), name]);
  const seat = (name) => (states[name] = hasRoom() ? "accepted" : "waitlisted");
  const isOutside = (name) => ["none", "asked", "withdrew"].includes(states[name]);

  function accept({ name }) {
    if (!["invited", "declined"].includes(states[name])) return;
    before[name] = states[name];
    arrive(name);
    if (isLate) states[name] = "requested";
    else seat(name);
  }

  const moves = {
    accept,
    decline({ name }) {
      if (states[name] === "asked") states[name] = "withdrew";
      if (!["invited", "accepted", "waitlisted", "requested"].includes(states[name])) return;
      before[name] = states[name];
      states[name] = "declined";
    },
    undo({ name }) {
      const earlier = before[name];
      if (!earlier || states[name] === "removed") return;
      delete before[name];
      if (earlier === "accepted") arrive(name);
      if (earlier === "accepted" || earlier === "waitlisted") seat(name);
      else states[name] = earlier;
    },
    link({ name, autoApprove }) {
      if (!isOutside(name)) return accept({ name });
      if (states[name] !== "asked") arrive(name);
      states[name] = "asked";
      if (autoApprove && !isLate) moves.approve({ names: [name] });
    },
    approve({ names }) {
      for (const name of inState("asked", "requested").filter((each) => names.includes(each))) {
        arrive(name);
        seat(name);
      }
    },
    letIn({ name }) {
      if (["asked", "requested", "waitlisted"].includes(states[name])) states[name] = "accepted";
    },
    remove({ name }) {
      if (states[name] !== "none") states[name] = "removed";
    },
    setPlaces: (move) => void (places = move.places),
    setDeadline: ({ passed }) => void (isLate = passed),
  };

  return {
    apply(move) {
      moves[move.type](move);
      for (const name of inState("waitlisted")) seat(name);
    },
    /** As the organizer sees it, with positions in place of "waitlisted". */
    roster: () =>
      Object.fromEntries(
        Object.entries(states)
          .filter(([, state]) => !["none", "withdrew", "removed"].includes(state))
          .map(([name, state]) => [
            name,
            inState("waitlisted").indexOf(name) + 1 || (state === "asked" ? "requested" : state),
          ]),
      ),
  };
}
