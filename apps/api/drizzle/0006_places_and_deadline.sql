ALTER TABLE "invitations" ADD COLUMN "queue_order" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "waitlist_position" integer;--> statement-breakpoint
ALTER TABLE "games" ADD COLUMN "places" integer;--> statement-breakpoint
ALTER TABLE "games" ADD COLUMN "answer_by" timestamp (3) with time zone;