import { Refusal, type UserId } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../core/context";
import { gameOfAudio } from "../chat/visibility";
import { requireEntitlement } from "../entitlements/access";
import { requireGameAccess } from "../entitlements/guard";
import { media } from "../media/schema";
import { users } from "../users/schema";

const noSuchFile = () => new Refusal("not_found", "No such file");

interface FileRef {
  key: string;
  ownerId: UserId;
}

async function requireListener(ctx: Context, userId: UserId, { key, ownerId }: FileRef) {
  if (ownerId === userId) return void (await requireEntitlement(ctx, userId));
  const gameId = await gameOfAudio(ctx, key, userId);
  if (!gameId) throw noSuchFile();
  await requireGameAccess(ctx, userId, gameId, "history").catch((error) => {
    const outsider = error instanceof Refusal && ["forbidden", "not_found"].includes(error.code);
    throw outsider ? noSuchFile() : error;
  });
}

/** A picture is seen by its owner, and by any signed-in user while it is the owner's avatar. */
export async function loadFile(ctx: Context, userId: UserId, key: string) {
  const [found] = await ctx.db
    .select({ file: media, avatarKey: users.avatarKey })
    .from(media)
    .innerJoin(users, eq(users.id, media.ownerId))
    .where(eq(media.key, key));
  if (!found) throw noSuchFile();
  const { file, avatarKey } = found;
  if (file.kind === "voice") await requireListener(ctx, userId, file);
  else if (file.ownerId !== userId && avatarKey !== key) throw noSuchFile();
  return file;
}
