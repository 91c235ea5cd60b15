import { test } from "bun:test";
import { serverForTests } from "@rtgo/testing";
import { runSeed } from "../../simulation/run-seed";

const server = serverForTests();

test.each([1, 2, 3, 4, 5, 6])(
  "after the faults of seed %d nothing is lost or leaked, and every phone agrees with the server",
  (seed) => runSeed(server, seed),
);
