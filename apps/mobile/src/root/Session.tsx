import { type Account, createQueryClient, followsGame } from "@rtgo/client";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { AccountContext, useServices } from "../client-context";
import { keepAppFiles } from "../native";
import { forgetIncomingLink } from "../navigation/incoming-link";
import { Navigation } from "../navigation/Navigation";
import { LoadingState, loadSheets, Screen } from "../ui";

/** Picks the screens for the session's state. Nothing on screen outlives an account. */
export function Session() {
  const { client, crashReporter } = useServices();
  const { session } = client;
  const { status, account } = useStore(session);

  useEffect(
    () =>
      session.subscribe((now, before) => {
        // Whoever signs in next starts on Games, not where the last user left off.
        if (before.account && !now.account) forgetIncomingLink();
      }),
    [session],
  );

  // Not before the first screen, whose files come first on a slow link.
  const isUp = status !== "loading";
  useEffect(() => {
    if (!isUp) return;
    void loadSheets();
    function isInGame() {
      const live = session.getState().account?.live.store.getState();
      return live !== undefined && followsGame(live);
    }
    keepAppFiles(isInGame).catch(crashReporter.report);
  }, [isUp, session, crashReporter]);

  if (account) return <SignedIn key={account.userId} account={account} />;
  if (status === "signedOut") return <SignedOut />;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

function SignedOut() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Navigation stage="signedOutScreens" />
    </QueryClientProvider>
  );
}

function SignedIn({ account }: { account: Account }) {
  const stage = useStore(account.user, (me) => (me.username ? "screens" : "profileSetupScreens"));
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <Navigation key={stage} stage={stage} />
      </QueryClientProvider>
    </AccountContext>
  );
}
