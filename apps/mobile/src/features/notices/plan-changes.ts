import { battlefieldShiftM, changedParts, distanceM, type Plan, type PlanPart } from "@rtgo/shared";
import type { TFunction } from "i18next";
import { formatDayTime, formatDistance } from "../../format";

function wordPart(plan: Plan, part: PlanPart) {
  if (part === "meetingPoint") return plan.meetingPoint?.label;
  if (part === "battlefieldId" || part === "battlefieldCenter") return plan.battlefieldName;
  const at = plan[part];
  return at && formatDayTime(at);
}

/** How far a place that kept its name has gone. */
function shiftM(before: Plan, after: Plan, part: PlanPart) {
  if (part === "battlefieldCenter") return battlefieldShiftM(before, after);
  const [from, to] = [before.meetingPoint, after.meetingPoint];
  return part === "meetingPoint" && from && from.label === to?.label ? distanceM(from, to) : 0;
}

/** Each part that differs between two plans, in words. */
export function describeChanges(before: Plan, after: Plan, t: TFunction) {
  const word = (plan: Plan, part: PlanPart) => wordPart(plan, part) ?? t("invitations.change.none");
  return changedParts(before, after).map((part) => {
    const metres = shiftM(before, after, part);
    return {
      part: t(`invitations.change.${part}`),
      before: word(before, part),
      after: metres
        ? t("invitations.change.moved", { distance: formatDistance(metres) })
        : word(after, part),
    };
  });
}
