import { errorSchema } from "@rtgo/shared";
import { z } from "zod";
import type { AccountScope } from "../account/scope";

const MAX_KEPT = 20;

export const heldLinkSchema = z.object({ token: z.string(), gameTitle: z.string() });
export type HeldLink = z.infer<typeof heldLinkSchema>;

const refusedLinkSchema = heldLinkSchema.extend({ error: errorSchema });

/** Accepts of game links, which wait in the outbox until the server has answered. */
export function createLinks({ api, keptStore, outbox, queries, queryClient }: AccountScope) {
  const refused = keptStore("links/refused", z.array(refusedLinkSchema), []);
  const refusalsBut = (token: string) => refused.getState().filter((each) => each.token !== token);
  const dismissRefusal = (token: string) => refused.setState(refusalsBut(token), true);

  const queue = outbox.register<HeldLink>({
    name: "linkAccept",
    schema: heldLinkSchema,
    async send({ payload: { token }, clientId }) {
      const params = { token };
      const { gameId } = await api.acceptLink({ params, body: { clientId } });
      const { queryKey } = queries.one("getLinkedGame", { params });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { gameId });
      void queries.invalidateTopic("games");
    },
    onRefused({ payload }, { body: error }) {
      const kept = [...refusalsBut(payload.token), { ...payload, error }];
      refused.setState(kept.slice(-MAX_KEPT), true);
    },
  });

  return {
    waiting: queue.waiting,
    /** Accepts that the server turned down. Each stays until it is dismissed. */
    refused,
    dismissRefusal,
    async accept(link: HeldLink) {
      if (queue.waiting.getState().some(({ payload }) => payload.token === link.token)) return;
      dismissRefusal(link.token);
      await queue.add(link);
    },
  };
}
