ALTER TABLE "battlefields" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "battlefields" ADD COLUMN "client_id" text;--> statement-breakpoint
ALTER TABLE "battlefields" ADD CONSTRAINT "battlefields_ownerId_clientId_unique" UNIQUE("owner_id","client_id");