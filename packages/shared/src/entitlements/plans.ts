export const PLAN_IDS = ["p3m", "p6m", "p12m"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_TERMS: Record<PlanId, { months: number; trialMonths: number }> = {
  p3m: { months: 3, trialMonths: 1 },
  p6m: { months: 6, trialMonths: 2 },
  p12m: { months: 12, trialMonths: 3 },
};

/** As stores count: a month after 31 January is the last day of February. */
export function monthsAfter(epochMs: number, months: number): number {
  const date = new Date(epochMs);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months);
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.getTime();
}
