import { LIMITS, Refusal, type UserId } from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import { fileTypeFromBuffer } from "file-type";
import { type Context, currentDate } from "../../core/context";
import { requireEntitlement } from "../entitlements/access";
import { withinQuotas } from "../users/quota";
import { UPLOAD_QUOTA } from "./quota";
import { media, type MediaKind } from "./schema";

const PICTURE_FORMATS = new Set(["jpg", "png", "apng", "webp", "gif", "avif"]);

const MP4 = { extension: "m4a", contentType: "audio/mp4" };
const OGG = { extension: "ogg", contentType: "audio/ogg" };

/** By detected format. Android labels its recordings as plain MP4, and browsers make WebM. */
const VOICE_FORMATS: Record<string, typeof MP4> = {
  m4a: MP4,
  mp4: MP4,
  ogg: OGG,
  opus: OGG,
  webm: { extension: "webm", contentType: "audio/webm" },
  mp3: { extension: "mp3", contentType: "audio/mpeg" },
  wav: { extension: "wav", contentType: "audio/wav" },
};

/** Goes by the bytes alone: a file's name and stated type are whatever its sender likes. */
async function prepare(ctx: Context, userId: UserId, content: Uint8Array) {
  const { ext: format = "" } = (await fileTypeFromBuffer(content).catch(() => null)) ?? {};
  if (PICTURE_FORMATS.has(format)) {
    if (content.length > LIMITS.photoBytes)
      throw new Refusal("too_large", "A photo is at most 10 MB");
    const jpeg = { extension: "jpg", contentType: "image/jpeg" };
    return { kind: "picture", ...jpeg, content: await ctx.pictures.toAvatarJpeg(content) } as const;
  }
  const voice = VOICE_FORMATS[format];
  if (!voice) {
    throw new Refusal("invalid_input", "file: Send a JPEG, PNG or WebP picture, or a recording", {
      field: "file",
    });
  }
  await requireEntitlement(ctx, userId);
  if (content.length > LIMITS.voiceBytes) {
    throw new Refusal("too_large", "A voice message is at most 2 MB");
  }
  return { kind: "voice", ...voice, content } as const;
}

export async function storeUpload(ctx: Context, ownerId: UserId, file: File): Promise<string> {
  await ctx.limiter.spend("uploadsPerDay", ownerId);
  const { extension, ...stored } = await prepare(ctx, ownerId, await file.bytes());
  const key = `${crypto.randomUUID()}.${extension}`;
  await withinQuotas(ctx, ownerId, [UPLOAD_QUOTA], (tx) =>
    tx.db.insert(media).values({ ...stored, key, ownerId, createdAt: currentDate(tx) }),
  );
  return key;
}

const FIELD_OF: Record<MediaKind, string> = { picture: "avatarUrl", voice: "audioKey" };

/** Refuses a key that is not the user's own upload, and keeps the file until the commit. */
export async function requireOwnUpload(tx: Context, ownerId: UserId, key: string, kind: MediaKind) {
  const [own] = await tx.db
    .select({ key: media.key })
    .from(media)
    .where(and(eq(media.key, key), eq(media.ownerId, ownerId), eq(media.kind, kind)))
    .for("key share");
  if (own) return;
  const field = FIELD_OF[kind];
  throw new Refusal("invalid_input", `${field}: Not a ${kind} upload of yours`, { field });
}
