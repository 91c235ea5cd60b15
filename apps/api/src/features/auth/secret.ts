import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import type { Config } from "../../core/config";
import type { Db } from "../../core/db/open";
import { theRow } from "../../core/db/rows";
import { localSecrets } from "./schema";

export async function signingSecret(config: Config, db: Db): Promise<string> {
  if (config.AUTH_SECRET) return config.AUTH_SECRET;
  const kept = await db
    .insert(localSecrets)
    .values({ name: "auth", value: randomBytes(32).toString("base64url") })
    .onConflictDoUpdate({ target: localSecrets.name, set: { name: sql`excluded.name` } })
    .returning();
  return theRow(kept).value;
}
