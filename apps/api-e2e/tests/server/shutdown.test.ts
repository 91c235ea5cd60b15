import { expect, test } from "bun:test";
import { createLog, parseConfig } from "@rtgo/api";
import { describeWithPostgres, makeUser, startTestServer } from "@rtgo/testing";
import { io } from "socket.io-client";

describeWithPostgres("a server that stops", (postgres) => {
  test.each(["handshake", "dropped call"])(
    "keeps its database open for the session look-up of a %s",
    async (kind) => {
      const logged: string[] = [];
      const log = createLog(parseConfig({ APP_MODE: "local", LOG_LEVEL: "warn" }), {
        write: (line) => void logged.push(line),
      });
      const env = { DATABASE_URL: await postgres.createDatabase() };
      const server = await startTestServer({ env, log });
      const token = (await makeUser(server)).tokens.accessToken;

      // Checking a token's signature takes a moment, and the look-up comes after it.
      const checking = Promise.withResolvers<void>();
      const checked = Promise.withResolvers<void>();
      const { readAccess } = server.ctx.tokens;
      server.ctx.tokens.readAccess = async (sent) => {
        checking.resolve();
        await Bun.sleep(200);
        return readAccess(sent).finally(checked.resolve);
      };

      const phone = new AbortController();
      if (kind === "handshake") {
        io(server.url, { transports: ["websocket"], auth: { token }, reconnection: false });
      } else {
        const headers = { authorization: `Bearer ${token}` };
        fetch(`${server.url}/users/me`, { headers, signal: phone.signal }).catch(() => {});
      }
      await checking.promise;
      phone.abort();
      await server.stop();

      await checked.promise;
      await new Promise(setImmediate);
      expect(logged).toEqual([]);
    },
  );
});
