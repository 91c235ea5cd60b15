import { useNavigation } from "@react-navigation/native";
import type { GameId } from "@rtgo/shared";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../ui";

type Look = Pick<ComponentProps<typeof Button>, "variant" | "size">;

export function InviteButton({ gameId, ...look }: Look & { gameId: GameId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...look}
      label={t("invitations.invite.title")}
      onPress={() => navigation.navigate("InviteFriends", { gameId })}
    />
  );
}
