import type { ShownInvitation } from "@rtgo/client";
import { meaningOf } from "@rtgo/shared";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, target, toneColors, useTheme } from "../../../theme";
import { Text } from "../../../ui";
import { WaitingChip } from "./WaitingChip";

const LOOKS = {
  accepted: { tone: "success", Icon: CircleCheck },
  declined: { tone: "neutral", Icon: CircleX },
  asking: { tone: "neutral", Icon: Hourglass },
  waitlisted: { tone: "warning", Icon: Hourglass },
  requested: { tone: "warning", Icon: Hourglass },
} as const;

export function resultOf(invitation: ShownInvitation): keyof typeof LOOKS {
  const { holdsPlace, awaitsPlace, awaitsApproval } = meaningOf(invitation);
  if (holdsPlace) return "accepted";
  if (awaitsPlace) return "waitlisted";
  if (!awaitsApproval) return "declined";
  return invitation.waiting ? "asking" : "requested";
}

export function AnswerResult({ invitation }: { invitation: ShownInvitation }) {
  const { t } = useTranslation();
  const result = resultOf(invitation);
  const { tone, Icon } = LOOKS[result];
  const { ground, ink } = toneColors(useTheme().colors, tone);
  const { declineReason: reason, waitlistPosition } = invitation;
  const detail =
    result === "accepted" || result === "declined"
      ? reason && t("invitations.reason.quoted", { reason })
      : t(`invitations.whatNext.${result}`);
  return (
    <View style={[styles.result, { backgroundColor: ground }]}>
      <Icon size={22} color={ink} />
      <View style={styles.words}>
        <Text bold style={[styles.verdict, { color: ink }]}>
          {t(`invitations.result.${result}`, { position: waitlistPosition ?? "" })}
        </Text>
        {invitation.waiting && <WaitingChip />}
        {detail ? (
          <Text variant="secondary" color="secondaryText" style={styles.detail}>
            {detail}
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
  detail: { width: "100%" },
});
