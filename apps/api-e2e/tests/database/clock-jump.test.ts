import { expect, test } from "bun:test";
import { DAY, HOUR, MINUTE, REMINDER_LEAD_MS, toIso } from "@rtgo/shared";
import { accepted, describeOnBothDatabases, makeTeam } from "@rtgo/testing";
import { invitedGame, kindsAbout, outcomeOf } from "../invitations/support";
import { storedFixes } from "../live/stored";

describeOnBothDatabases(
  "after the clock has jumped a year ahead and back",
  (server) => {
    async function jumpAndReturn() {
      server.clock.skew(365 * DAY);
      await server.runDueJobs();
      server.clock.skew(-365 * DAY);
    }

    test("reminders go out on time", async () => {
      await jumpAndReturn();
      const startAt = toIso(server.clock.now() + REMINDER_LEAD_MS + MINUTE);
      const { bo, game } = await invitedGame(server, { startAt });
      await server.advance(MINUTE);
      expect(await kindsAbout(bo, game.id)).toContain("reminder");
    });

    test("positions go after their 30 days", async () => {
      await jumpAndReturn();
      const { ana, gameId } = await makeTeam(server);
      accepted(await ana.move());
      await ana.call("endGame", { params: { id: gameId } });
      await server.advance(30 * DAY + HOUR);
      expect(await storedFixes(server, ana)).toEqual([]);
    });

    test.each(["proof", "mailedCode"])(
      "a %s allowance that was spent meanwhile is there again",
      async (name) => {
        const spend = () => outcomeOf(server.ctx.limiter.spend(name, "someone"));
        server.clock.skew(365 * DAY);
        while ((await spend()) === "ok");
        expect(await spend()).toBe("rate_limited");
        server.clock.skew(-365 * DAY);
        expect(await spend()).toBe("ok");
      },
    );
  },
  { env: { RATE_LIMITS: "on" } },
);
