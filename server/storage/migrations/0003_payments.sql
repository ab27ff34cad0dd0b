CREATE TABLE "booking_history" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "booking_history_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"text" text NOT NULL,
	"mailed" text
);
--> statement-breakpoint
CREATE TABLE "firm_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"firm_id" text NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hosted_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"firm_id" text NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'held' NOT NULL,
	"ending" text,
	"reference" text,
	"hold" jsonb,
	"offer" jsonb,
	"traveller" jsonb,
	"moved_pickups" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notice" text,
	"first_at" timestamp with time zone,
	"last_at" timestamp with time zone,
	"answer_by" timestamp with time zone,
	"committed_at" timestamp with time zone,
	"checked_at" timestamp with time zone,
	"closed_at" timestamp with time zone,
	"erased" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_counts" (
	"day" date NOT NULL,
	"area" text NOT NULL,
	"mode" text NOT NULL,
	"operator_id" text NOT NULL,
	"searches" integer NOT NULL,
	CONSTRAINT "search_counts_day_area_mode_operator_id_pk" PRIMARY KEY("day","area","mode","operator_id")
);
--> statement-breakpoint
CREATE TABLE "stand_in_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ref" uuid DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"was_authorised" boolean DEFAULT false NOT NULL,
	"lines" jsonb NOT NULL,
	"return_url" text NOT NULL,
	CONSTRAINT "stand_in_payments_ref_unique" UNIQUE("ref")
);
--> statement-breakpoint
ALTER TABLE "outbox" ALTER COLUMN "uid" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "outbox" ADD COLUMN "about" jsonb;--> statement-breakpoint
ALTER TABLE "booking_parts" ADD COLUMN "paid_to" text DEFAULT 'operator' NOT NULL;--> statement-breakpoint
ALTER TABLE "booking_parts" ADD COLUMN "answer_by" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "reference" text;--> statement-breakpoint
UPDATE "bookings" SET "reference" = upper(left("id"::text, 8));--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "reference" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "payments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "owing_since" timestamp with time zone;--> statement-breakpoint
UPDATE "bookings" SET "owing_since" = "updated_at" WHERE EXISTS (
	SELECT FROM "booking_parts" p WHERE p."booking_id" = "bookings"."id" AND p."refunded_pence" < CASE
		WHEN "bookings"."status" <> 'pending' AND "bookings"."confirmed_at" IS NULL THEN p."paid_pence"
		WHEN p."status" IN ('failed', 'released', 'cancelled') THEN (p."cancel_request" ->> 'refundPence')::integer
	END
);--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hosted_orders" ADD CONSTRAINT "hosted_orders_id_booking_parts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."booking_parts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "booking_history_booking" ON "booking_history" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "hosted_orders_firm" ON "hosted_orders" USING btree ("firm_id","last_at");--> statement-breakpoint
CREATE INDEX "hosted_orders_reference" ON "hosted_orders" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "bookings_reference" ON "bookings" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "bookings_owing" ON "bookings" USING btree ("owing_since") WHERE "bookings"."owing_since" is not null;