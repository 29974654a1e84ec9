CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"request_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "post_digest" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "edit_count" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "edits_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "batches_by_profile" ON "batches" USING btree ("profile_id");