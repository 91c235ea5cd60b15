import { expect, test } from "bun:test";
import { makeUser, serverForTests } from "@rtgo/testing";

const server = serverForTests();
const search = async (q: string) =>
  (await (await makeUser(server)).call("searchPlaces", { query: { q } })).items;

test.each([
  ["LYON", "Lyon, Auvergne-Rhône-Alpes, France"],
  ["saint etienne", "Saint-Étienne, Auvergne-Rhône-Alpes, France"],
  ["St. Étienne", "Saint-Étienne, Auvergne-Rhône-Alpes, France"],
  ["par", "Paris, Île-de-France, France"],
  ["paris, texas", "Paris, Texas, United States"],
  ["lodz", "Łódź, Łódź Voivodeship, Poland"],
  ["chamonix", "Chamonix-Mont-Blanc, Auvergne-Rhône-Alpes, France"],
  ["München", "Munich, Bavaria, Germany"],
  ["muenchen, germany", "Munich, Bavaria, Germany"],
  ["Roma", "Rome, Lazio, Italy"],
  ["Москва", "Moscow, Russia"],
  ["東京", "Tokyo, Japan"],
  ["Vienne", "Vienne, Auvergne-Rhône-Alpes, France"],
])("%p finds %p first", async (typed, label) => {
  expect((await search(typed))[0]?.label).toBe(label);
});

test("a place comes with where it is", async () => {
  expect((await search("Lyon"))[0]).toMatchObject({
    lat: expect.closeTo(45.748, 2),
    lng: expect.closeTo(4.847, 2),
  });
});

test("text that names no town finds nothing", async () => {
  for (const typed of ["%", ".*", "zzzzqq", "lyon zzzz"]) expect(await search(typed)).toEqual([]);
});
