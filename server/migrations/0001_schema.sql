CREATE TYPE "public"."ad_kind" AS ENUM('sponsor', 'house');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('verify', 'reset');--> statement-breakpoint
CREATE TYPE "public"."subscription_state" AS ENUM('active', 'grace', 'on_hold', 'expired', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."thread_kind" AS ENUM('conversation', 'kal');--> statement-breakpoint
CREATE TYPE "public"."engagement_target_type" AS ENUM('project', 'video');--> statement-breakpoint
CREATE TYPE "public"."upload_kind" AS ENUM('photo', 'clip', 'video');--> statement-breakpoint
CREATE TYPE "public"."moderation_action" AS ENUM('dismiss', 'hide', 'suspend', 'feature', 'unfeature');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'harassment', 'nudity', 'copyright', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'dismissed', 'actioned');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('user', 'project', 'video', 'comment', 'message', 'kal', 'milestone', 'ad');--> statement-breakpoint
CREATE TYPE "public"."craft" AS ENUM('knit', 'crochet');--> statement-breakpoint
CREATE TYPE "public"."difficulty" AS ENUM('beginner', 'easy', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."project_status" AS ENUM('published', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."yarn_weight" AS ENUM('lace', 'fingering', 'sport', 'dk', 'worsted', 'aran', 'bulky', 'super_bulky');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'moderator');--> statement-breakpoint
CREATE TYPE "public"."video_status" AS ENUM('processing', 'failed', 'published', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."ledger_reason" AS ENUM('purchase', 'gift', 'refund', 'refund_reversal');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"redeemed_generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "ad_kind" NOT NULL,
	"sponsor" text NOT NULL,
	"title" text NOT NULL,
	"link_url" text,
	"image_key" text,
	"hidden" boolean DEFAULT false NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ads_sponsor_has_link" CHECK (("ads"."kind" = 'sponsor') = ("ads"."link_url" is not null))
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"user_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"pending_email" text,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"transaction_id" text NOT NULL,
	"product_id" text NOT NULL,
	"tokens_granted" integer DEFAULT 0 NOT NULL,
	"tokens_revoked" integer DEFAULT 0 NOT NULL,
	"refunded" boolean NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_revoked_within_granted" CHECK ("purchases"."tokens_revoked" between 0 and "purchases"."tokens_granted")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"transaction_id" text NOT NULL,
	"plan_id" text NOT NULL,
	"renewal_plan_id" text,
	"state" "subscription_state" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"recheck_at" timestamp (3) with time zone,
	"signed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_read_sequence" integer DEFAULT 0 NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" "thread_kind" NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"starter_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	CONSTRAINT "conversations_not_self" CHECK ("conversations"."starter_id" <> "conversations"."recipient_id")
);
--> statement-breakpoint
CREATE TABLE "job_leases" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"renewed_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comment_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"target_type" "engagement_target_type" NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"target_type" "engagement_target_type" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_target_id_target_type_user_id_pk" PRIMARY KEY("target_id","target_type","user_id")
);
--> statement-breakpoint
CREATE TABLE "project_search" (
	"project_id" uuid PRIMARY KEY NOT NULL,
	"palette_labs" double precision[] NOT NULL,
	"fibers" text[] NOT NULL,
	"words" text NOT NULL,
	"keys" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gift_sends" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_id" uuid,
	"to_id" uuid,
	"video_id" uuid,
	"gift_item_id" text NOT NULL,
	"tokens" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "gift_sends_not_to_self" CHECK ("gift_sends"."from_id" <> "gift_sends"."to_id"),
	CONSTRAINT "gift_sends_tokens_positive" CHECK ("gift_sends"."tokens" > 0)
);
--> statement-breakpoint
CREATE TABLE "kals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"host_id" uuid,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	"craft" "craft" NOT NULL,
	"project_id" uuid,
	"cover_key" text,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"time_zone" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"start_announced" boolean DEFAULT false NOT NULL,
	"end_announced" boolean DEFAULT false NOT NULL,
	"premium_only" boolean NOT NULL,
	"mystery" boolean NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"announcement" text,
	"announced_at" timestamp (3) with time zone,
	"progress_histogram" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "kals_dates_ordered" CHECK ("kals"."start_date" <= "kals"."end_date")
);
--> statement-breakpoint
CREATE TABLE "kal_members" (
	"kal_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"progress" smallint DEFAULT 0 NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"finished_project_id" uuid,
	"shows_spoilers" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "kal_members_kal_id_user_id_pk" PRIMARY KEY("kal_id","user_id"),
	CONSTRAINT "kal_members_progress_range" CHECK ("kal_members"."progress" between 0 and 100),
	CONSTRAINT "kal_members_completed_at_100" CHECK (("kal_members"."progress" = 100) = ("kal_members"."completed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "kal_removals" (
	"kal_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "kal_removals_kal_id_user_id_pk" PRIMARY KEY("kal_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "milestone_cheers" (
	"milestone_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "milestone_cheers_milestone_id_user_id_pk" PRIMARY KEY("milestone_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "milestone_reveals" (
	"milestone_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "milestone_reveals_milestone_id_user_id_pk" PRIMARY KEY("milestone_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kal_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"percent" smallint NOT NULL,
	"note" text NOT NULL,
	"photo_key" text,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "milestones_percent_range" CHECK ("milestones"."percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "kal_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "milestone_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kal_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kal_id" uuid NOT NULL,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"date" date NOT NULL,
	"releases_at" timestamp (3) with time zone NOT NULL,
	"release_announced" boolean DEFAULT false NOT NULL,
	"target_percent" smallint NOT NULL,
	CONSTRAINT "kal_steps_target_range" CHECK ("kal_steps"."target_percent" between 1 and 100)
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"kind" "upload_kind" NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"check_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"action" "moderation_action" NOT NULL,
	"owner_id" uuid,
	"moderator_id" uuid,
	"undone_by_id" uuid,
	"undone_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid,
	"reported_text" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"opened_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" "report_reason" NOT NULL,
	"note" text NOT NULL,
	"status" "report_status" NOT NULL,
	"counted" boolean NOT NULL,
	"action_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_opt_outs" (
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	CONSTRAINT "notification_opt_outs_user_id_category_pk" PRIMARY KEY("user_id","category")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"event_key" text NOT NULL,
	"actor_id" uuid,
	"project_id" uuid,
	"video_id" uuid,
	"gift_send_id" uuid,
	"comment_id" uuid,
	"kal_id" uuid,
	"step_id" uuid,
	"milestone_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"priority" boolean NOT NULL,
	"push_due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "platform_identities_user_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"app_redirect_url" text NOT NULL,
	"app_state" text NOT NULL,
	"nonce" text NOT NULL,
	"code_challenge" text NOT NULL,
	"code_hash" text,
	"grant" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "project_photos" (
	"project_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "project_photos_project_id_position_pk" PRIMARY KEY("project_id","position")
);
--> statement-breakpoint
CREATE TABLE "project_yarns" (
	"project_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"weight" "yarn_weight" NOT NULL,
	"yards_needed" double precision NOT NULL,
	"stash_yarn_id" uuid,
	"color_hex" text NOT NULL,
	"color_name" text DEFAULT '' NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"fiber" jsonb NOT NULL,
	CONSTRAINT "project_yarns_project_id_position_pk" PRIMARY KEY("project_id","position"),
	CONSTRAINT "project_yarns_yards_needed" CHECK ("project_yarns"."yards_needed" > 0)
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"curated_score" bigint GENERATED ALWAYS AS ((
  extract(epoch from created_at at time zone 'UTC') * 1000
  + least(28800000 * ln(1 + engagement_count) / ln(2), 345600000)
  + case when featured then 259200000 else 0 end
)::bigint) STORED NOT NULL,
	"needle_mm" double precision NOT NULL,
	"total_yards" double precision NOT NULL,
	"craft" "craft" NOT NULL,
	"difficulty" "difficulty" NOT NULL,
	"yarn_weight" "yarn_weight" NOT NULL,
	"status" "project_status" DEFAULT 'published' NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"engagement_count" integer DEFAULT 0 NOT NULL,
	"cover_width" integer NOT NULL,
	"cover_height" integer NOT NULL,
	"cover_key" text NOT NULL,
	"featured" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"palette" jsonb NOT NULL,
	"pattern_name" text DEFAULT '' NOT NULL,
	"pattern_designer" text DEFAULT '' NOT NULL,
	"pattern_url" text DEFAULT '' NOT NULL,
	"pattern_notes" text DEFAULT '' NOT NULL,
	CONSTRAINT "projects_counters" CHECK (least("projects"."like_count", "projects"."comment_count", "projects"."engagement_count") >= 0)
);
--> statement-breakpoint
CREATE TABLE "publish_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_session_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "stash_yarns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"weight" "yarn_weight" NOT NULL,
	"color_hex" text,
	"color_name" text DEFAULT '' NOT NULL,
	"color_guessed" boolean DEFAULT false NOT NULL,
	"fiber" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"yards_per_skein" double precision NOT NULL,
	"skeins" double precision NOT NULL,
	"brand" text DEFAULT '' NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"dye_lot" text DEFAULT '' NOT NULL,
	"grams_per_skein" double precision,
	"photo_key" text,
	"location" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stash_yarns_skeins" CHECK ("stash_yarns"."skeins" between 0 and 999),
	CONSTRAINT "stash_yarns_yards_per_skein" CHECK ("stash_yarns"."yards_per_skein" > 0),
	CONSTRAINT "stash_yarns_guess_has_color" CHECK (not "stash_yarns"."color_guessed" or "stash_yarns"."color_hex" is not null)
);
--> statement-breakpoint
CREATE TABLE "project_needs" (
	"project_id" uuid NOT NULL,
	"published_ms" bigint NOT NULL,
	"craft" "craft" NOT NULL,
	"difficulty" "difficulty" NOT NULL,
	"needle_mm" real NOT NULL,
	"total_yards" real NOT NULL,
	"fiber_mask" integer NOT NULL,
	"length_rank" smallint NOT NULL,
	"need_count" smallint NOT NULL,
	"weight" "yarn_weight" NOT NULL,
	"centiyards" integer NOT NULL,
	"longest_centiyards" integer NOT NULL,
	"lab_l" real NOT NULL,
	"lab_a" real NOT NULL,
	"lab_b" real NOT NULL,
	"cell_a" smallint GENERATED ALWAYS AS (floor(lab_a / 2)) STORED NOT NULL,
	"cell_b" smallint GENERATED ALWAYS AS (floor(lab_b / 2)) STORED NOT NULL,
	"packed_yarns" text NOT NULL,
	CONSTRAINT "project_needs_project_id_length_rank_pk" PRIMARY KEY("project_id","length_rank")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"password_hash" text,
	"email" text,
	"verified" boolean DEFAULT false NOT NULL,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"premium_until" timestamp (3) with time zone,
	"avatar_key" text,
	"bio" text DEFAULT '' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" "video_status" NOT NULL,
	"caption" text NOT NULL,
	"clip_key" text,
	"transcode_at" timestamp (3) with time zone,
	"transcode_attempt_count" integer DEFAULT 0 NOT NULL,
	"key" text,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"engagement_count" integer DEFAULT 0 NOT NULL,
	"gift_token_total" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "videos_playable_has_key" CHECK (("videos"."status" in ('published', 'hidden')) = ("videos"."key" is not null)),
	CONSTRAINT "videos_processing_has_clip" CHECK (num_nonnulls("videos"."clip_key", "videos"."transcode_at") = case when "videos"."status" = 'processing' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" "ledger_reason" NOT NULL,
	"reference_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance" integer NOT NULL,
	CONSTRAINT "wallets_balance_not_negative" CHECK ("wallets"."balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_image_key_uploads_key_fk" FOREIGN KEY ("image_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_id_threads_id_fk" FOREIGN KEY ("id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_starter_id_users_id_fk" FOREIGN KEY ("starter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_receipts" ADD CONSTRAINT "comment_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_search" ADD CONSTRAINT "project_search_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_sends" ADD CONSTRAINT "gift_sends_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_sends" ADD CONSTRAINT "gift_sends_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_sends" ADD CONSTRAINT "gift_sends_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kals" ADD CONSTRAINT "kals_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kals" ADD CONSTRAINT "kals_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kals" ADD CONSTRAINT "kals_cover_key_uploads_key_fk" FOREIGN KEY ("cover_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_members" ADD CONSTRAINT "kal_members_kal_id_kals_id_fk" FOREIGN KEY ("kal_id") REFERENCES "public"."kals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_members" ADD CONSTRAINT "kal_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_members" ADD CONSTRAINT "kal_members_finished_project_id_projects_id_fk" FOREIGN KEY ("finished_project_id") REFERENCES "public"."projects"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_removals" ADD CONSTRAINT "kal_removals_kal_id_kals_id_fk" FOREIGN KEY ("kal_id") REFERENCES "public"."kals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_removals" ADD CONSTRAINT "kal_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_cheers" ADD CONSTRAINT "milestone_cheers_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_cheers" ADD CONSTRAINT "milestone_cheers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_reveals" ADD CONSTRAINT "milestone_reveals_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_reveals" ADD CONSTRAINT "milestone_reveals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_kal_id_kals_id_fk" FOREIGN KEY ("kal_id") REFERENCES "public"."kals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_photo_key_uploads_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_receipts" ADD CONSTRAINT "kal_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_receipts" ADD CONSTRAINT "milestone_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kal_steps" ADD CONSTRAINT "kal_steps_kal_id_kals_id_fk" FOREIGN KEY ("kal_id") REFERENCES "public"."kals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_undone_by_id_users_id_fk" FOREIGN KEY ("undone_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_action_id_moderation_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."moderation_actions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_opt_outs" ADD CONSTRAINT "notification_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_gift_send_id_gift_sends_id_fk" FOREIGN KEY ("gift_send_id") REFERENCES "public"."gift_sends"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_kal_id_kals_id_fk" FOREIGN KEY ("kal_id") REFERENCES "public"."kals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_step_id_kal_steps_id_fk" FOREIGN KEY ("step_id") REFERENCES "public"."kal_steps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_identities" ADD CONSTRAINT "platform_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_photos" ADD CONSTRAINT "project_photos_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_photos" ADD CONSTRAINT "project_photos_key_uploads_key_fk" FOREIGN KEY ("key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_yarns" ADD CONSTRAINT "project_yarns_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publish_receipts" ADD CONSTRAINT "publish_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD CONSTRAINT "stash_yarns_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stash_yarns" ADD CONSTRAINT "stash_yarns_photo_key_uploads_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_needs" ADD CONSTRAINT "project_needs_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_clip_key_uploads_key_fk" FOREIGN KEY ("clip_key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_key_uploads_key_fk" FOREIGN KEY ("key") REFERENCES "public"."uploads"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "ads_image_index" ON "ads" USING btree ("image_key");--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_transaction_index" ON "purchases" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_recheck_index" ON "subscriptions" USING btree ("recheck_at");--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_index" ON "messages" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_sender_index" ON "messages" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "thread_members_user_index" ON "thread_members" USING btree ("user_id","thread_id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_pair_index" ON "conversations" USING btree (least("starter_id", "recipient_id"),greatest("starter_id", "recipient_id"));--> statement-breakpoint
CREATE INDEX "conversations_starter_index" ON "conversations" USING btree ("starter_id","recipient_id");--> statement-breakpoint
CREATE INDEX "conversations_recipient_index" ON "conversations" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "comment_receipts_user_index" ON "comment_receipts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_target_index" ON "comments" USING btree ("target_id","target_type","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "likes_user_index" ON "likes" USING btree ("user_id","created_at","target_id");--> statement-breakpoint
CREATE INDEX "project_search_keys_index" ON "project_search" USING gin ("keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "gift_sends_from_index" ON "gift_sends" USING btree ("from_id");--> statement-breakpoint
CREATE INDEX "gift_sends_to_index" ON "gift_sends" USING btree ("to_id");--> statement-breakpoint
CREATE INDEX "gift_sends_video_index" ON "gift_sends" USING btree ("video_id");--> statement-breakpoint
CREATE INDEX "kals_created_index" ON "kals" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "kals_ends_index" ON "kals" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "kals_host_index" ON "kals" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "kals_cover_index" ON "kals" USING btree ("cover_key");--> statement-breakpoint
CREATE INDEX "kals_project_index" ON "kals" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "kals_unannounced_start_index" ON "kals" USING btree ("starts_at") WHERE not "kals"."start_announced";--> statement-breakpoint
CREATE INDEX "kals_unannounced_end_index" ON "kals" USING btree ("ends_at") WHERE not "kals"."end_announced";--> statement-breakpoint
CREATE INDEX "kal_members_user_index" ON "kal_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "kal_members_progress_index" ON "kal_members" USING btree ("kal_id","progress","user_id");--> statement-breakpoint
CREATE INDEX "kal_members_completed_index" ON "kal_members" USING btree ("kal_id","completed_at","user_id") WHERE "kal_members"."completed_at" is not null;--> statement-breakpoint
CREATE INDEX "kal_members_project_index" ON "kal_members" USING btree ("finished_project_id");--> statement-breakpoint
CREATE INDEX "kal_removals_user_index" ON "kal_removals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "milestone_cheers_user_index" ON "milestone_cheers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "milestone_reveals_user_index" ON "milestone_reveals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "milestones_kal_index" ON "milestones" USING btree ("kal_id","created_at","id");--> statement-breakpoint
CREATE INDEX "milestones_user_index" ON "milestones" USING btree ("user_id","kal_id");--> statement-breakpoint
CREATE INDEX "milestones_photo_index" ON "milestones" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "kal_receipts_user_index" ON "kal_receipts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "milestone_receipts_user_index" ON "milestone_receipts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "kal_steps_kal_index" ON "kal_steps" USING btree ("kal_id","date");--> statement-breakpoint
CREATE INDEX "kal_steps_unannounced_index" ON "kal_steps" USING btree ("releases_at") WHERE not "kal_steps"."release_announced";--> statement-breakpoint
CREATE INDEX "uploads_owner_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_check_index" ON "uploads" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "moderation_actions_created_index" ON "moderation_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_actions_case_index" ON "moderation_actions" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_owner_index" ON "moderation_actions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_moderator_index" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_undone_by_index" ON "moderation_actions" USING btree ("undone_by_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moderation_cases_target_index" ON "moderation_cases" USING btree ("target_id","target_type");--> statement-breakpoint
CREATE INDEX "moderation_cases_owner_index" ON "moderation_cases" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_queue_index" ON "moderation_cases" USING btree ("opened_at","id") WHERE "moderation_cases"."opened_at" is not null;--> statement-breakpoint
CREATE INDEX "reports_case_index" ON "reports" USING btree ("case_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_action_index" ON "reports" USING btree ("action_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_counted_once_index" ON "reports" USING btree ("case_id","reporter_id") WHERE "reports"."counted";--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_event_index" ON "notifications" USING btree ("event_key","recipient_id");--> statement-breakpoint
CREATE INDEX "notifications_recipient_index" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("recipient_id","created_at") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_due_index" ON "notifications" USING btree ("priority","push_due_at") WHERE "notifications"."push_due_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_created_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_actor_index" ON "notifications" USING btree ("actor_id") WHERE "notifications"."actor_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_project_index" ON "notifications" USING btree ("project_id") WHERE "notifications"."project_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_video_index" ON "notifications" USING btree ("video_id") WHERE "notifications"."video_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_gift_send_index" ON "notifications" USING btree ("gift_send_id") WHERE "notifications"."gift_send_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_comment_index" ON "notifications" USING btree ("comment_id") WHERE "notifications"."comment_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_kal_index" ON "notifications" USING btree ("kal_id") WHERE "notifications"."kal_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_step_index" ON "notifications" USING btree ("step_id") WHERE "notifications"."step_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_milestone_index" ON "notifications" USING btree ("milestone_id") WHERE "notifications"."milestone_id" is not null;--> statement-breakpoint
CREATE INDEX "sign_in_attempts_code_index" ON "sign_in_attempts" USING btree ("code_hash");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_nonce_index" ON "sign_in_attempts" USING btree ("nonce");--> statement-breakpoint
CREATE INDEX "project_photos_key_index" ON "project_photos" USING btree ("key");--> statement-breakpoint
CREATE INDEX "projects_curated_index" ON "projects" USING btree ("curated_score","id") WHERE "projects"."status" = 'published';--> statement-breakpoint
CREATE INDEX "projects_newest_index" ON "projects" USING btree ("created_at","id") WHERE "projects"."status" = 'published';--> statement-breakpoint
CREATE INDEX "projects_owner_index" ON "projects" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "publish_receipts_user_index" ON "publish_receipts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "stash_yarns_owner_index" ON "stash_yarns" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stash_yarns_photo_index" ON "stash_yarns" USING btree ("photo_key") WHERE "stash_yarns"."photo_key" is not null;--> statement-breakpoint
CREATE INDEX "project_needs_color_index" ON "project_needs" USING btree ("weight","cell_a","cell_b","lab_l","published_ms","project_id","centiyards","length_rank","lab_a","lab_b","longest_centiyards","need_count","craft","difficulty","needle_mm","total_yards","fiber_mask","packed_yarns");--> statement-breakpoint
CREATE INDEX "project_needs_length_index" ON "project_needs" USING btree ("length_rank","weight","centiyards","lab_l","published_ms","project_id","lab_a","lab_b","longest_centiyards","need_count","craft","difficulty","needle_mm","total_yards","fiber_mask","packed_yarns");--> statement-breakpoint
CREATE UNIQUE INDEX "users_username_index" ON "users" USING btree (lower("username"));--> statement-breakpoint
CREATE INDEX "users_inactive_index" ON "users" USING btree ("id") WHERE "users"."suspended" or "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "videos_newest_index" ON "videos" USING btree ("created_at","id") WHERE "videos"."status" = 'published';--> statement-breakpoint
CREATE INDEX "videos_owner_index" ON "videos" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "videos_transcode_index" ON "videos" USING btree ("transcode_at") WHERE "videos"."transcode_at" is not null;--> statement-breakpoint
CREATE INDEX "videos_clip_key_index" ON "videos" USING btree ("clip_key");--> statement-breakpoint
CREATE INDEX "videos_key_index" ON "videos" USING btree ("key");--> statement-breakpoint
CREATE INDEX "ledger_entries_user_index" ON "ledger_entries" USING btree ("user_id","created_at","id");