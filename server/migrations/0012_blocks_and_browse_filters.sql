CREATE TABLE "block_counts" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"made" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "block_counts" ADD CONSTRAINT "block_counts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "blocks_by_blocker" ON "blocks" USING btree ("blocker_id","blocked_id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
DROP INDEX "requests_open_by_fine_cell";--> statement-breakpoint
CREATE INDEX "requests_open_by_fine_cell" ON "requests" ("fine_cell", "starts_at", "lat", "lng", "pay_cents")
  INCLUDE ("starts_on", "ends_at", "id", "requester_id", "discipline") WHERE "status" = 'open';
--> statement-breakpoint
DROP INDEX "requests_open_by_coarse_cell";--> statement-breakpoint
CREATE INDEX "requests_open_by_coarse_cell" ON "requests" ("coarse_cell", "starts_at", "lat", "lng", "pay_cents")
  INCLUDE ("starts_on", "ends_at", "id", "requester_id", "discipline") WHERE "status" = 'open';
