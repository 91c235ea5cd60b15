import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/**
 * `cut` closes the connection before the statement arrives, and `cutReply` once it has been carried
 * out. `silence` loses it and all that follows, while both ends think the connection is open.
 * `silenceReply` does so once it has been carried out.
 */
export type DatabaseFate = "pass" | "cut" | "cutReply" | "silence" | "silenceReply";

export interface FaultyDatabase {
  /** To give as `DATABASE_URL`. */
  url: string;
  /** Is asked about each statement's SQL. Replace it to choose fates. */
  decide(statement: string): DatabaseFate;
  /**
   * Gives this fate to the next statement that matches, and settles when it has struck.
   * With `after`, only in a transaction that has run such a statement.
   */
  once(fate: DatabaseFate, statement: RegExp, options?: { after: RegExp }): Promise<void>;
  /** Closes every open connection. New ones are served. */
  cutAll(): void;
  /** Silences every open connection. New ones are served. */
  silenceAll(): void;
  /** Cuts or silences every connection, new ones too, until `restore`. */
  takeDown(how?: "cut" | "silence"): void;
  restore(): void;
  stop(): Promise<void>;
}

interface Connection {
  cut(): void;
  silence(): void;
}

interface Plan {
  fate: DatabaseFate;
  statement: RegExp;
  after?: RegExp;
  struck(): void;
}

/** Splits what a client sends into PostgreSQL's messages, each with its SQL if it has any. */
function createMessageReader() {
  let unread: Buffer = Buffer.alloc(0);
  // The start-up message alone has no type byte.
  let typeBytes = 0;

  return function* read(chunk: Buffer) {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= typeBytes + 4) {
      const size = typeBytes + unread.readInt32BE(typeBytes);
      if (unread.length < size) return;
      const bytes = unread.subarray(0, size);
      const type = bytes.toString("latin1", 0, typeBytes);
      unread = unread.subarray(size);
      typeBytes = 1;
      const texts = type === "Q" || type === "P" ? bytes.toString("utf8", 5).split("\0") : [];
      yield { bytes, statement: texts[type === "P" ? 1 : 0] };
    }
  };
}

/** A loopback TCP relay between a test server and its PostgreSQL, which fails when told to. */
export async function startFaultyDatabase(databaseUrl: string): Promise<FaultyDatabase> {
  const target = new URL(databaseUrl);
  const connections = new Set<Connection>();
  const planned: Plan[] = [];
  let down: "cut" | "silence" | undefined;

  function fateOf(statement: string, earlier: string[]): Pick<Plan, "fate" | "struck"> {
    const index = planned.findIndex(
      ({ statement: pattern, after }) =>
        pattern.test(statement) && (!after || earlier.some((text) => after.test(text))),
    );
    const [plan] = index < 0 ? [] : planned.splice(index, 1);
    return plan ?? { fate: database.decide(statement), struck() {} };
  }

  function relay(client: Socket) {
    const upstream = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    const read = createMessageReader();
    let inTransaction: string[] = [];
    let silent = false;
    let onReply: (() => void) | undefined;

    const connection: Connection = {
      cut() {
        silent = true;
        client.destroy();
        upstream.destroy();
        connections.delete(connection);
      },
      silence: () => void (silent = true),
    };
    connections.add(connection);

    function inspect(statement: string) {
      const { fate, struck } = fateOf(statement, inTransaction);
      if (/^(commit|rollback)$/i.test(statement)) inTransaction = [];
      else if (inTransaction.length > 0 || /^begin/i.test(statement)) inTransaction.push(statement);
      const strike = () => {
        if (fate !== "pass") connection[fate.startsWith("cut") ? "cut" : "silence"]();
        struck();
      };
      if (fate.endsWith("Reply")) onReply = strike;
      else strike();
    }

    client.on("data", (chunk: Buffer) => {
      const passed: Buffer[] = [];
      for (const { bytes, statement } of read(chunk)) {
        if (statement && !silent) inspect(statement);
        if (!silent) passed.push(bytes);
      }
      if (passed.length > 0) upstream.write(Buffer.concat(passed));
    });
    upstream.on("data", (chunk) => {
      onReply?.();
      onReply = undefined;
      if (!silent) client.write(chunk);
    });
    // A silent connection doesn't even carry the news that one end has closed.
    for (const [end, other] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      end.on("error", () => {});
      end.on("end", () => silent || other.end());
      end.on("close", () => silent || connection.cut());
    }
    if (down) connection[down]();
  }

  const server = createServer({ noDelay: true, allowHalfOpen: true }, relay).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = new URL(target);
  url.port = String((server.address() as AddressInfo).port);

  const database: FaultyDatabase = {
    url: url.href,
    decide: () => "pass",
    once: (fate, statement, options) =>
      new Promise((struck) => planned.push({ fate, statement, ...options, struck })),
    cutAll: () => connections.forEach(({ cut }) => cut()),
    silenceAll: () => connections.forEach(({ silence }) => silence()),
    takeDown(how = "cut") {
      down = how;
      connections.forEach((connection) => connection[how]());
    },
    restore: () => void (down = undefined),
    async stop() {
      database.takeDown();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return database;
}
