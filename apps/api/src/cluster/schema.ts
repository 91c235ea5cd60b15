import { bigserial, pgTable } from "drizzle-orm/pg-core";
import { bytes, instant } from "../db/columns";

/** Socket.IO's Postgres adapter passes through here what is too long for a NOTIFY. */
export const relayPayloads = pgTable("relay_payloads", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: instant().notNull().defaultNow(),
  payload: bytes().notNull(),
});
