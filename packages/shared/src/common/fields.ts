import { z } from "zod";
import { LIMITS } from "./limits";

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;
/** These reorder whatever follows them, also past the end of the text. */
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;
const SPACES_AND_CONTROLS = /(?:(?!\0)[ \p{Cc}\u2028\u2029])+/gu;

/** Invisible characters stay among visible ones, since they join emoji and shape Persian. */
const tidyText = (text: string) => (INVISIBLE.test(text) ? "" : text.trim());

export const tidyLine = (text: string): string =>
  tidyText(text.replace(DIRECTION_OVERRIDES, "").replace(SPACES_AND_CONTROLS, " "));

/** Text that a person typed: trimmed, and counted in characters, so that an emoji is one. */
export const typedText = (min: number, max: number) => typed(tidyText, min, max);

/** The same for a name or a title, which is one line and is set inside sentences. */
export const typedLine = (min: number, max: number) => typed(tidyLine, min, max);

/** Text that comes back exactly as it was sent. */
export const exactText = (max: number) => typed((text) => text, 0, max);

function typed(tidy: (text: string) => string, min: number, max: number) {
  return z
    .string()
    .overwrite(tidy)
    .refine((text) => text.length >= min, min > 1 ? `Use at least ${min} characters` : "Required")
    .refine(
      (text) => text.length <= max || (text.length <= 2 * max && [...text].length <= max),
      `Use at most ${max} characters`,
    )
    .refine((text) => !UNSTORABLE.test(text), "Holds a character that can't be stored")
    .meta({ minLength: min, maxLength: max });
}

export const instantSchema = z.iso
  .datetime({ offset: true, error: "Use an ISO 8601 time with a zone, like 2027-03-14T09:00:00Z" })
  .refine((text) => text >= "2000" && text < "2200", "Use a year from 2000 to 2199");

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

export const CATEGORIES = ["objective", "base", "rally", "hazard", "route", "zone"] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.maxPageItems).default(LIMITS.pageItems),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}
