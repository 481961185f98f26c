ALTER INDEX "project_search_keys_index" RESET (fastupdate);--> statement-breakpoint
DROP INDEX "kals_search_index";--> statement-breakpoint
-- The words stay searchable until the worker has rebuilt the keys.
ALTER TABLE "kals" ALTER COLUMN "search_text" SET DATA TYPE tsvector USING strip(to_tsvector('simple', "search_text"));--> statement-breakpoint
CREATE INDEX "kals_search_index" ON "kals" USING gin ("search_text") WITH (fastupdate=false);
