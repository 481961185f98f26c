ALTER TABLE "notebook_changes" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "addition_receipts" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
CREATE INDEX "comment_receipts_age_index" ON "comment_receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "kal_receipts_age_index" ON "kal_receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "milestone_receipts_age_index" ON "milestone_receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notebook_changes_age_index" ON "notebook_changes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notebook_receipts_age_index" ON "notebook_receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "publish_receipts_age_index" ON "publish_receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "addition_receipts_age_index" ON "addition_receipts" USING btree ("created_at");