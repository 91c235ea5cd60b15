import { useMutation } from "@tanstack/react-query";
import { useClient } from "../../client-context";
import { hasFacebookLogin, logInWithFacebook } from "../../native";
import { useServerInfo } from "./use-server-info";

export function useFacebookSignIn() {
  const client = useClient();
  const server = useServerInfo().data;
  const isStandIn = server?.mode === "local" && !server.facebookAppId;

  const signIn = useMutation({
    async mutationFn() {
      const token = isStandIn
        ? "local"
        : await logInWithFacebook((await client.api.createFacebookNonce()).nonce);
      if (token) await client.signIn(await client.api.loginWithFacebook({ body: { token } }));
    },
  });
  const isOffered = isStandIn || (Boolean(server?.facebookAppId) && hasFacebookLogin());
  return { signIn, isOffered, isStandIn };
}
