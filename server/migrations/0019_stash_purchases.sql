ALTER TABLE "stash_yarns" DROP CONSTRAINT "stash_yarns_yards_per_skein";--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "weight_guessed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "price" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "shop" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "purchased_on" date;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "import_digest" text;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD CONSTRAINT "stash_yarns_yards_per_skein" CHECK ("stash_yarns"."yards_per_skein" > 0 or ("stash_yarns"."yards_per_skein" = 0 and "stash_yarns"."skeins" = 0));