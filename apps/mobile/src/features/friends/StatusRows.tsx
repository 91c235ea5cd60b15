import { useNavigation } from "@react-navigation/native";
import type { GameId } from "@rtgo/shared";
import MapIcon from "lucide-react-native/icons/map";
import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../ui";
import { LockMark, useGate, useLocked } from "../entitlements";

/** Stands for the status chips while the user has no subscription. */
export function LockedStatusRow() {
  const { t } = useTranslation();
  const gate = useGate();
  if (!useLocked()) return null;
  return (
    <ListRow
      icon={Radar}
      title={t("friends.status.locked")}
      subtitle={t("friends.status.lockedDetail")}
      trailing={<LockMark />}
      onPress={() => gate({ to: "status" })}
    />
  );
}

export function ShowOnMapRow({ gameId, onPress }: { gameId: GameId; onPress(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  return (
    <ListRow
      icon={MapIcon}
      title={t("friends.status.showOnMap")}
      onPress={() => {
        onPress();
        void gate({ to: "join", gameId }, () => navigation.navigate("LiveMap", { gameId }));
      }}
    />
  );
}
