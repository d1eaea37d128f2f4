-- Rows in the schema of release 1.0.0: one elder with a pending balance slip and two deposit slips.
INSERT INTO users (id, phone, role, display_name, language, created_at) VALUES
  ('00000000-0000-4000-8000-000000000001', '+66810000001', 'relative', 'ฝน', 'th', '2027-11-01Z');

INSERT INTO elders (id, name, birth_date, sex, address, province, created_at, updated_at) VALUES
  ('00000000-0000-4000-8000-000000000002', 'สมศรี', '1948-02-29', 'female',
    'dev:4GrvwZe0mqJQG7QWigkuE/nxWkbzSkE9r11700CVx3MBn9CfZQ==', 'TH-10',
    '2027-11-01Z', '2027-11-01Z');

INSERT INTO bookings (id, reference, elder_id, booked_by, status, service, date, slot, starts_at,
  ends_at, carer_kind, traits, languages, price, deposit, created_at)
SELECT gen_random_uuid(), reference, elders.id, users.id, status, 'home_care', date, 'morning',
  (date + time '08:00') AT TIME ZONE 'Asia/Bangkok',
  (date + time '12:00') AT TIME ZONE 'Asia/Bangkok',
  'carer', '{}', '{thai}', 600, 180, '2027-11-01Z'
FROM users, elders, (VALUES
  ('AAA-111', 'awaiting_balance', date '2027-11-07'),
  ('BBB-222', 'awaiting_deposit', date '2027-11-20'),
  ('CCC-333', 'awaiting_deposit', date '2027-11-10')
) AS job (reference, status, date);

INSERT INTO payments (booking_id, part, amount, status, due_at, created_at)
SELECT id, replace(status, 'awaiting_', ''), 180, 'slip_uploaded', '2027-11-09Z', '2027-11-08Z'
FROM bookings;

INSERT INTO slips (id, payment_id, file_hash, status, uploaded_by, uploaded_at)
SELECT gen_random_uuid(), payments.id, md5(payments.id::text), 'pending', users.id, '2027-11-08Z'
FROM payments, users;
