CREATE TYPE "public"."mask_status" AS ENUM('pending', 'ready', 'declined');--> statement-breakpoint
CREATE TABLE "recolor_masks" (
	"project_id" uuid PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"layers" jsonb NOT NULL,
	"image" "bytea"
);
--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "mask_status" "mask_status" DEFAULT 'pending' NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "allows_recolor" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "recolor_masks" ADD CONSTRAINT "recolor_masks_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "projects_pending_mask_index" ON "projects" USING btree ("created_at") WHERE "projects"."mask_status" = 'pending';