import { SECOND, type User, userSchema } from "@rtgo/shared";
import { createServerClock } from "../connection/server-clock";
import type { ClientOptions } from "../options";
import { createApi } from "../rest/api";
import type { Http } from "../rest/http";
import { createCredentials } from "../session/credentials";
import { type Session, writeSession } from "../session/stored-session";
import { openRecords } from "../storage/records";
import { composeAccount } from "./account";
import { openScope, PROFILE_RECORD } from "./scope";

interface Opening {
  options: ClientOptions;
  http: Http;
  timeoutMs: number;
  session: Session;
  /** Known at sign-in. At a cold start it is read from storage. */
  user?: User;
  report(error: unknown): void;
  onRefused(accountDeleted: boolean): void;
}

const LAST_FLUSH_MS = 2 * SECOND;

/** Stands in for a damaged stored profile until the server answers. */
const unknownUser = ({ userId, username }: Session): User => ({
  id: userId,
  username,
  displayName: username ?? "",
  authSubject: "",
  avatarUrl: null,
  discoverable: false,
  wantsMail: true,
  homeLat: null,
  homeLng: null,
  homePlaceLabel: null,
  createdAt: new Date(0).toISOString(),
});

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;

export async function openAccount(opening: Opening) {
  const { options, http, session, report } = opening;
  const { device } = options;
  const records = await openRecords(device.storage, `rtgo/${session.userId}/`, report);
  const user = opening.user ?? records.read(PROFILE_RECORD, userSchema) ?? unknownUser(session);
  const credentials = createCredentials({
    ...opening,
    api: createApi(http),
    save: (renewed) =>
      writeSession(device.secrets, { ...renewed, username: scope.user.getState().username }).catch(
        report,
      ),
  });
  const api = createApi(http, credentials);
  const { clock, stop } = createServerClock(options.clock, device.foreground, records);
  const { scope, start, wake, prepareSignOut, dispose } = openScope({
    ...opening,
    baseUrl: options.baseUrl,
    device,
    user,
    clock,
    api,
    credentials,
    records,
  });
  scope.onDispose(stop);
  scope.onDispose(credentials.close);
  const account = composeAccount(scope, options);
  start();

  return {
    account,
    wake,
    prepareSignOut,
    dispose,
    /** Gives unsent writes a short last try. */
    lastFlush: () =>
      new Promise<void>((resolve) => {
        const cancel = clock.after(LAST_FLUSH_MS, resolve);
        void scope.outbox.flush().then(cancel).then(resolve);
      }),
    accessToken: credentials.accessToken,
  };
}
