/** The row of a statement that always returns one. */
export function theRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}
