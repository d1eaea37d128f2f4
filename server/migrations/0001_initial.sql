CREATE TABLE "assistant_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "assistant_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"elder_id" uuid,
	"question" "encrypted_text" NOT NULL,
	"reply" "encrypted_text" NOT NULL,
	"pending_intent" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid,
	"action" text NOT NULL,
	"elder_id" uuid,
	"booking_id" uuid,
	"carer_id" uuid,
	"hospital_id" uuid,
	"details" jsonb,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"phone" text NOT NULL,
	"user_id" uuid,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"resend_at" timestamp (3) with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "booking_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "booking_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"status" text NOT NULL,
	"by_user_id" uuid,
	"note" "encrypted_text",
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reference" text NOT NULL,
	"elder_id" uuid NOT NULL,
	"booked_by" uuid NOT NULL,
	"status" text NOT NULL,
	"service" text NOT NULL,
	"date" date NOT NULL,
	"slot" text,
	"appointment_time" text,
	"hospital_id" uuid,
	"department" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"carer_kind" text NOT NULL,
	"traits" text[] NOT NULL,
	"languages" text[] NOT NULL,
	"carer_id" uuid,
	"chosen_carer_id" uuid,
	"next_offer_at" timestamp (3) with time zone,
	"no_match_notice_at" timestamp (3) with time zone,
	"no_match_noticed_at" timestamp (3) with time zone,
	"return_reason" text,
	"price" integer NOT NULL,
	"deposit" integer NOT NULL,
	"adjustment" integer DEFAULT 0 NOT NULL,
	"end_reason" "encrypted_text",
	"current_step" text,
	"late_alerted_at" timestamp (3) with time zone,
	"overrun_alerted_at" timestamp (3) with time zone,
	"reported_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"cancelled_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "status_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"step" text NOT NULL,
	"outcome" text DEFAULT 'done' NOT NULL,
	"note" "encrypted_text",
	"by_user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "status_events_step_unique" UNIQUE("booking_id","step")
);
--> statement-breakpoint
CREATE TABLE "carer_time_off" (
	"id" uuid PRIMARY KEY NOT NULL,
	"carer_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "carers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"status_reason" text,
	"photo_file_id" uuid,
	"years_experience" integer NOT NULL,
	"specialties" text[] NOT NULL,
	"traits" text[] NOT NULL,
	"languages" text[] NOT NULL,
	"province" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_km" integer NOT NULL,
	"working_weekdays" smallint[] DEFAULT '{0,1,2,3,4,5,6}' NOT NULL,
	"rating_average" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"identity_checked_at" timestamp (3) with time zone,
	"background_checked_at" timestamp (3) with time zone,
	"license_number" text,
	"license_expires_on" date,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dose_alert_cursors" (
	"elder_id" uuid PRIMARY KEY NOT NULL,
	"check_from" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dose_logs" (
	"elder_id" uuid NOT NULL,
	"scheduled_at" timestamp (3) with time zone NOT NULL,
	"medication_id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"version" integer NOT NULL,
	"is_late" boolean NOT NULL,
	"note" "encrypted_text",
	"confirmed_by" uuid NOT NULL,
	"confirmed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dose_logs_pkey" PRIMARY KEY("elder_id","scheduled_at","medication_id","outcome")
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "consents_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"elder_id" uuid NOT NULL,
	"basis" text NOT NULL,
	"wording_version" text NOT NULL,
	"given_by" uuid NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_by" uuid,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "elder_links" (
	"elder_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"dose_reminders_enabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "elder_links_user_id_elder_id_pk" PRIMARY KEY("user_id","elder_id")
);
--> statement-breakpoint
CREATE TABLE "elders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_user_id" uuid,
	"elder_user_id" uuid,
	"name" text NOT NULL,
	"birth_date" date NOT NULL,
	"sex" text NOT NULL,
	"address" "encrypted_text" NOT NULL,
	"province" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"health" "encrypted_text",
	"version" integer DEFAULT 1 NOT NULL,
	"updated_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "elders_elder_user_unique" UNIQUE("elder_user_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"elder_id" uuid,
	"key_id" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hospitals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text,
	"name_th" text NOT NULL,
	"name_en" text,
	"province" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"active" boolean DEFAULT true NOT NULL,
	"search_text" text GENERATED ALWAYS AS (regexp_replace(translate(lower('|' || name_th || '|' || coalesce(name_en, '') || '|' || coalesce(code, '')), '๐๑๒๓๔๕๖๗๘๙', '0123456789'), '[\s\u200B.,()%_\\/-]', '', 'g')) STORED NOT NULL,
	CONSTRAINT "hospitals_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"carer_id" uuid NOT NULL,
	"details" "encrypted_text" NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolution" "encrypted_text"
);
--> statement-breakpoint
CREATE TABLE "link_attempts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"elder_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"carer_id" uuid NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"distance_km" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "medication_versions" (
	"elder_id" uuid NOT NULL,
	"medication_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"details" "encrypted_text" NOT NULL,
	"times" text[] NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"effective_from" timestamp (3) with time zone NOT NULL,
	"effective_until" timestamp (3) with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "medication_versions_medication_id_version_pk" PRIMARY KEY("medication_id","version")
);
--> statement-breakpoint
CREATE TABLE "medications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"elder_id" uuid NOT NULL,
	"photo_file_id" uuid
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"elder_id" uuid,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"text" "encrypted_text" NOT NULL,
	"target" jsonb NOT NULL,
	"deduplication_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"part" text NOT NULL,
	"amount" integer NOT NULL,
	"status" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"approved_at" timestamp (3) with time zone,
	"cancelled_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"slip_id" uuid NOT NULL,
	"status" text NOT NULL,
	"amount" integer,
	"transfer_reference" text,
	"note" "encrypted_text",
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_by" uuid,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_booking_unique" UNIQUE("booking_id"),
	CONSTRAINT "refunds_payment_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "slips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "slips_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"payment_id" uuid NOT NULL,
	"file_id" uuid,
	"file_hash" text NOT NULL,
	"bank_code" text,
	"transaction_reference" text,
	"status" text NOT NULL,
	"reject_reason" text,
	"reject_note" "encrypted_text",
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "appointment_cards" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "appointment_cards_fileId_unique" UNIQUE("file_id")
);
--> statement-breakpoint
CREATE TABLE "visit_reports" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"elder_id" uuid NOT NULL,
	"content" "encrypted_text" NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reschedules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"slot" text,
	"appointment_time" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"requested_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"carer_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" "encrypted_text",
	"tags" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_booking_unique" UNIQUE("booking_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"language" text NOT NULL,
	"muted_categories" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_booked_by_users_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_hospital_id_hospitals_id_fk" FOREIGN KEY ("hospital_id") REFERENCES "public"."hospitals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_carer_id_carers_user_id_fk" FOREIGN KEY ("carer_id") REFERENCES "public"."carers"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_chosen_carer_id_carers_user_id_fk" FOREIGN KEY ("chosen_carer_id") REFERENCES "public"."carers"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_cancelled_by_users_id_fk" FOREIGN KEY ("cancelled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carer_time_off" ADD CONSTRAINT "carer_time_off_carer_id_carers_user_id_fk" FOREIGN KEY ("carer_id") REFERENCES "public"."carers"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carers" ADD CONSTRAINT "carers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carers" ADD CONSTRAINT "carers_photo_file_id_files_id_fk" FOREIGN KEY ("photo_file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_alert_cursors" ADD CONSTRAINT "dose_alert_cursors_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_logs" ADD CONSTRAINT "dose_logs_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_logs" ADD CONSTRAINT "dose_logs_confirmed_by_users_id_fk" FOREIGN KEY ("confirmed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_given_by_users_id_fk" FOREIGN KEY ("given_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_withdrawn_by_users_id_fk" FOREIGN KEY ("withdrawn_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "elder_links" ADD CONSTRAINT "elder_links_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "elder_links" ADD CONSTRAINT "elder_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "elders" ADD CONSTRAINT "elders_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "elders" ADD CONSTRAINT "elders_elder_user_id_users_id_fk" FOREIGN KEY ("elder_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "elders" ADD CONSTRAINT "elders_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_carer_id_users_id_fk" FOREIGN KEY ("carer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_attempts" ADD CONSTRAINT "link_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_carer_id_carers_user_id_fk" FOREIGN KEY ("carer_id") REFERENCES "public"."carers"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_versions" ADD CONSTRAINT "medication_versions_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_versions" ADD CONSTRAINT "medication_versions_medication_id_medications_id_fk" FOREIGN KEY ("medication_id") REFERENCES "public"."medications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_versions" ADD CONSTRAINT "medication_versions_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_cancelled_by_users_id_fk" FOREIGN KEY ("cancelled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_slip_id_slips_id_fk" FOREIGN KEY ("slip_id") REFERENCES "public"."slips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_settled_by_users_id_fk" FOREIGN KEY ("settled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slips" ADD CONSTRAINT "slips_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slips" ADD CONSTRAINT "slips_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slips" ADD CONSTRAINT "slips_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slips" ADD CONSTRAINT "slips_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointment_cards" ADD CONSTRAINT "appointment_cards_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointment_cards" ADD CONSTRAINT "appointment_cards_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_reports" ADD CONSTRAINT "visit_reports_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_reports" ADD CONSTRAINT "visit_reports_elder_id_elders_id_fk" FOREIGN KEY ("elder_id") REFERENCES "public"."elders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reschedules" ADD CONSTRAINT "reschedules_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reschedules" ADD CONSTRAINT "reschedules_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_carer_id_carers_user_id_fk" FOREIGN KEY ("carer_id") REFERENCES "public"."carers"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_messages_user_index" ON "assistant_messages" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "assistant_messages_elder_index" ON "assistant_messages" USING btree ("elder_id") WHERE "assistant_messages"."elder_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "audit_log_elder_index" ON "audit_log" USING btree ("elder_id","id");--> statement-breakpoint
CREATE INDEX "audit_log_actor_index" ON "audit_log" USING btree ("actor_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_log_booking_index" ON "audit_log" USING btree ("booking_id","id") WHERE "audit_log"."booking_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "audit_log_carer_index" ON "audit_log" USING btree ("carer_id","id") WHERE "audit_log"."carer_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "audit_log_time_index" ON "audit_log" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_log_action_index" ON "audit_log" USING btree ("action","at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_unregistered_index" ON "sessions" USING btree ("phone") WHERE "sessions"."user_id" IS NULL;--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_push_token_index" ON "sessions" USING btree ("push_token") WHERE "sessions"."push_token" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "booking_history_booking_index" ON "booking_history" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_history_note_author_index" ON "booking_history" USING btree ("by_user_id") WHERE "booking_history"."note" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_elder_index" ON "bookings" USING btree ("elder_id","starts_at");--> statement-breakpoint
CREATE INDEX "bookings_carer_index" ON "bookings" USING btree ("carer_id","starts_at");--> statement-breakpoint
CREATE INDEX "bookings_start_index" ON "bookings" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_status_index" ON "bookings" USING btree ("status","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_hospital_index" ON "bookings" USING btree ("hospital_id","status") WHERE "bookings"."hospital_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_next_offer_index" ON "bookings" USING btree ("next_offer_at") WHERE "bookings"."status" = 'pending_match';--> statement-breakpoint
CREATE INDEX "bookings_no_match_notice_index" ON "bookings" USING btree ("no_match_notice_at") WHERE "bookings"."status" = 'pending_match';--> statement-breakpoint
CREATE INDEX "carer_time_off_carer_index" ON "carer_time_off" USING btree ("carer_id","end_date");--> statement-breakpoint
CREATE INDEX "carers_created_index" ON "carers" USING btree ("created_at","user_id");--> statement-breakpoint
CREATE INDEX "carers_status_index" ON "carers" USING btree ("status","created_at","user_id");--> statement-breakpoint
CREATE INDEX "carers_license_index" ON "carers" USING btree ("license_expires_on") WHERE "carers"."status" = 'verified' AND "carers"."kind" = 'nurse';--> statement-breakpoint
CREATE INDEX "carers_ranking_index" ON "carers" USING btree ("kind","rating_average" DESC NULLS FIRST,"lat","lng","radius_km","traits","languages","user_id") WHERE "carers"."status" = 'verified';--> statement-breakpoint
CREATE INDEX "carers_location_index" ON "carers" USING btree ("kind","lat","lng","rating_average","radius_km","traits","languages","user_id") WHERE "carers"."status" = 'verified';--> statement-breakpoint
CREATE INDEX "carers_filter_index" ON "carers" USING gin ("traits","languages") WHERE "carers"."status" = 'verified';--> statement-breakpoint
CREATE INDEX "carers_province_ranking_index" ON "carers" USING btree ("kind","province","rating_average" DESC NULLS FIRST,"user_id","traits","languages") WHERE "carers"."status" = 'verified';--> statement-breakpoint
CREATE INDEX "carers_photo_index" ON "carers" USING btree ("photo_file_id");--> statement-breakpoint
CREATE INDEX "dose_alert_cursors_due_index" ON "dose_alert_cursors" USING btree ("check_from");--> statement-breakpoint
CREATE INDEX "consents_elder_index" ON "consents" USING btree ("elder_id","id");--> statement-breakpoint
CREATE INDEX "elder_links_elder_index" ON "elder_links" USING btree ("elder_id");--> statement-breakpoint
CREATE INDEX "elders_name_search_index" ON "elders" USING gin ("name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "files_elder_index" ON "files" USING btree ("elder_id");--> statement-breakpoint
CREATE INDEX "hospitals_province_index" ON "hospitals" USING btree ("province","name_th");--> statement-breakpoint
CREATE INDEX "incidents_booking_index" ON "incidents" USING btree ("booking_id","reported_at");--> statement-breakpoint
CREATE INDEX "incidents_open_index" ON "incidents" USING btree ("reported_at") WHERE "incidents"."resolved_at" IS NULL;--> statement-breakpoint
CREATE INDEX "link_codes_elder_index" ON "link_codes" USING btree ("elder_id");--> statement-breakpoint
CREATE INDEX "link_codes_expiry_index" ON "link_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "offers_booking_index" ON "offers" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_open_unique" ON "offers" USING btree ("carer_id","booking_id") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "medication_versions_elder_index" ON "medication_versions" USING btree ("elder_id");--> statement-breakpoint
CREATE INDEX "medications_elder_index" ON "medications" USING btree ("elder_id");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" IS NULL;--> statement-breakpoint
CREATE INDEX "notifications_elder_index" ON "notifications" USING btree ("elder_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_unique" ON "notifications" USING btree ("user_id","deduplication_key") WHERE "notifications"."deduplication_key" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "payments_booking_index" ON "payments" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payments_unpaid_index" ON "payments" USING btree ("part","due_at") WHERE "payments"."status" IN ('awaiting', 'rejected');--> statement-breakpoint
CREATE INDEX "payments_in_review_index" ON "payments" USING btree ("part") WHERE "payments"."status" = 'slip_uploaded';--> statement-breakpoint
CREATE INDEX "payments_reminder_index" ON "payments" USING btree ("remind_at") WHERE "payments"."remind_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "payments_export_index" ON "payments" USING btree (coalesce("approved_at", "created_at"),"id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_current_unique" ON "payments" USING btree ("booking_id","part") WHERE "payments"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "refunds_open_index" ON "refunds" USING btree ("created_at","id") WHERE "refunds"."settled_at" IS NULL;--> statement-breakpoint
CREATE INDEX "refunds_settled_index" ON "refunds" USING btree ("settled_at","id") WHERE "refunds"."settled_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "slips_payment_index" ON "slips" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "slips_uploader_index" ON "slips" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "slips_file_index" ON "slips" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "slips_file_hash_index" ON "slips" USING btree ("file_hash");--> statement-breakpoint
CREATE INDEX "slips_reference_index" ON "slips" USING btree ("transaction_reference");--> statement-breakpoint
CREATE UNIQUE INDEX "slips_pending_unique" ON "slips" USING btree ("payment_id") WHERE "slips"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "visit_reports_elder_index" ON "visit_reports" USING btree ("elder_id","submitted_at","booking_id");--> statement-breakpoint
CREATE INDEX "visit_reports_reminder_index" ON "visit_reports" USING btree ("remind_at") WHERE "visit_reports"."remind_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "reschedules_booking_index" ON "reschedules" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reschedules_open_unique" ON "reschedules" USING btree ("booking_id") WHERE "reschedules"."closed_at" IS NULL;--> statement-breakpoint
CREATE INDEX "reviews_carer_index" ON "reviews" USING btree ("carer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_author_index" ON "reviews" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "users_name_search_index" ON "users" USING gin ("display_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_phone_search_index" ON "users" USING gin ("phone" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_staff_index" ON "users" USING btree ("id") WHERE "users"."role" = 'staff';