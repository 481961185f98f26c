CREATE TYPE "public"."filter_term_kind" AS ENUM('phrase', 'domain');--> statement-breakpoint
ALTER TYPE "public"."report_target_type" ADD VALUE 'bio';--> statement-breakpoint
CREATE TABLE "tombstones" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "retained_uploads" (
	"case_id" uuid NOT NULL,
	"key" text NOT NULL,
	"position" integer NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "retained_uploads_case_id_key_pk" PRIMARY KEY("case_id","key")
);
--> statement-breakpoint
CREATE TABLE "filter_terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "filter_term_kind" NOT NULL,
	"text" text NOT NULL,
	"pattern" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "filter_terms_pattern_unique" UNIQUE("pattern")
);
--> statement-breakpoint
ALTER TABLE "conversations" DROP CONSTRAINT "conversations_starter_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "conversations" DROP CONSTRAINT "conversations_recipient_id_users_id_fk";
--> statement-breakpoint
DROP INDEX "conversations_pair_index";--> statement-breakpoint
ALTER TABLE "codes" DROP CONSTRAINT "codes_user_id_purpose_pk";--> statement-breakpoint
ALTER TABLE "conversations" ALTER COLUMN "starter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ALTER COLUMN "recipient_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_user_id_purpose_code_hash_pk" PRIMARY KEY("user_id","purpose","code_hash");--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "request_hash" text;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "verifier_hash" text;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "mailed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "attached" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD COLUMN "erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "matched_term" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "messages" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "verified_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "verifier_hashes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "bio_hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "retained_uploads" ADD CONSTRAINT "retained_uploads_key_uploads_key_fk" FOREIGN KEY ("key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tombstones_expiry_index" ON "tombstones" USING btree ("expires_at") WHERE "tombstones"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "retained_uploads_key_index" ON "retained_uploads" USING btree ("key");--> statement-breakpoint
CREATE INDEX "retained_uploads_expiry_index" ON "retained_uploads" USING btree ("expires_at");--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_starter_id_users_id_fk" FOREIGN KEY ("starter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_request_index" ON "sessions" USING btree ("request_hash") WHERE "sessions"."request_hash" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_pair_index" ON "conversations" USING btree (least("starter_id", "recipient_id"),greatest("starter_id", "recipient_id")) WHERE "conversations"."starter_id" is not null and "conversations"."recipient_id" is not null;--> statement-breakpoint
UPDATE "moderation_cases" SET "removed" = true WHERE EXISTS (
	SELECT FROM "moderation_actions"
	WHERE "case_id" = "moderation_cases"."id" AND "action" IN ('hide', 'suspend') AND "undone_at" IS NULL
);--> statement-breakpoint
CREATE TEMPORARY VIEW "upload_uses" ("target_type", "target_id", "key", "position") AS
	SELECT 'project', "project_id", "key", "position" FROM "project_photos"
	UNION ALL SELECT 'video', "id", "key", 0 FROM "videos"
	UNION ALL SELECT 'kal', "id", "cover_key", 0 FROM "kals"
	UNION ALL SELECT 'milestone', "id", "photo_key", 0 FROM "milestones"
	UNION ALL SELECT 'ad', "id", "image_key", 0 FROM "ads"
	UNION ALL SELECT 'user', "id", "avatar_key", 0 FROM "users"
	UNION ALL SELECT 'yarn', "id", "photo_key", 0 FROM "stash_yarns";--> statement-breakpoint
-- An upload that is over a day old has survived a sweep, so a record has used it.
UPDATE "uploads" SET "attached" = false
WHERE "check_at" = "created_at" + interval '24 hours'
	AND NOT EXISTS (SELECT FROM "upload_uses" WHERE "upload_uses"."key" = "uploads"."key");--> statement-breakpoint
ALTER TABLE "uploads" ALTER COLUMN "attached" SET DEFAULT false;--> statement-breakpoint
INSERT INTO "retained_uploads" ("case_id", "key", "position", "removed", "expires_at")
SELECT "moderation_cases"."id", "key", "position", "removed", CASE WHEN "removed" THEN now() + interval '90 days' END
FROM "moderation_cases"
JOIN "upload_uses" ON "upload_uses"."target_id" = "moderation_cases"."target_id"
	AND "upload_uses"."target_type" = "moderation_cases"."target_type"::text
JOIN "uploads" USING ("key")
WHERE "removed" OR "opened_at" IS NOT NULL;--> statement-breakpoint
DROP VIEW "upload_uses";
