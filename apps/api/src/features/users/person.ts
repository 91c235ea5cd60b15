import { mediaUrlOf, type Person, Refusal, type UserId } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../core/context";
import { users } from "./schema";

/** The columns that others may see of a user. */
export const personColumns = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
};

type PersonRow = Pick<typeof users.$inferSelect, keyof typeof personColumns>;

export const toPerson = ({ id, username, displayName, avatarKey }: PersonRow): Person => ({
  id,
  username: username ?? "",
  displayName: displayName || (username ?? ""),
  avatarUrl: avatarKey && mediaUrlOf(avatarKey),
});

export async function loadPerson(ctx: Context, userId: UserId): Promise<Person> {
  const [row] = await ctx.db.select(personColumns).from(users).where(eq(users.id, userId));
  if (!row) throw new Refusal("not_found", "No such user");
  return toPerson(row);
}
