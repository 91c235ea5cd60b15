import type { UserId } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../core/context";
import { users } from "./schema";

/** Puts changes to one account in order. `update` also holds back every new row that names it. */
export async function lockUser(
  tx: Context,
  userId: UserId,
  strength: "no key update" | "update" = "no key update",
) {
  const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for(strength);
  return user;
}
