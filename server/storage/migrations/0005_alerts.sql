CREATE TABLE "booking_watches" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"trip_ids" text[] NOT NULL,
	"until" timestamp with time zone NOT NULL,
	"told" jsonb NOT NULL,
	"message" jsonb,
	"messages" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"path" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ticket_id" text,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_token" text;--> statement-breakpoint
ALTER TABLE "booking_parts" ADD COLUMN "feeder_news" jsonb;--> statement-breakpoint
ALTER TABLE "hosted_orders" ADD COLUMN "feeder_news" jsonb;--> statement-breakpoint
ALTER TABLE "stand_in_orders" ADD COLUMN "feeder_news" jsonb;--> statement-breakpoint
ALTER TABLE "booking_watches" ADD CONSTRAINT "booking_watches_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_watches" ADD CONSTRAINT "booking_watches_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "booking_watches_trips" ON "booking_watches" USING gin ("trip_ids");--> statement-breakpoint
CREATE INDEX "booking_watches_uid" ON "booking_watches" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "pushes_session" ON "pushes" USING btree ("session_id");--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token");