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
  ["77300 Fontainebleau", "Fontainebleau, Île-de-France, France"],
  ["Fontainebleau 77300", "Fontainebleau, Île-de-France, France"],
  ["Fontainbleau", "Fontainebleau, Île-de-France, France"],
  ["Marsielle", "Marseille, Provence-Alpes-Côte d'Azur, France"],
  ["St. Wendel", "Sankt Wendel, Saarland, Germany"],
  ["Sankt Wendel, Deutschland", "Sankt Wendel, Saarland, Germany"],
  ["Ft Worth", "Fort Worth, Texas, United States"],
  ["Cambridge UK", "Cambridge, England, United Kingdom"],
  ["Cambridge, USA", "Cambridge, Massachusetts, United States"],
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
  for (const typed of ["%", ".*", "zzzzqq", "lyon zzzz", "77300"])
    expect(await search(typed)).toEqual([]);
});

test("typed coordinates give that one point, or a refusal that names the cause", async () => {
  expect(await search("48°24'N 2°42'W")).toEqual([
    { label: "48.40000, -2.70000", lat: 48.4, lng: -2.7 },
  ]);
  await expect(search("120.5, 45.2")).rejects.toThrow("A latitude is at most 90");
});
