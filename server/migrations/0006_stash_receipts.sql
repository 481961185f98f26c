CREATE TABLE "addition_receipts" (
	"yarn_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"skeins" double precision NOT NULL,
	CONSTRAINT "addition_receipts_yarn_id_id_pk" PRIMARY KEY("yarn_id","id")
);
--> statement-breakpoint
CREATE TABLE "deduction_receipts" (
	"owner_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"yarn_id" uuid NOT NULL,
	"claimed_yards" double precision NOT NULL,
	"taken_yards" double precision NOT NULL,
	CONSTRAINT "deduction_receipts_owner_id_source_id_yarn_id_pk" PRIMARY KEY("owner_id","source_id","yarn_id")
);
--> statement-breakpoint
ALTER TABLE "addition_receipts" ADD CONSTRAINT "addition_receipts_yarn_id_stash_yarns_id_fk" FOREIGN KEY ("yarn_id") REFERENCES "public"."stash_yarns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deduction_receipts" ADD CONSTRAINT "deduction_receipts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Release 1.0.0 did not record what a publish took, so settling one of its projects neither takes that again nor returns it.
INSERT INTO "deduction_receipts" ("owner_id", "source_id", "yarn_id", "claimed_yards", "taken_yards")
SELECT "owner_id", "project_id", "stash_yarn_id", sum("yards_needed"), 0
FROM "project_yarns" JOIN "projects" ON "projects"."id" = "project_id"
WHERE "stash_yarn_id" IS NOT NULL
GROUP BY "owner_id", "project_id", "stash_yarn_id";
