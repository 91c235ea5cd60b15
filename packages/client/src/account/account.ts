import { COORDINATE_FORMATS } from "@rtgo/shared";
import { z } from "zod";
import { createBattlefields } from "../battlefields/battlefields";
import { createChat } from "../chat/chat";
import { createGate } from "../entitlements/gate";
import { createInvitations } from "../invitations/invitations";
import { createLinks } from "../links/links";
import { createKeptGames } from "../live/kept-games";
import { createLive } from "../live/live";
import { createMaps } from "../map/maps";
import { createNotices } from "../notices/notices";
import { createLocalNotifier } from "../notices/notifier";
import type { ClientOptions } from "../options";
import { createKeptStore } from "../storage/kept-store";
import type { AccountScope } from "./scope";

/** Builds every feature of a signed-in account. */
export function composeAccount(scope: AccountScope, options: ClientOptions) {
  const keptGames = createKeptGames(scope, () => ({
    acknowledged: invitations.acknowledged.getState(),
    waiting: invitations.waiting.getState(),
  }));
  const live = createLive(scope, {
    game: keptGames.find,
    accessLasts: (): boolean | undefined => gate.accessLasts(),
  });
  const gate = createGate(scope, options.billing);
  const invitations: ReturnType<typeof createInvitations> = createInvitations(scope, live);
  const chat = createChat(scope, live, options.recordings);
  gate.onAccessChange((has) => {
    if (has) return void live.regainAccess();
    live.loseAccess();
    chat.forgetAll();
  });
  live.store.subscribe(({ phase }, before) => {
    if (phase === "locked" && before.phase !== "locked") gate.noteRefusal();
  });
  return {
    ...scope,
    live,
    gate,
    links: createLinks(scope),
    keptGames,
    invitations,
    notices: createNotices(scope, options.notifier ?? createLocalNotifier(scope)),
    chat,
    battlefields: createBattlefields(scope),
    coordinateFormat: createKeptStore(
      scope.records,
      "coordinate-format",
      z.enum(COORDINATE_FORMATS),
      "decimal",
    ),
    maps: createMaps(scope, options.tileStore),
  };
}

export type Account = ReturnType<typeof composeAccount>;
