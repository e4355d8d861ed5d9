CREATE TYPE "public"."access_result" AS ENUM('granted', 'denied');--> statement-breakpoint
CREATE TYPE "public"."target_type" AS ENUM('room_door', 'room_device', 'area', 'lift_floor');--> statement-breakpoint
CREATE TYPE "public"."area_kind" AS ENUM('gym', 'pool', 'lift', 'other');--> statement-breakpoint
CREATE TYPE "public"."command_status" AS ENUM('pending', 'acked', 'failed', 'timeout');--> statement-breakpoint
CREATE TYPE "public"."device_type" AS ENUM('door_lock', 'light', 'dimmer', 'aircon', 'curtain', 'area_door', 'lift');--> statement-breakpoint
CREATE TYPE "public"."email_template" AS ENUM('booking', 'automatic_checkout');--> statement-breakpoint
CREATE TYPE "public"."room_status" AS ENUM('vacant_clean', 'occupied', 'needs_cleaning', 'out_of_service');--> statement-breakpoint
CREATE TYPE "public"."stay_status" AS ENUM('booked', 'checked_in', 'checked_out', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('guest', 'staff');--> statement-breakpoint
CREATE TABLE "access_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"user_role" "user_role" NOT NULL,
	"stay_id" uuid,
	"device_id" uuid NOT NULL,
	"command_id" uuid,
	"target_type" "target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"target_name" text NOT NULL,
	"floor" integer,
	"result" "access_result" NOT NULL,
	"reason" text,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "access_events_command_id_unique" UNIQUE("command_id"),
	CONSTRAINT "access_events_result" CHECK ((result = 'denied') = (reason is not null) and (result = 'denied') = (command_id is null))
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" "area_kind" NOT NULL,
	"hours" jsonb NOT NULL,
	"floors" integer[] NOT NULL,
	"device_id" uuid NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "areas_id_hotel_id_unique" UNIQUE("id","hotel_id"),
	CONSTRAINT "areas_lift_floors" CHECK (kind = 'lift' or floors = '{}')
);
--> statement-breakpoint
CREATE TABLE "area_grants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"stay_id" uuid NOT NULL,
	"area_id" uuid NOT NULL,
	"floors" integer[],
	"revoked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "area_grants_stay_id_area_id_unique" UNIQUE("stay_id","area_id")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope" text NOT NULL,
	"email" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stay_id" uuid,
	"action" text NOT NULL,
	"params" jsonb NOT NULL,
	"status" "command_status" DEFAULT 'pending' NOT NULL,
	"error" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"finished_at" timestamp(3) with time zone,
	"late_reply_at" timestamp(3) with time zone,
	"late_reply_ok" boolean,
	CONSTRAINT "commands_finished_at" CHECK ((status = 'pending') = (finished_at is null))
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"room_id" uuid,
	"area_id" uuid,
	"type" "device_type" NOT NULL,
	"name" text NOT NULL,
	"gateway_address" text NOT NULL,
	"state" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"state_version" integer DEFAULT 0 NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "devices_area_id_unique" UNIQUE("area_id"),
	CONSTRAINT "devices_id_hotel_id_unique" UNIQUE("id","hotel_id"),
	CONSTRAINT "devices_one_location" CHECK ((room_id is null) <> (area_id is null)),
	CONSTRAINT "devices_area_type" CHECK ((type in ('area_door', 'lift')) = (area_id is not null))
);
--> statement-breakpoint
CREATE TABLE "device_heartbeats" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"last_seen" timestamp(3) with time zone,
	"online" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gateway_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "gateway_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "hotels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"checkin_time" time,
	"checkout_time" time NOT NULL,
	"phone" text,
	"terms" text
);
--> statement-breakpoint
CREATE TABLE "queued_emails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"stay_id" uuid NOT NULL,
	"template" "email_template" NOT NULL,
	"default_locale" text NOT NULL,
	"rejection_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"number" text NOT NULL,
	"floor" integer NOT NULL,
	"room_type_id" uuid NOT NULL,
	"status" "room_status" DEFAULT 'vacant_clean' NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "rooms_id_hotel_id_unique" UNIQUE("id","hotel_id"),
	CONSTRAINT "rooms_floor" CHECK ("rooms"."floor" between -20 and 200)
);
--> statement-breakpoint
CREATE TABLE "room_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"name" text NOT NULL,
	"default_area_ids" uuid[] DEFAULT '{}' NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "room_types_id_hotel_id_unique" UNIQUE("id","hotel_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"locale" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hotel_id" uuid NOT NULL,
	"guest_email" text NOT NULL,
	"guest_user_id" uuid,
	"surname" text NOT NULL,
	"surname_key" text NOT NULL,
	"booking_code" varchar(8) NOT NULL,
	"room_type_id" uuid NOT NULL,
	"room_id" uuid,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"guests" integer DEFAULT 1 NOT NULL,
	"status" "stay_status" DEFAULT 'booked' NOT NULL,
	"checked_in_at" timestamp(3) with time zone,
	"checked_out_at" timestamp(3) with time zone,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "stays_booking_code_unique" UNIQUE("booking_code"),
	CONSTRAINT "stays_date_order" CHECK (ends_on > starts_on),
	CONSTRAINT "stays_guests" CHECK ("stays"."guests" between 1 and 20),
	CONSTRAINT "stays_checked_in_fields" CHECK (status in ('booked', 'cancelled') or num_nulls(guest_user_id, room_id, checked_in_at) = 0),
	CONSTRAINT "stays_checked_out_at" CHECK ((status = 'checked_out') = (checked_out_at is not null))
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text DEFAULT '' NOT NULL,
	"role" "user_role" DEFAULT 'guest' NOT NULL,
	"hotel_id" uuid,
	"locale" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_unlock_at" timestamp(3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_staff_hotel" CHECK ((role = 'staff') = (hotel_id is not null)),
	CONSTRAINT "users_email_lower_case" CHECK (email = lower(email))
);
--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_command_id_commands_id_fk" FOREIGN KEY ("command_id") REFERENCES "public"."commands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_device" FOREIGN KEY ("device_id","hotel_id") REFERENCES "public"."devices"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "area_grants" ADD CONSTRAINT "area_grants_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "area_grants" ADD CONSTRAINT "area_grants_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_device" FOREIGN KEY ("device_id","hotel_id") REFERENCES "public"."devices"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_room" FOREIGN KEY ("room_id","hotel_id") REFERENCES "public"."rooms"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_area" FOREIGN KEY ("area_id","hotel_id") REFERENCES "public"."areas"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_heartbeats" ADD CONSTRAINT "device_heartbeats_device" FOREIGN KEY ("device_id","hotel_id") REFERENCES "public"."devices"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gateway_keys" ADD CONSTRAINT "gateway_keys_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_emails" ADD CONSTRAINT "queued_emails_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_room_type" FOREIGN KEY ("room_type_id","hotel_id") REFERENCES "public"."room_types"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_types" ADD CONSTRAINT "room_types_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_guest_user_id_users_id_fk" FOREIGN KEY ("guest_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_room_type" FOREIGN KEY ("room_type_id","hotel_id") REFERENCES "public"."room_types"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_room" FOREIGN KEY ("room_id","hotel_id") REFERENCES "public"."rooms"("id","hotel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_events_hotel_id_at_id_index" ON "access_events" USING btree ("hotel_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_target_id_at_id_index" ON "access_events" USING btree ("target_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_user_id_at_id_index" ON "access_events" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_denied" ON "access_events" USING btree ("hotel_id","at","id") WHERE result = 'denied';--> statement-breakpoint
CREATE INDEX "access_events_denied_at" ON "access_events" USING btree ("at") WHERE result = 'denied';--> statement-breakpoint
CREATE INDEX "areas_hotel_id_index" ON "areas" USING btree ("hotel_id");--> statement-breakpoint
CREATE INDEX "area_grants_area_id_revoked_index" ON "area_grants" USING btree ("area_id","revoked");--> statement-breakpoint
CREATE INDEX "attempts_email_scope_at_index" ON "attempts" USING btree ("email","scope","at");--> statement-breakpoint
CREATE INDEX "commands_created_at_index" ON "commands" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "commands_pending" ON "commands" USING btree ("expires_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "commands_failed" ON "commands" USING btree ("hotel_id","created_at","id") WHERE status in ('failed', 'timeout');--> statement-breakpoint
CREATE UNIQUE INDEX "devices_gateway_address" ON "devices" USING btree ("hotel_id","gateway_address") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "devices_room_id_index" ON "devices" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "device_heartbeats_hotel_id_index" ON "device_heartbeats" USING btree ("hotel_id");--> statement-breakpoint
CREATE INDEX "queued_emails_next_attempt_at_index" ON "queued_emails" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "queued_emails_stay_id_index" ON "queued_emails" USING btree ("stay_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_number" ON "rooms" USING btree ("hotel_id",lower(number)) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "room_types_hotel_id_index" ON "room_types" USING btree ("hotel_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "stays_checked_in_room" ON "stays" USING btree ("room_id") WHERE status = 'checked_in';--> statement-breakpoint
CREATE UNIQUE INDEX "stays_checked_in_user" ON "stays" USING btree ("guest_user_id") WHERE status = 'checked_in';--> statement-breakpoint
CREATE INDEX "stays_checked_in_ends_on" ON "stays" USING btree ("ends_on","hotel_id") WHERE status = 'checked_in';--> statement-breakpoint
CREATE INDEX "stays_search" ON "stays" USING btree ("hotel_id","starts_on","id","guest_email","surname_key","booking_code","room_id","status");--> statement-breakpoint
CREATE INDEX "stays_hotel_id_status_starts_on_id_index" ON "stays" USING btree ("hotel_id","status","starts_on","id");--> statement-breakpoint
CREATE INDEX "stays_hotel_id_ends_on_index" ON "stays" USING btree ("hotel_id","ends_on");--> statement-breakpoint
CREATE INDEX "stays_room_id_ends_on_index" ON "stays" USING btree ("room_id","ends_on");