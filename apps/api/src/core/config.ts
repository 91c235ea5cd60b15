import { z } from "zod";

const needed = (why: string) => z.string({ error: `is required in production: ${why}` });
const databaseUrl = z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" });
const authSecret = z.string().min(32, "must have at least 32 characters");
const smtpUrl = z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" });

const publicUrl = z
  .url({
    protocol: /^https?$/,
    error: "must be an address such as https://games.example.org",
    abort: true,
  })
  .transform((text) => new URL(text))
  .refine(({ href, origin }) => href === `${origin}/`, "must have nothing after its host and port")
  .transform(({ origin }) => origin);

const certificates = z
  .string()
  .transform((list) =>
    list
      .toUpperCase()
      .split(",")
      .map((each) => each.trim()),
  )
  .refine(
    (list) => list.every((each) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(each)),
    "must be SHA-256 fingerprints such as 14:6D:…:E5, with commas between them",
  );

const common = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  PUBLIC_URL: publicUrl.optional(),
  WEB_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  /** How many proxies stand in front and append to X-Forwarded-For. */
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  /** The longest wait for a connection, and for a statement's answer. */
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(100).max(600_000).default(8000),
  TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
  PRIVACY_URL: z.url({ protocol: /^https?$/ }).optional(),
  MAP_FILE: z.string().optional(),
  MAP_TILE_URL: z.url().optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  /** These three name the phone apps that may open this server's links. */
  APP_ID: z.string().default("app.realtimegroupoutdoor"),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must be 10 capitals and digits")
    .optional(),
  ANDROID_CERT_SHA256: certificates.optional(),
  FACEBOOK_APP_ID: z.string().optional(),
  FACEBOOK_APP_SECRET: z.string().optional(),
});

const local = common.extend({
  APP_MODE: z.literal("local"),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: databaseUrl.optional(),
  AUTH_SECRET: authSecret.optional(),
  RATE_LIMITS: z.enum(["on", "off"]).default("on"),
});

const production = common.extend({
  APP_MODE: z.literal("production", "must be local, or unset for production").default("production"),
  HOST: z.string().default("0.0.0.0"),
  DATABASE_URL: needed("the address of a PostgreSQL database").pipe(databaseUrl),
  AUTH_SECRET: needed("32 or more random characters").pipe(authSecret),
  SMTP_URL: needed("the mail server that sends codes").pipe(smtpUrl),
  MAIL_FROM: needed("the sender of those mails"),
  RATE_LIMITS: z.literal("on", "can be off in local mode only").default("on"),
});

export type Config = z.infer<typeof local> | z.infer<typeof production>;
export type Environment = Record<string, string | undefined>;

/** A fault in the set-up that the operator can mend. It is shown without a stack trace. */
export class StartupError extends Error {}

export function parseConfig(env: Environment): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = (given.APP_MODE === "local" ? local : production).safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new StartupError(["These settings need attention:", ...faults].join("\n"));
}
