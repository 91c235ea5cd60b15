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
 * Updating the seats first locks them, so the insert sees a sharing-off that committed meanwhile.
 * Rows come as one JSON text, which PostgreSQL reads faster than a list of values. The ids come
 * through a subquery, since the planner would otherwise read every seat on every beat.
 */
function prepareStatement(db: Db) {
  const { placeholder } = sql;
  const moved = db.$with("moved", {}).as(sql`
    update seats set
      newest = case
        when to_timestamp((latest.newest->'recordedAt')::float8 / 1000) < seats.erased_before
          or latest.newest->'recordedAt' < seats.newest->'recordedAt' then seats.newest
        else latest.newest end,
      heard_at = greatest(seats.heard_at, to_timestamp(latest.heard / 1000)),
      version = seats.version + 1
    from json_to_recordset(${placeholder("latest")}::text::json) as latest(id int, heard float8, newest jsonb)
    where seats.id = latest.id and seats.id = any((select ${placeholder("seatIds")}::int[])::int[])
    returning seats.*`);
  const stored = db.$with("stored", {}).as(sql`
    insert into positions (seat_id, client_id, recorded_at, lat, lng, accuracy_m, speed_mps,
      heading_deg, battery_pct, charging)
    select moved.id, fix.c, to_timestamp(fix.t / 1000), fix.y, fix.x, fix.a, fix.s, fix.h, fix.b, fix.p
    from json_to_recordset(${placeholder("fixes")}::text::json) as fix(id int, c text, t float8, y float8,
      x float8, a float8, s float8, h float8, b smallint, p boolean)
    join moved on moved.id = fix.id
    where moved.erased_before is null or to_timestamp(fix.t / 1000) >= moved.erased_before
    on conflict do nothing`);
  return db
    .with(moved, stored)
    .select({
      gameId: sql<GameId>`game_id`,
      seat: sql<number>`seat`,
      version: sql<number>`version`,
      newest: sql<Reading>`newest`,
      heardAt: sql<number>`date_part('epoch', heard_at) * 1000`,
    })
    .from(sql`moved`)
    .where(sql`newest is not null`)
    .prepare("store_fixes");
}

function latestOfEachSeat(reports: Report[]) {
  const latest = new Map<number, { id: number; heard: number; newest: Reading }>();
  for (const { seatId, heardAt, newest: offered } of reports) {
    const held = latest.get(seatId)?.newest;
    const newest = offered && offered.recordedAt >= (held?.recordedAt ?? 0) ? offered : held;
    if (newest) latest.set(seatId, { id: seatId, heard: heardAt, newest });
  }
  return [...latest.values()];
}

const toRows = ({ seatId, fixes }: Report) =>
  fixes.map(({ clientId, reading: fix }) => ({
    id: seatId,
    c: clientId,
    t: fix.recordedAt,
    y: fix.lat,
    x: fix.lng,
    a: fix.accuracyM,
    s: fix.speedMps,
    h: fix.headingDeg,
    b: fix.batteryPct,
    p: fix.charging,
  }));

/** Stores each fix once, in one statement, and answers what the map now shows of their senders. */
export function prepareStoreFixes(db: Db) {
  const statement = prepareStatement(db);
  return async (reports: Report[]): Promise<SeatChange[]> => {
    const latest = latestOfEachSeat(reports);
    const rows = await statement.execute({
      seatIds: latest.map(({ id }) => id),
      latest: JSON.stringify(latest),
      fixes: JSON.stringify(reports.flatMap(toRows)),
    });
    return rows.map(({ gameId, version, seat, newest, heardAt }) => ({
      gameId,
      version,
      position: { ...newest, seat, heardAt: Math.round(heardAt) },
    }));
  };
}
