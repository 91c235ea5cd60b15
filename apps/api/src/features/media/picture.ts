import { Refusal } from "@rtgo/shared";
import pLimit from "p-limit";
import type { Metadata } from "sharp";

declare module "../../core/context" {
  interface Context {
    pictures: Pictures;
  }
}

const AVATAR_PIXELS = 384;
const MAX_SIDE = 16_384;

export interface Pictures {
  /** Draws the picture anew: upright, square, and with none of its metadata, GPS included. */
  toAvatarJpeg(content: Uint8Array): Promise<Uint8Array>;
}

/** A small file can claim a huge picture. */
function checkSize({ width, height, format, isProgressive }: Metadata) {
  // A camera's plain JPEG is read a few rows at a time. Most other kinds are held whole.
  const isReadByRow = (format === "jpeg" || format === "png") && !isProgressive;
  const megapixels = isReadByRow ? 64 : 16;
  if (Math.floor((width * height) / 1_000_000) > megapixels) {
    throw new Refusal("too_large", `A photo of this kind is at most ${megapixels} megapixels`);
  }
  if (Math.max(width, height) > MAX_SIDE) {
    throw new Refusal("too_large", "A photo's side is at most 16,384 pixels");
  }
}

function damaged(): never {
  throw new Refusal("invalid_input", "file: The picture is damaged", { field: "file" });
}

/** Pictures take turns, so that many uploads need no more memory than one. */
export function createPictures(): Pictures {
  const inTurn = pLimit(1);
  return {
    async toAvatarJpeg(content) {
      // Loaded on demand, since the image library is large and most servers seldom need it.
      const { default: sharp } = await import("sharp");
      sharp.cache(false);
      const picture = sharp(content, {
        autoOrient: true,
        limitInputPixels: false,
        failOn: "error",
      });
      checkSize(await picture.metadata().catch(damaged));
      picture
        .resize(AVATAR_PIXELS, AVATAR_PIXELS, { withoutEnlargement: true })
        .flatten({ background: "#ffffff" })
        .jpeg({ quality: 80 });
      return inTurn(() => picture.toBuffer().catch(damaged));
    },
  };
}
