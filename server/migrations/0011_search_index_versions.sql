CREATE TABLE "index_versions" (
	"name" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"is_complete" boolean NOT NULL,
	"cursor" text
);
--> statement-breakpoint
DROP INDEX "projects_curated_index";--> statement-breakpoint
DROP INDEX "projects_newest_index";--> statement-breakpoint
-- Words and fibers stay searchable until the worker has rebuilt the keys.
DROP INDEX "project_search_keys_index";--> statement-breakpoint
ALTER TABLE "project_search" ALTER COLUMN "keys" SET DATA TYPE tsvector USING array_to_tsvector(array_remove(string_to_array(
	regexp_replace("words" || replace("words", ' ', ' ~') || ' =fiber:' || array_to_string("fibers", ' =fiber:'), '([^ ]{40})[^ ]+', '\1', 'g'),
	' '), ''));--> statement-breakpoint
CREATE INDEX "project_search_keys_index" ON "project_search" USING gin ("keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin (replace(lower("username"), '_', '') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "projects_curated_index" ON "projects" USING btree ("curated_score","id");--> statement-breakpoint
CREATE INDEX "projects_newest_index" ON "projects" USING btree ("created_at","id");--> statement-breakpoint
ALTER TABLE "project_search" DROP COLUMN "palette_labs";--> statement-breakpoint
ALTER TABLE "project_search" DROP COLUMN "fibers";--> statement-breakpoint
ALTER TABLE "project_search" DROP COLUMN "words";--> statement-breakpoint
-- A project from before categories takes the one named by the last word of its title's first clause.
UPDATE "projects" SET "category" = "nouns"."category"::"project_category"
FROM (
	SELECT "category", "noun" || "ending" AS "word" FROM (VALUES
		('hat', '{hat,beanie,toque,beret,bonnet,balaclava,slouch}'),
		('sweater', '{sweater,jumper,pullover,yoke,raglan,gansey}'),
		('socks', '{sock}'),
		('shawl', '{shawl,wrap,stole,shawlette,poncho}'),
		('blanket', '{blanket,afghan,throw}'),
		('toy', '{toy,amigurumi,doll,teddy}'),
		('cardigan', '{cardigan,cardi,jacket}'),
		('scarf', '{scarf}'),
		('cowl', '{cowl,snood}'),
		('mittens', '{mitten,mitt,glove}'),
		('top', '{top,tee,camisole}'),
		('vest', '{vest,slipover}'),
		('dress', '{dress,skirt}'),
		('pants', '{pants,trousers,romper}'),
		('headband', '{headband}'),
		('slippers', '{slipper,bootie,bootee}'),
		('bag', '{bag,tote,purse}'),
		('cushion', '{cushion,pillow}'),
		('dishcloth', '{dishcloth,washcloth}')
	) AS "names" ("category", "list"), unnest("list"::text[]) AS "noun", unnest(ARRAY['', 's']) AS "ending"
) AS "nouns"
WHERE "published_at" IS NULL AND "projects"."category" IS NULL
	AND "nouns"."word" = substring(regexp_replace(lower("title"), '([,(]| (for|with|from|in) ).*', '') FROM '([a-z]+)[^a-z]*$');
