import { expect, test } from "bun:test";
import { befriend, describeOnBothDatabases, makeUser } from "@rtgo/testing";

describeOnBothDatabases("friend requests", (server) => {
  test("an accepted request makes both friends", async () => {
    const [ana, ben] = [await makeUser(server, "Ana"), await makeUser(server, "Ben")];
    await befriend(ana, ben);
    expect((await ana.call("listFriends")).items).toMatchObject([
      { state: "accepted", person: { id: ben.id } },
    ]);
  });
});
