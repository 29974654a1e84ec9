CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "one_cover_at_a_time"
  EXCLUDE USING gist ("substitute_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
  WHERE ("status" = 'covered');--> statement-breakpoint
CREATE INDEX "requests_open_by_fine_cell" ON "requests" ("fine_cell", "starts_at", "lat", "lng")
  INCLUDE ("id", "discipline", "starts_on") WHERE "status" = 'open';--> statement-breakpoint
CREATE INDEX "requests_open_by_coarse_cell" ON "requests" ("coarse_cell", "starts_at", "lat", "lng")
  INCLUDE ("id", "discipline", "starts_on") WHERE "status" = 'open';
