DROP INDEX "one_cover_reminder";--> statement-breakpoint
DROP INDEX "one_still_open_notice";--> statement-breakpoint
CREATE UNIQUE INDEX "one_reminder_per_version" ON "notifications" USING btree ("request_id","request_version") WHERE "notifications"."kind" in ('still_open', 'cover_reminder');