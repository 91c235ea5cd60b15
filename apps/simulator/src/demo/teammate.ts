import { type Account, isRefusal } from "@rtgo/client";
import { DAY, type GameId, meaningOf, MINUTE, toIso } from "@rtgo/shared";
import { answer } from "./answer";
import type { Role } from "./cast";
import { asTeammate, NEAR_LYON, openPhone, usernameOf } from "./phone";
import { play } from "./player";
import { startRoutine } from "./routine";
import type { Running, Stage } from "./stage";

interface Teammate extends Running {
  account: Account;
}

/** The organizer may cancel or withdraw between reading an invitation and answering it. */
function unlessOvertaken(error: unknown) {
  if (!isRefusal(error, "game_over", "invitation_removed", "not_found")) throw error;
}

/** A simulated user who accepts every request and invitation, and plays every game that is live. */
export async function startTeammate(stage: Stage, role: Role): Promise<Teammate> {
  const { client, account } = await openPhone(stage, asTeammate(role));
  const { api, connection, userId } = account;
  const playing = new Map<GameId, Running>();

  const displayName = `${role.callSign} (simulated)`;
  await api.updateMe({
    body: { username: usernameOf(role), displayName, discoverable: true, ...NEAR_LYON },
  });
  const expiresAt = toIso(stage.clock.now() + 3650 * DAY);
  await api.setLocalEntitlement({ body: { active: true, expiresAt } });

  async function keepUp() {
    for (const request of (await api.listFriends({ query: { state: "pending" } })).items) {
      if (request.addresseeId === userId) await api.acceptFriend({ params: { id: request.id } });
    }

    const { items: games } = await api.listGames({ query: { view: "open" } });
    for (const { invitation } of games) {
      if (invitation && (meaningOf(invitation).awaitsAnswer || invitation.needsReconfirm)) {
        await answer(account, invitation, "accepted").catch(unlessOvertaken);
      }
    }

    const liveGames = games.filter(({ state }) => state === "live");
    for (const [gameId, player] of playing) {
      if (liveGames.some(({ id }) => id === gameId)) continue;
      playing.delete(gameId);
      await player.stop();
    }
    for (const game of liveGames) {
      if (!playing.has(game.id)) playing.set(game.id, await play(stage, role, game));
    }
  }

  const routine = startRoutine(stage, MINUTE, keepUp);
  connection.onConnected(routine.hurry);
  connection.on("refresh", routine.hurry);
  connection.on("game:state", routine.hurry);

  return {
    account,
    async stop() {
      await routine.stop();
      await Promise.all(Array.from(playing.values(), (player) => player.stop()));
      await client.dispose();
    },
  };
}
