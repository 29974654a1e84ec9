DROP INDEX "queued_mails_in_order";--> statement-breakpoint
ALTER TABLE "queued_mails" ADD COLUMN "content" jsonb;--> statement-breakpoint
UPDATE "queued_mails" SET "content" = jsonb_build_object('type', 'text', 'subject', "subject", 'text', "text");--> statement-breakpoint
ALTER TABLE "queued_mails" ALTER COLUMN "content" SET NOT NULL, DROP COLUMN "subject", DROP COLUMN "text";--> statement-breakpoint
ALTER TABLE "queued_mails" ADD COLUMN "position" bigint NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "queued_mails_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "one_cover_reminder" ON "notifications" USING btree ("request_id","request_version") WHERE "notifications"."kind" = 'cover_reminder';--> statement-breakpoint
CREATE INDEX "requests_covered_by_start" ON "requests" USING btree ("starts_at") WHERE "requests"."status" = 'covered';--> statement-breakpoint
CREATE INDEX "queued_mails_in_order" ON "queued_mails" USING btree ("rank","due_at","position");--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_by_unsubscribe_token" UNIQUE("unsubscribe_token");