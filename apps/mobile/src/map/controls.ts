import type { LatLng } from "@rtgo/shared";
import { space, target } from "../theme/metrics";
import { type Box, boxesOverlap, squareAround } from "./screen-space";
import { isInView, offsetIn, type Size, type Viewport } from "./viewport";

const MAX_BUTTONS = 5;
const BUTTON_PITCH = target.button + space.xs;
/** The scale bar over the credit. */
const LEGEND_HEIGHT = 48;
/** A pin with its arrow. */
const PIN_REACH = 30;

/** On a short map the buttons take more than one column. */
function buttonsSize({ height }: Size): Size {
  const perColumn = Math.max(1, Math.floor((height - 2 * space.sm + space.xs) / BUTTON_PITCH));
  return {
    width: space.sm + Math.ceil(MAX_BUTTONS / perColumn) * BUTTON_PITCH,
    height: space.sm + Math.min(MAX_BUTTONS, perColumn) * BUTTON_PITCH,
  };
}

/** What the legend and the buttons cover, measured from the middle of the map. */
export function controlBoxes(size: Size): { legend: Box; buttons: Box } {
  const [right, top] = [size.width / 2, -size.height / 2];
  const buttons = buttonsSize(size);
  return {
    legend: { left: -right, top, right: right - buttons.width, bottom: top + LEGEND_HEIGHT },
    buttons: { left: right - buttons.width, top, right, bottom: top + buttons.height },
  };
}

/** Points kept clear around fitted bounds, so that no pin lies under a control. */
export const fitPadding = (size: Size): Box => ({
  top: Math.min(LEGEND_HEIGHT + PIN_REACH, size.height / 3),
  right: Math.min(buttonsSize(size).width + PIN_REACH, size.width / 2),
  bottom: Math.min(2 * PIN_REACH, size.height / 4),
  left: PIN_REACH + space.lg,
});

export function isInClearView(viewport: Viewport, at: LatLng): boolean {
  const { x, y } = offsetIn(viewport, at);
  const isCovered = boxesOverlap(squareAround(x, y, 1), controlBoxes(viewport).buttons);
  return isInView(viewport, at) && !isCovered;
}
