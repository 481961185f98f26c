DROP INDEX "pattern_search_version_index";--> statement-breakpoint
ALTER TABLE "pattern_files" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "pattern_search" DROP COLUMN "version";