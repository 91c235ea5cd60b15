import { describe, expect, test } from "bun:test";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ENDPOINTS } from "@rtgo/shared";
import { answerFields } from "./answer-fields";

const FOLDER = join(import.meta.dir, "fixtures/answers");

/** The phone stores what a signed-in user reads, or parts of it, except for searches. */
function isStored(path) {
  const { method, access, rate } = ENDPOINTS[path.match(/^\w+/)[0]];
  return method === "get" && !["open", "operator"].includes(access) && rate !== "search";
}

const lacking = (path, names = [], among = []) =>
  names.filter((name) => !among.includes(name)).map((name) => `${path}.${name}`);

describe.each(readdirSync(FOLDER))("the answers in %s", (file) => {
  const released = readFileSync(join(FOLDER, file), "utf8")
    .trim()
    .split("\n")
    .map((line) => line.split(" "));

  test("still have every field", () => {
    const sent = answerFields("output");
    expect(released.flatMap(([path, ...names]) => lacking(path, names, sent[path]))).toEqual([]);
  });

  // A phone drops a stored answer that no longer parses.
  test("have gained only fields with a default, where a phone stores them", () => {
    const needed = answerFields("input");
    const stored = released.filter(([path]) => isStored(path));
    expect(stored.flatMap(([path, ...names]) => lacking(path, needed[path], names))).toEqual([]);
  });
});
