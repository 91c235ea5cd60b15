import { z } from "zod";
import { planSchema } from "../games/plan";
import { answerSchema } from "../invitations/contract";

const kind = <Kind extends string>(name: Kind) => z.object({ kind: z.literal(name) });
const aboutGame = <Kind extends string>(name: Kind) => kind(name).extend({ gameTitle: z.string() });

/** Every kind of notice, with the facts that the app words it from. */
export const noticeContentSchema = z.discriminatedUnion("kind", [
  aboutGame("invited"),
  aboutGame("asked_again"),
  aboutGame("reminder"),
  aboutGame("invitation_withdrawn"),
  aboutGame("game_changed").extend({
    before: planSchema,
    after: planSchema,
    needsReconfirm: z.boolean(),
  }),
  aboutGame("request_approved").extend({ waitlisted: z.boolean() }),
  aboutGame("request_refused"),
  /** From the waiting list. */
  aboutGame("place_given"),
  /** To the organizer: how many wait for approval. */
  aboutGame("requests_waiting").extend({ count: z.number() }),
  aboutGame("organizer_message").extend({ text: z.string() }),
  /** To a player who will have no access. They can buy, fix their subscription, or only ask. */
  aboutGame("access_needed").extend({ remedy: z.enum(["subscribe", "store", "operator"]) }),
  aboutGame("game_started"),
  aboutGame("game_cancelled"),
  /** Every answer since the organizer last looked. The actor gave the `latest`. */
  aboutGame("answers").extend({
    since: z.string(),
    latest: z.enum([...answerSchema.options, "waitlisted"]),
    accepted: z.number(),
    declined: z.number(),
    waitlisted: z.number().default(0),
  }),
  kind("friend_request"),
  kind("friend_accepted"),
  kind("trial_ending").extend({ endsAt: z.string() }),
]);
export type NoticeContent = z.infer<typeof noticeContentSchema>;
