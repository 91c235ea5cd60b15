import { Refusal } from "@rtgo/shared";

const AVATAR_PIXELS = 384;
/** A small file can claim a huge picture. This admits a 64-megapixel camera. */
const MOST_PIXELS = 65_000_000;

/** Draws the picture anew: upright, square, and with none of its metadata, GPS included. */
export async function toAvatarJpeg(content: Uint8Array): Promise<Uint8Array> {
  // Loaded on demand, since the image library is large and most servers seldom need it.
  const { default: sharp } = await import("sharp");
  return sharp(content, { autoOrient: true, limitInputPixels: MOST_PIXELS, failOn: "error" })
    .resize(AVATAR_PIXELS, AVATAR_PIXELS, { withoutEnlargement: true })
    .flatten({ background: "#ffffff" })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch((error: Error) => {
      throw error.message.includes("pixel limit")
        ? new Refusal("too_large", "A photo is at most 64 megapixels")
        : new Refusal("invalid_input", "file: The picture is damaged", { field: "file" });
    });
}
