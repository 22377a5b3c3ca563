CREATE TYPE "public"."alert_reason" AS ENUM('score_drop', 'low_score', 'heat', 'frost', 'dry_spell');--> statement-breakpoint
CREATE TYPE "public"."alert_state" AS ENUM('open', 'dismissed', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."artefact_kind" AS ENUM('timelapse', 'comparison');--> statement-breakpoint
CREATE TYPE "public"."capture_failure" AS ENUM('offline', 'encrypted', 'no_recent_image', 'removed', 'not_permitted', 'invalid_image', 'unavailable', 'expired');--> statement-breakpoint
CREATE TYPE "public"."capture_status" AS ENUM('active', 'error');--> statement-breakpoint
CREATE TYPE "public"."care_task_kind" AS ENUM('water', 'prune', 'fertilise', 'move', 'inspect');--> statement-breakpoint
CREATE TYPE "public"."care_task_state" AS ENUM('open', 'done', 'skipped');--> statement-breakpoint
CREATE TYPE "public"."care_topic" AS ENUM('watering', 'feeding', 'pruning', 'summer_trim', 'frost_protection', 'heat_protection', 'light', 'health_check', 'seasonal_check');--> statement-breakpoint
CREATE TYPE "public"."unscored_reason" AS ENUM('photo_too_dark', 'photo_has_no_colour', 'box_too_small', 'no_foliage', 'plant_not_active');--> statement-breakpoint
CREATE TYPE "public"."heatmap_season" AS ENUM('spring', 'summer', 'autumn', 'winter');--> statement-breakpoint
CREATE TYPE "public"."rough_estimate_reason" AS ENUM('mixed_viewpoints', 'outside_daylight', 'one_time_of_day', 'no_shadows', 'few_samples');--> statement-breakpoint
CREATE TYPE "public"."photo_source" AS ENUM('manual', 'camera');--> statement-breakpoint
CREATE TYPE "public"."plant_status" AS ENUM('active', 'dormant', 'archived');--> statement-breakpoint
CREATE TYPE "public"."heat_tolerance" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TYPE "public"."life_cycle" AS ENUM('annual', 'biennial', 'perennial');--> statement-breakpoint
CREATE TYPE "public"."light_need" AS ENUM('full', 'part', 'shade');--> statement-breakpoint
CREATE TYPE "public"."pruning_season" AS ENUM('spring', 'summer', 'autumn', 'winter', 'none');--> statement-breakpoint
CREATE TYPE "public"."species_category" AS ENUM('vegetable', 'herb', 'fruit', 'flower', 'bulb', 'foliage', 'climber', 'shrub', 'tree', 'succulent', 'aquatic', 'lawn', 'houseplant', 'weed');--> statement-breakpoint
CREATE TYPE "public"."taxon_rank" AS ENUM('species', 'genus');--> statement-breakpoint
CREATE TYPE "public"."water_need" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TYPE "public"."timelapse_state" AS ENUM('queued', 'running', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."units" AS ENUM('metric', 'imperial');--> statement-breakpoint
CREATE TYPE "public"."zone_type" AS ENUM('front_yard', 'backyard', 'garden', 'lawn', 'planter', 'other');--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plant_id" uuid NOT NULL,
	"reason" "alert_reason" NOT NULL,
	"condition" jsonb NOT NULL,
	"state" "alert_state" DEFAULT 'open' NOT NULL,
	"is_push_pending" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photo_alignments" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"viewpoint_id" uuid NOT NULL,
	"scale" double precision NOT NULL,
	"rotation_deg" double precision NOT NULL,
	"translate_x" double precision NOT NULL,
	"translate_y" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "artefacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"plant_id" uuid,
	"kind" "artefact_kind" NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_seconds" double precision,
	"size_bytes" integer NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "camera_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"ring_account_id" text NOT NULL,
	"encrypted_tokens" text,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"linked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "camera_accounts_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "camera_captures" (
	"link_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"photo_id" uuid,
	CONSTRAINT "camera_captures_link_id_local_date_pk" PRIMARY KEY("link_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "camera_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"device_name" text NOT NULL,
	"zone_id" uuid,
	"capture_time" text NOT NULL,
	"time_zone" text NOT NULL,
	"capture_date" date NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"lease_expires_at" timestamp (3) with time zone,
	"status" "capture_status" DEFAULT 'active' NOT NULL,
	"last_failure" "capture_failure",
	"last_capture_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "camera_links_zoneId_unique" UNIQUE("zone_id"),
	CONSTRAINT "camera_links_device_key" UNIQUE("account_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "ring_webhook_requests" (
	"request_id" text PRIMARY KEY NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unclaimed_camera_accounts" (
	"ring_account_id" text PRIMARY KEY NOT NULL,
	"encrypted_tokens" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "care_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plant_id" uuid NOT NULL,
	"kind" "care_task_kind" NOT NULL,
	"topic" "care_topic" NOT NULL,
	"text" text NOT NULL,
	"reason_by_units" jsonb NOT NULL,
	"due_at" date NOT NULL,
	"state" "care_task_state" DEFAULT 'open' NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "daily_care_runs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"local_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "health_scores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plant_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"score" smallint NOT NULL,
	"colour" double precision NOT NULL,
	"leaf_condition" double precision NOT NULL,
	"growth" double precision NOT NULL,
	"weather_stress" double precision NOT NULL,
	"green_fraction" double precision DEFAULT 0 NOT NULL,
	"green_area_ratio" double precision,
	"weather_date" date,
	"computed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unscored_photos" (
	"plant_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"reason" "unscored_reason" NOT NULL,
	CONSTRAINT "unscored_photos_plant_id_photo_id_pk" PRIMARY KEY("plant_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "brightness_grids" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"luma" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "heatmaps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"zone_id" uuid NOT NULL,
	"season" "heatmap_season" NOT NULL,
	"background_photo_id" uuid NOT NULL,
	"cols" integer NOT NULL,
	"rows" integer NOT NULL,
	"sun_hours" double precision[] NOT NULL,
	"sample_count" integer NOT NULL,
	"day_length_hours" double precision NOT NULL,
	"daylight_hours" integer[] NOT NULL,
	"covered_hours" integer[] NOT NULL,
	"rough_estimate_reason" "rough_estimate_reason",
	"latest_sample_at" timestamp (3) with time zone NOT NULL,
	"computed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "heatmaps_zone_season_unique" UNIQUE("zone_id","season")
);
--> statement-breakpoint
CREATE TABLE "identifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"box_x" double precision NOT NULL,
	"box_y" double precision NOT NULL,
	"box_w" double precision NOT NULL,
	"box_h" double precision NOT NULL,
	"candidates" jsonb NOT NULL,
	"chosen_index" smallint,
	"is_resolved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_file_deletions" (
	"file_key" text PRIMARY KEY NOT NULL,
	"keep_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"local_date" date GENERATED ALWAYS AS (((taken_at at time zone 'UTC') + utc_offset_minutes * interval '1 minute')::date) STORED NOT NULL,
	"is_date_estimated" boolean DEFAULT false NOT NULL,
	"source" "photo_source" NOT NULL,
	"brightness" double precision NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "photos_taken_at_key" UNIQUE("id","taken_at")
);
--> statement-breakpoint
CREATE TABLE "plant_photos" (
	"plant_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"box_x" double precision NOT NULL,
	"box_y" double precision NOT NULL,
	"box_w" double precision NOT NULL,
	"box_h" double precision NOT NULL,
	"is_carried" boolean DEFAULT false NOT NULL,
	CONSTRAINT "plant_photos_plant_id_photo_id_pk" PRIMARY KEY("plant_id","photo_id"),
	CONSTRAINT "plant_photos_history_key" UNIQUE("plant_id","taken_at","photo_id")
);
--> statement-breakpoint
CREATE TABLE "plants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"species_id" text,
	"common_name" text NOT NULL,
	"scientific_name" text,
	"nickname" text,
	"notes" text,
	"light_need" "light_need",
	"water_need" "water_need",
	"frost_hardy" boolean,
	"status" "plant_status" DEFAULT 'active' NOT NULL,
	"untagged_snapshot_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_sessionId_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "species" (
	"id" text PRIMARY KEY NOT NULL,
	"rank" "taxon_rank" NOT NULL,
	"scientific_name" text NOT NULL,
	"display_name" text NOT NULL,
	"family" text NOT NULL,
	"common_names" text[] NOT NULL,
	"synonyms" text[] NOT NULL,
	"category" "species_category",
	"popularity" smallint,
	"care_row_index" smallint,
	"trait_rank" "taxon_rank",
	"light_need" "light_need",
	"tolerated_light" "light_need"[],
	"water_need" "water_need",
	"frost_hardy" boolean,
	"heat_tolerance" "heat_tolerance",
	"life_cycle" "life_cycle",
	"pruning_season" "pruning_season",
	"evergreen" boolean,
	"coloured_foliage" boolean
);
--> statement-breakpoint
CREATE TABLE "species_catalogue_version" (
	"version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "species_names" (
	"species_id" text NOT NULL,
	"name" text NOT NULL,
	"is_scientific" boolean NOT NULL,
	"weight" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timelapses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"plant_id" uuid,
	"from_date" date,
	"to_date" date,
	"fps" integer NOT NULL,
	"exclude_dark_frames" boolean NOT NULL,
	"stabilize" boolean NOT NULL,
	"show_date" boolean NOT NULL,
	"state" timelapse_state DEFAULT 'queued' NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"artefact_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"units" "units" DEFAULT 'metric' NOT NULL,
	"notifications_on" boolean DEFAULT true NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_authSubject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" "zone_type" NOT NULL,
	"facing_deg" integer,
	"lat" double precision,
	"lon" double precision,
	"cover_photo_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "zones_location_check" CHECK (("zones"."lat" is null) = ("zones"."lon" is null))
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_alignments" ADD CONSTRAINT "photo_alignments_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "artefacts" ADD CONSTRAINT "artefacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "artefacts" ADD CONSTRAINT "artefacts_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "artefacts" ADD CONSTRAINT "artefacts_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_accounts" ADD CONSTRAINT "camera_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_captures" ADD CONSTRAINT "camera_captures_link_id_camera_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."camera_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_captures" ADD CONSTRAINT "camera_captures_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_links" ADD CONSTRAINT "camera_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_links" ADD CONSTRAINT "camera_links_account_id_camera_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."camera_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_links" ADD CONSTRAINT "camera_links_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_care_runs" ADD CONSTRAINT "daily_care_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_scores" ADD CONSTRAINT "health_scores_tag_fk" FOREIGN KEY ("plant_id","taken_at","photo_id") REFERENCES "public"."plant_photos"("plant_id","taken_at","photo_id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "unscored_photos" ADD CONSTRAINT "unscored_photos_tag_fk" FOREIGN KEY ("plant_id","photo_id") REFERENCES "public"."plant_photos"("plant_id","photo_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brightness_grids" ADD CONSTRAINT "brightness_grids_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "heatmaps" ADD CONSTRAINT "heatmaps_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "heatmaps" ADD CONSTRAINT "heatmaps_background_photo_id_photos_id_fk" FOREIGN KEY ("background_photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identifications" ADD CONSTRAINT "identifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identifications" ADD CONSTRAINT "identifications_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plant_photos" ADD CONSTRAINT "plant_photos_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plant_photos" ADD CONSTRAINT "plant_photos_photo_fk" FOREIGN KEY ("photo_id","taken_at") REFERENCES "public"."photos"("id","taken_at") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "plants" ADD CONSTRAINT "plants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plants" ADD CONSTRAINT "plants_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plants" ADD CONSTRAINT "plants_species_id_species_id_fk" FOREIGN KEY ("species_id") REFERENCES "public"."species"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timelapses" ADD CONSTRAINT "timelapses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timelapses" ADD CONSTRAINT "timelapses_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timelapses" ADD CONSTRAINT "timelapses_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timelapses" ADD CONSTRAINT "timelapses_artefact_id_artefacts_id_fk" FOREIGN KEY ("artefact_id") REFERENCES "public"."artefacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_cover_photo_id_photos_id_fk" FOREIGN KEY ("cover_photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_open_reason_index" ON "alerts" USING btree ("plant_id","reason") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "alerts_plant_index" ON "alerts" USING btree ("plant_id","ended_at");--> statement-breakpoint
CREATE INDEX "alerts_user_index" ON "alerts" USING btree ("user_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "photo_alignments_viewpoint_index" ON "photo_alignments" USING btree ("viewpoint_id");--> statement-breakpoint
CREATE INDEX "artefacts_zone_index" ON "artefacts" USING btree ("zone_id","created_at","id");--> statement-breakpoint
CREATE INDEX "artefacts_user_index" ON "artefacts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "artefacts_plant_index" ON "artefacts" USING btree ("plant_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "camera_accounts_ring_account_index" ON "camera_accounts" USING btree ("ring_account_id");--> statement-breakpoint
CREATE INDEX "camera_captures_photo_index" ON "camera_captures" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "camera_links_user_index" ON "camera_links" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "camera_links_due_index" ON "camera_links" USING btree ("next_attempt_at") WHERE "camera_links"."zone_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "care_tasks_open_kind_index" ON "care_tasks" USING btree ("plant_id","kind") WHERE state = 'open' and not is_withdrawn;--> statement-breakpoint
CREATE INDEX "care_tasks_due_index" ON "care_tasks" USING btree ("user_id","due_at","id") WHERE state = 'open' and not is_withdrawn;--> statement-breakpoint
CREATE INDEX "care_tasks_plant_index" ON "care_tasks" USING btree ("plant_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "care_tasks_user_index" ON "care_tasks" USING btree ("user_id","completed_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "health_scores_history_index" ON "health_scores" USING btree ("plant_id","taken_at","photo_id");--> statement-breakpoint
CREATE INDEX "heatmaps_background_photo_index" ON "heatmaps" USING btree ("background_photo_id");--> statement-breakpoint
CREATE INDEX "identifications_photo_index" ON "identifications" USING btree ("photo_id","created_at","id");--> statement-breakpoint
CREATE INDEX "identifications_user_index" ON "identifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_zone_index" ON "photos" USING btree ("zone_id","taken_at","id");--> statement-breakpoint
CREATE INDEX "photos_user_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plant_photos_photo_index" ON "plant_photos" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "plants_zone_index" ON "plants" USING btree ("zone_id","created_at","id");--> statement-breakpoint
CREATE INDEX "plants_user_index" ON "plants" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "species_category_index" ON "species" USING btree ("category") WHERE category is not null;--> statement-breakpoint
CREATE INDEX "species_names_name_index" ON "species_names" USING btree ("name" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "species_names_trigram_index" ON "species_names" USING gin ("name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "timelapses_user_index" ON "timelapses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "timelapses_zone_index" ON "timelapses" USING btree ("zone_id");--> statement-breakpoint
CREATE INDEX "timelapses_plant_index" ON "timelapses" USING btree ("plant_id");--> statement-breakpoint
CREATE INDEX "timelapses_artefact_index" ON "timelapses" USING btree ("artefact_id");--> statement-breakpoint
CREATE INDEX "timelapses_unfinished_index" ON "timelapses" USING btree ("updated_at") WHERE "timelapses"."state" in ('queued', 'running');--> statement-breakpoint
CREATE INDEX "zones_user_index" ON "zones" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "zones_cover_photo_index" ON "zones" USING btree ("cover_photo_id");