CREATE TABLE "organizer_messages" (
	"game_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"seq" bigserial NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organizer_messages_game_id_client_id_pk" PRIMARY KEY("game_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "games" ADD COLUMN "meet_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "games" ADD COLUMN "meeting_point" jsonb;--> statement-breakpoint
ALTER TABLE "organizer_messages" ADD CONSTRAINT "organizer_messages_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;