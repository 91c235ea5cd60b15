import { expect, test } from "bun:test";
import { DAY } from "@rtgo/shared";
import { describeOnBothDatabases } from "@rtgo/testing";
import { sql } from "drizzle-orm";
import { makeWorld, SECRETS } from "./world";

/** Names each table that holds any of these values, in whichever column. */
async function tablesHolding({ ctx: { db } }, values) {
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const found = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(
      sql`select t::text as text from ${sql.identifier(tablename)} t`,
    );
    const held = values.filter((value) => rows.some(({ text }) => text.includes(value)));
    found.push(...held.map((value) => `${tablename} holds ${value}`));
  }
  return found;
}

const identityOf = ({ id, username, email }) => [id, username, email];
const deleteAccount = (user) => user.call("deleteMe", { body: { username: user.username } });

describeOnBothDatabases("what is erased is in no table", (server) => {
  test("after a player deletes their account", async () => {
    const { people, avatar, privateVoice, publicVoice } = await makeWorld(server);
    const { teammate, member } = people;
    await member.call("reportUser", { body: { userId: teammate.id, reason: "spam" } });
    await teammate.call("requestPasswordReset", { body: { email: teammate.email } });
    const { publicMessage, privateMessage, markerName } = SECRETS;
    const theirs = [...identityOf(teammate), avatar, privateVoice, publicVoice];
    theirs.push("44.98765", publicMessage, privateMessage, markerName, "Cassis");
    for (const value of theirs) expect(await tablesHolding(server, [value])).not.toEqual([]);

    await deleteAccount(teammate);
    expect(await tablesHolding(server, theirs)).toEqual([]);
  });

  test("30 days after a game ends, and not before", async () => {
    const { people, live } = await makeWorld(server);
    await people.organizer.call("endGame", { params: { id: live.id } });
    await server.advance(29 * DAY);
    expect(await tablesHolding(server, ["44.98765"])).not.toEqual([]);
    await server.advance(1.1 * DAY);
    expect(await tablesHolding(server, ["44.98765"])).toEqual([]);
  });

  test("after an organizer deletes their account", async () => {
    const { people, planned, live } = await makeWorld(server);
    const { organizer, member } = people;
    const body = {
      title: "A walk that nobody was invited to",
      activityType: "hiking",
      startAt: planned.startAt,
    };
    await organizer.call("createGame", { body });

    await deleteAccount(organizer);
    expect(await tablesHolding(server, [...identityOf(organizer), body.title])).toEqual([]);
    const stateOf = async ({ id }) => (await member.call("getGame", { params: { id } })).state;
    expect([await stateOf(planned), await stateOf(live)]).toEqual(["cancelled", "ended"]);
  });

  test("after everyone in a game has deleted their account", async () => {
    const { people, planned, live, battlefield } = await makeWorld(server);
    for (const user of Object.values(people)) await deleteAccount(user);
    expect(await tablesHolding(server, [planned.id, live.id, battlefield.id])).toEqual([]);
  });
});
