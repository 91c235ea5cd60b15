import type { Battlefield, BattlefieldId } from "@rtgo/shared";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import { isRefusal } from "../common/failures";
import {
  type BattlefieldDraft,
  changesTo,
  draftSchema,
  EMPTY_LAYOUT,
  type Layout,
  layoutSchema,
  mergeLayouts,
  newDraft,
  sameLayout,
} from "./draft";

const DRAFT_PREFIX = "battlefields/draft/";

/** Keeps what is drawn on the phone until the server has it, and carries saves there. */
export function createBattlefields({ api, outbox, queries, queryClient, records }: AccountScope) {
  const drafts = createStore<readonly BattlefieldDraft[]>(() =>
    records.names(DRAFT_PREFIX).flatMap((name) => records.read(name, draftSchema) ?? []),
  );
  /** What each new draft became, so that an editor that is open on it can follow. */
  const createdIds = createStore<Record<string, BattlefieldId>>(() => ({}));

  const find = (key: string) => drafts.getState().find((draft) => draft.key === key);
  const without = (key: string) => drafts.getState().filter((draft) => draft.key !== key);
  const savesOf = (key: string) =>
    queue.waiting.getState().filter(({ payload }) => payload.key === key);

  function forget(key: string) {
    void records.remove(DRAFT_PREFIX + key);
    drafts.setState(without(key), true);
  }

  /** A draft that differs in nothing from the server's copy is dropped, unless a save needs it. */
  function keep(draft: BattlefieldDraft, isBeingSaved = savesOf(draft.key).length > 0) {
    const isBare = !draft.unfinished && sameLayout(draft, draft.base ?? EMPTY_LAYOUT);
    if (isBare && !isBeingSaved) return forget(draft.key);
    void records.write(DRAFT_PREFIX + draft.key, draft);
    drafts.setState([draft, ...without(draft.key)], true);
  }

  function edit(
    key: string,
    saved: Battlefield | undefined,
    change: (draft: BattlefieldDraft) => Partial<BattlefieldDraft>,
  ) {
    const draft = find(key) ?? newDraft(key, saved);
    keep({ ...draft, ...change(draft) });
  }

  function cache(battlefield: Battlefield) {
    const { queryKey } = queries.one("getBattlefield", { params: { id: battlefield.id } });
    queryClient.setQueryData(queryKey, battlefield);
  }

  /** Answers with the copy that later changes are drawn on. */
  async function upload(key: string, known: Battlefield | null, layout: Layout) {
    const base = known ?? (await api.createBattlefield({ body: { ...layout, clientId: key } }));
    // An earlier try made it, and another phone has drawn on it since.
    const wasRedrawn = !known && base.version > 1;
    const body = wasRedrawn ? {} : changesTo(base, layout);
    if (Object.keys(body).length > 0) {
      const saved = await api.updateBattlefield({ params: { id: base.id }, body });
      cache(saved);
      // A rename brings back features that the draft has not seen, so its version stays.
      return { ...base, ...layout, version: body.features ? saved.version : base.version };
    }
    if (!known) cache(base);
    return { ...base, ...layout, version: wasRedrawn ? 1 : base.version };
  }

  const queue = outbox.register({
    name: "battlefield",
    schema: layoutSchema.extend({ key: z.string() }),
    lane: ({ key }) => `battlefield/${key}`,
    replaces: (newer, older) => newer.key === older.key,
    async send({ clientId, payload: { key, ...layout } }) {
      const known = find(key)?.base;
      if (known === undefined) return;
      const base = await upload(key, known, layout);
      if (!known) createdIds.setState({ [key]: base.id });
      const wasDiscarded = !savesOf(key).some((save) => save.clientId === clientId);
      if (!wasDiscarded) edit(key, base, () => ({ base, refusal: null }));
      void queries.invalidateTopic("games");
      // The draft stands in for the battlefield until the list has it.
      await queries.invalidate("listBattlefields");
      const draft = find(key);
      if (draft)
        keep(
          draft,
          savesOf(key).some((save) => save.clientId !== clientId),
        );
    },
    onRefused({ payload: { key } }, { body: refusal }) {
      const draft = find(key);
      if (draft) keep({ ...draft, refusal });
    },
  });

  function discard(key: string) {
    queue.discard(({ payload }) => payload.key === key);
    forget(key);
  }

  return {
    drafts,
    createdIds,
    waiting: queue.waiting,
    /** `saved` is the copy on screen, which a first change starts from. */
    edit,
    discard,

    /** Settles when the save is stored on the phone. A refusal comes to the draft's `refusal`. */
    async save(key: string, finished: Omit<Layout, "features">) {
      const draft = find(key);
      if (!draft) return;
      keep({ ...draft, ...finished, refusal: null }, true);
      await queue.add({ key, ...finished, features: draft.features });
    },

    /** After `stale_battlefield`: makes the draft's changes on the newest copy. */
    async mergeWithNewest(key: string) {
      const id = find(key)?.base?.id;
      if (!id) return;
      const newest = await api.getBattlefield({ params: { id } });
      cache(newest);
      edit(key, newest, (draft) => ({
        ...mergeLayouts(draft.base ?? newest, draft, newest),
        base: newest,
        refusal: null,
      }));
    },

    async remove(key: string, id?: BattlefieldId) {
      try {
        if (id) await api.deleteBattlefield({ params: { id } });
      } catch (error) {
        if (!isRefusal(error, "not_found")) throw error;
      }
      discard(key);
      void queries.invalidate("listBattlefields");
      void queries.invalidateTopic("games");
    },
  };
}
