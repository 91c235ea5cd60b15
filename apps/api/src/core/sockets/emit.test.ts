import { expect, test } from "bun:test";
import { emitTo } from "./emit";

test("a field that the event does not name is not sent", () => {
  const sent = [];
  const gameId = crypto.randomUUID();
  emitTo({ emit: (...event) => sent.push(event) }, "game:state", {
    gameId,
    state: "live",
    secret: 1,
  });
  expect(sent).toEqual([["game:state", { gameId, state: "live" }]]);
});
