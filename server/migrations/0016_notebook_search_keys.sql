ALTER TABLE "notebook_entries" ALTER COLUMN "search_text" SET DATA TYPE tsvector USING '';
