import type { GameId, Reading } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import type { SeatChange } from "../../../core/bus";
import type { Db } from "../../../core/db/open";

export interface SentFix {
  clientId: string;
  reading: Reading;
}

/** What one player sent in one event. */
export interface Report {
  seatId: number;
  heardAt: number;
  fixes: SentFix[];
  /** What the map should show. A wild fix is stored, but is not this. */
  newest: Reading | undefined;
}

/**
 * For one game, planning costs more than storing. For many, a plan kept from when the table was
 * small would compare every seat with every id.
 */
const MAX_SEATS_FOR_KEPT_PLAN = 30;

/**
 * Updating the seats first locks them, so the insert sees a sharing-off that committed meanwhile.
 * Fixes are looked up by seat in one JSON object, since the planner can make a join quadratic.
 * `offset 0` has it parsed once, and the subquery of ids keeps every seat from being read.
 */
function buildStatement(db: Db) {
  const sent = db
    .$with("sent", {})
    .as(sql`select ${sql.placeholder("bySeat")}::text::jsonb as by_seat offset 0`);
  const offered = sql`(by_seat #> array[seats.id::text, 'newest'])`;
  const moved = db.$with("moved", {}).as(sql`
    update seats set
      newest = case
        when to_timestamp((${offered}->'recordedAt')::float8 / 1000) < seats.erased_before
          or ${offered}->'recordedAt' < seats.newest->'recordedAt' then seats.newest
        else ${offered} end,
      heard_at = greatest(seats.heard_at,
        to_timestamp((by_seat #> array[seats.id::text, 'heardAt'])::float8 / 1000)),
      version = seats.version + 1
    from sent
    where seats.id = any((select ${sql.placeholder("seatIds")}::int[])::int[])
    returning seats.*, by_seat #> array[seats.id::text, 'fixes'] as fixes`);
  const stored = db.$with("stored", {}).as(sql`
    insert into positions (seat_id, client_id, recorded_at, lat, lng, accuracy_m, speed_mps,
      heading_deg, battery_pct, charging)
    select moved.id, c, to_timestamp(t / 1000), y, x, a, s, h, b, p
    from moved, jsonb_to_recordset(moved.fixes) as fix(c text, t float8, y float8, x float8,
      a float8, s float8, h float8, b smallint, p boolean)
    where moved.erased_before is null or to_timestamp(t / 1000) >= moved.erased_before
    on conflict do nothing`);
  return db
    .with(sent, moved, stored)
    .select({
      gameId: sql<GameId>`game_id`,
      seat: sql<number>`seat`,
      version: sql<number>`version`,
      newest: sql<Reading>`newest`,
      heardAt: sql<number>`date_part('epoch', heard_at) * 1000`,
    })
    .from(sql`moved`)
    .where(sql`newest is not null`);
}

const toRow = ({ clientId, reading }: SentFix) => ({
  c: clientId,
  t: reading.recordedAt,
  y: reading.lat,
  x: reading.lng,
  a: reading.accuracyM,
  s: reading.speedMps,
  h: reading.headingDeg,
  b: reading.batteryPct,
  p: reading.charging,
});

function groupBySeat(reports: Report[]) {
  const bySeat = new Map<number, { heardAt: number; newest: Reading; fixes: object[] }>();
  for (const { seatId, heardAt, fixes, newest: offered } of reports) {
    const held = bySeat.get(seatId);
    const isNewest = offered && offered.recordedAt >= (held?.newest.recordedAt ?? 0);
    const newest = isNewest ? offered : held?.newest;
    const rows = held?.fixes ?? [];
    for (const fix of fixes) rows.push(toRow(fix));
    if (newest) bySeat.set(seatId, { heardAt, newest, fixes: rows });
  }
  return bySeat;
}

/** Stores each fix once, in one statement, and answers what the map now shows of their senders. */
export function prepareStoreFixes(db: Db) {
  const plannedOnce = buildStatement(db).prepare("store_fixes");
  const plannedEachTime = buildStatement(db).prepare("");
  return async (reports: Report[]): Promise<SeatChange[]> => {
    const bySeat = groupBySeat(reports);
    const statement = bySeat.size <= MAX_SEATS_FOR_KEPT_PLAN ? plannedOnce : plannedEachTime;
    const rows = await statement.execute({
      seatIds: [...bySeat.keys()],
      bySeat: JSON.stringify(Object.fromEntries(bySeat)),
    });
    return rows.map(({ gameId, version, seat, newest, heardAt }) => ({
      gameId,
      version,
      position: { ...newest, seat, heardAt: Math.round(heardAt) },
    }));
  };
}
