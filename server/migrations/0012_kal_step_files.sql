ALTER TABLE "kal_steps" ADD COLUMN "pattern_file_id" uuid;--> statement-breakpoint
ALTER TABLE "kal_steps" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "kal_steps" ADD CONSTRAINT "kal_steps_pattern_file_id_pattern_files_id_fk" FOREIGN KEY ("pattern_file_id") REFERENCES "public"."pattern_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "kal_steps_file_index" ON "kal_steps" USING btree ("pattern_file_id");