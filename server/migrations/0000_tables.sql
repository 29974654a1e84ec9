CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"opened_with" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"email" text,
	"network" text NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text NOT NULL,
	"network" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"tries_from_elsewhere" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_email_network_pk" PRIMARY KEY("email","network")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_counts" (
	"profile_id" uuid NOT NULL,
	"day" date NOT NULL,
	"sent" smallint NOT NULL,
	CONSTRAINT "alert_counts_profile_id_day_pk" PRIMARY KEY("profile_id","day")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"request_id" uuid,
	"request_version" integer,
	"certification_id" uuid,
	"mail_due_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"discipline" text NOT NULL,
	"number" text NOT NULL,
	"issuer" text NOT NULL,
	"expires_on" date NOT NULL,
	"file_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"reviewed_by" uuid,
	"reviewed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"media_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queued_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"rank" smallint NOT NULL,
	"attempts" smallint DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "availability_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"weekday" smallint NOT NULL,
	"start_min" smallint NOT NULL,
	"end_min" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"phone" text,
	"photo_id" uuid,
	"disciplines" text[] NOT NULL,
	"base_label" text NOT NULL,
	"base_lat" double precision NOT NULL,
	"base_lng" double precision NOT NULL,
	"radius_km" smallint NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"verification_status" text DEFAULT 'none' NOT NULL,
	"locale" text NOT NULL,
	"alert_banners" boolean DEFAULT true NOT NULL,
	"alert_emails" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"requester_id" uuid,
	"substitute_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"venue_name" text NOT NULL,
	"venue_address" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"fine_cell" integer NOT NULL,
	"coarse_cell" integer NOT NULL,
	"precision" text NOT NULL,
	"time_zone" text NOT NULL,
	"discipline" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"starts_on" date NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"duration_min" smallint NOT NULL,
	"pay_cents" integer NOT NULL,
	"currency" text DEFAULT 'EUR' NOT NULL,
	"notes" text,
	"covered_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_status" CHECK ("requests"."status" in ('open', 'covered', 'cancelled', 'expired'))
);
--> statement-breakpoint
CREATE TABLE "withdrawals" (
	"profile_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "withdrawals_profile_id_request_id_pk" PRIMARY KEY("profile_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"commune" text NOT NULL,
	"city" text NOT NULL,
	"postcode" text NOT NULL,
	"name" text NOT NULL,
	"terms" text collate "C" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"numbers" jsonb NOT NULL,
	CONSTRAINT "streets_commune_name_city_postcode_pk" PRIMARY KEY("commune","name","city","postcode")
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_counts" ADD CONSTRAINT "alert_counts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_certification_id_certifications_id_fk" FOREIGN KEY ("certification_id") REFERENCES "public"."certifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability_slots" ADD CONSTRAINT "availability_slots_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_photo_id_files_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_requester_id_profiles_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_substitute_id_profiles_id_fk" FOREIGN KEY ("substitute_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_by_session" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_by_email" ON "sign_in_attempts" USING btree ("email","kind","made_at");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_by_network" ON "sign_in_attempts" USING btree ("network","kind","made_at");--> statement-breakpoint
CREATE INDEX "notifications_by_profile" ON "notifications" USING btree ("profile_id","position");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("profile_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_by_request" ON "notifications" USING btree ("request_id","request_version");--> statement-breakpoint
CREATE INDEX "notifications_to_mail" ON "notifications" USING btree ("mail_due_at") WHERE "notifications"."mail_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_still_open_notice" ON "notifications" USING btree ("request_id") WHERE "notifications"."kind" = 'still_open';--> statement-breakpoint
CREATE UNIQUE INDEX "one_notice_per_certification" ON "notifications" USING btree ("certification_id","kind") WHERE "notifications"."certification_id" is not null;--> statement-breakpoint
CREATE INDEX "certifications_by_profile" ON "certifications" USING btree ("profile_id","discipline","status","expires_on");--> statement-breakpoint
CREATE INDEX "certifications_by_file" ON "certifications" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "certifications_by_reviewer" ON "certifications" USING btree ("reviewed_by");--> statement-breakpoint
CREATE INDEX "certifications_by_expiry" ON "certifications" USING btree ("expires_on") WHERE "certifications"."status" = 'approved';--> statement-breakpoint
CREATE INDEX "certifications_pending" ON "certifications" USING btree ("created_at","id") WHERE "certifications"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "files_by_owner" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "queued_mails_in_order" ON "queued_mails" USING btree ("rank","due_at");--> statement-breakpoint
CREATE INDEX "slots_by_profile" ON "availability_slots" USING btree ("profile_id","weekday","start_min","end_min");--> statement-breakpoint
CREATE INDEX "profiles_by_photo" ON "profiles" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "profiles_to_alert" ON "profiles" USING gist (box(point(base_lng - radius_km::float8 / 111 / cos(radians(least(abs(base_lat) + radius_km::float8 / 111, 90))), base_lat - radius_km::float8 / 111), point(base_lng + radius_km::float8 / 111 / cos(radians(least(abs(base_lat) + radius_km::float8 / 111, 90))), base_lat + radius_km::float8 / 111))) WHERE "profiles"."available" and "profiles"."verification_status" = 'verified';--> statement-breakpoint
CREATE INDEX "requests_by_requester" ON "requests" USING btree ("requester_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "requests_cancelled_by_requester" ON "requests" USING btree ("requester_id","starts_at","id") WHERE "requests"."status" = 'cancelled';--> statement-breakpoint
CREATE INDEX "requests_by_posting" ON "requests" USING btree ("requester_id","created_at");--> statement-breakpoint
CREATE INDEX "requests_by_substitute" ON "requests" USING btree ("substitute_id","starts_at","id") WHERE "requests"."substitute_id" is not null;--> statement-breakpoint
CREATE INDEX "requests_open_by_start" ON "requests" USING btree ("starts_at") WHERE "requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "streets_by_terms" ON "streets" USING btree ("terms","commune");