CREATE TABLE "game_links" (
	"game_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"auto_approve" boolean DEFAULT false NOT NULL,
	CONSTRAINT "game_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "game_links" ADD CONSTRAINT "game_links_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;