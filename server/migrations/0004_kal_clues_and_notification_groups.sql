CREATE TABLE "message_reveals" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "message_reveals_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "kal_draws" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kal_id" uuid NOT NULL,
	"prize" text NOT NULL,
	"winner_id" uuid,
	"entrant_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kal_step_photos" (
	"step_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "kal_step_photos_step_id_position_pk" PRIMARY KEY("step_id","position")
);
--> statement-breakpoint
CREATE TABLE "kal_step_readers" (
	"step_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "kal_step_readers_step_id_user_id_pk" PRIMARY KEY("step_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "photo_key" text;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reply_to_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "step_id" uuid;--> statement-breakpoint
ALTER TABLE "thread_members" ADD COLUMN "dormant" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "kals" ADD COLUMN "finish_by_date" date;--> statement-breakpoint
ALTER TABLE "kals" ADD COLUMN "end_reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "kals" ADD COLUMN "supplies" jsonb DEFAULT '{"yarns":[],"contrasts":[],"needles":"","notions":""}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "kal_members" ADD COLUMN "archived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "kal_members" ADD COLUMN "dormant" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "milestone_cheers" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "milestone_reveals" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "kal_steps" ADD COLUMN "corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "occurrence_hashes" integer[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "message_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "draw_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "text" jsonb;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "read_through" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "retracted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "message_reveals" ADD CONSTRAINT "message_reveals_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reveals" ADD CONSTRAINT "message_reveals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_draws" ADD CONSTRAINT "kal_draws_kal_id_kals_id_fk" FOREIGN KEY ("kal_id") REFERENCES "public"."kals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_draws" ADD CONSTRAINT "kal_draws_winner_id_users_id_fk" FOREIGN KEY ("winner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_step_photos" ADD CONSTRAINT "kal_step_photos_step_id_kal_steps_id_fk" FOREIGN KEY ("step_id") REFERENCES "public"."kal_steps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_step_photos" ADD CONSTRAINT "kal_step_photos_key_uploads_key_fk" FOREIGN KEY ("key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_step_readers" ADD CONSTRAINT "kal_step_readers_step_id_kal_steps_id_fk" FOREIGN KEY ("step_id") REFERENCES "public"."kal_steps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_step_readers" ADD CONSTRAINT "kal_step_readers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "message_reveals_user_index" ON "message_reveals" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "kal_draws_kal_index" ON "kal_draws" USING btree ("kal_id","winner_id");--> statement-breakpoint
CREATE INDEX "kal_draws_winner_index" ON "kal_draws" USING btree ("winner_id");--> statement-breakpoint
CREATE INDEX "kal_step_photos_key_index" ON "kal_step_photos" USING btree ("key");--> statement-breakpoint
CREATE INDEX "kal_step_readers_user_index" ON "kal_step_readers" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_photo_key_uploads_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_draw_id_kal_draws_id_fk" FOREIGN KEY ("draw_id") REFERENCES "public"."kal_draws"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_step_index" ON "messages" USING btree ("step_id","sequence") WHERE "messages"."step_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_photo_index" ON "messages" USING btree ("photo_key") WHERE "messages"."photo_key" is not null;--> statement-breakpoint
CREATE INDEX "likes_target_index" ON "likes" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_message_index" ON "notifications" USING btree ("message_id") WHERE "notifications"."message_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_draw_index" ON "notifications" USING btree ("draw_id") WHERE "notifications"."draw_id" is not null;--> statement-breakpoint
UPDATE "milestone_cheers" SET "created_at" = coalesce(
	(SELECT min("created_at") FROM "notifications" WHERE "kind" = 'cheer'
		AND "notifications"."milestone_id" = "milestone_cheers"."milestone_id" AND "actor_id" = "milestone_cheers"."user_id"),
	(SELECT "created_at" FROM "milestones" WHERE "id" = "milestone_cheers"."milestone_id"));--> statement-breakpoint
CREATE TEMPORARY TABLE "notification_groups" ON COMMIT DROP AS
	SELECT (array_agg("id" ORDER BY "created_at" DESC))[1] AS "id", bool_and("read") AS "read",
		max("created_at") FILTER (WHERE "read") AS "read_through",
		"kind" || ':' || coalesce("comment_id", "gift_send_id", "milestone_id", "step_id", "kal_id", "project_id", "video_id") AS "group_key"
	FROM "notifications" GROUP BY "recipient_id", "group_key";--> statement-breakpoint
DELETE FROM "notifications" WHERE NOT EXISTS (SELECT FROM "notification_groups" WHERE "notification_groups"."id" = "notifications"."id");--> statement-breakpoint
UPDATE "notifications" SET "event_key" = "group_key", "read" = "notification_groups"."read",
	"read_through" = "notification_groups"."read_through",
	"actor_id" = CASE WHEN "kind" IN ('like', 'cheer', 'finisher') THEN NULL ELSE "actor_id" END
	FROM "notification_groups" WHERE "notification_groups"."id" = "notifications"."id";
