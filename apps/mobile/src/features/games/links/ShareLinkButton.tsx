import { useNavigation } from "@react-navigation/native";
import type { Game } from "@rtgo/shared";
import Link from "lucide-react-native/icons/link";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../ui";
import { ShareLinkSheet } from "./ShareLinkSheet";
import { useGameLink } from "./use-game-link";

export function ShareLinkButton({ game }: { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gameLink = useGameLink(game.id);
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    setIsOpen(true);
    gameLink.change.reset();
    // A link does nothing until it is shared, so it needs no tap of its own.
    if (!gameLink.link) gameLink.change.mutate({});
  }

  function showCode() {
    setIsOpen(false);
    navigation.navigate("QrCode", { gameId: game.id });
  }

  return (
    <>
      <Button
        label={t("links.share.title")}
        icon={Link}
        variant="secondary"
        size="small"
        onPress={open}
      />
      {isOpen && (
        <ShareLinkSheet
          {...gameLink}
          game={game}
          onShowCode={showCode}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
