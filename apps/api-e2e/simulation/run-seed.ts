import { SECOND } from "@rtgo/shared";
import { eventually } from "@rtgo/testing";
import { checkAgreement, checkConduct, checkStorage } from "./invariants";
import { playMove } from "./moves";
import type { Stage } from "./stage";
import { createWorld, type World } from "./world";

const MOVES = 80;

/** Ends the faults, and does nothing else that would make a phone fetch again. */
async function settle(world: World) {
  world.faulty = false;
  await world.databaseFaults.stop();
  for (const actor of world.actors) {
    actor.device.network.set(true);
    actor.device.foreground.set(true);
    await actor.launch();
  }
  await eventually(async () => {
    for (const { link } of world.actors) link.cutSilentSockets();
    world.server.clock.advance(2 * SECOND);
    await Bun.sleep(20);
    await checkAgreement(world);
  });
}

/** The seed fixes the moves and each link's luck. How they interleave is left to real time. */
export async function runSeed(stage: Stage, seed: number) {
  const { server, database, logged } = stage;
  logged.length = 0;
  const world = await createWorld(stage, seed);
  try {
    await settle(world);
    world.faulty = true;
    world.databaseFaults.start();
    for (let move = 0; move < MOVES; move++) {
      await playMove(world);
      // Round trips to the server, so that the script keeps its pace on a slow machine.
      for (let trips = world.dice.below(5); trips > 0; trips--)
        await world.organizer.send("health");
      await Bun.sleep(1);
      server.clock.advance(world.dice.pick([0, 1, 1, 5]) * SECOND);
    }
    await settle(world);
    await checkStorage(world);
    checkConduct(world);
    return world;
  } catch (cause) {
    const story = world.story.map((line, index) => `${index + 1} ${line}`).join(", ");
    throw new Error(`Seed ${seed}: ${cause}\n${story}`, { cause });
  } finally {
    await Promise.all(world.actors.map((actor) => actor.kill()));
    for (const { link } of world.actors) link.stop();
    await world.databaseFaults.stop();
    if (world.databaseFaults.struck() > 0) {
      // Leaves no silent connection to the next seed.
      database?.cutAll();
      await eventually(() => world.organizer.call("health"));
    }
  }
}
