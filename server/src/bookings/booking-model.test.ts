import fc from 'fast-check';
import { expect, it } from 'vitest';
import { commandArbitrary, COMMANDS } from '../../testing/booking-commands.js';
import { createFamily, createHospital, createVerifiedCarer } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

// The specification's transitions, written out so that the test does not trust the server's table.
const LEGAL_TRANSITIONS = [
  'none>pending_match',
  'pending_match>matched',
  'pending_match>cancelled',
  'matched>awaiting_deposit',
  'matched>confirmed',
  'awaiting_deposit>confirmed',
  'awaiting_deposit>pending_match',
  'awaiting_deposit>cancelled',
  'confirmed>in_progress',
  'confirmed>pending_match',
  'confirmed>cancelled',
  'in_progress>completed',
  'completed>awaiting_balance',
  'awaiting_balance>closed',
];

const RESERVING = `('pending_match', 'awaiting_deposit', 'confirmed', 'in_progress')`;

/** Each query selects the bookings that break the invariant. */
const VIOLATIONS = {
  'no overlapping jobs for a carer or an elder': `
    SELECT first.id FROM bookings first JOIN bookings second ON first.id < second.id
      AND (first.elder_id = second.elder_id OR first.carer_id = second.carer_id)
      AND first.starts_at < second.ends_at AND second.starts_at < first.ends_at
    WHERE first.status IN ${RESERVING} AND second.status IN ${RESERVING}`,
  'deposit and balance add up to price and adjustment': `
    SELECT id FROM bookings WHERE status IN ('awaiting_balance', 'closed')
      AND price + adjustment IS DISTINCT FROM
        (SELECT sum(amount) FROM payments WHERE booking_id = bookings.id AND status <> 'cancelled')`,
  'the status is the last in the history, and not a transient one': `
    SELECT id FROM bookings WHERE status IN ('matched', 'completed')
      OR status <> (SELECT status FROM booking_history WHERE booking_id = bookings.id ORDER BY id DESC LIMIT 1)`,
  'the approved payments match the status': `
    SELECT id FROM bookings WHERE status NOT IN ('pending_match', 'cancelled')
      AND (SELECT count(*) FROM payments WHERE booking_id = bookings.id AND status = 'approved')
        <> CASE status WHEN 'awaiting_deposit' THEN 0 WHEN 'closed' THEN 2 ELSE 1 END`,
  'a cancelled booking with an approved deposit has a refund case': `
    SELECT bookings.id FROM bookings JOIN payments ON booking_id = bookings.id AND payments.status = 'approved'
    WHERE bookings.status = 'cancelled' AND bookings.id NOT IN (SELECT booking_id FROM refunds)`,
  'a booking has a carer unless it is unmatched': `
    SELECT id FROM bookings WHERE status <> 'cancelled' AND (carer_id IS NULL) <> (status = 'pending_match')`,
  'an open offer is for an unmatched booking and its current time': `
    SELECT bookings.id FROM bookings JOIN offers ON booking_id = bookings.id AND offers.status = 'open'
    WHERE bookings.status <> 'pending_match' OR offers.starts_at <> bookings.starts_at`,
  'an open reschedule request is for an unstarted booking': `
    SELECT bookings.id FROM bookings JOIN reschedules ON booking_id = bookings.id AND closed_at IS NULL
    WHERE bookings.status NOT IN ('pending_match', 'awaiting_deposit', 'confirmed')`,
};

async function listViolations() {
  const selects = Object.entries(VIOLATIONS).map(
    ([name, query]) => `SELECT '${name}' AS name WHERE EXISTS (${query})`,
  );
  const { rows } = await server.database.$client.query(selects.join(' UNION ALL '));
  return rows.map(row => row.name);
}

async function listTransitions() {
  const { rows } = await server.database.$client.query(
    `SELECT lag(status, 1, 'none') OVER (PARTITION BY booking_id ORDER BY id) || '>' || status AS transition FROM booking_history`,
  );
  return rows.map(row => row.transition);
}

async function createState() {
  await server.reset();
  return {
    server,
    hospital: await createHospital(server),
    families: [await createFamily(server), await createFamily(server), await createFamily(server)],
    carers: [
      await createVerifiedCarer(server, { ratingAverage: 5, ratingCount: 1 }),
      await createVerifiedCarer(server),
    ],
  };
}

it('keeps its invariants under random actions and clock moves', { timeout: 180_000 }, async () => {
  const seenTransitions = new Set();
  const acceptedCommands = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 120, maxLength: 120 }),
      async commands => {
        const state = await createState();
        for (const command of commands) {
          const [, runCommand] = COMMANDS[command.name];
          const response = await runCommand(state, command);
          expect(response?.status ?? 200, command.name).toBeLessThan(500);
          expect(await listViolations(), command.name).toEqual([]);
          if (response?.ok) acceptedCommands.add(command.name);
        }
        const transitions = await listTransitions();
        expect(transitions.filter(transition => !LEGAL_TRANSITIONS.includes(transition))).toEqual(
          [],
        );
        expect(server.logLines.filter(line => JSON.parse(line).err)).toEqual([]);
        transitions.forEach(transition => seenTransitions.add(transition));
      },
    ),
    { seed: 20_271_108, numRuns: 12, endOnFailure: true },
  );

  // The sequences must reach every transition and outcome, or the invariants would hold vacuously.
  expect([...seenTransitions].sort()).toEqual([...LEGAL_TRANSITIONS].sort());
  expect([...acceptedCommands]).toEqual(
    expect.arrayContaining(['acceptReschedule', 'rematchReschedule', 'rejectSlip', 'endJob']),
  );
});
