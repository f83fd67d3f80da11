CREATE TYPE "public"."staff_role" AS ENUM('owner', 'instructor');--> statement-breakpoint
CREATE TYPE "public"."check_in_source" AS ENUM('kiosk', 'manual');--> statement-breakpoint
CREATE TYPE "public"."check_in_status" AS ENUM('active', 'undone', 'removed', 'duplicate');--> statement-breakpoint
CREATE TYPE "public"."rank_change_kind" AS ENUM('stripe', 'belt', 'correction');--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"gym_id" uuid,
	"device_id" text,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"access_token_hash" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"parent_token_hash" text,
	"auth_session_id" uuid NOT NULL,
	CONSTRAINT "auth_tokens_access_token_hash_unique" UNIQUE("access_token_hash")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"gym_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"name" text NOT NULL,
	"last_seen" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "devices_gym_id_device_id_pk" PRIMARY KEY("gym_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"gym_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "staff_role" NOT NULL,
	"display_name" text NOT NULL,
	CONSTRAINT "staff_members_gym_id_user_id_pk" PRIMARY KEY("gym_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"password_set_by_gym_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"gym_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"slot_id" uuid NOT NULL,
	"session_date" date NOT NULL,
	"student_id" uuid NOT NULL,
	"status" "check_in_status" NOT NULL,
	"source" "check_in_source" NOT NULL,
	"device_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"device_created_at" timestamp (3) with time zone,
	"undone_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"removed_by" uuid,
	"removed_by_name" text,
	"reason" text,
	CONSTRAINT "check_ins_gym_id_id_pk" PRIMARY KEY("gym_id","id")
);
--> statement-breakpoint
CREATE TABLE "class_sessions" (
	"gym_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start_time" time(0) NOT NULL,
	"end_time" time(0) NOT NULL,
	CONSTRAINT "class_sessions_gym_id_date_slot_id_pk" PRIMARY KEY("gym_id","date","slot_id")
);
--> statement-breakpoint
CREATE TABLE "belts" (
	"gym_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"color_hex" text NOT NULL,
	"accent_color_hex" text,
	"order" integer NOT NULL,
	"max_stripes" smallint NOT NULL,
	"classes_per_stripe" smallint,
	"classes_before_promotion" smallint,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "belts_gym_id_id_pk" PRIMARY KEY("gym_id","id")
);
--> statement-breakpoint
CREATE TABLE "cancellations" (
	"gym_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"slot_id" uuid,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "cancellations_gym_id_id_pk" PRIMARY KEY("gym_id","id"),
	CONSTRAINT "cancellations_valid_range" CHECK (start_date <= end_date)
);
--> statement-breakpoint
CREATE TABLE "class_slots" (
	"gym_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"weekday" smallint NOT NULL,
	"start_time" time(0) NOT NULL,
	"end_time" time(0) NOT NULL,
	"open_before_min" smallint NOT NULL,
	"close_after_start_min" smallint,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "class_slots_gym_id_id_pk" PRIMARY KEY("gym_id","id"),
	CONSTRAINT "class_slots_valid_time" CHECK (weekday between 1 and 7 and start_time <> end_time)
);
--> statement-breakpoint
CREATE TABLE "gyms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"staff_pin_hash" text,
	"staff_pin_length" smallint,
	"default_classes_per_stripe" smallint DEFAULT 20 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rank_changes" (
	"gym_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rank_changes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"student_id" uuid NOT NULL,
	"kind" "rank_change_kind" NOT NULL,
	"from_belt_id" uuid NOT NULL,
	"to_belt_id" uuid NOT NULL,
	"stripes_before" smallint NOT NULL,
	"stripes_after" smallint NOT NULL,
	"previous_class_count_offset" integer DEFAULT 0 NOT NULL,
	"previous_award_at" timestamp (3) with time zone,
	"changed_by" uuid NOT NULL,
	"changed_by_name" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"reverted_at" timestamp (3) with time zone,
	CONSTRAINT "rank_changes_gym_id_id_pk" PRIMARY KEY("gym_id","id")
);
--> statement-breakpoint
CREATE TABLE "students" (
	"gym_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"belt_id" uuid NOT NULL,
	"stripes" smallint NOT NULL,
	"class_count_offset" integer DEFAULT 0 NOT NULL,
	"last_award_at" timestamp (3) with time zone,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "students_gym_id_id_pk" PRIMARY KEY("gym_id","id"),
	CONSTRAINT "students_name_erased" CHECK ((deleted_at is null) = (display_name <> ''))
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_device_fk" FOREIGN KEY ("gym_id","device_id") REFERENCES "public"."devices"("gym_id","device_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_auth_session_id_auth_sessions_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_password_set_by_gym_id_gyms_id_fk" FOREIGN KEY ("password_set_by_gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_gym_id_student_id_students_gym_id_id_fk" FOREIGN KEY ("gym_id","student_id") REFERENCES "public"."students"("gym_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_session_fk" FOREIGN KEY ("gym_id","session_date","slot_id") REFERENCES "public"."class_sessions"("gym_id","date","slot_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_sessions" ADD CONSTRAINT "class_sessions_gym_id_slot_id_class_slots_gym_id_id_fk" FOREIGN KEY ("gym_id","slot_id") REFERENCES "public"."class_slots"("gym_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "belts" ADD CONSTRAINT "belts_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_gym_id_slot_id_class_slots_gym_id_id_fk" FOREIGN KEY ("gym_id","slot_id") REFERENCES "public"."class_slots"("gym_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_slots" ADD CONSTRAINT "class_slots_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rank_changes" ADD CONSTRAINT "rank_changes_gym_id_student_id_students_gym_id_id_fk" FOREIGN KEY ("gym_id","student_id") REFERENCES "public"."students"("gym_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rank_changes" ADD CONSTRAINT "rank_changes_gym_id_from_belt_id_belts_gym_id_id_fk" FOREIGN KEY ("gym_id","from_belt_id") REFERENCES "public"."belts"("gym_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rank_changes" ADD CONSTRAINT "rank_changes_gym_id_to_belt_id_belts_gym_id_id_fk" FOREIGN KEY ("gym_id","to_belt_id") REFERENCES "public"."belts"("gym_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_gym_id_belt_id_belts_gym_id_id_fk" FOREIGN KEY ("gym_id","belt_id") REFERENCES "public"."belts"("gym_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_by_user" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_by_session" ON "auth_tokens" USING btree ("auth_session_id");--> statement-breakpoint
CREATE INDEX "staff_members_by_user" ON "staff_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_one_active" ON "check_ins" USING btree ("gym_id","student_id","session_date","slot_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "check_ins_by_student" ON "check_ins" USING btree ("gym_id","student_id","created_at","status","session_date");--> statement-breakpoint
CREATE INDEX "check_ins_by_session" ON "check_ins" USING btree ("gym_id","session_date","slot_id","status");--> statement-breakpoint
CREATE INDEX "rank_changes_by_student" ON "rank_changes" USING btree ("gym_id","student_id","at");