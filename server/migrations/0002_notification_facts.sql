CREATE TABLE "request_revisions" (
	"request_id" uuid NOT NULL,
	"last_version" integer NOT NULL,
	"card" jsonb NOT NULL,
	CONSTRAINT "request_revisions_request_id_last_version_pk" PRIMARY KEY("request_id","last_version")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "facts" jsonb;--> statement-breakpoint
ALTER TABLE "request_revisions" ADD CONSTRAINT "request_revisions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "notifications" SET "request_version" = 1 WHERE "request_id" IS NOT NULL AND "request_version" IS NULL;--> statement-breakpoint
UPDATE "notifications" SET "facts" = jsonb_build_object('certification', jsonb_build_object(
    'id', c."id", 'discipline', c."discipline", 'status', c."status",
    'expiresOn', c."expires_on", 'rejectReason', c."reject_reason"))
  FROM "certifications" c WHERE c."id" = "certification_id";
