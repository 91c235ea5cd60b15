import { afterAll, beforeAll, describe, test } from "bun:test";
import { describeWithPostgres } from "@rtgo/testing";
import { runSeed } from "../../simulation/run-seed";
import { type Stage, startStage } from "../../simulation/stage";

function testSeeds(seeds: number[], start: () => Promise<Stage>) {
  let stage: Stage;
  beforeAll(async () => void (stage = await start()));
  afterAll(() => stage.stop());
  test.each(seeds)(
    "after the faults of seed %d nothing is lost or leaked, and every phone agrees with the server",
    (seed) => runSeed(stage, seed),
  );
}

describe("on PGlite", () => testSeeds([1, 2], startStage));

describeWithPostgres("on PostgreSQL", (postgres) =>
  describe("with database faults", () => testSeeds([3, 4, 5, 6], () => startStage(postgres))),
);
