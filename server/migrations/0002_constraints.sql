ALTER TABLE bookings ADD CONSTRAINT bookings_carer_overlap
  EXCLUDE USING gist (carer_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (status IN ('matched', 'awaiting_deposit', 'confirmed', 'in_progress'));--> statement-breakpoint
ALTER TABLE bookings ADD CONSTRAINT bookings_elder_overlap
  EXCLUDE USING gist (elder_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (status IN ('pending_match', 'matched', 'awaiting_deposit', 'confirmed', 'in_progress'));
