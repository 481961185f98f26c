CREATE TYPE "public"."pattern_failure" AS ENUM('password_required', 'wrong_password', 'damaged', 'damaged_photo', 'unsupported_protection', 'too_many_pages', 'too_complex');--> statement-breakpoint
CREATE TYPE "public"."pattern_file_kind" AS ENUM('pdf', 'photos');--> statement-breakpoint
CREATE TYPE "public"."pattern_file_status" AS ENUM('processing', 'ready', 'failed');--> statement-breakpoint
ALTER TYPE "public"."upload_kind" ADD VALUE 'pattern';--> statement-breakpoint
ALTER TYPE "public"."ledger_reason" ADD VALUE 'grant';--> statement-breakpoint
ALTER TYPE "public"."ledger_reason" ADD VALUE 'grant_revocation';--> statement-breakpoint
CREATE TABLE "pattern_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" "pattern_file_kind" NOT NULL,
	"checksum" text NOT NULL,
	"byte_count" integer NOT NULL,
	"status" "pattern_file_status" NOT NULL,
	"failure" "pattern_failure",
	"page_count" integer NOT NULL,
	"rendered_page_count" integer DEFAULT 0 NOT NULL,
	"rendered_byte_count" integer DEFAULT 0 NOT NULL,
	"sealed_password" text,
	"render_at" timestamp (3) with time zone,
	"render_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "pattern_files_password_while_processing" CHECK ("pattern_files"."sealed_password" is null or "pattern_files"."status" = 'processing')
);
--> statement-breakpoint
CREATE TABLE "pattern_originals" (
	"key" text PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "pattern_originals_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"checksum" text NOT NULL,
	"content_type" text NOT NULL,
	"extension" text NOT NULL,
	"byte_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pattern_pages" (
	"file_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"image_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "pattern_pages_file_id_number_pk" PRIMARY KEY("file_id","number")
);
--> statement-breakpoint
CREATE TABLE "pattern_search" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"words" text NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"entry_id" uuid,
	"content" json NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "readings_key" UNIQUE NULLS NOT DISTINCT("owner_id","document_id","entry_id")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "granted_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notebook_entries" ADD COLUMN "pattern_file_id" uuid;--> statement-breakpoint
ALTER TABLE "pattern_files" ADD CONSTRAINT "pattern_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pattern_originals" ADD CONSTRAINT "pattern_originals_key_uploads_key_fk" FOREIGN KEY ("key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pattern_originals" ADD CONSTRAINT "pattern_originals_file_id_pattern_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."pattern_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pattern_pages" ADD CONSTRAINT "pattern_pages_file_id_pattern_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."pattern_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pattern_pages" ADD CONSTRAINT "pattern_pages_image_key_uploads_key_fk" FOREIGN KEY ("image_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pattern_pages" ADD CONSTRAINT "pattern_pages_thumbnail_key_uploads_key_fk" FOREIGN KEY ("thumbnail_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pattern_search" ADD CONSTRAINT "pattern_search_file_id_pattern_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."pattern_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_entry_id_notebook_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."notebook_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pattern_files_owner_index" ON "pattern_files" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "pattern_files_checksum_index" ON "pattern_files" USING btree ("owner_id","checksum") WHERE "pattern_files"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "pattern_files_render_index" ON "pattern_files" USING btree ("render_at") WHERE "pattern_files"."render_at" is not null;--> statement-breakpoint
CREATE INDEX "pattern_files_deleted_index" ON "pattern_files" USING btree ("deleted_at") WHERE "pattern_files"."deleted_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "pattern_originals_file_index" ON "pattern_originals" USING btree ("file_id","checksum");--> statement-breakpoint
CREATE INDEX "pattern_pages_image_index" ON "pattern_pages" USING btree ("image_key");--> statement-breakpoint
CREATE INDEX "pattern_pages_thumbnail_index" ON "pattern_pages" USING btree ("thumbnail_key");--> statement-breakpoint
CREATE INDEX "pattern_search_version_index" ON "pattern_search" USING btree ("version");--> statement-breakpoint
CREATE INDEX "readings_entry_index" ON "readings" USING btree ("entry_id");--> statement-breakpoint
ALTER TABLE "notebook_entries" ADD CONSTRAINT "notebook_entries_pattern_file_id_pattern_files_id_fk" FOREIGN KEY ("pattern_file_id") REFERENCES "public"."pattern_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notebook_entries_pattern_file_index" ON "notebook_entries" USING btree ("pattern_file_id") WHERE "notebook_entries"."pattern_file_id" is not null;