/** Builds once for each object, so that an unchanged input keeps giving the very same result. */
export function onceEach<Item extends object, Result>(build: (item: Item) => Result) {
  const results = new WeakMap<Item, Result>();
  return (item: Item): Result => {
    const known = results.get(item);
    if (known !== undefined) return known;
    const result = build(item);
    results.set(item, result);
    return result;
  };
}
