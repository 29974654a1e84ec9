CREATE TABLE "review_mailing" (
	"id" smallint PRIMARY KEY DEFAULT 1 NOT NULL,
	"mailed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "certifications" ADD COLUMN "announced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "certifications_by_approval" ON "certifications" USING btree ("reviewed_at") WHERE "certifications"."status" = 'approved';