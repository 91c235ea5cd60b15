import { z } from "zod";
import { LIMITS } from "./limits";

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text that a person typed: trimmed, and counted in characters, so that an emoji is one. */
export function typedText(min: number, max: number) {
  return z
    .string()
    .trim()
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
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.mostPageItems).default(LIMITS.pageItems),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}
