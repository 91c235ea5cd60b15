import { expect, test } from "bun:test";
import { distanceM, type LatLng } from "@rtgo/shared";
import { befriend, describeOnBothDatabases, makeUser, type TestUser } from "@rtgo/testing";
import { sql } from "drizzle-orm";

async function everyPage(user: TestUser, query: object) {
  const found = [];
  let cursor: string | undefined;
  do {
    const page = await user.call("searchUsers", { query: { mode: "place", ...query, cursor } });
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}

describeOnBothDatabases("finding people", (server) => {
  async function resident(name: string, homeLat: number, homeLng: number, discoverable = true) {
    const user = await makeUser(server, name);
    await user.call("updateMe", {
      body: { discoverable, homeLat, homeLng, homePlaceLabel: `${name}ville` },
    });
    return user;
  }

  test("a prefix matches in any case, and its underscore is a letter", async () => {
    const seeker = await makeUser(server);
    for (const username of ["r_one", "R_two", "rxone"]) {
      await (await makeUser(server)).call("updateMe", { body: { username } });
    }
    const usernames = async (prefix: string) =>
      (await everyPage(seeker, { mode: "username", prefix, limit: 1 })).map(
        ({ username }) => username,
      );
    expect(await usernames("r_")).toEqual(["r_one", "R_two"]);
    expect(await usernames(" @RX")).toEqual(["rxone"]);
    for (const prefix of ["%", "r%", "\\", "'", seeker.username])
      expect(await usernames(prefix)).toEqual([]);
  });

  test("a place search shows discoverable people nearest first, and never their home area", async () => {
    const seeker = await resident("Seeker", 45.75, 4.85);
    const [far, near] = [await resident("Far", 45.81, 4.85), await resident("Near", 45.764, 4.854)];
    await resident("Hidden", 45.75, 4.85, false);
    await resident("Beyond", 45.85, 4.85);
    const blocker = await resident("Blocker", 45.75, 4.85);
    await blocker.call("blockUser", { body: { userId: seeker.id } });
    await befriend(seeker, far);

    const found = await everyPage(seeker, { lat: 45.75, lng: 4.85, radiusKm: 10 });
    expect(found).toMatchObject([
      { id: near.id, distanceKm: 1, homePlaceLabel: "Nearville", friendship: null },
      { id: far.id, distanceKm: 7, friendship: { state: "accepted" } },
    ]);
    expect(await everyPage(seeker, { mode: "nearMe", radiusKm: 10 })).toEqual(found);

    const { items, nextCursor } = await seeker.call("searchUsers", {
      query: { mode: "nearMe", limit: 1 },
    });
    expect(JSON.stringify(items) + Buffer.from(nextCursor!, "base64url")).not.toContain("45.76");
    expect(await everyPage(seeker, { mode: "username", prefix: near.username })).toMatchObject([
      { homePlaceLabel: null, distanceKm: null },
    ]);
  });

  test.each<[string, LatLng]>([
    ["on the equator", { lat: 0, lng: 0 }],
    ["across the antimeridian", { lat: -16.8, lng: 179.99 }],
    ["around the pole", { lat: 89.2, lng: -40 }],
  ])("paging %s gives what measuring everyone gives", async (name, center) => {
    const crowd = sql`(
      select n, least(90, round(${center.lat}::numeric + (n % 250 * 37 % 101 - 50) * 0.04, 2))::float8 lat,
        (round(${center.lng}::numeric + (n % 250 * 53 % 97 - 48) * 0.04 + 540, 2) % 360 - 180)::float8 lng
      from generate_series(1, 600) n) crowd`;
    const homes = await server.ctx.db
      .select({ lat: sql<number>`lat`, lng: sql<number>`lng` })
      .from(crowd);
    await server.ctx.db.execute(sql`
      insert into users (auth_subject, username, discoverable, home_lat, home_lng, created_at)
      select ${name}::text || n, ${name.slice(0, 2)}::text || '_' || n, true, lat, lng, now() from ${crowd}`);

    const seeker = await makeUser(server);
    for (const radiusKm of [30, 200]) {
      const expected = homes
        .map((home) => distanceM(center, home) / 1000)
        .filter((km) => km <= radiusKm)
        .sort((a, b) => a - b);
      const found = await everyPage(seeker, { ...center, radiusKm, limit: 47 });
      expect(expected.length).toBeGreaterThan(0);
      expect(found.map(({ distanceKm }) => distanceKm)).toEqual(expected.map(Math.round));
      expect(new Set(found.map(({ id }) => id)).size).toBe(expected.length);
    }
  });

  test("a search that lacks something names it", async () => {
    const seeker = await makeUser(server);
    const place = { mode: "place", lat: 45, lng: 4 };
    for (const [field, query] of [
      ["prefix", { mode: "username" }],
      ["lng", { ...place, lng: undefined }],
      ["lat", { ...place, lat: "" }],
      ["radiusKm", { ...place, radiusKm: 0.5 }],
      ["radiusKm", { ...place, radiusKm: 201 }],
      ["cursor", { ...place, cursor: "nonsense" }],
      ["mode", { mode: "nearMe" }],
    ] as const) {
      expect(await seeker.refusal("searchUsers", { query })).toMatchObject({ status: 400, field });
    }
  });
});
