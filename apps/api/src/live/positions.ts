import {
  deriveMotion,
  type Fix,
  type GameId,
  knownOrNull,
  type Refusal,
  SECOND,
  type UserId,
} from "@rtgo/shared";
import { DrizzleQueryError } from "drizzle-orm";
import type { Context } from "../context";
import { faultOf } from "./fix-checks";
import { createGroupCommit } from "./group-commit";
import type { Pass } from "./passes";
import type { Reading } from "./schema";
import { type Seat, takeSeat } from "./seats";
import { eraseTrail } from "./sharing";
import { type CheckedFix, type Report, storeFixes } from "./store-fixes";

/** A game's fixes are committed together once a beat, and go out as one frame. */
const BEAT_MS = SECOND;
/**
 * Games are spread over the beat in phases, so that no moment is long enough to hold up a chat
 * message. Each phase costs a commit, so there are no more than the crowd needs.
 */
const PHONES_A_PHASE = 1500;
/** A phone that sends again this soon is emptying its queue, and waits for each answer. */
const HURRIED_WITHIN_MS = 2 * SECOND;

export interface PositionIntake {
  /** Settles after the commit, with the refusal of each fix that failed a check. */
  receive(pass: Pass, fixes: Fix[]): Promise<(Refusal | undefined)[]>;
  /** Settles once what this player has sent so far is committed, or has failed. */
  committed(userId: UserId): Promise<unknown>;
  flush(): Promise<void>;
}

interface Sender {
  seat: Promise<Seat>;
  heardAt: number;
}

function nextBeat(gameId: GameId, now: number, phones: number): number {
  const phases = Math.ceil(phones / PHONES_A_PHASE) || 1;
  const offset = (parseInt(gameId.slice(0, 4), 16) % phases) * Math.floor(BEAT_MS / phases);
  return Math.ceil((now - offset) / BEAT_MS) * BEAT_MS + offset;
}

/** Bad data, a broken constraint or a deadlock, and not a lost connection. */
const blamesAnItem = (error: unknown) =>
  error instanceof DrizzleQueryError &&
  /^(22|23|40)/.test((error.cause as { code?: string } | undefined)?.code ?? "");

const sampleOf = ({ lat, lng, accuracyM, recordedAt }: Reading) => ({
  lat,
  lng,
  accuracyM,
  at: recordedAt,
});

function toChecked(fix: Fix, recordedAt: number, previous: Reading | null): CheckedFix {
  const { clientId, lat, lng, accuracyM, charging, sharing } = fix;
  const { speedMps, headingDeg } = deriveMotion(previous && sampleOf(previous), {
    lat,
    lng,
    accuracyM,
    at: recordedAt,
    speedMps: fix.speedMps,
    headingDeg: fix.headingDeg,
  });
  const battery = knownOrNull(fix.batteryPct);
  const batteryPct = battery === null ? null : Math.round(battery);
  return {
    clientId,
    lat,
    lng,
    accuracyM,
    speedMps,
    headingDeg,
    batteryPct,
    charging,
    sharing,
    recordedAt,
  };
}

export function createPositionIntake(ctx: Context, countPhones: () => number): PositionIntake {
  const senders = new WeakMap<Pass, Sender>();
  const uncommitted = new Set<{ userId: UserId; commit: Promise<void> }>();
  const commits = createGroupCommit<Report>({
    clock: ctx.clock,
    blamesAnItem,
    commit: async (reports) => ctx.publish("seatsChanged", await storeFixes(ctx.db, reports)),
  });

  function senderOf(pass: Pass): Sender {
    let sender = senders.get(pass);
    if (!sender) {
      sender = { seat: takeSeat(ctx, pass.gameId, pass.userId), heardAt: ctx.clock.now() };
      senders.set(pass, sender);
      sender.seat.catch(() => senders.delete(pass));
    }
    return sender;
  }

  async function store(pass: Pass, dated: { fix: Fix; recordedAt: number }[], heardAt: number) {
    const sender = senderOf(pass);
    const hurried = dated.length > 1 || heardAt - sender.heardAt < HURRIED_WITHIN_MS;
    sender.heardAt = heardAt;
    const seat = await sender.seat;
    pass.assertNotLost();

    let previous = seat.newest;
    const fixes = dated
      .sort((a, b) => a.recordedAt - b.recordedAt)
      .map(({ fix, recordedAt }) => (previous = toChecked(fix, recordedAt, previous)));
    if (previous && previous.recordedAt >= (seat.newest?.recordedAt ?? 0)) seat.newest = previous;

    const dueAt = hurried ? heardAt : nextBeat(pass.gameId, heardAt, countPhones());
    const commit = commits.add({ seatId: seat.id, heardAt, fixes }, fixes.length, dueAt);
    const waiting = { userId: pass.userId, commit };
    uncommitted.add(waiting);
    try {
      await commit;
    } finally {
      uncommitted.delete(waiting);
    }
    const paused = fixes.findLast(({ sharing }) => !sharing);
    if (paused) await eraseTrail(ctx, pass.gameId, pass.userId, paused.recordedAt);
  }

  return {
    flush: commits.flush,
    committed: (userId) =>
      Promise.allSettled(
        [...uncommitted].flatMap((each) => (each.userId === userId ? each.commit : [])),
      ),
    async receive(pass, fixes) {
      const now = ctx.clock.now();
      const liveStartedAt = pass.admission.liveStartedAt?.getTime() ?? now;
      const dated = fixes.map((fix) => ({ fix, recordedAt: Date.parse(fix.recordedAt) }));
      const faults = dated.map(({ fix, recordedAt }) =>
        faultOf(fix, { recordedAt, now, liveStartedAt }),
      );
      const sound = dated.filter((_, index) => !faults[index]);
      if (sound.length > 0) await store(pass, sound, now);
      return faults;
    },
  };
}
