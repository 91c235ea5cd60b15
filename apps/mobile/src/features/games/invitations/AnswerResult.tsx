import type { ShownInvitation } from "@rtgo/client";
import { meaningOf } from "@rtgo/shared";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, target, toneColors, useTheme } from "../../../theme";
import { Text } from "../../../ui";
import { WaitingChip } from "./WaitingChip";

export function AnswerResult({ invitation }: { invitation: ShownInvitation }) {
  const { t } = useTranslation();
  const going = meaningOf(invitation).holdsPlace;
  const { ground, ink } = toneColors(useTheme().colors, going ? "success" : "neutral");
  const Icon = going ? CircleCheck : CircleX;
  return (
    <View style={[styles.result, { backgroundColor: ground }]}>
      <Icon size={22} color={ink} />
      <View style={styles.words}>
        <Text bold style={[styles.verdict, { color: ink }]}>
          {t(going ? "invitations.result.accepted" : "invitations.result.declined")}
        </Text>
        {invitation.waiting && <WaitingChip />}
        {invitation.declineReason ? (
          <Text variant="secondary" color="secondaryText" style={styles.reason}>
            {t("invitations.reason.quoted", { reason: invitation.declineReason })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: target.button,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  verdict: { flexGrow: 1, flexShrink: 1 },
  reason: { width: "100%" },
});
