import { bigint, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { userColumn } from "../users/schema";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn(),
    refreshHash: text().notNull().unique(),
    /** The token before the present one, and the salt that turned it into the present one. */
    previousHash: text().unique(),
    rotationSalt: text(),
    expiresAt: instant().notNull(),
  },
  (session) => [index().on(session.userId), index().on(session.expiresAt)],
);

export const suspensions = pgTable("suspensions", {
  userId: userColumn().primaryKey(),
  /** The operator's words, which the user reads at sign-in. */
  note: text(),
});

/** Only confirmed addresses are here. */
export const emailLogins = pgTable("email_logins", {
  userId: userColumn().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});

export const mailedCodes = pgTable(
  "mailed_codes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    purpose: text({ enum: ["signUp", "reset"] }).notNull(),
    codeHash: text().notNull(),
    /** The password of the sign-up that asked for this code. */
    passwordHash: text(),
    tries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (code) => [index().on(code.email)],
);

export const facebookNonces = pgTable("facebook_nonces", {
  nonce: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** Holds the secret that a local server made for itself, so that a restart signs nobody out. */
export const localSecrets = pgTable("local_secrets", {
  name: text().primaryKey(),
  value: text().notNull(),
});
