/** In screen points. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const CELL = 48;
/** More cells than any column of any screen has. */
const COLUMN = 4096;

export const squareAround = (x: number, y: number, reach: number): Box => ({
  left: x - reach,
  top: y - reach,
  right: x + reach,
  bottom: y + reach,
});

export const boxesOverlap = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Visits the cells that a box touches, until `visit` says yes. */
function someCell({ left, top, right, bottom }: Box, visit: (cell: number) => boolean): boolean {
  for (let column = Math.floor(left / CELL); column * CELL <= right; column++) {
    for (let row = Math.floor(top / CELL); row * CELL <= bottom; row++) {
      if (visit(column * COLUMN + row)) return true;
    }
  }
  return false;
}

/** The parts of the screen that are taken, filed by cell so that a test looks at few of them. */
export function createScreenSpace() {
  const taken = new Map<number, Box[]>();
  return {
    isFree: (box: Box) =>
      !someCell(box, (cell) => taken.get(cell)?.some((other) => boxesOverlap(box, other)) ?? false),
    take(box: Box) {
      someCell(box, (cell) => {
        const boxes = taken.get(cell);
        if (boxes) boxes.push(box);
        else taken.set(cell, [box]);
        return false;
      });
    },
  };
}
