/** Whether both hold the very same objects, in one order. */
export const isSameList = <Item>(a: Item[], b: Item[] | undefined): boolean =>
  a.length === b?.length && a.every((item, index) => item === b[index]);
