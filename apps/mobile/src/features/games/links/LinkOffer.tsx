import { useNavigation } from "@react-navigation/native";
import { type HeldLink, isRefusal } from "@rtgo/client";
import { useQuery } from "@tanstack/react-query";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../../client-context";
import { useHeader } from "../../../navigation";
import { EmptyState, Loaded, Screen, Text } from "../../../ui";
import { Preview } from "./Preview";

interface LinkOfferProps {
  token: string;
  renderFooter(link: HeldLink): ReactNode;
  /** Goes above the game. */
  notice?: ReactNode;
  /** Goes last. */
  note?: string;
}

/** What a link offers, and what accepting it means. */
export function LinkOffer({ token, renderFooter, notice, note }: LinkOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useClient();
  useHeader(t("links.title"));
  const query = useQuery({
    queryKey: ["getLinkPreview", token],
    queryFn: () => api.getLinkPreview({ params: { token } }),
    staleTime: 0,
  });

  if (isRefusal(query.error, "not_found", "invalid_input")) {
    return (
      <Screen>
        <EmptyState
          icon={Unlink}
          title={t("links.dead.title")}
          message={t("links.dead.message")}
          action={{ label: t("links.dead.leave"), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen padded footer={query.data && renderFooter({ token, gameTitle: query.data.title })}>
      <Loaded query={query}>
        {({ organizerName: name, ...game }) => (
          <>
            {notice}
            <Preview
              game={{ ...game, organizerName: name }}
              byline={t("links.invitesYou", { name })}
            />
            <Text>{t("links.friendship", { name })}</Text>
            {game.needsApproval && (
              <Text color="secondaryText">{t("links.approval", { name })}</Text>
            )}
            {note ? (
              <Text variant="secondary" color="mutedText">
                {note}
              </Text>
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
