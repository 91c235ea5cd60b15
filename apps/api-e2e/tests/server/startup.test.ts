import { expect, test } from "bun:test";
import { parseConfig } from "@rtgo/api";
import {
  describeOnBothDatabases,
  makeDataDir,
  removeFolder,
  startTestServer,
  visitorOf,
} from "@rtgo/testing";

describeOnBothDatabases("a started server", (server) => {
  test("is healthy, and says which mode it is in", async () => {
    expect(await visitorOf(server).call("health")).toEqual({ ok: true });
    expect((await visitorOf(server).call("getServerInfo")).mode).toBe("local");
  });

  test("documents its routes", async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    expect(paths["/health"].get["x-access"]).toBe("open");
  });

  test("answers an unknown route with a coded error", async () => {
    const response = await fetch(`${server.url}/nothing`);
    expect([response.status, (await response.json()).error.code]).toEqual([404, "not_found"]);
  });

  test("comes back on the same port after a restart", async () => {
    await server.restart();
    expect(await visitorOf(server).call("health")).toEqual({ ok: true });
  });
});

test("production names every setting that is missing", () => {
  for (const name of ["DATABASE_URL", "AUTH_SECRET", "SMTP_URL", "MAIL_FROM"]) {
    expect(() => parseConfig({})).toThrow(`${name} is required`);
  }
});

test("production refuses to turn rate limits off", () => {
  expect(() => parseConfig({ RATE_LIMITS: "off" })).toThrow(
    "RATE_LIMITS can be off in local mode only",
  );
});

test("local mode listens on loopback unless HOST is set", () => {
  expect(parseConfig({ APP_MODE: "local" }).HOST).toBe("127.0.0.1");
});

test("a second server on the same folder is refused until the first stops", async () => {
  const env = { DATA_DIR: await makeDataDir() };
  const first = await startTestServer({ env });
  await expect(startTestServer({ env })).rejects.toThrow("Another server is using");
  await first.stop();
  await (await startTestServer({ env })).stop();
  await removeFolder(env.DATA_DIR);
});
