import type { Booking, NewBooking } from '../../src/api/generated';
import {
  addElder,
  answerOffer,
  arriveAtJob,
  buildEscort,
  completeJob,
  createAccount,
  createVerifiedCarer,
  getCurrentPayment,
  getThaiDate,
  linkRelative,
  payBooking,
  setClock,
  signIn,
  startNextDayAt,
  submitBooking,
  TEST_PHONES,
  uploadSlip,
  type Account,
} from '../support';
import { addMedication, confirmDose } from '../support/medication';

/** No seeded carer, whose name is Thai, serves this town. */
const LOCATION = { province: 'TH-58', pin: { lat: 19.3, lng: 97.97 } } as const;

interface Members {
  relative: Account;
  elder: Account;
  carer: Account;
  elderId: string;
}

export type Household = Awaited<ReturnType<typeof createHousehold>>;

async function offerBooking(members: Members, dayCount: number, overrides?: Partial<NewBooking>) {
  return submitBooking(members.relative, members.elderId, {
    date: await getThaiDate(dayCount),
    carerId: members.carer.user.id,
    ...overrides,
  });
}

async function acceptBooking(...args: Parameters<typeof offerBooking>): Promise<Booking> {
  const booking = await offerBooking(...args);
  await answerOffer(args[0].carer, booking.id, 'accept');
  return booking;
}

async function confirmBooking(...args: Parameters<typeof offerBooking>): Promise<Booking> {
  const booking = await acceptBooking(...args);
  await payBooking(args[0].relative, booking.id);
  return booking;
}

/** Leaves today with a missed, a late, a taken, a due and a pending dose, as of 08:00. */
async function createDoses({ relative, elderId }: Members): Promise<void> {
  const date = await startNextDayAt('04:00');
  const times = ['05:00', '05:30', '07:30', '07:55', '20:00'];
  const medication = await addMedication(relative, elderId, { times });
  await setClock(`${date}T07:45:00+07:00`);
  for (const time of ['05:30', '07:30']) {
    await confirmDose(relative, elderId, medication.id, `${date}T${time}:00+07:00`);
  }
}

async function createStartedBookings(members: Members) {
  await startNextDayAt('06:00');
  const closed = await confirmBooking(members, 2, await buildEscort());
  const awaitingBalance = await confirmBooking(members, 3);
  const live = await confirmBooking(members, 4);
  await completeJob({ ...members, booking: closed });
  await payBooking(members.relative, closed.id);
  await completeJob({ ...members, booking: awaitingBalance });
  await createDoses(members);
  await arriveAtJob({ ...members, booking: live });
  return { closed, awaitingBalance, live };
}

async function createFutureBookings(members: Members) {
  const { relative } = members;
  const staff = await signIn(TEST_PHONES.staff);
  const underReview = await acceptBooking(members, 3);
  await uploadSlip(relative, underReview.id);
  const slipRejected = await acceptBooking(members, 4);
  const slipId = await uploadSlip(relative, slipRejected.id);
  await staff.api.post(`/staff-api/slips/${slipId}/reject`, { reason: 'wrong_amount' });
  const cancelled = await acceptBooking(members, 5);
  await relative.api.post(`/bookings/${cancelled.id}/cancel`);
  return {
    underReview,
    slipRejected,
    cancelled,
    confirmed: await confirmBooking(members, 6),
    awaitingDeposit: await acceptBooking(members, 7),
    offered: await offerBooking(members, 8),
  };
}

async function createRefundCase(members: Members, settlement?: object): Promise<Booking> {
  const booking = await confirmBooking(members, 9);
  const { refund } = await members.relative.api.post(`/bookings/${booking.id}/cancel`);
  if (settlement) {
    const staff = await signIn(TEST_PHONES.staff);
    await staff.api.post(`/staff-api/refunds/${refund.id}/settle`, settlement);
  }
  return booking;
}

/** Creates an elder, a relative and a carer, with English records in every stored status. */
export async function createHousehold() {
  const elder = await createAccount('elder');
  const { id: elderId } = await addElder(elder, LOCATION);
  const relative = await linkRelative(elder, elderId, 'Ploy');
  const members = { relative, elder, elderId, carer: await createVerifiedCarer(LOCATION) };
  const bookings = {
    ...(await createStartedBookings(members)),
    ...(await createFutureBookings(members)),
    refundOpen: await createRefundCase(members),
    refunded: await createRefundCase(members, {
      status: 'refunded',
      amount: 450,
      transferReference: 'KB4821',
    }),
    refundDeclined: await createRefundCase(members, { status: 'declined', note: 'Too late' }),
  };
  const receiptId: string = (await getCurrentPayment(relative, bookings.closed.id)).id;
  return { ...members, bookings, receiptId };
}
