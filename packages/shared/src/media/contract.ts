import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";

const mediaKeySchema = z.string().regex(/^[\w.-]{1,80}$/, "Use a key that an upload gave");

const MEDIA_PATH = "/media/";
export const mediaUrlOf = (key: string): string => MEDIA_PATH + key;
export const mediaKeyOf = (url: string): string => url.slice(MEDIA_PATH.length);

export const mediaEndpoints = {
  uploadMedia: {
    method: "post",
    path: "/media",
    summary: "Store a picture, which is free, or a voice recording, which is gated",
    access: "gated:content",
    rate: "upload",
    upload: true,
    response: z.object({ key: z.string() }),
  },
  getMedia: {
    method: "get",
    path: "/media/{key}",
    summary: "A stored file, or the part that a Range header names",
    access: "gated:content",
    params: z.object({ key: mediaKeySchema }),
    response: "file",
  },
} as const satisfies EndpointTable;
