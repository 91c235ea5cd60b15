import { sql } from "drizzle-orm";

/** Names each table that holds any of these values, in whichever column. */
export async function tablesHolding({ ctx: { db } }, values) {
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const found = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(
      sql`select t::text as text from ${sql.identifier(tablename)} t`,
    );
    // A column of bytes reads as hexadecimal.
    const held = values.filter((value) =>
      rows.some(({ text }) => text.includes(value) || text.includes(Buffer.from(value).toHex())),
    );
    found.push(...held.map((value) => `${tablename} holds ${value}`));
  }
  return found;
}
