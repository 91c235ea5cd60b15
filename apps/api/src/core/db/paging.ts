import { type Page, type PageQuery, Refusal } from "@rtgo/shared";
import type { z } from "zod";

/** The sort key of the last row already sent, or undefined for the first page. */
export function readCursor<Key>({ cursor }: PageQuery, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal("invalid_input", "cursor: Not one that this list gave", { field: "cursor" });
  }
}

/** Makes a page from up to `limit + 1` rows: the extra row shows that more follow. */
export function toPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (rows.length <= limit || !last) return { items };
  return { items, nextCursor: Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") };
}
