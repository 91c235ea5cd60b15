import { z } from "zod";
import { latSchema, lngSchema, typedLine } from "../common/fields";
import type { Place } from "../places/contract";

export const MEETING_LABEL_LENGTH = 120;

export const meetingPointSchema = z.object({
  label: typedLine(1, MEETING_LABEL_LENGTH),
  lat: latSchema,
  lng: lngSchema,
});

export const meetsByStart = (game: { startAt: string; meetAt: string | null }): boolean =>
  game.meetAt === null || Date.parse(game.meetAt) <= Date.parse(game.startAt);

interface Located {
  meetingPoint: Place | null;
  battlefield: { name: string; centerLat: number; centerLng: number } | null;
}

/** Where a player travels to: the meeting point, or else the middle of the battlefield. */
export const destinationOf = ({ meetingPoint, battlefield }: Located): Place | null =>
  meetingPoint ??
  (battlefield && {
    label: battlefield.name,
    lat: battlefield.centerLat,
    lng: battlefield.centerLng,
  });
