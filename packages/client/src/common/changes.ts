import { hashKey } from "@tanstack/react-query";

/** Compares JSON values, whatever the order of their keys. */
export const isSame = (a: unknown, b: unknown) => a === b || hashKey([a]) === hashKey([b]);

/** A form sends only what was changed, so that an edit made meanwhile on another phone is kept. */
export const changesBetween = <Values extends object>(before: Values, after: Values) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isSame(value, before[name as keyof Values])),
  ) as Partial<Values>;
