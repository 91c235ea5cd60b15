import { z } from "zod";
import { categorySchema, latSchema, lngSchema, typedText } from "../common/fields";
import { battlefieldIdSchema, userIdSchema } from "../common/ids";

export const battlefieldFeatureSchema = z.object({
  id: z.string(),
  kind: z.enum(["point", "path", "area"]),
  name: typedText(1, 40),
  category: categorySchema,
  color: z.string().regex(/^#[\da-f]{6}$/i),
  coords: z.array(z.tuple([lngSchema, latSchema])),
});
export type BattlefieldFeature = z.infer<typeof battlefieldFeatureSchema>;

export const battlefieldSchema = z
  .object({
    id: battlefieldIdSchema,
    ownerId: userIdSchema,
    name: z.string(),
    centerLat: z.number(),
    centerLng: z.number(),
    features: z.array(battlefieldFeatureSchema),
    updatedAt: z.string(),
  })
  .meta({ id: "Battlefield" });
export type Battlefield = z.infer<typeof battlefieldSchema>;
