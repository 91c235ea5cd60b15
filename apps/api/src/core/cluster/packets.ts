/** PostgreSQL refuses a payload of 8,000 bytes or more. The rest is room for the header. */
const MAX_PART_BYTES = 7900;

export interface Packet {
  /** The server that sent it. */
  from: string;
  /** Counts that server's packets. */
  id: number;
  json: string;
}

/** With one byte to a character, text can be cut anywhere, and passes any database encoding. */
const toAscii = (json: string) =>
  json.replace(/[\u0080-\uffff]/g, (c) => `\\u${c.charCodeAt(0).toString(16).padStart(4, "0")}`);

/** Send all parts in one transaction, so that they arrive together and in order, or not at all. */
export function toParts({ from, id, json }: Packet): string[] {
  const text = toAscii(json);
  const count = Math.ceil(text.length / MAX_PART_BYTES);
  return Array.from({ length: count }, (_, index) => {
    const part = text.slice(index * MAX_PART_BYTES, (index + 1) * MAX_PART_BYTES);
    return `${from} ${id} ${count - 1 - index} ${part}`;
  });
}

/** Takes one connection's notifications in turn, and answers a packet at its last part. */
export function createPacketReader() {
  let json = "";
  return (part: string): Packet | undefined => {
    const [header, from, id, partsLeft] = /^(\S+) (\d+) (\d+) /.exec(part) ?? [];
    if (!header || !from) return undefined;
    json += part.slice(header.length);
    if (partsLeft !== "0") return undefined;
    const packet = { from, id: Number(id), json };
    json = "";
    return packet;
  };
}
