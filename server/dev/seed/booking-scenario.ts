import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { CurrentUser } from '../../src/auth/sessions.service.js';
import type { NewBooking } from '../../src/bookings/booking-input.schemas.js';
import {
  changeBookingStatus,
  lockBooking,
  updateBooking,
} from '../../src/bookings/booking-status.service.js';
import { cancelFamilyBooking, createBooking } from '../../src/bookings/bookings.service.js';
import { statusEvents } from '../../src/bookings/bookings.tables.js';
import { calculatePrice } from '../../src/bookings/pricing.js';
import { calculateSchedule, type Schedule } from '../../src/bookings/schedule.js';
import type { Step } from '../../src/codes/booking.codes.js';
import type { PaymentPart } from '../../src/codes/payment.codes.js';
import { getOnlyRow } from '../../src/database/rows.js';
import type { Transaction } from '../../src/database/transaction.js';
import { acceptOffer, declineOffer } from '../../src/matching/carer-offers.service.js';
import { offers } from '../../src/matching/offers.tables.js';
import { findCurrentPayment } from '../../src/payments/payment-lifecycle.service.js';
import type { SlipReference } from '../../src/payments/slip-qr.js';
import { requestReschedule } from '../../src/reschedules/reschedules.service.js';
import { createReview } from '../../src/reviews/reviews.service.js';
import { SERVICE_STEPS } from '../../src/steps/step-rules.js';
import { completeJob, recordStep } from '../../src/steps/steps.service.js';
import { addDays, addHours, addMinutes } from '../../src/time/thai-time.js';
import { users } from '../../src/users/users.tables.js';
import type { SeedFamily } from './customers.js';
import { seedSlip } from './payments.js';
import type { ReviewText } from './review-texts.js';
import { TEST_LOGINS } from './test-logins.js';

export type ScenarioJob = Omit<
  NewBooking,
  'id' | 'elderId' | 'expectedPrice' | 'traits' | 'languages'
> &
  Partial<NewBooking>;

const STEP_MINUTES_AFTER_START = {
  departed: -28,
  arrived: -2,
  registered: 65,
  seeing_doctor: 132,
  medicine: 190,
  returning: 235,
  home: 280,
};

/** Takes one booking through the real services, on a clock of its own that starts in the past. */
export class BookingScenario {
  readonly id: string;
  private readonly transaction: Transaction;
  private readonly schedule: Schedule;
  private now: Date;

  constructor(
    transaction: Transaction,
    private readonly family: SeedFamily,
    private readonly job: ScenarioJob,
  ) {
    this.id = job.id ?? randomUUID();
    this.transaction = { ...transaction, clock: { now: () => this.now } };
    this.schedule = calculateSchedule(transaction.config.rules, job);
    const earliestTimes = [
      addDays(this.schedule.startsAt, -3),
      addHours(transaction.clock.now(), -1),
    ];
    this.now = new Date(Math.min(...earliestTimes.map(Number)));
  }

  async submit(submittedAt = this.now): Promise<void> {
    this.now = submittedAt;
    await createBooking(this.transaction, this.family.relative, {
      elderId: this.family.elderId,
      traits: [],
      languages: ['thai'],
      expectedPrice: calculatePrice(this.transaction.config.rules, this.job).price,
      ...this.job,
      id: this.id,
    });
  }

  async answerOffer(answer: 'accept' | 'decline'): Promise<void> {
    this.now = addMinutes(this.now, 12);
    const offer = getOnlyRow(
      await this.transaction.database
        .select()
        .from(offers)
        .where(and(eq(offers.bookingId, this.id), eq(offers.status, 'open'))),
    );
    const respond = answer === 'accept' ? acceptOffer : declineOffer;
    await respond(this.transaction, await this.getUser(offer.carerId), offer.id);
  }

  async pay(
    part: PaymentPart,
    outcome: 'pending' | 'approved' | 'rejected',
    reference?: SlipReference,
  ): Promise<SlipReference> {
    this.now = addMinutes(this.now, 17);
    const payment = await findCurrentPayment(this.transaction, this.id, part);
    if (!payment) throw new Error(`Booking ${this.id} has no ${part}`);
    const uploadedBy = this.family.relative.id;
    const slipReference = await seedSlip(this.transaction, {
      payment,
      uploadedBy,
      outcome,
      reference,
    });
    if (outcome === 'approved') {
      await changeBookingStatus(this.transaction, await lockBooking(this.transaction, this.id), {
        status: part === 'deposit' ? 'confirmed' : 'closed',
        byUserId: TEST_LOGINS.staff.id,
      });
    }
    return slipReference;
  }

  async runUntil(lastStep: Step, notes: Partial<Record<Step, string>> = {}): Promise<void> {
    const { carerId } = await lockBooking(this.transaction, this.id);
    if (!carerId) throw new Error(`Booking ${this.id} has no carer`);
    const carer = await this.getUser(carerId);
    const steps = SERVICE_STEPS[this.job.service];
    for (const step of steps.slice(0, steps.indexOf(lastStep) + 1)) {
      if (step === 'done') return this.complete(carerId);
      this.now = addMinutes(this.schedule.startsAt, STEP_MINUTES_AFTER_START[step]);
      await recordStep(this.transaction, carer, this.id, {
        step,
        outcome: 'done',
        note: notes[step],
      });
    }
  }

  review([text, tags]: ReviewText): Promise<void> {
    const review = { id: randomUUID(), stars: 5, text: text ?? undefined, tags };
    return createReview(this.transaction, this.family.relative, this.id, review);
  }

  requestReschedule(date: string): Promise<void> {
    const request = { id: randomUUID(), date, slot: this.job.slot };
    return requestReschedule(this.transaction, this.family.relative, this.id, request);
  }

  cancel(): Promise<void> {
    this.now = addMinutes(this.now, 20);
    return cancelFamilyBooking(this.transaction, this.family.relative, this.id);
  }

  // `recordStep` would ask for the visit report, which is seeded later.
  private async complete(carerId: string): Promise<void> {
    const { transaction, schedule } = this;
    this.now = this.job.service === 'escort' ? addMinutes(this.now, 15) : schedule.endsAt;
    await transaction.database
      .insert(statusEvents)
      .values({ bookingId: this.id, step: 'done', byUserId: carerId, at: this.now });
    const booking = await lockBooking(transaction, this.id);
    await completeJob(
      transaction,
      await updateBooking(transaction, booking, { currentStep: 'done' }),
      carerId,
    );
  }

  private async getUser(userId: string): Promise<CurrentUser> {
    return getOnlyRow(
      await this.transaction.database.select().from(users).where(eq(users.id, userId)),
    );
  }
}
