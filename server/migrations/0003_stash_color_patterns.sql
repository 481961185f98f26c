CREATE TYPE "public"."color_pattern" AS ENUM('solid', 'variegated', 'self_striping', 'speckled');--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "color_pattern" "color_pattern" DEFAULT 'solid' NOT NULL;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "extra_color_hexes" jsonb DEFAULT '[]'::jsonb NOT NULL;