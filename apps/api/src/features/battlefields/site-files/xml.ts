import { decodeBuffer } from "encoding-sniffer";
import { Parser } from "htmlparser2";
import { siteFileRefusal } from "./refusals";

/** Names are in lower case, and without their namespace. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

const MAX_DEPTH = 100;
/** These make up most of a long recording, and none of it is used. */
const LEFT_OUT = new Set(["ele", "time", "when", "description", "trackpointextension"]);

/** A light tree, since a DOM of 10 MB takes seconds and a gigabyte. No DTD is read. */
export function parseXml(bytes: Uint8Array): XmlElement | undefined {
  const top: XmlElement = { name: "", attributes: {}, children: [], text: "" };
  const open = [top];
  let hasEnded = false;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(":") + 1).toLowerCase();
        const element = { name, attributes, children: [], text: "" };
        if (!LEFT_OUT.has(name)) open.at(-1)?.children.push(element);
        if (open.push(element) > MAX_DEPTH) throw siteFileRefusal("site_file_unknown");
      },
      ontext(text) {
        (open.at(-1) ?? top).text += text;
      },
      onclosetag() {
        // The parser closes what the file left open.
        if (hasEnded && isSiteRoot(open[1])) throw siteFileRefusal("site_file_damaged");
        open.pop();
      },
    },
    { xmlMode: true },
  );
  parser.write(decodeBuffer(Buffer.from(bytes), { defaultEncoding: "utf-8" }));
  hasEnded = true;
  parser.end();
  return top.children.find(isSiteRoot);
}

/** Some programs leave out the `kml` around a document. */
const isSiteRoot = (element?: XmlElement) =>
  ["gpx", "kml", "document", "folder", "placemark"].includes(element?.name ?? "");

export const childOf = (parent: XmlElement | undefined, name: string) =>
  parent?.children.find((child) => child.name === name);

export const textOf = (parent: XmlElement | undefined, name: string) =>
  childOf(parent, name)?.text.trim() ?? "";

/** The outermost elements of these names, at any depth. */
export const findAll = (parent: XmlElement | undefined, ...names: string[]): XmlElement[] =>
  parent?.children.flatMap((child) =>
    names.includes(child.name) ? child : findAll(child, ...names),
  ) ?? [];
