import type { AgendaEntry } from "@rtgo/client";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { Button, ButtonRow, ChipRow } from "../../ui";
import { TrialOffer } from "../entitlements";
import { JoinButton } from "../games/JoinButton";
import { AnswerResult } from "./AnswerResult";
import { AnswerWarnings } from "./AnswerWarnings";
import { CalendarButton } from "./CalendarButton";
import { PlanChange } from "./PlanChange";
import { ReasonButton } from "./ReasonButton";
import { useAnswering } from "./use-answering";
import { WaitingChip } from "./WaitingChip";

interface AnswerPanelProps {
  entry: AgendaEntry;
  on: "card" | "detail";
  onAnswer?(): void;
}

/** The question, or the answer and what can follow it. The card and Game detail share it. */
export function AnswerPanel({ entry: { game, invitation }, on, onAnswer }: AnswerPanelProps) {
  const { t } = useTranslation();
  const answering = useAnswering(game, onAnswer);
  if (!invitation || invitation.state === "removed") return null;
  const { state, acceptedPlan, declineReason, waiting } = invitation;
  const live = game.state === "live";
  const asks = state === "invited" || acceptedPlan !== null;

  const accept = (
    <Button
      label={t(live ? "invitations.acceptAndJoin" : "invitations.accept")}
      variant={state === "declined" ? "secondary" : "success"}
      size={state === "declined" ? "small" : "regular"}
      onPress={live ? answering.acceptAndJoin : answering.accept}
    />
  );
  const withdraw = (
    <Button
      label={t(live ? "invitations.leave" : "invitations.cantGo")}
      variant="secondary"
      size={asks ? "regular" : "small"}
      onPress={live ? answering.leaveLiveGame : () => answering.decline()}
    />
  );
  const undo = answering.canUndo && (
    <Button label={t("common.undo")} variant="secondary" size="small" onPress={answering.undo} />
  );

  function choices() {
    if (state === "invited") {
      return (
        <ButtonRow>
          {accept}
          <Button
            label={t("invitations.decline")}
            variant="secondary"
            onPress={() => answering.decline()}
          />
        </ButtonRow>
      );
    }
    if (acceptedPlan) {
      return (
        <ButtonRow>
          <Button label={t("invitations.reconfirm")} variant="success" onPress={answering.accept} />
          {withdraw}
        </ButtonRow>
      );
    }
    return (
      <ButtonRow>
        {undo || (state === "accepted" ? withdraw : accept)}
        {state === "accepted" && !live && <CalendarButton game={game} />}
        {state === "declined" && !declineReason && <ReasonButton onSend={answering.decline} />}
      </ButtonRow>
    );
  }

  return (
    <View>
      {/* A browser announces a change only inside a status region that was already there. */}
      <View role="status">{!asks && <AnswerResult invitation={invitation} />}</View>
      <View style={[styles.parts, answering.settling && styles.settling]}>
        {acceptedPlan && <PlanChange game={game} accepted={acceptedPlan} />}
        {(asks || (state === "declined" && !undo)) && <AnswerWarnings game={game} />}
        {asks && waiting && (
          <ChipRow>
            <WaitingChip />
          </ChipRow>
        )}
        {choices()}
        {state === "accepted" && live && on === "card" && <JoinButton game={game} />}
        {state === "accepted" && !asks && <TrialOffer />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm }, settling: { pointerEvents: "none" } });
