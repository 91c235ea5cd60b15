import { expectedEnd, type GameId, type UserId } from "@rtgo/shared";
import ical, { ICalCalendarMethod, ICalEventStatus } from "ical-generator";
import { type Context, currentDate } from "../../core/context";
import { theRow } from "../../core/db/rows";
import { visibleGame } from "./access";
import { toGames } from "./present";

export async function gameCalendar(ctx: Context, userId: UserId, id: GameId): Promise<Response> {
  const visible = await visibleGame(ctx, userId, id);
  const game = theRow(await toGames(ctx, userId, [visible]));
  const { battlefield } = game;

  const calendar = ical({
    prodId: { company: "Real Time Group Outdoor", product: "Games" },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    // A calendar replaces the entry that has this id and a lower sequence.
    id: game.id,
    sequence: visible.game.revision,
    stamp: currentDate(ctx),
    start: new Date(game.startAt),
    end: new Date(expectedEnd(game)),
    summary: game.title,
    description: game.notes,
    location: battlefield && {
      title: battlefield.name,
      geo: { lat: battlefield.centerLat, lon: battlefield.centerLng },
    },
    status: game.state === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return new Response(calendar.toString(), {
    headers: {
      "content-type": "text/calendar; charset=utf-8",
      "content-disposition": 'attachment; filename="game.ics"',
    },
  });
}
