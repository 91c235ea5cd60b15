import type { Account } from "@rtgo/client";
import { ownBattlefield } from "./battlefield";
import type { CastName } from "./cast";
import { asStandIn, NEAR_LYON, openPhone } from "./phone";
import type { Stage } from "./stage";

export type Team = Record<CastName, Account>;

export async function befriend(requester: Account, addressee: Account) {
  const { id, state } = await requester.api.requestFriend({ body: { userId: addressee.userId } });
  if (state === "pending") await addressee.api.acceptFriend({ params: { id } });
}

/**
 * Acts as the stand-in Facebook user for a moment. A new one first gets a profile, friends and a
 * battlefield. What the person has changed since then stays as they left it.
 */
export async function asStandInUser(stage: Stage, team: Team, act: (user: Account) => unknown) {
  const { client, account } = await openPhone(stage, asStandIn);
  // With no app connected, the user is mailed at once, and so the demo has mail to show.
  account.connection.close();
  try {
    if (!account.user.getState().username) {
      await account.api.updateMe({ body: { username: "demo_player", ...NEAR_LYON } });
      await ownBattlefield(account);
      const { heron, ...friends } = team;
      for (const friend of Object.values(friends)) await befriend(account, friend);
      await heron.api.requestFriend({ body: { userId: account.userId } });
    }
    await act(account);
  } finally {
    await client.signOut();
    await client.dispose();
  }
}
