import { useNavigation } from "@react-navigation/native";
import { type Game, isOpen } from "@rtgo/shared";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../../client-context";
import { IconButton, ListRow, Sheet, useConfirm, useErrorText, useToast } from "../../../ui";
import { useKeepGame } from "../use-game";

/** Edit, and a sheet of rarer actions, for the header of Game detail. */
export function OrganizerButtons({ game }: { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useAccount();
  const keep = useKeepGame();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const [showsMore, setShowsMore] = useState(false);
  const removal = game.state === "planned" ? "cancel" : "hide";

  async function remove() {
    setShowsMore(false);
    const confirmed = await confirm({
      title: t(`games.${removal}.title`),
      message: t(`games.${removal}.message`),
      confirmLabel: t(`games.${removal}.action`),
      cancelLabel: t("games.keep"),
      destructive: true,
    });
    if (!confirmed) return;
    try {
      keep(await api.deleteGame({ params: { id: game.id } }));
      toast({ message: t(`games.${removal}.done`) });
      if (removal === "hide") navigation.goBack();
    } catch (error) {
      toast({ message: errorText(error) });
    }
  }

  function planAgain() {
    setShowsMore(false);
    navigation.navigate("GameEditor", { copyOf: game.id });
  }

  const edit = () => navigation.navigate("GameEditor", { gameId: game.id });
  return (
    <View style={styles.buttons}>
      {isOpen(game.state) && (
        <IconButton icon={Pencil} label={t("games.detail.edit")} onPress={edit} />
      )}
      <IconButton
        icon={Ellipsis}
        label={t("games.detail.more")}
        onPress={() => setShowsMore(true)}
      />
      <Sheet flush open={showsMore} title={game.title} onClose={() => setShowsMore(false)}>
        <ListRow icon={CalendarPlus} title={t("games.detail.planAgain")} onPress={planAgain} />
        {game.state !== "live" && (
          <ListRow
            danger
            icon={removal === "cancel" ? CalendarX : Trash}
            title={t(`games.${removal}.action`)}
            onPress={remove}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
