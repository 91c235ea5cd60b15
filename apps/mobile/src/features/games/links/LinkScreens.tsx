import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount, useClient, useOffline } from "../../../client-context";
import type { ScreenProps } from "../../../navigation";
import { Banner, Button } from "../../../ui";
import { SignInButtons } from "../../auth/SignInButtons";
import { LinkOffer } from "./LinkOffer";
import { RefusedLinks } from "./RefusedLinks";

export function SignedOutLinkScreen({ route }: ScreenProps<"GameLink">) {
  const { t } = useTranslation();
  const { pendingLink } = useClient();
  const labels = { facebook: t("links.acceptWith.facebook"), email: t("links.acceptWith.email") };
  return (
    <LinkOffer
      token={route.params.token}
      note={t("links.free")}
      renderFooter={(link) => (
        <SignInButtons labels={labels} onChoose={() => pendingLink.keep(link)} />
      )}
    />
  );
}

/** Gives way to the game's own screen once the user has an invitation or a request for it. */
export function LinkScreen({ route, navigation }: ScreenProps<"GameLink">) {
  const { t } = useTranslation();
  const { token } = route.params;
  const { links, queries } = useAccount();
  const offline = useOffline();
  const isWaiting = useStore(links.waiting).some(({ payload }) => payload.token === token);
  const linked = useQuery({ ...queries.one("getLinkedGame", { params: { token } }), staleTime: 0 });
  // A kept answer may be from before a withdrawal, and so is used only when there is no newer.
  const gameId = linked.isFetchedAfterMount && !isWaiting ? linked.data?.gameId : null;

  useEffect(() => {
    if (gameId) navigation.replace("GameDetail", { gameId });
  }, [gameId, navigation]);

  return (
    <LinkOffer
      token={token}
      notice={
        <>
          <RefusedLinks token={token} />
          {isWaiting && offline && (
            <Banner tone="warning" title={t("common.waitingToSend")} message={t("links.unsent")} />
          )}
        </>
      }
      renderFooter={(link) => (
        <Button
          label={t("invitations.accept")}
          variant="success"
          busy={isWaiting && !offline}
          disabled={isWaiting && offline}
          onPress={() => links.accept(link)}
        />
      )}
    />
  );
}
