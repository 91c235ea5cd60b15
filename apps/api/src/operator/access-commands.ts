import { DAY, type Entitlement, monthsAfter, toIso } from "@rtgo/shared";
import { z } from "zod";
import { readArguments } from "./arguments";
import type { Command } from "./command";
import { UsageError } from "./errors";

const USUAL_MONTHS = 12;
const count = (most: number) => z.coerce.number<string>().int().min(1).max(most);

const SPANS = {
  months: count(1200).transform((months) => monthsAfter(Date.now(), months)),
  days: count(36_500).transform((days) => Date.now() + days * DAY),
  // The day named is the last one with access.
  until: z.iso.date().transform((date) => Date.parse(date) + DAY - 1),
};

function endOf(values: Record<string, unknown>): number {
  const [given, another] = Object.entries(values);
  if (!given) return monthsAfter(Date.now(), USUAL_MONTHS);
  if (another) throw new UsageError("Give one of --months, --days and --until.");
  const [name, value] = given;
  const end = SPANS[name as keyof typeof SPANS].safeParse(value);
  if (!end.success) throw new UsageError(`--${name} can't be "${value}".`);
  return end.data;
}

function describe(username: string, { active, status, expiresAt }: Entitlement): string {
  if (!active) return `${username} has no access.`;
  const source = status === "granted" ? "" : ", through their own subscription";
  return `${username} has access until ${expiresAt}${source}.`;
}

export const grant: Command = {
  usage: "<username>... [--months N | --days N | --until YYYY-MM-DD]",
  summary: `Give access without a purchase, for ${USUAL_MONTHS} months unless told otherwise`,
  async *run(args, call) {
    const { usernames, values } = readArguments(args, Object.keys(SPANS));
    const body = { until: toIso(endOf(values)) };
    for (const username of usernames) {
      yield describe(username, await call("grantAccess", { params: { username }, body }));
    }
  },
};

export const revoke: Command = {
  usage: "<username>...",
  summary: "End granted access now, also in a game that is under way",
  async *run(args, call) {
    for (const username of readArguments(args).usernames) {
      yield describe(username, await call("revokeAccess", { params: { username } }));
    }
  },
};
