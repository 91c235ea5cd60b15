import type { SignedIn } from "@rtgo/shared";
import { writeSession } from "../../../packages/client/src/session/stored-session";

/** What the app keeps in the browser's storage after a sign-in. */
export async function storedSession({ user, ...tokens }: SignedIn) {
  const entries: { name: string; value: string }[] = [];
  await writeSession(
    {
      setItem: async (name, value) => void entries.push({ name, value }),
      getItem: async () => null,
      removeItem: async () => {},
    },
    { ...tokens, userId: user.id, username: user.username },
  );
  return entries;
}
