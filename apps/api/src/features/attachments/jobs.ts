import { DAY, HOUR } from "@rtgo/shared";
import { and, eq, lte, notExists } from "drizzle-orm";
import type { Job } from "../../core/jobs/job";
import { messages } from "../chat/schema";
import { media } from "../media/schema";
import { users } from "../users/schema";

/** As long as a game can last, since a phone may lose signal between an upload and its message. */
const GRACE_MS = DAY;

export const deleteUnusedUploads: Job = {
  name: "delete-unused-uploads",
  everyMs: HOUR,
  async run({ db, clock }) {
    const asAvatar = and(eq(users.id, media.ownerId), eq(users.avatarKey, media.key));
    await db
      .delete(media)
      .where(
        and(
          lte(media.createdAt, new Date(clock.now() - GRACE_MS)),
          notExists(db.select().from(users).where(asAvatar)),
          notExists(db.select().from(messages).where(eq(messages.audioKey, media.key))),
        ),
      );
  },
};
