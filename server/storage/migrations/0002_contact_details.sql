ALTER TABLE "saved_passengers" ADD COLUMN "reach_by" text DEFAULT 'call' NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_passengers" ADD COLUMN "assistance" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_passengers" ADD COLUMN "note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "preferences" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "next_contact" jsonb;