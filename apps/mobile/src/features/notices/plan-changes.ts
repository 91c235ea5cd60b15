import { changedParts, type Plan, type PlanPart } from "@rtgo/shared";
import type { TFunction } from "i18next";
import { formatDayTime } from "../../format";

/** Each part that differs between two plans, in words. */
export function describeChanges(before: Plan, after: Plan, t: TFunction) {
  function word(plan: Plan, part: PlanPart) {
    const at = part === "battlefieldId" ? null : plan[part];
    const said = part === "battlefieldId" ? plan.battlefieldName : at && formatDayTime(at);
    return said ?? t("invitations.change.none");
  }
  return changedParts(before, after).map((part) => ({
    part: t(`invitations.change.${part}`),
    before: word(before, part),
    after: word(after, part),
  }));
}
