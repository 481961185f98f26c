CREATE TYPE "public"."counter_unit" AS ENUM('row', 'round');--> statement-breakpoint
CREATE TYPE "public"."entry_status" AS ENUM('active', 'paused', 'queued', 'finished', 'frogged');--> statement-breakpoint
CREATE TABLE "notebook_changes" (
	"entry_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "notebook_changes_entry_id_id_pk" PRIMARY KEY("entry_id","id")
);
--> statement-breakpoint
CREATE TABLE "notebook_counters" (
	"id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"unit" "counter_unit" NOT NULL,
	"goal" integer,
	"drives_progress" boolean NOT NULL,
	"repeat_length" integer,
	"linked_counter_id" uuid,
	"reminders" jsonb NOT NULL,
	CONSTRAINT "notebook_counters_entry_id_id_pk" PRIMARY KEY("entry_id","id"),
	CONSTRAINT "notebook_counters_count" CHECK ("notebook_counters"."count" between 0 and 99999)
);
--> statement-breakpoint
CREATE TABLE "notebook_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "entry_status" NOT NULL,
	"queue_position" double precision NOT NULL,
	"sort_key" double precision GENERATED ALWAYS AS ((
  case when status = 'queued' then queue_position
  else -extract(epoch from coalesce(finished_on::timestamp, status_changed_at at time zone 'UTC')) end
)) STORED NOT NULL,
	"title" text NOT NULL,
	"craft" "craft" NOT NULL,
	"category" "project_category",
	"audience" "project_audience",
	"techniques" text[] NOT NULL,
	"difficulty" "difficulty",
	"needle_mm" double precision,
	"other_needles_mm" double precision[] NOT NULL,
	"held_weight" "yarn_weight",
	"pattern_name" text NOT NULL,
	"pattern_designer" text NOT NULL,
	"pattern_url" text NOT NULL,
	"size" text NOT NULL,
	"gauge" text NOT NULL,
	"recipient" text NOT NULL,
	"started_on" date,
	"finish_by" date,
	"finished_on" date,
	"progress" integer NOT NULL,
	"yarns" jsonb NOT NULL,
	"source_project_id" uuid,
	"kal_id" uuid,
	"published_project_id" uuid,
	"search_text" text NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"recent_change_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"worked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notebook_entries_progress" CHECK ("notebook_entries"."progress" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "notebook_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"entry_id" uuid NOT NULL,
	"body" text NOT NULL,
	"photo_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notebook_notes_content" CHECK ("notebook_notes"."body" <> '' or "notebook_notes"."photo_key" is not null)
);
--> statement-breakpoint
CREATE TABLE "notebook_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "notebook_entry_id" uuid;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD COLUMN "reserved_yards" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notebook_changes" ADD CONSTRAINT "notebook_changes_entry_id_notebook_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."notebook_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_counters" ADD CONSTRAINT "notebook_counters_entry_id_notebook_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."notebook_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_entries" ADD CONSTRAINT "notebook_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_entries" ADD CONSTRAINT "notebook_entries_published_project_id_projects_id_fk" FOREIGN KEY ("published_project_id") REFERENCES "public"."projects"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_notes" ADD CONSTRAINT "notebook_notes_entry_id_notebook_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."notebook_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_notes" ADD CONSTRAINT "notebook_notes_photo_key_uploads_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_receipts" ADD CONSTRAINT "notebook_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notebook_counters_id_index" ON "notebook_counters" USING btree ("id");--> statement-breakpoint
CREATE INDEX "notebook_entries_owner_index" ON "notebook_entries" USING btree ("owner_id","status","sort_key","id");--> statement-breakpoint
CREATE INDEX "notebook_entries_project_index" ON "notebook_entries" USING btree ("published_project_id") WHERE "notebook_entries"."published_project_id" is not null;--> statement-breakpoint
CREATE INDEX "notebook_notes_entry_index" ON "notebook_notes" USING btree ("entry_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notebook_notes_photo_index" ON "notebook_notes" USING btree ("photo_key") WHERE "notebook_notes"."photo_key" is not null;--> statement-breakpoint
CREATE INDEX "notebook_receipts_user_index" ON "notebook_receipts" USING btree ("user_id","created_at");