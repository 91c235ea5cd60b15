import { labelOf } from "../pin-label";
import { layerOf } from "../pin-look";
import type { DrawnPin } from "../scene";
import { offsetIn, type Viewport } from "../viewport";

/** In a larger crowd only the labelled pins have a button. The screen's lists have them all. */
const MAX_BUTTONS = 60;
const TARGET = 44;
const BUTTON_STYLE =
  `position:absolute;width:${TARGET}px;height:${TARGET}px;margin:${-TARGET / 2}px;padding:0;` +
  "border:0;background:none;color:transparent;cursor:pointer;user-select:none;contain:strict";

function describe(button: HTMLButtonElement, pin: DrawnPin) {
  const tags = pin.labelAt ? labelOf(pin).rows.flat() : [];
  button.textContent = tags.map(({ text }) => text).join(" ");
  button.setAttribute("aria-label", pin.description);
  button.disabled = Boolean(pin.inert);
  button.style.pointerEvents = pin.inert ? "none" : "";
  button.style.zIndex = String(layerOf(pin));
  if (pin.headingDeg === undefined) delete button.dataset.heading;
  else button.dataset.heading = String(pin.headingDeg);
}

/** An unseen button over each pin, for keyboards and screen readers, which can't read a canvas. */
export function createPinButtons(
  parent: HTMLElement,
  viewport: () => Viewport,
  onPress: (id: string) => void,
) {
  const holder = parent.appendChild(document.createElement("fieldset"));
  holder.role = "none";
  holder.style.cssText = "position:absolute;left:50%;top:50%;margin:0;padding:0;border:0";
  const buttons = new Map<string, { button: HTMLButtonElement; pin: DrawnPin }>();

  function add({ id }: DrawnPin) {
    const button = holder.appendChild(document.createElement("button"));
    button.type = "button";
    button.dataset.testid = `pin-${id}`;
    button.style.cssText = BUTTON_STYLE;
    // A finger's tap goes on to the map, which looks for every pin beneath it.
    button.addEventListener("click", (event) => {
      if (event.detail > 0) return;
      event.stopPropagation();
      onPress(id);
    });
    return button;
  }

  function place(button: HTMLElement, pin: DrawnPin, view: Viewport) {
    const { x, y } = offsetIn(view, pin.at);
    button.style.left = `${Math.round(x)}px`;
    button.style.top = `${Math.round(y)}px`;
  }

  return {
    show(pins: DrawnPin[]) {
      const wanted = pins.length > MAX_BUTTONS ? pins.filter(({ labelAt }) => labelAt) : pins;
      const ids = new Set(wanted.map(({ id }) => id));
      for (const [id, { button }] of buttons) {
        if (ids.has(id)) continue;
        button.remove();
        buttons.delete(id);
      }
      const view = viewport();
      for (const pin of wanted) {
        const known = buttons.get(pin.id);
        if (known?.pin === pin) continue;
        const button = known?.button ?? add(pin);
        describe(button, pin);
        place(button, pin, view);
        buttons.set(pin.id, { button, pin });
      }
    },
    /** They can't be seen, so they catch up only once the map is at rest. */
    follow() {
      const view = viewport();
      for (const { button, pin } of buttons.values()) place(button, pin, view);
    },
    setPressable(isPressable: boolean) {
      holder.disabled = !isPressable;
      holder.style.pointerEvents = isPressable ? "auto" : "none";
    },
  };
}
