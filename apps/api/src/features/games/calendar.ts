import {
  arrivalOf,
  destinationOf,
  expectedEnd,
  type Game,
  type GameId,
  type UserId,
} from "@rtgo/shared";
import ical, { ICalCalendarMethod, ICalEventStatus } from "ical-generator";
import { type Context, currentDate } from "../../core/context";
import { theRow } from "../../core/db/rows";
import { visibleGame } from "./access";
import { formatGameTime } from "./game-time";
import { toGames } from "./present";

/** 11 cm. A smaller number prints with an exponent, and ical-generator drops a GEO that has a 0. */
const MIN_DEGREES = 0.000001;
const toPlainDegrees = (degrees: number) => Number(degrees.toFixed(6)) || MIN_DEGREES;

function describe(game: Game): string | null {
  const { meetAt, meetingPoint, battlefield, timeZone, notes } = game;
  const at = (startAt: string) => formatGameTime({ startAt, endAt: null, timeZone });
  const lines = [
    meetAt && `Meet: ${at(meetAt)}\nStart: ${at(game.startAt)}`,
    meetingPoint && battlefield && `Battlefield: ${battlefield.name}`,
    notes,
  ];
  return lines.filter(Boolean).join("\n") || null;
}

/** The game as an iCalendar file. The entry begins when players meet. */
export function toCalendarFile(ctx: Context, game: Game, revision: number): string {
  const place = destinationOf(game);
  const calendar = ical({
    prodId: { company: "Real Time Group Outdoor", product: "Games" },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    // A calendar replaces the entry that has this id and a lower sequence.
    id: game.id,
    sequence: revision,
    stamp: currentDate(ctx),
    start: new Date(arrivalOf(game)),
    end: new Date(expectedEnd(game)),
    summary: game.title,
    description: describe(game),
    location: place && {
      title: place.label,
      geo: { lat: toPlainDegrees(place.lat), lon: toPlainDegrees(place.lng) },
    },
    status: game.state === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  // RFC 5545 ends every line with CRLF, and ical-generator leaves out the last.
  return `${calendar.toString()}\r\n`;
}

export async function gameCalendar(ctx: Context, userId: UserId, id: GameId): Promise<Response> {
  const visible = await visibleGame(ctx, userId, id);
  const game = theRow(await toGames(ctx, userId, [visible]));
  return new Response(toCalendarFile(ctx, game, visible.game.revision), {
    headers: {
      "content-type": "text/calendar; charset=utf-8",
      "content-disposition": 'attachment; filename="game.ics"',
    },
  });
}
