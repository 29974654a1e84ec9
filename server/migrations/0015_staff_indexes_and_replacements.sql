ALTER TABLE "certifications" ADD COLUMN "replaces_file_id" uuid;--> statement-breakpoint
CREATE INDEX "users_by_undotted_email" ON "users" USING btree (replace("email", '.', '') text_pattern_ops);--> statement-breakpoint
CREATE INDEX "requests_by_age" ON "requests" USING btree ("created_at","id");