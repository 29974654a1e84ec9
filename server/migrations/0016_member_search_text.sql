ALTER TABLE "profiles" ADD COLUMN "search_text" text;--> statement-breakpoint
UPDATE "profiles" SET "search_text" = translate(
  lower(regexp_replace(normalize("first_name" || ' ' || "last_name" || ' ' || "email", nfd), '[\u0300-\u036f]', '', 'g')),
  '’-', ''' ')
FROM "users" WHERE "users"."id" = "user_id";--> statement-breakpoint
ALTER TABLE "profiles" ALTER COLUMN "search_text" SET NOT NULL;
