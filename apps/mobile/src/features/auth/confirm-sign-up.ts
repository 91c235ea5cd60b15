import { type Client, isRefusal } from "@rtgo/client";

/**
 * A code works once. If the answer to an earlier try was lost, the code is spent but the account
 * is made, so its password is tried before the user is told that their code is wrong.
 */
export async function confirmSignUp(
  client: Client,
  body: { email: string; code: string; password?: string },
) {
  const { email, password } = body;
  const signedIn = await client.api.confirm({ body }).catch((error) => {
    if (!password || !isRefusal(error, "wrong_code")) throw error;
    return client.api.login({ body: { email, password } }).catch(() => Promise.reject(error));
  });
  await client.signIn(signedIn);
}
