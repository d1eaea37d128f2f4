ALTER TABLE "slips" ADD COLUMN "is_balance" boolean;--> statement-breakpoint
ALTER TABLE "slips" ADD COLUMN "job_starts_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "slips" SET "is_balance" = ("payments"."part" = 'balance'), "job_starts_at" = "bookings"."starts_at"
FROM "payments" JOIN "bookings" ON "bookings"."id" = "payments"."booking_id"
WHERE "payments"."id" = "slips"."payment_id";--> statement-breakpoint
ALTER TABLE "slips" ALTER COLUMN "is_balance" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "slips" ALTER COLUMN "job_starts_at" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "slips_queue_index" ON "slips" USING btree ("is_balance","job_starts_at","id") WHERE "slips"."status" = 'pending';
