CREATE TABLE "suspensions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"note" text
);
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_reported_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_reporter_id_users_id_fk";
--> statement-breakpoint
DROP INDEX "reports_reported_id_index";--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "battlefields" ADD COLUMN "vertex_count" integer GENERATED ALWAYS AS (jsonb_array_length(jsonb_path_query_array(features, '$[*].coords[*]'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "reported_username" text;--> statement-breakpoint
ALTER TABLE "answer_receipts" ADD COLUMN "seq" bigserial NOT NULL;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
UPDATE "reports" SET "reported_username" = "users"."username" FROM "users" WHERE "users"."id" = "reported_id";--> statement-breakpoint
-- What organizers who had already deleted their account left behind.
DELETE FROM "game_battlefields" USING "games" WHERE "games"."id" = "game_id" AND "organizer_id" IS NULL;--> statement-breakpoint
UPDATE "games" SET "notes" = NULL, "revision" = "revision" + 1 WHERE "organizer_id" IS NULL;--> statement-breakpoint
UPDATE "invitations" SET "plans" = '[]' FROM "games" WHERE "games"."id" = "game_id" AND "organizer_id" IS NULL;
