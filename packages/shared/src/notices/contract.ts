import { z } from "zod";
import { gameIdSchema } from "../common/ids";

export const noticeSchema = z
  .object({
    id: z.string(),
    kind: z.string(),
    gameId: gameIdSchema.nullable(),
    createdAt: z.string(),
  })
  .meta({ id: "Notice" });
export type Notice = z.infer<typeof noticeSchema>;
