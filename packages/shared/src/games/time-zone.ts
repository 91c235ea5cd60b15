import { z } from "zod";

/** The zone as the system spells it, or undefined for a name that it does not know. */
function lookUp(name: string): string | undefined {
  try {
    return new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  // An offset such as +01:00 knows nothing of daylight saving.
  .refine((name) => /^[a-z]/i.test(name) && lookUp(name), "Use an IANA zone, like Europe/Paris")
  .overwrite((name) => {
    const spelling = lookUp(name);
    return spelling?.toLowerCase() === name.toLowerCase() ? spelling : name;
  });
