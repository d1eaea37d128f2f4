import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { stepSchema } from '../src/codes/booking.codes.js';
import { getThaiDate, shiftDate } from '../src/time/thai-time.js';
import { createJpeg } from '../testing/factories.js';

const MAX_ATTEMPT_COUNT = 300;
const RETRY_DELAY_MS = 100;
const MAX_ROUND_COUNT = 55;
const ESCORT_PRICE = 1500;
const slipImage = await createJpeg();

/** Clients that retry as the app's users do, and record each write that a server acknowledged. */
export class Workload {
  isStopping = false;
  retryCount = 0;
  acknowledged = { bookingIds: [], slipIds: [], steps: [] };
  /** The steps that each family's phone shows, by booking ID. */
  timelines = new Map();
  sockets = [];

  constructor(urls, staff, hospital) {
    Object.assign(this, { urls, staff, hospital });
  }

  /** Sends a request to a random process until one answers with a status below 500. */
  async send(user, method, path, body?) {
    const isJson = body && !(body instanceof FormData);
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      try {
        const response = await fetch(this.urls[randomInt(this.urls.length)] + path, {
          method,
          headers: {
            Authorization: `Bearer ${user.token}`,
            ...(isJson && { 'Content-Type': 'application/json' }),
          },
          body: isJson ? JSON.stringify(body) : body,
          signal: AbortSignal.timeout(20_000),
        });
        const text = await response.text();
        if (response.status < 500) return { ok: response.ok, body: text && JSON.parse(text) };
      } catch {
        // The process was killed; retry like any other failure.
      }
      this.retryCount++;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPT_COUNT} times`);
  }

  async sendOrThrow(user, method, path, body?) {
    const response = await this.send(user, method, path, body);
    if (!response.ok) throw new Error(`${method} ${path}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  /** Each round, the families compete for the carer on one date, and the winner's job is run. */
  async run(carer, families) {
    for (let round = 0; round < MAX_ROUND_COUNT && !this.isStopping; round++) {
      const date = shiftDate(getThaiDate(new Date()), 3 + round);
      const jobs = await Promise.all(families.map(family => this.book(family, carer, date)));
      const { items: offers } = await this.sendOrThrow(carer, 'GET', '/offers');
      await Promise.all(
        offers.map(offer => this.send(carer, 'POST', `/offers/${offer.id}/accept`)),
      );

      for (const { relative, bookingId } of jobs) {
        const booking = await this.sendOrThrow(relative, 'GET', `/bookings/${bookingId}`);
        if (booking.openPayment) await this.runJob(relative, carer, booking);
        else await this.sendOrThrow(relative, 'POST', `/bookings/${bookingId}/cancel`);
      }
    }
  }

  async book({ relative, elder }, carer, date) {
    const bookingId = randomUUID();
    await this.sendOrThrow(relative, 'POST', '/bookings', {
      id: bookingId,
      elderId: elder.id,
      service: 'escort',
      date,
      appointmentTime: '10:00',
      hospitalId: this.hospital.id,
      department: 'cardiology',
      carerKind: 'carer',
      carerId: carer.id,
      expectedPrice: ESCORT_PRICE,
    });
    this.acknowledged.bookingIds.push(bookingId);
    return { relative, bookingId };
  }

  async runJob(relative, carer, booking) {
    this.watchBooking(relative, booking.id);
    const form = new FormData();
    const slipId = randomUUID();
    form.set('id', slipId);
    form.set('file', new Blob([slipImage]), 'slip.jpg');
    await this.sendOrThrow(relative, 'POST', `/payments/${booking.openPayment.id}/slips`, form);
    await this.sendOrThrow(this.staff, 'POST', `/staff-api/slips/${slipId}/approve`);
    this.acknowledged.slipIds.push(slipId);

    for (const step of stepSchema.options) {
      if (step === 'done')
        await this.sendOrThrow(carer, 'PUT', `/jobs/${booking.id}/report`, { mood: 'calm' });
      await this.sendOrThrow(carer, 'POST', `/jobs/${booking.id}/steps`, { step });
      this.acknowledged.steps.push(`${booking.id} ${step}`);
    }
  }

  /** Follows `status` events, and rejoins and refetches on each connection, as the app does. */
  watchBooking(relative, bookingId) {
    const steps = new Set();
    this.timelines.set(bookingId, steps);
    const socket = io(this.urls[randomInt(this.urls.length)], {
      auth: { token: relative.token },
      transports: ['websocket'],
      forceNew: true,
    });
    this.sockets.push(socket);

    socket.on('status', event => steps.add(event.step));
    socket.on(
      'connect_error',
      () => socket.active || setTimeout(() => socket.connect(), RETRY_DELAY_MS),
    );
    socket.on('connect', () =>
      socket.emit('booking:join', { bookingId }, async () => {
        const booking = await this.sendOrThrow(relative, 'GET', `/bookings/${bookingId}`);
        booking.steps.filter(entry => entry.at).forEach(entry => steps.add(entry.step));
      }),
    );
  }
}
