CREATE TABLE "fetched_versions" (
	"profile_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "fetched_versions_profile_id_request_id_pk" PRIMARY KEY("profile_id","request_id")
);
--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "title" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "private_notes" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "release_asked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "fetched_versions" ADD CONSTRAINT "fetched_versions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fetched_versions" ADD CONSTRAINT "fetched_versions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;