import { onceEach } from "./once-each";
import type { MapPin } from "./scene";
import { isInView, offsetIn, type Viewport } from "./viewport";

/** With more pins than this in view, labels would hide the map. */
const CROWD = 40;
const CELL = 14;
/** Cell numbers start again after this many, far beyond any screen, so that they stay small. */
const LAP = 4096;
const SYMBOL_REACH = { sparse: 8, crowded: 20 };
/** More than a cell below the symbol, so that a label never collides with its own. */
const LABEL_TOP = 23;
const LABEL_BOTTOM = 36;
const labelReach = (label: string) => Math.min(label.length * 3.6 + 4, 66);

const withoutLabel = (pin: MapPin): MapPin => ({ ...pin, label: undefined, chips: undefined });

/** Hands out the screen cell by cell, to whoever asks first. */
function createScreenSpace() {
  const taken = new Set<number>();
  return function claim(left: number, top: number, right: number, bottom: number) {
    const cells: number[] = [];
    for (let column = Math.round(left / CELL); column <= Math.round(right / CELL); column++) {
      for (let row = Math.round(top / CELL); row <= Math.round(bottom / CELL); row++) {
        const cell = (column % LAP) * 2 * LAP + (row % LAP);
        if (taken.has(cell)) return false;
        cells.push(cell);
      }
    }
    for (const cell of cells) taken.add(cell);
    return true;
  };
}

/** Decides which pins and labels are worth drawing. An unchanged pin stays the same object. */
export function createDeclutter() {
  const bare = onceEach(withoutLabel);

  return {
    /** Drops places far off screen and labels that collide; in a crowd, buried places too. */
    places(pins: MapPin[], viewport: Viewport): MapPin[] {
      const near = pins.filter((pin) => isInView(viewport, pin.at, 2));
      const crowded = near.length > CROWD;
      // Cells are fixed to the ground, so that a drag leaves the same pins standing.
      const ground = { ...viewport, center: { lat: 0, lng: 0 } };
      const radius = SYMBOL_REACH[crowded ? "crowded" : "sparse"];
      const claimForSymbol = createScreenSpace();
      // In a crowd the symbols fill the screen, and labels can only keep clear of each other.
      const claimForLabel = crowded ? createScreenSpace() : claimForSymbol;
      const symbols = near.map((pin) => {
        const { x, y } = offsetIn(ground, pin.at);
        const stands = !pin.label || claimForSymbol(x - radius, y - radius, x + radius, y + radius);
        return { pin, x, y, stands };
      });
      return symbols.flatMap(({ pin, x, y, stands }) => {
        if (pin.highlighted || !pin.label) return pin;
        if (!stands) return crowded ? [] : bare(pin);
        const reach = labelReach(pin.label);
        const top = crowded ? -LABEL_BOTTOM : LABEL_TOP;
        return claimForLabel(x - reach, y + top, x + reach, y + LABEL_BOTTOM) ? pin : bare(pin);
      });
    },

    /** Every player is drawn, always. In a crowd they go by their initials alone. */
    players(pins: MapPin[], viewport: Viewport): MapPin[] {
      if (pins.length <= CROWD) return pins;
      const inView = new Set(pins.filter((pin) => isInView(viewport, pin.at)));
      const isLabelled = (pin: MapPin) =>
        pin.highlighted || (inView.size <= CROWD && inView.has(pin));
      return pins.map((pin) => (isLabelled(pin) ? pin : bare(pin)));
    },
  };
}
