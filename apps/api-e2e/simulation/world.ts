import type { InvitationState, UserId } from "@rtgo/shared";
import { entitle, type Fate, makeLiveGame, makeUser, planGame } from "@rtgo/testing";
import { type Actor, startActor } from "./actor";
import { createDatabaseFaults } from "./database-faults";
import { createDice, type Dice } from "./dice";
import { createSecrets } from "./secrets";
import type { Stage } from "./stage";

export type World = Awaited<ReturnType<typeof createWorld>>;

function badLuck(dice: Dice, faultPercent: number): Fate {
  if (!dice.percent(faultPercent)) return "pass";
  const delayMs = dice.below(120);
  return dice.pick<Fate>([
    "cut",
    "cut",
    "silence",
    "duplicate",
    "duplicate",
    delayMs,
    delayMs,
    delayMs,
  ]);
}

/** Ana runs a live game and plans another. Bo has a second phone, which only answers invitations. */
export async function createWorld({ server, database, logged }: Stage, seed: number) {
  const dice = createDice(`${seed}`);
  const users = await Promise.all(["Ana", "Bo", "Cy", "Di"].map((name) => makeUser(server, name)));
  const [ana, bo, cy, di] = users;
  const databaseFaults = createDatabaseFaults(database, createDice(`${seed}/database`));
  users.forEach(databaseFaults.retryCallsOf);
  const live = await makeLiveGame(ana, [bo, cy], { invited: [di] });
  const planned = await planGame(ana, { invited: [bo, cy, di] });
  const games = [live.id, planned.id];
  const secrets = createSecrets(server.clock);
  if (dice.percent(50)) await entitle(di);
  else secrets.shutOut(di.id, "unpaid");

  const [spare, ...players] = await Promise.all([
    startActor(server, bo, "Bo's second phone", games),
    ...users.map((user) => startActor(server, user, user.username.split("_")[0], games)),
  ]);
  const actors = [...players, spare];
  // A join can outlast the short timeout on a busy machine, and the script joins again anyway.
  await Promise.allSettled(
    players.slice(0, 3).map(({ phone }) => phone.account.live.join(live.id)),
  );

  const faultPercent = dice.pick([3, 10, 25]);
  const world = {
    server,
    dice,
    organizer: ana,
    guests: [bo, cy, di],
    players,
    actors,
    games,
    liveId: live.id,
    plannedId: planned.id,
    secrets,
    databaseFaults,
    logged,
    faulty: false,
    story: [] as string[],
    said: [] as { by: Actor; text: string }[],
    placed: [] as { by: Actor; name: string }[],
    takenDown: new Set<string>(),
    /** What each guest last chose for the planned game, or null once someone else had a say. */
    chosen: new Map<UserId, InvitationState | null>([[bo.id, null]]),
  };

  for (const actor of actors) {
    const luck = createDice(`${seed}/${actor.name}`);
    actor.link.decide = (crossing) => {
      if (crossing.to === "phone") secrets.inspect(actor.user.id, crossing);
      return world.faulty ? badLuck(luck, faultPercent) : "pass";
    };
  }
  return world;
}
