import { type Clock, systemClock } from "@rtgo/shared";
import { createFacebook, type FacebookAddresses } from "./auth/facebook";
import { createMailer } from "./auth/mailer";
import { createPasswords } from "./auth/passwords";
import { signingSecret } from "./auth/secret";
import { createTokens } from "./auth/tokens";
import { createBus } from "./bus";
import { startRelay } from "./cluster/relay";
import type { Config } from "./config";
import type { Context } from "./context";
import { openDatabase } from "./db/open";
import { chooseStore, type PurchaseVerifier } from "./entitlements/verifier";
import { createHttpApp } from "./http/app";
import { listen } from "./http/listen";
import { JOBS } from "./jobs/list";
import { startScheduler } from "./jobs/scheduler";
import { startLive } from "./live/start-live";
import { createLog } from "./log";
import { openMapFile } from "./map/map-file";
import { createPictures } from "./media/picture";
import { createGazetteer } from "./places/gazetteer";
import { createRateLimiter } from "./rate-limit/limiter";
import { createSockets } from "./sockets/server";
import { admitUsers, informUsers } from "./sockets/users";

/** Parts that a test or a deployment supplies in place of the defaults. */
export interface Supplied {
  clock?: Clock;
  facebookAddresses?: FacebookAddresses;
  verifier?: PurchaseVerifier;
  log?: Context["log"];
  passwords?: Context["passwords"];
}

export interface RunningServer {
  url: string;
  ctx: Context;
  runDueJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** The composition root. Parts are stopped in reverse order, also when a later one fails to start. */
export async function startServer(config: Config, supplied: Supplied = {}): Promise<RunningServer> {
  await using parts = new AsyncDisposableStack();
  const { clock = systemClock, log = createLog(config) } = supplied;

  const mapFile = await openMapFile(config);
  const database = await openDatabase(config, log);
  parts.defer(database.close);
  const { db } = database;
  const bus = createBus(log);

  const ctx: Context = {
    config,
    db,
    clock,
    store: chooseStore(config, clock, supplied.verifier),
    log,
    publish: bus.publish,
    publishWithCommit: bus.publishWithCommit,
    tokens: await createTokens(await signingSecret(config, db), clock),
    gazetteer: createGazetteer(),
    mapFile,
    passwords: supplied.passwords ?? createPasswords(),
    pictures: createPictures(),
    mailer: createMailer(config, log),
    facebook: createFacebook(config, clock, supplied.facebookAddresses),
    limiter: createRateLimiter(config, db, clock),
    dispatch: (...event) => live.dispatch(...event),
  };

  const sockets = createSockets();
  const { io } = sockets;
  parts.defer(admitUsers(ctx, bus, io));
  informUsers(bus, io);
  const live = startLive(ctx, bus, sockets);
  const databaseUrl = config.DATABASE_URL;
  if (databaseUrl) parts.defer(await startRelay({ databaseUrl, bus, clock, log }));

  const { url, drain } = listen(config, createHttpApp(ctx), sockets);
  parts.defer(drain);
  parts.defer(live.stop);

  const scheduler = startScheduler(ctx, JOBS);
  parts.defer(scheduler.stop);

  const running = parts.move();
  return { url, ctx, runDueJobs: scheduler.runDue, stop: () => running.disposeAsync() };
}
