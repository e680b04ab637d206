CREATE TABLE "codes" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"save_chats" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "alert_hits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alert_hits_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"goal" text NOT NULL,
	"custom_text" text,
	"topic" text,
	"rule_id" uuid NOT NULL,
	"date" date NOT NULL,
	"window_start" date NOT NULL,
	"window_end" date NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"delivered_via" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alert_rules_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"goal" text NOT NULL,
	"custom_text" text,
	"topic" text,
	"channels" text[] NOT NULL,
	"active" boolean NOT NULL,
	"ends_on" date,
	"last_fired_on" date,
	"announced_from" date,
	"announced_to" date,
	"revision" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"hit_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"held_until" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	CONSTRAINT "deliveries_hit_id_channel_pk" PRIMARY KEY("hit_id","channel")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"hit_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"thread_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"status" text NOT NULL,
	"question_id" uuid,
	"follow_ups" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"evidence" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"topic" text,
	"source" text,
	"ask_on_profile_id" uuid,
	"attempt" uuid,
	"alive_until" timestamp with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_question_id_unique" UNIQUE("question_id"),
	CONSTRAINT "messages_attempt_unique" UNIQUE("attempt")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"match_id" uuid,
	"title" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_rates" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_partners" (
	"match_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "match_partners_match_id_profile_id_pk" PRIMARY KEY("match_id","profile_id")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "matches_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"base_profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charts" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"chart" json NOT NULL,
	"computed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outlooks" (
	"profile_id" uuid NOT NULL,
	"date" date NOT NULL,
	"user_id" uuid NOT NULL,
	"language" text NOT NULL,
	"zone" text NOT NULL,
	"outlook" json NOT NULL,
	CONSTRAINT "outlooks_profile_id_date_pk" PRIMARY KEY("profile_id","date")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "profiles_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"relation" text NOT NULL,
	"gender" text,
	"birth_date" date NOT NULL,
	"birth_time" text,
	"place_id" text NOT NULL,
	"place_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"tz" text NOT NULL,
	"utc_offset_seconds" integer NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"chart_pending" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_hits" ADD CONSTRAINT "alert_hits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_hits" ADD CONSTRAINT "alert_hits_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_hits" ADD CONSTRAINT "alert_hits_rule_id_alert_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."alert_rules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_hit_id_alert_hits_id_fk" FOREIGN KEY ("hit_id") REFERENCES "public"."alert_hits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_hit_id_alert_hits_id_fk" FOREIGN KEY ("hit_id") REFERENCES "public"."alert_hits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_ask_on_profile_id_profiles_id_fk" FOREIGN KEY ("ask_on_profile_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_rates" ADD CONSTRAINT "request_rates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_partners" ADD CONSTRAINT "match_partners_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_partners" ADD CONSTRAINT "match_partners_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_base_profile_id_profiles_id_fk" FOREIGN KEY ("base_profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charts" ADD CONSTRAINT "charts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlooks" ADD CONSTRAINT "outlooks_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "codes_user_id_index" ON "codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_hits_user_id_seq_index" ON "alert_hits" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "alert_hits_rule_id_index" ON "alert_hits" USING btree ("rule_id");--> statement-breakpoint
CREATE INDEX "alert_hits_profile_id_index" ON "alert_hits" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "alert_hits_unread" ON "alert_hits" USING btree ("user_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "alert_rules_user_id_index" ON "alert_rules" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_rules_profile_id_id_index" ON "alert_rules" USING btree ("profile_id","id");--> statement-breakpoint
CREATE INDEX "pushes_token_index" ON "pushes" USING btree ("token");--> statement-breakpoint
CREATE INDEX "messages_thread_id_seq_index" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE INDEX "messages_ask_on_profile_id_index" ON "messages" USING btree ("ask_on_profile_id");--> statement-breakpoint
CREATE INDEX "messages_running_index" ON "messages" USING btree ("thread_id") WHERE "messages"."status" = 'streaming';--> statement-breakpoint
CREATE INDEX "threads_user_id_updated_at_id_index" ON "threads" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "threads_profile_id_updated_at_id_index" ON "threads" USING btree ("profile_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "threads_match_id_index" ON "threads" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "counters_user_id_index" ON "counters" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "match_partners_profile_id_index" ON "match_partners" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "matches_user_id_seq_index" ON "matches" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "matches_base_profile_id_index" ON "matches" USING btree ("base_profile_id");--> statement-breakpoint
CREATE INDEX "outlooks_date_index" ON "outlooks" USING btree ("date");--> statement-breakpoint
CREATE INDEX "profiles_user_id_index" ON "profiles" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_one_self" ON "profiles" USING btree ("user_id") WHERE relation = 'self';--> statement-breakpoint
CREATE INDEX "profiles_pending" ON "profiles" USING btree ("seq") WHERE chart_pending;--> statement-breakpoint
-- What Drizzle's schema cannot say.
ALTER TABLE request_rates SET UNLOGGED;
--> statement-breakpoint
-- Finds a live session and counts one request against its account. Every request runs it, and a function keeps its
-- plan, where the embedded database would plan a statement anew each time.
CREATE FUNCTION use_session(session_id text, instant timestamptz)
RETURNS TABLE (account users, session_expires_at timestamptz, requests integer)
LANGUAGE plpgsql AS $$
DECLARE
  live sessions;
BEGIN
  SELECT * INTO live FROM sessions WHERE id = session_id AND expires_at > instant;
  IF NOT FOUND THEN RETURN; END IF;

  INSERT INTO request_rates AS rate (user_id, count, expires_at)
  VALUES (live.user_id, 1, instant + interval '1 minute')
  ON CONFLICT (user_id) DO UPDATE SET
    count = CASE WHEN rate.expires_at <= instant THEN 1 ELSE rate.count + 1 END,
    expires_at = CASE WHEN rate.expires_at <= instant THEN excluded.expires_at ELSE rate.expires_at END
  RETURNING rate.count INTO requests;

  RETURN QUERY SELECT users, live.expires_at, requests FROM users WHERE id = live.user_id;
END
$$;
