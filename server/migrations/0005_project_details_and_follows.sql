CREATE TYPE "public"."project_audience" AS ENUM('baby', 'child', 'adult');--> statement-breakpoint
CREATE TYPE "public"."project_category" AS ENUM('hat', 'sweater', 'socks', 'shawl', 'blanket', 'toy', 'cardigan', 'scarf', 'cowl', 'mittens', 'top', 'vest', 'dress', 'pants', 'headband', 'slippers', 'bag', 'cushion', 'dishcloth', 'decor', 'other');--> statement-breakpoint
ALTER TYPE "public"."yarn_weight" ADD VALUE 'thread' BEFORE 'lace';--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followed_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followed_id_pk" PRIMARY KEY("follower_id","followed_id"),
	CONSTRAINT "follows_other_user" CHECK ("follows"."follower_id" <> "follows"."followed_id")
);
--> statement-breakpoint
ALTER TABLE "project_yarns" ADD COLUMN "held_together" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "published_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "category" "project_category";--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "audience" "project_audience";--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "techniques" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "size" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "gauge" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "other_needles_mm" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "held_weight" "yarn_weight";--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "finished_on" date;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followed_id_users_id_fk" FOREIGN KEY ("followed_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "follows_followed_index" ON "follows" USING btree ("followed_id","created_at","follower_id");--> statement-breakpoint
-- The main weight is the one with the most length in all.
UPDATE "projects" SET "yarn_weight" = "main"."weight"
FROM (
	SELECT DISTINCT ON ("project_id") "project_id", "weight" FROM "project_yarns"
	GROUP BY "project_id", "weight"
	ORDER BY "project_id", sum(round("yards_needed"::numeric, 2)) DESC, min("position")
) AS "main"
WHERE "main"."project_id" = "projects"."id" AND "main"."weight" <> "projects"."yarn_weight";
