import { type Invitation, invitationSchema } from "@rtgo/shared";
import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

const versionSchema = invitationSchema.pick({ id: true, version: true });

/** The invitations anywhere in an answer, by id, with their versions. */
function versionsIn(data: unknown, found = new Map<string, number>()) {
  if (typeof data !== "object" || data === null) return found;
  const invitation = "version" in data && versionSchema.safeParse(data).data;
  if (invitation) return found.set(invitation.id, invitation.version);
  for (const part of Object.values(data)) versionsIn(part, found);
  return found;
}

/**
 * A fetch that began after a reply can bring a lower version only if the server's database was
 * restored. The reply is then dropped, or it would hide the real invitation for good.
 */
export function dropRewoundReplies(queryClient: QueryClient, replies: StoreApi<Invitation[]>) {
  const heldAtStart = new WeakMap<object, Invitation[]>();

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { action, query } = event;
    // A further page comes with the pages that were fetched before it.
    if (action.type === "fetch") {
      heldAtStart.set(query, action.meta?.fetchMore ? [] : replies.getState());
    }
    const held = action.type === "success" && !action.manual && heldAtStart.get(query);
    if (!held || held.length === 0) return;
    const fetched = versionsIn(query.state.data);
    const rewound = held.filter(({ id, version }) => (fetched.get(id) ?? version) < version);
    if (rewound.length === 0) return;
    replies.setState((all) => all.filter((reply) => !rewound.includes(reply)), true);
  });
}
