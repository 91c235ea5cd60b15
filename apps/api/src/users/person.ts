import type { Person } from "@rtgo/shared";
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
  avatarUrl: avatarKey && `/media/${avatarKey}`,
});
