import { type User, type UserId, userSchema } from "@rtgo/shared";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import type { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { watchFailedReads } from "../cache/failed-reads";
import { CACHE_PREFIX, persistQueries } from "../cache/persist";
import { createQueries, type Queries } from "../cache/queries";
import { createQueryClient } from "../cache/query-client";
import { createRefresher, refetch } from "../cache/refreshes";
import { createHooks } from "../common/hooks";
import { type Connection, createConnection } from "../connection/connection";
import { createRetryWhileOnline, type RetryWhileOnline } from "../connection/retry-while-online";
import type { ServerClock } from "../connection/server-clock";
import { createOutbox, type Outbox } from "../outbox/outbox";
import type { Device, DeviceFix } from "../ports";
import type { Api, Credentials } from "../rest/api";
import { createKeptStore } from "../storage/kept-store";
import type { Records } from "../storage/records";

/** What each feature of a signed-in account is built from. None of it outlives the sign-in. */
export interface AccountScope {
  userId: UserId;
  /** Set it to the server's answer after changing the profile. */
  user: StoreApi<User>;
  device: Device;
  clock: ServerClock;
  /** Asks the server for the time. It never throws. */
  setClock(): Promise<void>;
  api: Api;
  connection: Connection;
  retryWhileOnline: RetryWhileOnline;
  outbox: Outbox;
  queryClient: QueryClient;
  queries: Queries;
  /** Names the answers that a full cache drops last, the most needed first. */
  keepLongest(keys: () => QueryKey[]): void;
  /** This account's storage, already loaded. */
  records: Records;
  /** A store whose whole state survives a killed app. */
  keptStore<State>(
    name: string,
    schema: z.ZodType<State>,
    initial: NoInfer<State>,
  ): StoreApi<State>;
  /** For an error that nobody is waiting on. It ignores a missing connection. */
  report(error: unknown): void;
  /** Runs for each delivery of fixes, the only time that a backgrounded app is sure to run. */
  onWake(hook: (fixes: DeviceFix[]) => unknown): () => void;
  /** Runs first when the user signs out or is signed out. The outbox then gets a last try. */
  onSignOut(hook: (accountDeleted: boolean) => unknown): () => void;
  /** Cancel timers and device subscriptions here. Connection listeners need no cleanup. */
  onDispose(cleanup: () => void): () => void;
}

interface ScopeOptions extends Pick<
  AccountScope,
  "device" | "clock" | "api" | "records" | "report"
> {
  baseUrl: string;
  timeoutMs: number;
  credentials: Credentials;
  user: User;
}

export const PROFILE_RECORD = "profile";

export function openScope(options: ScopeOptions) {
  const { device, clock, api, records, report } = options;
  const waking = createHooks<[DeviceFix[]]>(report);
  const signingOut = createHooks<[boolean]>(report);
  const disposing = createHooks(report);
  const connection = createConnection(options);
  const retryWhileOnline = createRetryWhileOnline(connection, clock, report);
  const outbox = createOutbox(options);
  const queryClient = createQueryClient();
  const queries = createQueries(api, queryClient);
  const refresher = createRefresher(queryClient, clock);
  const { stop: stopPersisting, keepLongest } = persistQueries(queryClient, records);
  void records.write(PROFILE_RECORD, options.user);
  const user = createKeptStore(records, PROFILE_RECORD, userSchema, options.user);

  const refreshProfile = retryWhileOnline(async () => {
    const before = user.getState();
    const fetched = await api.getMe();
    if (user.getState() === before) user.setState(fetched);
  });

  const setClock = retryWhileOnline(() => clock.setBy(api.getServerInfo));

  connection.onConnected(outbox.flush);
  connection.onConnected(refreshProfile);
  connection.onConnected(setClock);
  connection.onConnected(() => refetch(queryClient, () => true));
  connection.on("refresh", (change) => {
    refresher.refresh(change);
    if (change.topic === "profile") void refreshProfile();
  });
  connection.on("game:state", ({ gameId }) => refresher.refresh({ topic: "games", gameId }));
  disposing.add(refresher.stop);
  disposing.add(watchFailedReads(queryClient, connection, clock));
  disposing.add(device.network.onChange((hasNetwork) => hasNetwork && void outbox.flush()));
  disposing.add(device.foreground.onChange((onScreen) => onScreen && void outbox.flush()));
  // The date may have been changed in Settings.
  disposing.add(device.foreground.onChange((onScreen) => onScreen && void setClock()));

  const scope: AccountScope = {
    userId: options.user.id,
    user,
    device,
    clock,
    setClock,
    api,
    connection,
    retryWhileOnline,
    outbox,
    queryClient,
    queries,
    keepLongest,
    records,
    keptStore: (name, schema, initial) => createKeptStore(records, name, schema, initial),
    report,
    onWake: waking.add,
    onSignOut: signingOut.add,
    onDispose: disposing.add,
  };

  return {
    scope,
    /** Call it once every feature has registered its listeners and its kinds of write. */
    start() {
      connection.retry();
      void outbox.flush();
    },
    async wake(fixes: DeviceFix[]) {
      await waking.run(fixes);
      await outbox.sendDue();
    },
    prepareSignOut: signingOut.run,
    /** `cache` leaves unsent writes for the account's next sign-in. */
    async dispose(erase: "nothing" | "cache" | "everything") {
      void disposing.run();
      connection.close();
      outbox.close();
      stopPersisting();
      queryClient.clear();
      const erased = {
        nothing: [],
        cache: [PROFILE_RECORD, ...records.names(CACHE_PREFIX)],
        everything: records.names(),
      }[erase];
      for (const name of erased) void records.remove(name);
      await records.close();
    },
  };
}
