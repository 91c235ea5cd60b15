import { beforeAll, expect, test } from "bun:test";
import { ENDPOINTS, ERROR_STATUS, fillPath } from "@rtgo/shared";
import { describeOnBothDatabases, request } from "@rtgo/testing";
import * as fc from "fast-check";
import { EVENT_ROWS, ROUTE_ROWS } from "./calls";
import { refusalCodeOf } from "./outcome";
import { makeWorld } from "./world";

const RUNS = { seed: 7, numRuns: Number(process.env.MALFORMED_RUNS ?? 30), endOnFailure: true };
const CLEAR_REFUSALS = Object.keys(ERROR_STATUS).filter((code) => ERROR_STATUS[code] < 500);

const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");
const NO_ID = "00000000-0000-0000-0000-000000000000";
const SHAPES = [undefined, null, true, [], {}, [[]], [null], { toString: 1 }];
const NUMBERS = [-1, 0, -0.5, 0.5, 2 ** 31, 2 ** 53, -(2 ** 31) - 1, 1e39, 1e308, -1e308, 5e-324];
const TEXTS = ["", " ", "\0", "a\0b", "\ud800", "%", "_", "\\", "'", "{}", "x".repeat(3000)];
const WORDS = ["NaN", "Infinity", "constructor", "__proto__", NO_ID];
const TIMES = ["0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2027-02-30T00:00:00+23:59"];
const awkward = fc.constantFrom(...SHAPES, ...NUMBERS, ...TEXTS, ...WORDS, ...TIMES);
const malformed = fc.oneof(
  { weight: 5, arbitrary: awkward },
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
  fc.array(awkward, { maxLength: 3 }).map(asCursor),
);

/** The way to each value inside `value`. */
const pathsIn = (value) =>
  value && typeof value === "object" && !(value instanceof Blob)
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((rest) => [key, ...rest]),
      ])
    : [];

function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceAt(value[key], rest, replacement) });
}

/** Calls `send` with well-formed inputs in which one value has been replaced. */
const tryMalformed = (makeInput, paths, send) =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), malformed, async (path, value) => {
      const inAddress = ["params", "query", "form"].includes(path[0]);
      const text = (typeof value === "string" ? value : JSON.stringify(value))?.toWellFormed();
      const code = await send(replaceAt(makeInput(), path, inAddress ? text : value));
      expect([undefined, ...CLEAR_REFUSALS]).toContain(code);
    }),
    RUNS,
  );

const codeOf = async (response) => refusalCodeOf(response, await response.text());

describeOnBothDatabases("malformed input gets a clear answer", (server) => {
  let world;
  beforeAll(async () => void (world = await makeWorld(server)));

  for (const row of EVENT_ROWS) {
    test(`in the ${row.name} event`, async () => {
      const raw = await world.people.organizer.connect();
      const input = () => row.input(world);
      await tryMalformed(
        input,
        [[], ...pathsIn(input())],
        async (payload) => (await raw.emit(row.name, payload)).error?.code,
      );
      raw.socket.close();
    });
  }

  for (const row of ROUTE_ROWS.filter(({ name }) =>
    ["params", "query", "body"].some((part) => ENDPOINTS[name][part]),
  )) {
    test(`in ${row.name}`, async () => {
      const { member, organizer } = world.people;
      const me = row.outcomes.member === "ok" ? member : organizer;
      const { token } = await me.call("getLocalOperatorToken");
      const send = (sent) =>
        ENDPOINTS[row.name].access === "operator"
          ? request(server.url, row.name, sent, token)
          : me.send(row.name, sent);
      const input = () => row.input(world, me);
      const paths = pathsIn(input()).filter((path) => path.length > 1 || path[0] === "body");
      await tryMalformed(input, paths, async (sent) => codeOf(await send(sent)));
    });
  }

  test("in a body that is not what its type says", async () => {
    const me = world.people.friend;
    const headers = { authorization: `Bearer ${me.tokens.accessToken}` };
    const types = [
      "application/json",
      "text/plain",
      "multipart/form-data",
      "multipart/form-data; boundary=x",
    ];
    const params = { id: NO_ID, username: me.username };
    for (const { method, path, body, upload, access } of Object.values(ENDPOINTS)) {
      if ((!body && !upload) || access === "operator") continue;
      for (const type of types) {
        const init = {
          method: method.toUpperCase(),
          body: '{"cut',
          headers: { ...headers, "content-type": type },
        };
        const code = await codeOf(await fetch(server.url + fillPath(path, params), init));
        expect(`${path} as ${type}: ${code}`).toBe(`${path} as ${type}: invalid_input`);
      }
    }
  });

  test("in a file that is damaged after its first bytes", async () => {
    const heads = [
      "",
      "\xff\xd8\xff\xe0",
      "\x89PNG\r\n\x1a\n",
      "GIF89a",
      "RIFF\0\0\0\0WEBP",
      "\x1aE\xdf\xa3",
      "<svg>",
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...heads),
        fc.uint8Array({ maxLength: 200 }),
        async (head, rest) => {
          const file = new Blob([Buffer.from(head, "latin1"), rest]);
          expect(await codeOf(await world.people.friend.send("uploadMedia", { file }))).toBe(
            "invalid_input",
          );
        },
      ),
      RUNS,
    );
  });
});
