CREATE TABLE "level_records" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "level_records_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"level" text NOT NULL,
	"local_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_id" text DEFAULT 'mia' NOT NULL,
	"learn_lang" text DEFAULT 'en-US' NOT NULL,
	"identity" text DEFAULT 'workingAdult' NOT NULL,
	"goal" text DEFAULT 'conversation' NOT NULL,
	"levels" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"role" text DEFAULT 'learner' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_recipient_unique" UNIQUE("recipient")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"recipient" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_events" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"kind" text NOT NULL,
	"local_date" date NOT NULL,
	"duration_ms" integer NOT NULL,
	CONSTRAINT "activity_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "clip_lines" (
	"clip_id" text NOT NULL,
	"index" integer NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"text" text NOT NULL,
	"speaker" text NOT NULL,
	"translations" jsonb NOT NULL,
	"words" jsonb NOT NULL,
	"waveform" jsonb NOT NULL,
	"prepared_text" jsonb NOT NULL,
	"reference" jsonb,
	CONSTRAINT "clip_lines_clip_id_index_pk" PRIMARY KEY("clip_id","index")
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"title_translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"lang" text NOT NULL,
	"kind" text NOT NULL,
	"level" text NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"status" text NOT NULL,
	"members_only" boolean DEFAULT false NOT NULL,
	"owner_id" uuid,
	"series_id" text,
	"episode_number" integer,
	"sort_order" integer NOT NULL,
	"duration_ms" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"line_count" integer NOT NULL,
	"speakers" jsonb NOT NULL,
	"tempo" jsonb,
	"media_key" text,
	"cover_key" text,
	"background_key" text,
	"search_text" text NOT NULL,
	"content_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" text PRIMARY KEY NOT NULL,
	"lang" text NOT NULL,
	"title" text NOT NULL,
	"title_translations" jsonb NOT NULL,
	"description" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"clip_id" text NOT NULL,
	"state" text NOT NULL,
	"kind" text NOT NULL,
	"challenger_id" uuid NOT NULL,
	"opponent_id" uuid,
	"challenger_work_id" uuid,
	"opponent_work_id" uuid,
	"winner_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "word_scenes" (
	"word_id" text NOT NULL,
	"clip_id" text NOT NULL,
	"lang" text NOT NULL,
	"line_index" integer NOT NULL,
	"word_index" integer NOT NULL,
	CONSTRAINT "word_scenes_word_id_clip_id_pk" PRIMARY KEY("word_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "words" (
	"id" text PRIMARY KEY NOT NULL,
	"study_language" text NOT NULL,
	"headword" text NOT NULL,
	"phonetic" text NOT NULL,
	"british_headword" text,
	"british_phonetic" text,
	"part_of_speech" text,
	"meaning" jsonb NOT NULL,
	"second_sense" jsonb,
	"example" jsonb,
	"frequency_rank" integer,
	"forms" text[] NOT NULL,
	"glosses" text[] NOT NULL,
	"search_key" text
);
--> statement-breakpoint
CREATE TABLE "clip_likes" (
	"user_id" uuid NOT NULL,
	"clip_id" text NOT NULL,
	"sequence_number" bigserial NOT NULL,
	CONSTRAINT "clip_likes_user_id_clip_id_pk" PRIMARY KEY("user_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "clip_recommendations" (
	"user_id" uuid NOT NULL,
	"clip_id" text NOT NULL,
	"recommended_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clip_recommendations_user_id_clip_id_pk" PRIMARY KEY("user_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "clip_sounds" (
	"clip_id" text PRIMARY KEY NOT NULL,
	"sound_counts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_views" (
	"user_id" uuid NOT NULL,
	"clip_id" text NOT NULL,
	"visit_id" uuid NOT NULL,
	CONSTRAINT "feed_views_user_id_clip_id_pk" PRIMARY KEY("user_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friend_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "friend_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"is_accepted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "friendships_requester_id_addressee_id_pk" PRIMARY KEY("requester_id","addressee_id"),
	CONSTRAINT "friendships_distinct_check" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id")
);
--> statement-breakpoint
CREATE TABLE "inbox_items" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "inbox_items_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"sender_id" uuid,
	"event" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "joint_dubs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"clip_id" text NOT NULL,
	"state" text NOT NULL,
	"host_id" uuid NOT NULL,
	"host_speaker" text NOT NULL,
	"host_work_id" uuid,
	"guest_id" uuid NOT NULL,
	"guest_speaker" text NOT NULL,
	"guest_work_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leaderboard_entries" (
	"board_key" text NOT NULL,
	"user_id" uuid NOT NULL,
	"value" integer NOT NULL,
	"work_count" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "leaderboard_entries_user_id_board_key_pk" PRIMARY KEY("user_id","board_key")
);
--> statement-breakpoint
CREATE TABLE "lesson_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "lesson_attempts_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"lesson_id" text NOT NULL,
	"score" integer NOT NULL,
	"local_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "level_tests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "level_tests_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"items" jsonb NOT NULL,
	"submission" jsonb,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "level_tests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "episode_progress" (
	"user_id" uuid NOT NULL,
	"episode_id" text NOT NULL,
	"position_ms" integer NOT NULL,
	"played_at_ms" bigint NOT NULL,
	"is_heard" boolean NOT NULL,
	"marked_at_ms" bigint NOT NULL,
	CONSTRAINT "episode_progress_user_id_episode_id_pk" PRIMARY KEY("user_id","episode_id")
);
--> statement-breakpoint
CREATE TABLE "episodes" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"title_translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"lang" text NOT NULL,
	"theme" text NOT NULL,
	"level" text NOT NULL,
	"status" text NOT NULL,
	"members_only" boolean DEFAULT false NOT NULL,
	"owner_id" uuid,
	"sort_order" integer NOT NULL,
	"duration_ms" integer NOT NULL,
	"media_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"lines" jsonb NOT NULL,
	"transcript" text DEFAULT '' NOT NULL,
	"content_hash" text
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purchase_token" text NOT NULL,
	"next_verification_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL,
	"state" text NOT NULL,
	"renews_at" timestamp (3) with time zone NOT NULL,
	"will_renew" boolean DEFAULT false NOT NULL,
	"purchase_id" text
);
--> statement-breakpoint
CREATE TABLE "content_reports" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "content_reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"target_kind" text NOT NULL,
	"target_id" text NOT NULL,
	"author_id" uuid,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "content_reports_targetKind_targetId_reporterId_unique" UNIQUE("target_kind","target_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_decisions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_decisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"decision" text NOT NULL,
	"target_kind" text NOT NULL,
	"target_id" text NOT NULL,
	"title" text NOT NULL,
	"reason" text,
	"author_id" uuid,
	"moderator_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notebook_entries" (
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"normalized_text" text NOT NULL,
	"text" text NOT NULL,
	"source" jsonb,
	"word_id" text,
	"is_mastered" boolean NOT NULL,
	"is_deleted" boolean NOT NULL,
	"added_at_ms" bigint NOT NULL,
	"presence_changed_at_ms" bigint NOT NULL,
	"mastery_changed_at_ms" bigint NOT NULL,
	CONSTRAINT "notebook_entries_user_id_study_language_normalized_text_pk" PRIMARY KEY("user_id","study_language","normalized_text")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"work_id" uuid PRIMARY KEY NOT NULL,
	"lang" text NOT NULL,
	"has_consent" boolean NOT NULL,
	"is_in_feed" boolean DEFAULT false NOT NULL,
	"feed_score" double precision NOT NULL,
	"week_start" date NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "work_likes" (
	"work_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "work_likes_work_id_user_id_pk" PRIMARY KEY("work_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_sound_scores" (
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"local_date" date NOT NULL,
	"sound_id" text NOT NULL,
	"score_sum" integer NOT NULL,
	"occurrence_count" integer NOT NULL,
	CONSTRAINT "daily_sound_scores_pk" PRIMARY KEY("user_id","study_language","local_date","sound_id")
);
--> statement-breakpoint
CREATE TABLE "study_plan_revisions" (
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"start_date" date NOT NULL,
	"plan" jsonb,
	CONSTRAINT "study_plan_revisions_user_id_study_language_start_date_pk" PRIMARY KEY("user_id","study_language","start_date")
);
--> statement-breakpoint
CREATE TABLE "upload_locks" (
	"content_key" text PRIMARY KEY NOT NULL,
	"holder_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_release_requested" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"lang" text NOT NULL,
	"level" text NOT NULL,
	"lines" jsonb NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"failure" jsonb,
	"revision" integer DEFAULT 1 NOT NULL,
	"file_sizes_bytes" integer[] NOT NULL,
	"background_size_bytes" integer,
	"size_bytes" integer NOT NULL,
	"cover_key" text,
	"duration_ms" integer,
	"outputs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "book_words" (
	"book_id" text NOT NULL,
	"word_id" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "book_words_book_id_position_pk" PRIMARY KEY("book_id","position"),
	CONSTRAINT "book_words_wordId_bookId_unique" UNIQUE("word_id","book_id")
);
--> statement-breakpoint
CREATE TABLE "word_books" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_translations" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"lang" text NOT NULL,
	"group" text NOT NULL,
	"cover_label" text NOT NULL,
	"cover_color" text NOT NULL,
	"is_unofficial" boolean NOT NULL,
	"word_count" integer NOT NULL,
	"sort_order" integer NOT NULL,
	"content_hash" text
);
--> statement-breakpoint
CREATE TABLE "completed_word_days" (
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "completed_word_days_user_id_study_language_local_date_pk" PRIMARY KEY("user_id","study_language","local_date")
);
--> statement-breakpoint
CREATE TABLE "word_events" (
	"user_id" uuid NOT NULL,
	"word_id" text NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"local_date" date NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"undone_event_id" uuid,
	CONSTRAINT "word_events_user_id_word_id_id_pk" PRIMARY KEY("user_id","word_id","id")
);
--> statement-breakpoint
CREATE TABLE "word_plans" (
	"user_id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"book_id" text NOT NULL,
	"daily_count" smallint NOT NULL,
	"start_date" date NOT NULL,
	"target_finish_date" date NOT NULL,
	"exam_date" date,
	"paused_date" date,
	CONSTRAINT "word_plans_user_id_study_language_pk" PRIMARY KEY("user_id","study_language"),
	CONSTRAINT "word_plans_daily_count_range" CHECK ("word_plans"."daily_count" between 5 and 200)
);
--> statement-breakpoint
CREATE TABLE "word_progress" (
	"user_id" uuid NOT NULL,
	"word_id" text NOT NULL,
	"study_language" text NOT NULL,
	"state" text NOT NULL,
	"learned_date" date,
	"reviewed_date" date,
	"forgotten_date" date,
	"answered_date" date NOT NULL,
	"answered_at_ms" bigint NOT NULL,
	"due_date" date,
	"is_skipped" boolean NOT NULL,
	"stability" double precision NOT NULL,
	"difficulty" double precision NOT NULL,
	CONSTRAINT "word_progress_user_id_word_id_pk" PRIMARY KEY("user_id","word_id")
);
--> statement-breakpoint
CREATE TABLE "word_tests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"study_language" text NOT NULL,
	"settings" jsonb NOT NULL,
	"questions" jsonb NOT NULL,
	"question_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"answers" jsonb,
	"score" integer,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "word_tests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "takes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"work_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"line" jsonb NOT NULL,
	"sequence_number" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "takes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" text NOT NULL,
	"assessment" jsonb,
	"waveform" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"speech_rms" real,
	"audio_key" text NOT NULL,
	"local_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "works" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"clip_id" text NOT NULL,
	"lang" text NOT NULL,
	"speaker" text,
	"partner_work_id" uuid,
	"status" text NOT NULL,
	"started_as_member" boolean NOT NULL,
	"overall" smallint,
	"accuracy" smallint,
	"fluency" smallint,
	"completeness" smallint,
	"intonation" smallint,
	"has_copied_take" boolean DEFAULT false NOT NULL,
	"mix_key" text,
	"likes" integer DEFAULT 0 NOT NULL,
	"boosted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"finished_local_date" date
);
--> statement-breakpoint
ALTER TABLE "level_records" ADD CONSTRAINT "level_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_lines" ADD CONSTRAINT "clip_lines_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_challenger_id_users_id_fk" FOREIGN KEY ("challenger_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_opponent_id_users_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_challenger_work_id_works_id_fk" FOREIGN KEY ("challenger_work_id") REFERENCES "public"."works"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_opponent_work_id_works_id_fk" FOREIGN KEY ("opponent_work_id") REFERENCES "public"."works"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_scenes" ADD CONSTRAINT "word_scenes_word_id_words_id_fk" FOREIGN KEY ("word_id") REFERENCES "public"."words"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_scenes" ADD CONSTRAINT "word_scenes_clip_id_line_index_clip_lines_clip_id_index_fk" FOREIGN KEY ("clip_id","line_index") REFERENCES "public"."clip_lines"("clip_id","index") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_likes" ADD CONSTRAINT "clip_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_likes" ADD CONSTRAINT "clip_likes_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_recommendations" ADD CONSTRAINT "clip_recommendations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_recommendations" ADD CONSTRAINT "clip_recommendations_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_sounds" ADD CONSTRAINT "clip_sounds_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_views" ADD CONSTRAINT "feed_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_views" ADD CONSTRAINT "feed_views_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_codes" ADD CONSTRAINT "friend_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "joint_dubs" ADD CONSTRAINT "joint_dubs_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "joint_dubs" ADD CONSTRAINT "joint_dubs_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "joint_dubs" ADD CONSTRAINT "joint_dubs_host_work_id_works_id_fk" FOREIGN KEY ("host_work_id") REFERENCES "public"."works"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "joint_dubs" ADD CONSTRAINT "joint_dubs_guest_id_users_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "joint_dubs" ADD CONSTRAINT "joint_dubs_guest_work_id_works_id_fk" FOREIGN KEY ("guest_work_id") REFERENCES "public"."works"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_attempts" ADD CONSTRAINT "lesson_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "level_tests" ADD CONSTRAINT "level_tests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "episode_progress" ADD CONSTRAINT "episode_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "episode_progress" ADD CONSTRAINT "episode_progress_episode_id_episodes_id_fk" FOREIGN KEY ("episode_id") REFERENCES "public"."episodes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "episodes" ADD CONSTRAINT "episodes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_reports" ADD CONSTRAINT "content_reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_reports" ADD CONSTRAINT "content_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_decisions" ADD CONSTRAINT "moderation_decisions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_decisions" ADD CONSTRAINT "moderation_decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_entries" ADD CONSTRAINT "notebook_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebook_entries" ADD CONSTRAINT "notebook_entries_word_id_words_id_fk" FOREIGN KEY ("word_id") REFERENCES "public"."words"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_likes" ADD CONSTRAINT "work_likes_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_likes" ADD CONSTRAINT "work_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_sound_scores" ADD CONSTRAINT "daily_sound_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_plan_revisions" ADD CONSTRAINT "study_plan_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_words" ADD CONSTRAINT "book_words_book_id_word_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."word_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_words" ADD CONSTRAINT "book_words_word_id_words_id_fk" FOREIGN KEY ("word_id") REFERENCES "public"."words"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "completed_word_days" ADD CONSTRAINT "completed_word_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_events" ADD CONSTRAINT "word_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_plans" ADD CONSTRAINT "word_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_plans" ADD CONSTRAINT "word_plans_book_id_word_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."word_books"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_progress" ADD CONSTRAINT "word_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_tests" ADD CONSTRAINT "word_tests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "takes" ADD CONSTRAINT "takes_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "works" ADD CONSTRAINT "works_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "works" ADD CONSTRAINT "works_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "works" ADD CONSTRAINT "works_partner_work_id_works_id_fk" FOREIGN KEY ("partner_work_id") REFERENCES "public"."works"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "level_records_user_id_study_language_index" ON "level_records" USING btree ("user_id","study_language");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activity_events_user_id_local_date_index" ON "activity_events" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "clips_lang_status_sort_order_id_index" ON "clips" USING btree ("lang","status","sort_order","id");--> statement-breakpoint
CREATE INDEX "clips_lang_status_kind_sort_order_id_index" ON "clips" USING btree ("lang","status","kind","sort_order","id");--> statement-breakpoint
CREATE INDEX "clips_series_id_index" ON "clips" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "clips_owner_id_index" ON "clips" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "contests_challenger_id_index" ON "contests" USING btree ("challenger_id");--> statement-breakpoint
CREATE INDEX "contests_opponent_id_index" ON "contests" USING btree ("opponent_id");--> statement-breakpoint
CREATE INDEX "contests_challenger_work_id_index" ON "contests" USING btree ("challenger_work_id");--> statement-breakpoint
CREATE INDEX "contests_opponent_work_id_index" ON "contests" USING btree ("opponent_work_id");--> statement-breakpoint
CREATE INDEX "contests_state_expires_at_index" ON "contests" USING btree ("state","expires_at");--> statement-breakpoint
CREATE INDEX "word_scenes_clip_id_line_index_index" ON "word_scenes" USING btree ("clip_id","line_index");--> statement-breakpoint
CREATE INDEX "words_id_prefix_index" ON "words" USING btree ("id" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "words_search_key_prefix_index" ON "words" USING btree ("search_key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "words_forms_index" ON "words" USING gin ("forms");--> statement-breakpoint
CREATE INDEX "words_glosses_index" ON "words" USING gin ("glosses");--> statement-breakpoint
CREATE INDEX "clip_likes_clip_id_index" ON "clip_likes" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair_index" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "inbox_items_user_id_id_index" ON "inbox_items" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "inbox_items_sender_id_index" ON "inbox_items" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "joint_dubs_host_id_index" ON "joint_dubs" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "joint_dubs_guest_id_index" ON "joint_dubs" USING btree ("guest_id");--> statement-breakpoint
CREATE INDEX "joint_dubs_host_work_id_index" ON "joint_dubs" USING btree ("host_work_id");--> statement-breakpoint
CREATE INDEX "joint_dubs_guest_work_id_index" ON "joint_dubs" USING btree ("guest_work_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_rank_index" ON "leaderboard_entries" USING btree ("board_key","value" DESC NULLS FIRST,"reached_at","user_id");--> statement-breakpoint
CREATE INDEX "lesson_attempts_user_id_study_language_lesson_id_index" ON "lesson_attempts" USING btree ("user_id","study_language","lesson_id");--> statement-breakpoint
CREATE INDEX "episode_progress_episode_id_index" ON "episode_progress" USING btree ("episode_id");--> statement-breakpoint
CREATE INDEX "episodes_lang_theme_sort_order_id_index" ON "episodes" USING btree ("lang","theme","sort_order","id");--> statement-breakpoint
CREATE INDEX "episodes_lang_sort_order_id_index" ON "episodes" USING btree ("lang","sort_order","id");--> statement-breakpoint
CREATE INDEX "episodes_owner_id_index" ON "episodes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_next_verification_at_index" ON "purchases" USING btree ("next_verification_at");--> statement-breakpoint
CREATE INDEX "moderation_decisions_author_id_index" ON "moderation_decisions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "moderation_decisions_moderator_id_index" ON "moderation_decisions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "publications_lang_feed_score_work_id_index" ON "publications" USING btree ("lang","feed_score","work_id") WHERE "publications"."is_in_feed";--> statement-breakpoint
CREATE INDEX "work_likes_user_id_index" ON "work_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_created_at_id_index" ON "uploads" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "uploads_state_updated_at_id_index" ON "uploads" USING btree ("state","updated_at","id");--> statement-breakpoint
CREATE INDEX "word_tests_user_id_study_language_finished_at_id_index" ON "word_tests" USING btree ("user_id","study_language","finished_at","id");--> statement-breakpoint
CREATE INDEX "takes_work_id_sequence_number_index" ON "takes" USING btree ("work_id","sequence_number");--> statement-breakpoint
CREATE INDEX "works_user_id_created_at_id_index" ON "works" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "works_user_id_clip_id_index" ON "works" USING btree ("user_id","clip_id");--> statement-breakpoint
CREATE INDEX "works_clip_id_index" ON "works" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "works_partner_work_id_index" ON "works" USING btree ("partner_work_id");