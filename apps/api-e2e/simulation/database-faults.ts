import { Refusal, SECOND } from "@rtgo/shared";
import type { DatabaseFate, FaultyDatabase, TestUser } from "@rtgo/testing";
import type { Dice } from "./dice";

export type DatabaseFaults = ReturnType<typeof createDatabaseFaults>;

/** How long a server may take to notice that its LISTEN connection is silent. */
const RELAY_TIMEOUT_MS = 4.5 * SECOND;
const MAX_TRIES = 400;

const isRelays = (statement: string) => /^((un)?listen |select 1$)/.test(statement);

/** What goes wrong between the server and PostgreSQL. With no such link, nothing does. */
export function createDatabaseFaults(database: FaultyDatabase | undefined, dice: Dice) {
  const perThousand = dice.pick([0, 8, 25]);
  let outage = Promise.resolve();
  let silencedAt = -Infinity;
  let struck = 0;

  function fateOf(statement: string): DatabaseFate {
    // A commit is where a lost reply does harm.
    const isCommit = statement === "commit";
    if (dice.below(1000) >= perThousand * (isCommit ? 12 : 1)) return "pass";
    struck += 1;
    // Each silence costs a timeout, so they are few.
    if (!isRelays(statement) && dice.percent(4)) return dice.pick(["silence", "silenceReply"]);
    return dice.percent(isCommit ? 75 : 50) ? "cutReply" : "cut";
  }

  function strike(fault: (link: FaultyDatabase) => void) {
    if (!database) return;
    struck += 1;
    fault(database);
  }

  return {
    struck: () => struck,
    start() {
      if (database) database.decide = fateOf;
    },
    async stop() {
      if (database) database.decide = () => "pass";
      await outage;
    },
    cutAll: () => strike((link) => link.cutAll()),
    silenceAll: () =>
      strike((link) => {
        silencedAt = performance.now();
        link.silenceAll();
      }),
    /** The moves go on meanwhile, and each lets the simulated time pass. */
    takeDown: () =>
      strike((link) => {
        link.takeDown();
        outage = Bun.sleep(20 + dice.below(200)).then(link.restore);
      }),

    /** Makes the script's own calls try until they are answered, so that it knows their outcome. */
    retryCallsOf(user: TestUser) {
      const { call } = user;
      user.call = async (name, input) => {
        for (let tries = 1; ; tries++) {
          try {
            const result = await call(name, input);
            // If the first try was stored, only the relay can tell the server so.
            const deafMs = silencedAt + RELAY_TIMEOUT_MS - performance.now();
            if (tries > 1 && deafMs > 0) await Bun.sleep(deafMs);
            return result;
          } catch (error) {
            const codes = ["unavailable", "unauthenticated"];
            const isTemporary = error instanceof Refusal && codes.includes(error.code);
            if (!isTemporary) throw error;
            if (tries === MAX_TRIES) throw new Error(`${name} is never answered`, { cause: error });
            await Bun.sleep(10);
          }
        }
      };
    },
  };
}
