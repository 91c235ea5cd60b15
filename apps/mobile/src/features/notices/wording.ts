import type { Notice } from "@rtgo/shared";
import type { TFunction } from "i18next";
import { formatDayTime } from "../../format";

function wordAnswers(notice: Extract<Notice, { kind: "answers" }>, name: string, t: TFunction) {
  const { accepted, waitlisted, declined, latest, gameTitle: title } = notice;
  const count = accepted + waitlisted + declined;
  if (count === 1) return t(`notices.answers.${latest}`, { name, title });
  const tally = [
    accepted > 0 && t("invitations.roster.count.going", { count: accepted }),
    waitlisted > 0 && t("invitations.roster.count.waitlist", { count: waitlisted }),
    declined > 0 && t("invitations.roster.count.declined", { count: declined }),
  ];
  return t("notices.answers.several", { count, title, tally: tally.filter(Boolean).join(", ") });
}

export function wordNotice(notice: Notice, t: TFunction): string {
  const name = notice.actor?.displayName ?? t("notices.someone");
  const title = "gameTitle" in notice ? notice.gameTitle : "";
  if (notice.kind === "answers") return wordAnswers(notice, name, t);
  if (notice.kind === "requests_waiting")
    return t("notices.requests", { count: notice.count, title });
  if (notice.kind === "request_approved" && notice.waitlisted) {
    return t("notices.approvedToWaitlist", { name, title });
  }
  if (notice.kind === "access_needed") return t(`notices.accessNeeded.${notice.remedy}`, { title });
  if (notice.kind === "trial_ending") {
    return t("notices.kind.trial_ending", { when: formatDayTime(notice.endsAt) });
  }
  if (notice.kind === "game_changed" && notice.needsReconfirm) {
    return t("notices.reconfirm", { name, title });
  }
  const text = notice.kind === "organizer_message" ? notice.text : "";
  return t(`notices.kind.${notice.kind}`, { name, title, text });
}
