import { type Invitation, invitationSchema, meaningOf } from "@rtgo/shared";
import type { QueryClient } from "@tanstack/react-query";
import type { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

const fetchedSchema = invitationSchema.pick({
  id: true,
  gameId: true,
  version: true,
  state: true,
  byLink: true,
});
type Fetched = z.infer<typeof fetchedSchema>;

/** The invitations anywhere in an answer. */
function invitationsIn(data: unknown): Fetched[] {
  if (typeof data !== "object" || data === null) return [];
  const invitation = "version" in data && fetchedSchema.safeParse(data).data;
  return invitation ? [invitation] : Object.values(data).flatMap(invitationsIn);
}

/** Drops an entry of `store` once a fetch that began after it brings an invitation that disproves it. */
function dropDisproved<Entry>(
  queryClient: QueryClient,
  store: StoreApi<Entry[]>,
  disproves: (fetched: Fetched, entry: Entry) => boolean,
) {
  const heldAtStart = new WeakMap<object, Entry[]>();

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { action, query } = event;
    // A further page comes with the pages that were fetched before it.
    if (action.type === "fetch") {
      heldAtStart.set(query, action.meta?.fetchMore ? [] : store.getState());
    }
    const held = action.type === "success" && !action.manual && heldAtStart.get(query);
    if (!held || held.length === 0) return;
    const fetched = invitationsIn(query.state.data);
    const disproved = held.filter((entry) => fetched.some((each) => disproves(each, entry)));
    if (disproved.length === 0) return;
    store.setState((all) => all.filter((entry) => !disproved.includes(entry)), true);
  });
}

/**
 * A fetch that began after a reply can bring a lower version only if the server's database was
 * restored. The reply is then dropped, or it would hide the real invitation for good.
 */
export const dropRewoundReplies = (queryClient: QueryClient, replies: StoreApi<Invitation[]>) =>
  dropDisproved(
    queryClient,
    replies,
    (fetched, reply) => fetched.id === reply.id && fetched.version < reply.version,
  );

/** "The invitation was withdrawn" is no longer true once the user is invited again. */
export const dropRefusalsOnceReinvited = <
  Refused extends { gameId: string; error: { code: string } },
>(
  queryClient: QueryClient,
  refused: StoreApi<Refused[]>,
) =>
  dropDisproved(
    queryClient,
    refused,
    (fetched, { gameId, error }) =>
      error.code === "invitation_removed" &&
      fetched.gameId === gameId &&
      meaningOf(fetched).seesGame,
  );
