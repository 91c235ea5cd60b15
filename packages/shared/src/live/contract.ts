import { z } from "zod";
import { categorySchema, instantSchema, latSchema, lngSchema } from "../common/fields";
import { clientIdSchema, gameIdSchema, markerIdSchema, userIdSchema } from "../common/ids";
import { personSchema } from "../users/contract";

/** A fix as a phone sends it. A negative speed, heading or battery level means unknown. */
export const fixSchema = z.object({
  clientId: clientIdSchema,
  lat: latSchema,
  lng: lngSchema,
  accuracyM: z.number().min(0),
  speedMps: z.number().nullish(),
  headingDeg: z.number().max(360).nullish(),
  batteryPct: z.number().max(100).nullish(),
  charging: z.boolean(),
  recordedAt: instantSchema,
  sharing: z.boolean(),
});
export type Fix = z.infer<typeof fixSchema>;

export const positionSchema = z
  .object({
    userId: userIdSchema,
    gameId: gameIdSchema,
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    speedMps: z.number().nullable(),
    headingDeg: z.number().nullable(),
    batteryPct: z.number().nullable(),
    charging: z.boolean(),
    recordedAt: z.string(),
    /** When the phone last spoke, which can be long after its newest fix. */
    heardAt: z.string(),
    sharing: z.boolean(),
  })
  .meta({ id: "Position" });
export type Position = z.infer<typeof positionSchema>;

/** The same as the phone holds it, with times in epoch milliseconds. */
export const livePositionSchema = positionSchema.extend({
  recordedAt: z.number(),
  heardAt: z.number(),
});
export type LivePosition = z.infer<typeof livePositionSchema>;

export const toLivePosition = (position: Position): LivePosition => ({
  ...position,
  recordedAt: Date.parse(position.recordedAt),
  heardAt: Date.parse(position.heardAt),
});

export const liveMarkerSchema = z
  .object({
    id: markerIdSchema,
    gameId: gameIdSchema,
    creatorId: userIdSchema,
    name: z.string(),
    category: categorySchema,
    lat: z.number(),
    lng: z.number(),
    createdAt: z.string(),
    deletedAt: z.string().nullable(),
    clientId: z.string(),
  })
  .meta({ id: "LiveMarker" });
export type LiveMarker = z.infer<typeof liveMarkerSchema>;

export const playerSchema = personSchema.extend({
  /** Stands for this player of this game in position frames. Null until they first send. */
  seat: z.number().nullable(),
});
export type Player = z.infer<typeof playerSchema>;

/** `team` is the players and their positions. */
export const SNAPSHOT_LISTS = ["team", "markers"] as const;

export const liveSnapshotSchema = z.object({
  serverTime: z.string(),
  organizerId: userIdSchema,
  liveStartedAt: z.string(),
  /** The organizer and everyone who accepted. */
  players: z.array(playerSchema),
  positions: z.array(positionSchema),
  markers: z.array(liveMarkerSchema),
  /** Of a brief snapshot: the lists that were too long, and are empty. */
  leftOut: z.array(z.enum(SNAPSHOT_LISTS)).optional(),
});
export type LiveSnapshot = z.infer<typeof liveSnapshotSchema>;
