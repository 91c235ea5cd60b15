import { useNavigation } from "@react-navigation/native";
import { type Game, isOpen } from "@rtgo/shared";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../../client-context";
import { IconButton, useConfirm, useErrorText, useToast } from "../../../ui";
import { useKeepGame } from "../use-game";

/** Edit and Delete, for the header of Game detail. */
export function OrganizerButtons({ game }: { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useAccount();
  const keep = useKeepGame();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();

  async function deleteGame() {
    const meaning = game.state === "planned" ? "cancel" : "hide";
    const confirmed = await confirm({
      title: t(`games.${meaning}.title`),
      message: t(`games.${meaning}.message`),
      confirmLabel: t("common.delete"),
      cancelLabel: t("games.keep"),
      destructive: true,
    });
    if (!confirmed) return;
    try {
      keep(await api.deleteGame({ params: { id: game.id } }));
      toast({ message: t(`games.${meaning}.done`) });
      if (meaning === "hide") navigation.goBack();
    } catch (error) {
      toast({ message: errorText(error) });
    }
  }

  const edit = () => navigation.navigate("GameEditor", { gameId: game.id });
  return (
    <View style={styles.buttons}>
      {isOpen(game.state) && (
        <IconButton icon={Pencil} label={t("games.detail.edit")} onPress={edit} />
      )}
      {game.state !== "live" && (
        <IconButton icon={Trash} label={t("games.detail.delete")} onPress={deleteGame} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
