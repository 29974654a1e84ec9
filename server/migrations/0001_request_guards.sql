CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "one_cover_at_a_time"
  EXCLUDE USING gist ("substitute_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
  WHERE ("status" = 'covered');
