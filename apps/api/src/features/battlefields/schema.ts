import type { BattlefieldFeature, BattlefieldId } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { userColumn } from "../users/schema";

export const battlefields = pgTable(
  "battlefields",
  {
    id: uuid().primaryKey().defaultRandom().$type<BattlefieldId>(),
    ownerId: userColumn(),
    name: text().notNull(),
    centerLat: doublePrecision().notNull(),
    centerLng: doublePrecision().notNull(),
    features: jsonb().notNull().$type<BattlefieldFeature[]>(),
    /** Counts the changes of `features`. */
    version: integer().notNull().default(1),
    clientId: text(),
    vertexCount: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`jsonb_array_length(jsonb_path_query_array(features, '$[*].coords[*]'))`,
      ),
    updatedAt: instant().notNull(),
  },
  (battlefield) => [
    index().on(battlefield.ownerId, battlefield.updatedAt),
    unique().on(battlefield.ownerId, battlefield.clientId),
  ],
);
