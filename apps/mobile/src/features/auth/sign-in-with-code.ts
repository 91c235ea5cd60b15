import { type Client, isRefusal } from "@rtgo/client";
import type { SignedIn } from "@rtgo/shared";

/**
 * A code works once. If the answer to an earlier try was lost, the code is spent but the password
 * is already set, so that is tried before the user is told that their code is wrong.
 */
export async function signInWithCode(
  client: Client,
  attempt: Promise<SignedIn>,
  body: { email: string; password: string },
) {
  const signedIn = await attempt.catch((error) => {
    if (!isRefusal(error, "wrong_code")) throw error;
    return client.api.login({ body }).catch(() => Promise.reject(error));
  });
  await client.signIn(signedIn);
}
