import { join } from "node:path";
import type { Page } from "@playwright/test";
import { SCREENSHOT_DIR } from "./paths";

export const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
/** With large text, most of a screen lies below the fold. */
const UNROLLED = { ...SMALL_PHONE, height: 1600 };
/** Long enough for a sheet to move to its new height. */
const SETTLE_MS = 500;

const STANDARD = { name: "390-light", size: PHONE, colorScheme: "light", text: "100%" } as const;
const LOOKS = [
  STANDARD,
  { name: "390-dark", size: PHONE, colorScheme: "dark", text: "100%" },
  { name: "360-light", size: SMALL_PHONE, colorScheme: "light", text: "100%" },
  { name: "360-dark", size: SMALL_PHONE, colorScheme: "dark", text: "100%" },
  { name: "360-dark-large-text", size: SMALL_PHONE, colorScheme: "dark", text: "200%" },
  { name: "360-light-large-text-unrolled", size: UNROLLED, colorScheme: "light", text: "200%" },
] as const;

async function dress(page: Page, { size, colorScheme, text }: (typeof LOOKS)[number]) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.evaluate((fontSize) => {
    document.documentElement.style.fontSize = fontSize;
    dispatchEvent(new Event("resize"));
  }, text);
  await page.waitForTimeout(SETTLE_MS);
}

/** Does nothing unless SCREENSHOTS is set: `1` takes the standard look, and `all` every look. */
export async function takeScreenshots(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  for (const look of process.env.SCREENSHOTS === "all" ? LOOKS : [STANDARD]) {
    await dress(page, look);
    await page.screenshot({ path: join(SCREENSHOT_DIR, `${name}.${look.name}.png`) });
  }
  await dress(page, STANDARD);
}
