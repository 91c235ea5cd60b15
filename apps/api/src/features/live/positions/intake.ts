import {
  followTrack,
  type GameId,
  type Reading,
  type Refusal,
  SECOND,
  type Track,
  type UserId,
} from "@rtgo/shared";
import type { Context } from "../../../core/context";
import { sqlStateOf } from "../../../core/db/errors";
import type { Pass } from "../passes/passes";
import { eraseTrail } from "../sharing/sharing";
import { claimSeat, otherPhoneRefusal, type SendingPhone } from "../sharing/sharing-phone";
import { faultOf } from "./fix-checks";
import { createGroupCommit } from "./group-commit";
import { publishSeatChanges, type Seat, takeSeat } from "./seats";
import { type Report, type SentFix, prepareStoreFixes } from "./store-fixes";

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
  receive(pass: Pass, phone: SendingPhone, fixes: SentFix[]): Promise<(Refusal | undefined)[]>;
  /** Settles once what this player has sent so far is committed, or has failed. */
  committed(userId: UserId): Promise<unknown>;
  flush(): Promise<void>;
}

interface Crowd {
  countPhones(): number;
  flushInbox(): void;
}

type TrackedSeat = Omit<Seat, "newest"> & { track: Track<Reading> };

interface Sender {
  access: Pass["access"];
  seat: Promise<TrackedSeat>;
  heardAt: number;
}

function nextBeat(gameId: GameId, now: number, phones: number): number {
  const phases = Math.ceil(phones / PHONES_A_PHASE) || 1;
  const offset = (parseInt(gameId.slice(0, 4), 16) % phases) * Math.floor(BEAT_MS / phases);
  return Math.ceil((now - offset) / BEAT_MS) * BEAT_MS + offset;
}

/** Bad data, a broken constraint or a deadlock, and not a lost connection. */
const blamesAnItem = (error: unknown) => /^(22|23|40)/.test(sqlStateOf(error) ?? "");

/** Gives each fix its motion, and moves the track on. A backlog is followed by itself. */
function follow(seat: TrackedSeat, sent: SentFix[]): SentFix[] {
  let backlog: Track<Reading> = {};
  return sent
    .toSorted((a, b) => a.reading.recordedAt - b.reading.recordedAt)
    .map(({ clientId, reading }) => {
      const isPast = reading.recordedAt < (seat.track.believed?.recordedAt ?? 0);
      const track = followTrack(isPast ? backlog : seat.track, reading);
      if (isPast) backlog = track;
      else seat.track = track;
      return { clientId, reading: track.fix };
    });
}

export function createPositionIntake(ctx: Context, crowd: Crowd): PositionIntake {
  const senders = new WeakMap<Pass, Sender>();
  const uncommitted = new Set<{ userId: UserId; commit: Promise<void> }>();
  const storeFixes = prepareStoreFixes(ctx.db);
  /** Set while the inbox hands over the fixes that arrived in time for this beat. */
  let closingBeat: number | undefined;
  const commits = createGroupCommit<Report>({
    clock: ctx.clock,
    blamesAnItem,
    onDue(beat) {
      closingBeat = beat;
      setImmediate(() => (closingBeat = undefined));
      crowd.flushInbox();
    },
    commit: async (reports) => publishSeatChanges(ctx, await storeFixes(reports)),
  });

  /** The seat is read again whenever the pass was checked again, as when another phone took over. */
  function senderOf(pass: Pass, sessionId: string): Sender {
    const { gameId, userId, access } = pass;
    let sender = senders.get(pass);
    if (sender?.access !== access) {
      const seat = takeSeat(ctx, gameId, userId, sessionId).then(({ newest, ...rest }) => ({
        ...rest,
        track: { believed: newest ?? undefined },
      }));
      senders.set(pass, (sender = { access, seat, heardAt: ctx.clock.now() }));
      seat.catch(() => senders.delete(pass));
    }
    return sender;
  }

  /** Answers a refusal if another of the player's phones is sharing. */
  async function store(pass: Pass, phone: SendingPhone, sent: SentFix[], heardAt: number) {
    const sender = senderOf(pass, phone.sessionId);
    const seat = await sender.seat;
    const isNewPhone = seat.sharedBy !== phone.sessionId;
    if (isNewPhone) {
      if (!(await claimSeat(ctx, seat.id, phone))) return otherPhoneRefusal();
      seat.track = {};
    }
    pass.assertNotLost();
    const hurried = isNewPhone || sent.length > 1 || heardAt - sender.heardAt < HURRIED_WITHIN_MS;
    sender.heardAt = heardAt;

    const fixes = follow(seat, sent);
    const report = { seatId: seat.id, heardAt, fixes, newest: seat.track.believed };
    const beat = nextBeat(pass.gameId, closingBeat ?? heardAt, crowd.countPhones());
    const dueAt = hurried || beat === closingBeat ? heardAt : beat;
    const commit = commits.add(report, fixes.length, dueAt);
    const waiting = { userId: pass.userId, commit };
    uncommitted.add(waiting);
    try {
      await commit;
    } finally {
      uncommitted.delete(waiting);
    }
    const paused = fixes.findLast(({ reading }) => !reading.sharing)?.reading;
    if (paused) await eraseTrail(ctx, pass.gameId, pass.userId, paused.recordedAt);
    return undefined;
  }

  return {
    flush: commits.flush,
    committed: (userId) =>
      Promise.allSettled(
        [...uncommitted].flatMap((each) => (each.userId === userId ? each.commit : [])),
      ),
    async receive(pass, phone, fixes) {
      const now = ctx.clock.now();
      const liveStartedAt = pass.access.liveStartedAt?.getTime() ?? now;
      const faults = fixes.map(({ reading }) => faultOf(reading, { now, liveStartedAt }));
      const sound = fixes.filter((_, index) => !faults[index]);
      if (sound.length === 0) return faults;
      const charge = { name: "fixesPerDay", subject: pass.userId, uses: sound.length } as const;
      const refusal = await ctx.limiter.spendOn([charge], () => store(pass, phone, sound, now));
      return faults.map((fault) => fault ?? refusal);
    },
  };
}
