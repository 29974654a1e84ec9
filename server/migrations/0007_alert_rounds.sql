CREATE TABLE "alert_jobs" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alert_jobs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"cause" text NOT NULL,
	"request_ids" uuid[] NOT NULL,
	"except_id" uuid,
	"slice" integer DEFAULT 0 NOT NULL,
	"profile_ids" uuid[],
	"failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recent_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mailbox_digest" text NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_views" (
	"request_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"alert_round" integer NOT NULL,
	CONSTRAINT "request_views_request_id_profile_id_pk" PRIMARY KEY("request_id","profile_id")
);
--> statement-breakpoint
DROP INDEX "requests_by_posting";--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "alert_round" integer;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "alerted_on" date;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "distance_m" integer;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "class_count" smallint;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "other_request_ids" uuid[];--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "terms_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "alert_round" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "last_round_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "batch_id" uuid;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD COLUMN "times" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_jobs" ADD CONSTRAINT "alert_jobs_except_id_profiles_id_fk" FOREIGN KEY ("except_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_views" ADD CONSTRAINT "request_views_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_views" ADD CONSTRAINT "request_views_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_jobs_in_order" ON "alert_jobs" USING btree ("failures","slice","id");--> statement-breakpoint
CREATE INDEX "recent_posts_by_mailbox" ON "recent_posts" USING btree ("mailbox_digest","posted_at");--> statement-breakpoint
CREATE INDEX "request_views_by_profile" ON "request_views" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("created_at") WHERE "notifications"."kind" <> 'new_nearby';--> statement-breakpoint
CREATE UNIQUE INDEX "one_alert_a_day" ON "notifications" USING btree ("request_id","profile_id","alerted_on") WHERE "notifications"."kind" = 'new_nearby';--> statement-breakpoint
CREATE INDEX "requests_by_batch" ON "requests" USING btree ("batch_id") WHERE "requests"."batch_id" is not null;--> statement-breakpoint
-- A reopening used to alert again on the same day. Both alerts stay, and the later stands for that day.
UPDATE "notifications" n SET
    "class_count" = 1,
    "alert_round" = (n."request_version" = found."version")::int,
    "alerted_on" = CASE WHEN found."rank" = 1 THEN found."day" END,
    "distance_m" = found."distance_m"
  FROM (
    SELECT a."id", r."version", "day",
      row_number() OVER (PARTITION BY a."request_id", a."profile_id", "day" ORDER BY a."position" DESC) AS "rank",
      round(2 * 6371000 * asin(least(1, sqrt(
        sin(radians(p."base_lat" - r."lat") / 2) ^ 2 +
        cos(radians(r."lat")) * cos(radians(p."base_lat")) * sin(radians(p."base_lng" - r."lng") / 2) ^ 2
      )))) AS "distance_m"
    FROM "notifications" a
      JOIN "requests" r ON r."id" = a."request_id"
      JOIN "profiles" p ON p."id" = a."profile_id",
      LATERAL (SELECT (a."created_at" AT TIME ZONE r."time_zone")::date AS "day") venue
    WHERE a."kind" = 'new_nearby'
  ) found
  WHERE found."id" = n."id";--> statement-breakpoint
-- Alerts now follow the ticks of the profile.
UPDATE "profiles" p SET "disciplines" = p."disciplines" || unticked."disciplines"
  FROM (
    SELECT c."profile_id", array_agg(DISTINCT c."discipline") AS "disciplines"
    FROM "certifications" c JOIN "profiles" holder ON holder."id" = c."profile_id"
    WHERE c."status" = 'approved' AND c."discipline" <> ALL (holder."disciplines")
    GROUP BY c."profile_id"
  ) unticked
  WHERE unticked."profile_id" = p."id";
