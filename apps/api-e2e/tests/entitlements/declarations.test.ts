import { expect, test } from "bun:test";
import { CLIENT_EVENTS, type Endpoint, type EndpointName, ENDPOINTS } from "@rtgo/shared";
import { makeUser, serverForTests, visitorOf } from "@rtgo/testing";
import { createHttpApp } from "../../../api/src/core/http/app";
import { GUARDS, ROUTES } from "../../../api/src/routes";
import { FREE_EVENTS } from "./free-paths";
import { GATED_CALLS, GATED_EVENTS } from "./gated-paths";
import { EVENT_NAMES } from "./scene";

const server = serverForTests();
const endpoints = Object.entries(ENDPOINTS) as [EndpointName, Endpoint][];
const isGated = ({ access }: { access: string }) => access.startsWith("gated:");

test("the server has exactly the routes that are declared", () => {
  const served = createHttpApp(server.ctx, ROUTES, GUARDS).routes.map(
    ({ method, path }) => `${method} ${path}`,
  );
  const declared = endpoints.map(
    ([, { method, path }]) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`,
  );
  const plumbing = ["ALL /*", "GET /openapi.json"];
  expect([...new Set(served)].sort()).toEqual([...declared, ...plumbing].sort());
});

test("every gated call and every event is tried against every status", () => {
  const gatedCalls = endpoints.filter(([, endpoint]) => isGated(endpoint)).map(([name]) => name);
  expect([...Object.keys(GATED_CALLS), "deliverEvent"].sort()).toEqual(gatedCalls.sort());
  const declared = (gated: boolean) =>
    EVENT_NAMES.filter((name) => isGated(CLIENT_EVENTS[name]) === gated).sort();
  expect(Object.keys(GATED_EVENTS).sort()).toEqual(declared(true));
  expect(FREE_EVENTS.toSorted()).toEqual(declared(false));
});

test("an event that is not declared is refused", async () => {
  const { socket } = await (await makeUser(server)).connect();
  expect(await socket.emitWithAck("position:all", {})).toMatchObject({ ok: false });
  socket.close();
});

test("only what is declared open answers a visitor", async () => {
  for (const [name, { access }] of endpoints) {
    if (access === "open") continue;
    const { status } = await visitorOf(server).send(name);
    expect([name, status]).toEqual([name, 401]);
  }
});

test("no answer that is free has a place for a player's status, a marker or a message", async () => {
  const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json();
  const telltale = /"(accuracyM|speedMps|batteryPct|headingDeg|creatorId|audioKey|senderId)":/;
  const spelledOut = (schema: unknown): string =>
    JSON.stringify(schema).replace(/"#\/components\/schemas\/(\w+)"/g, (_, name) =>
      spelledOut(components.schemas[name]),
    );
  const telling = endpoints.filter(([, { method, path }]) =>
    telltale.test(spelledOut(paths[path][method].responses)),
  );
  expect(telling.map(([name]) => name)).toContain("getLiveSnapshot");
  expect(telling.filter(([, endpoint]) => !isGated(endpoint))).toEqual([]);
});
