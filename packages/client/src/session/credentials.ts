import { isRefusal, NoConnection } from "../common/failures";
import type { Api, Credentials } from "../rest/api";
import type { Session } from "./stored-session";

interface CredentialsOptions {
  session: Session;
  api: Api;
  save(session: Session): Promise<void>;
  /** The server no longer knows the refresh token. Nothing else signs a user out. */
  onRefused(accountDeleted: boolean): void;
}

interface SessionCredentials extends Credentials {
  /** From here on no call is made in this account's name. */
  close(): void;
}

export function createCredentials(options: CredentialsOptions): SessionCredentials {
  let { session } = options;
  let refreshing: Promise<void> | null = null;
  let closed = false;

  async function refresh() {
    try {
      const { refreshToken, accessToken } = session;
      const tokens = await options.api.refresh({ body: { refreshToken, accessToken } });
      if (closed) return;
      session = { ...session, ...tokens };
      await options.save(session);
    } catch (error) {
      if (!closed && isRefusal(error, "unauthenticated")) {
        options.onRefused(error.body.reason === "account_deleted");
      }
      throw error;
    } finally {
      refreshing = null;
    }
  }

  return {
    accessToken() {
      if (closed) throw new NoConnection();
      return session.accessToken;
    },
    async renew(rejectedToken) {
      if (!closed && rejectedToken === session.accessToken) refreshing ??= refresh();
      await refreshing;
    },
    close() {
      closed = true;
    },
  };
}
