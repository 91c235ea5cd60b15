import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { useInbox } from "./use-inbox";

/** The bell in the header of the Games tab. */
export function useNoticesAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().unreadCount;
  return {
    icon: Bell,
    count,
    label: count > 0 ? t("notices.unread", { count }) : t("notices.title"),
    onPress: () => navigation.navigate("Notices"),
  };
}
