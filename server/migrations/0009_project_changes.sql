CREATE TABLE "project_changes" (
	"project_id" uuid PRIMARY KEY NOT NULL,
	"transaction_id" "xid8" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "project_needs" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "project_needs" CASCADE;--> statement-breakpoint
ALTER TABLE "project_changes" ADD CONSTRAINT "project_changes_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "project_changes_transaction_index" ON "project_changes" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "projects_hidden_index" ON "projects" USING btree ("created_at") WHERE not "projects"."status" = 'published';