ALTER TABLE "records" ADD COLUMN "revision" integer;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "taken_at" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "taken_by" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "taken_stamp" bigint;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "taken_by_user" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "received_at" text COLLATE "C";--> statement-breakpoint
CREATE INDEX "payments_by_member" ON "records" USING btree ("taken_by","taken_at","taken_stamp") WHERE taken_by is not null;--> statement-breakpoint
CREATE INDEX "deleted_clients" ON "records" USING btree ("id","business_id") WHERE type = 'client' and live_since is null;--> statement-breakpoint
UPDATE "records" SET "revision" = (body::json->>'revision')::integer WHERE type = 'loan' AND CASE WHEN body LIKE '{%' THEN body::json->>'deletedAt' IS NULL END;--> statement-breakpoint
-- An older server that is still running would take a repeated payment for a new one. After this it cannot write.
ALTER TABLE "audit" RENAME COLUMN "sealed_entry" TO "body";
