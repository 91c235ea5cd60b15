import { customType, timestamp } from "drizzle-orm/pg-core";

/** Milliseconds, as in JavaScript, so that a value read back compares equal. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
