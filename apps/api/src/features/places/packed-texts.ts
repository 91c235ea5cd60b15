export type PackedTexts = ReturnType<typeof readerOf>;

/** Puts many texts in one buffer, which takes a tenth of the memory and is searched natively. */
export function createTextPacker() {
  const sink = new Bun.ArrayBufferSink();
  const starts = [0];
  return {
    add: (text: string) => void starts.push((starts.at(-1) ?? 0) + sink.write(text)),
    finish: () => readerOf(Buffer.from(sink.end() as ArrayBuffer), Uint32Array.from(starts)),
  };
}

function readerOf(bytes: Buffer, starts: Uint32Array) {
  function indexAt(offset: number) {
    let [low, high] = [0, starts.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((starts[middle] ?? 0) <= offset) low = middle;
      else high = middle;
    }
    return low;
  }

  return {
    at: (index: number) => bytes.toString("utf8", starts[index], starts[index + 1]),
    /** The index of each text that holds `part`. */
    *holding(part: string) {
      for (let offset = bytes.indexOf(part); offset >= 0;) {
        const index = indexAt(offset);
        yield index;
        offset = bytes.indexOf(part, starts[index + 1]);
      }
    },
  };
}
