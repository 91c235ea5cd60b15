import { parse as parseRange } from "range-parser";
import type { media } from "../media/schema";

const UNSATISFIABLE = 2;

type StoredFile = Pick<typeof media.$inferSelect, "kind" | "contentType" | "content">;

/** The file, or the one range of it that was asked for, marked so that no browser runs it. */
export function respondWithFile({ kind, contentType, content }: StoredFile, range: string | null) {
  const size = content.length;
  const headers = new Headers({
    "accept-ranges": "bytes",
    "content-security-policy": "default-src 'none'; sandbox",
    "content-disposition": "attachment",
    // A key's content never changes, but the right to hear a recording does.
    "cache-control": kind === "picture" ? "private, max-age=31536000, immutable" : "no-store",
  });

  const { type, code, ranges } = parseRange(size, range ?? "");
  if (type === "bytes" && code === UNSATISFIABLE && ranges.length === 0) {
    headers.set("content-range", `bytes */${size}`);
    return new Response(null, { status: 416, headers });
  }
  const part = type === "bytes" && code === 0 && ranges.length === 1 ? ranges[0] : undefined;
  const body = part ? content.subarray(part.start, part.end + 1) : content;
  if (part) headers.set("content-range", `bytes ${part.start}-${part.end}/${size}`);
  headers.set("content-type", contentType);
  headers.set("content-length", String(body.length));
  return new Response(body as Uint8Array<ArrayBuffer>, { status: part ? 206 : 200, headers });
}
