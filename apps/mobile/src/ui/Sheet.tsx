export { ListSheet, Sheet } from "./SheetViews";

/** A phone app has them already. */
export async function loadSheets() {}
