ALTER TABLE "saved_passengers" ADD COLUMN "traveller" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "traveller" jsonb;