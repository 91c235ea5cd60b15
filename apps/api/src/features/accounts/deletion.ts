import { confirmsUsername, Refusal, type UserId } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import { askToRefresh, type Context, inTransaction } from "../../core/context";
import { emailLogins, mailedCodes } from "../auth/schema";
import { endEverySession } from "../auth/sessions";
import { friendshipsOf, otherThan } from "../friends/relations";
import { friendships } from "../friends/schema";
import { windUpGames } from "../games/departure";
import { eraseOrganizerDetails } from "../games/erasure";
import { lockUser } from "../users/lock";
import { users } from "../users/schema";
import { announceErasure } from "./announce-erasure";

/** Whatever else names the user, files included, goes with their row through `userColumn`. */
export const deleteAccount = (ctx: Context, userId: UserId, typedUsername: string) =>
  inTransaction(ctx, async (tx) => {
    const user = await lockUser(tx, userId);
    if (!user) return;
    if (!confirmsUsername(typedUsername, user.username)) {
      throw new Refusal("invalid_input", "username: Type your own", { field: "username" });
    }

    await windUpGames(tx, userId);
    await announceErasure(tx, userId);
    await endEverySession(tx, userId);
    const friends = await tx.db
      .delete(friendships)
      .where(friendshipsOf(userId))
      .returning({ id: otherThan(userId) });
    const [login] = await tx.db.select().from(emailLogins).where(eq(emailLogins.userId, userId));
    if (login) await tx.db.delete(mailedCodes).where(eq(mailedCodes.email, login.email));
    // This lock stops new games, and so the second pass finds any that were made meanwhile. Taken
    // any sooner, it would deadlock with calls that hold a game and then name the user.
    await lockUser(tx, userId, "update");
    await windUpGames(tx, userId);
    await eraseOrganizerDetails(tx, userId);
    await tx.db.delete(users).where(eq(users.id, userId));

    askToRefresh(
      tx,
      friends.map(({ id }) => id),
      "friends",
    );
    tx.publish("accountDeleted", { userId });
  });
