import type { GamePreview } from "@rtgo/shared";
import type { Context } from "../../core/context";
import { countPlaces } from "../games/invitations/places";
import type { GameRow } from "../games/schema";
import { loadPerson } from "../users/person";

/** Each field is picked by name, so that nothing added to a game reaches strangers by accident. */
export async function toPreview(ctx: Context, game: GameRow): Promise<GamePreview> {
  const { title, activityType, timeZone, state, organizerId } = game;
  const { going, placesLeft } = await countPlaces(ctx, game);
  return {
    title,
    activityType,
    startAt: game.startAt.toISOString(),
    endAt: game.endAt?.toISOString() ?? null,
    timeZone,
    state,
    organizerName: organizerId && (await loadPerson(ctx, organizerId)).displayName,
    going,
    placesLeft,
  };
}
