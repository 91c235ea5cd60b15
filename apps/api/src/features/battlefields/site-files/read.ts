import { LIMITS, Refusal, type SiteImport } from "@rtgo/shared";
import { unzipSync } from "fflate";
import { readGpx } from "./gpx";
import { readKml } from "./kml";
import { siteFileRefusal } from "./refusals";
import { toFeatures } from "./to-features";
import { parseXml } from "./xml";

const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** Pictures stay packed. The library unpacks no more than the size that an entry declares. */
function unpack(bytes: Uint8Array): Uint8Array[] {
  let unpackedBytes = 0;
  try {
    const entries = unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (!/\.(kml|gpx)$/i.test(name)) return false;
        unpackedBytes += Math.max(size, originalSize);
        if (unpackedBytes > LIMITS.siteFileBytes) throw siteFileRefusal("site_file_too_large");
        return true;
      },
    });
    return Object.values(entries);
  } catch (error) {
    throw error instanceof Refusal ? error : siteFileRefusal("site_file_damaged");
  }
}

/** Goes by the content, whatever the file is called. */
export function readSiteFile(bytes: Uint8Array, fileName: string): SiteImport {
  const roots = (isZip(bytes) ? unpack(bytes) : [bytes]).flatMap((each) => parseXml(each) ?? []);
  if (roots.length === 0) throw siteFileRefusal("site_file_unknown");
  const found = roots.flatMap((root) => (root.name === "gpx" ? readGpx(root) : readKml(root)));
  const links = found.filter((each) => "reason" in each && each.reason === "link_to_another_file");
  if (links.length > 0 && links.length === found.length) {
    throw siteFileRefusal("site_file_only_links");
  }
  return toFeatures(found, fileName);
}
