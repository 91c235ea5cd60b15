import type { GameId } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import type { SeatChange } from "../../../core/bus";
import type { Db } from "../../../core/db/open";
import type { Reading } from "../schema";

export interface CheckedFix extends Reading {
  clientId: string;
}

/** What one player sent in one event. */
export interface Report {
  seatId: number;
  heardAt: number;
  fixes: CheckedFix[];
  /** What the map should show. A wild fix is stored, but is not this. */
  newest: Reading | undefined;
}

interface ChangedRow {
  gameId: GameId;
  seat: number;
  version: number;
  newest: Reading;
  heardAt: number;
}

/**
 * Updating the seats first locks them, so the insert sees a sharing-off that committed meanwhile.
 * Rows come as one JSON text, which PostgreSQL reads faster than a list of values. The ids come
 * through a subquery, since the planner would otherwise read every seat on every beat.
 */
const statement = (seatIds: number[], latest: string, fixes: string) => sql`
  with moved as (
    update seats set
      newest = case
        when to_timestamp((latest.newest->'recordedAt')::float8 / 1000) < seats.erased_before
          or latest.newest->'recordedAt' < seats.newest->'recordedAt' then seats.newest
        else latest.newest end,
      heard_at = greatest(seats.heard_at, to_timestamp(latest.heard / 1000)),
      version = seats.version + 1
    from json_to_recordset(${latest}::text::json) as latest(id int, heard float8, newest jsonb)
    where seats.id = latest.id and seats.id = any((select ${sql.param(seatIds)}::int[])::int[])
    returning seats.*
  ), stored as (
    insert into positions (seat_id, client_id, recorded_at, lat, lng, accuracy_m, speed_mps,
      heading_deg, battery_pct, charging)
    select moved.id, fix.c, to_timestamp(fix.t / 1000), fix.y, fix.x, fix.a, fix.s, fix.h, fix.b, fix.p
    from json_to_recordset(${fixes}::text::json) as fix(id int, c text, t float8, y float8,
      x float8, a float8, s float8, h float8, b smallint, p boolean)
    join moved on moved.id = fix.id
    where moved.erased_before is null or to_timestamp(fix.t / 1000) >= moved.erased_before
    on conflict do nothing
  )
  select game_id as "gameId", seat, version, newest, date_part('epoch', heard_at) * 1000 as "heardAt"
  from moved where newest is not null`;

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
  fixes.map((fix) => ({
    id: seatId,
    c: fix.clientId,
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
export async function storeFixes(db: Db, reports: Report[]): Promise<SeatChange[]> {
  const latest = latestOfEachSeat(reports);
  const seatIds = latest.map(({ id }) => id);
  const fixes = JSON.stringify(reports.flatMap(toRows));
  const query = statement(seatIds, JSON.stringify(latest), fixes);
  const { rows } = (await db.execute(query)) as { rows: ChangedRow[] };
  return rows.map(({ gameId, version, seat, newest, heardAt }) => ({
    gameId,
    version,
    position: { ...newest, seat, heardAt: Math.round(heardAt) },
  }));
}
