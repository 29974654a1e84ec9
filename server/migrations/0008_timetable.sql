CREATE TABLE "timetable_entries" (
	"profile_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"weekday" smallint NOT NULL,
	"start_min" smallint NOT NULL,
	"duration_min" smallint NOT NULL,
	"discipline" text NOT NULL,
	"venue_name" text NOT NULL,
	"venue_address" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"precision" text NOT NULL,
	"time_zone" text NOT NULL,
	"pay_cents" integer NOT NULL,
	"title" text,
	"notes" text,
	"private_notes" text,
	CONSTRAINT "timetable_entries_profile_id_id_pk" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
ALTER TABLE "timetable_entries" ADD CONSTRAINT "timetable_entries_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;