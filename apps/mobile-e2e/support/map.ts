import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

/** Longer than a camera move, and than the beat on which the server echoes a fix. */
const AT_REST_MS = 1500;

/** Holds the map until a sheet opens. */
export async function longPress(
  { page }: { page: Page },
  x: number,
  y: number,
  meanwhile?: () => Promise<void>,
) {
  const map = page.getByTestId("map").filter({ visible: true });
  await expect(map.getByRole("img", { name: /^Scale/ })).toBeVisible();
  await map.hover({ position: { x, y } });
  await page.mouse.down();
  await meanwhile?.();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.mouse.up();
}

/** Waits until no pin has changed for a while, and gives the test ids of those that `act` changes. */
export async function pinsChangedBy(page: Page, act: () => Promise<unknown>) {
  const watch = await page.getByTestId("map").evaluateHandle((map) => {
    const seen = { ids: new Set<string>(), lastAt: performance.now() };
    const observer = new MutationObserver((changes) => {
      for (const { target } of changes) {
        const element = target instanceof Element ? target : target.parentElement;
        const id = element?.closest<HTMLElement>("button[data-testid]")?.dataset.testid;
        if (!id) continue;
        seen.ids.add(id);
        seen.lastAt = performance.now();
      }
    });
    observer.observe(map, {
      subtree: true,
      attributes: true,
      childList: true,
      characterData: true,
    });
    return { seen, observer };
  });
  await expect
    .poll(() => watch.evaluate(({ seen }) => performance.now() - seen.lastAt))
    .toBeGreaterThan(AT_REST_MS);
  await watch.evaluate(({ seen }) => seen.ids.clear());
  await act();
  return watch.evaluate(({ seen, observer }) => {
    observer.disconnect();
    return [...seen.ids];
  });
}

/** The colours on screen in a box, as `#rrggbb`, a pixel at a time. */
export async function colorsIn(page: Page, clip: Record<"x" | "y" | "width" | "height", number>) {
  const picture = sharp(await page.screenshot({ clip }));
  const pixels = (await picture.removeAlpha().raw().toBuffer()).toString("hex");
  return pixels.match(/.{6}/g)!.map((color) => `#${color}`);
}
