CREATE TABLE "timers" (
	"job" jsonb PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "timers_due" ON "timers" USING btree ("due_at");--> statement-breakpoint
-- The queue held every job, timed by the server's clock. A new database has no queue yet.
DO $$ BEGIN
	IF to_regclass('pgboss.job') IS NOT NULL THEN
		WITH moved AS (DELETE FROM pgboss.job WHERE name = 'forthway' RETURNING data, start_after)
		INSERT INTO timers (job, due_at) SELECT data - 'failures' - 'key', min(start_after) FROM moved GROUP BY 1;
	END IF;
END $$;
