import cors from 'cors';
import express, { Router } from 'express';
import { z } from 'zod';
import { phoneSchema } from '../src/auth/phone.js';
import { ApiError } from '../src/http/api-error.js';
import { parseInput } from '../src/http/input.js';
import type { AdjustableClock } from './clocks.js';
import type { FakePushGateway, FakeSmsGateway } from './fake-gateways.js';
import { createSampleReference, drawSampleSlip } from './seed/sample-slip.js';

interface DevDependencies {
  clock: AdjustableClock;
  smsGateway: FakeSmsGateway;
  pushGateway: FakePushGateway;
  runDueJobs(): Promise<void>;
}

const smsQuerySchema = z.object({ phone: phoneSchema });
const pushQuerySchema = z.object({ userId: z.uuid() });
const slipQuerySchema = z.object({ amount: z.coerce.number().int().positive().default(450) });
const clockBodySchema = z.object({ now: z.coerce.date() });

/** Serves the `/dev` routes, and lets Expo's dev server call the API from another origin. */
export function createDevRouter({
  clock,
  smsGateway,
  pushGateway,
  runDueJobs,
}: DevDependencies): Router {
  const router = Router();
  router.use(cors({ exposedHeaders: ['X-Server-Time', 'Content-Disposition'], maxAge: 3600 }));

  router.get('/dev/sms', (request, response) => {
    const { phone } = parseInput(smsQuerySchema, request.query);
    const code = smsGateway.getLastCode(phone);
    if (!code) throw new ApiError('not_found', `No code was sent to ${phone}`);
    response.json({ code });
  });

  router.get('/dev/pushes', (request, response) => {
    response.json(pushGateway.listPushes(parseInput(pushQuerySchema, request.query).userId));
  });

  router.get('/dev/slip', async (request, response) => {
    const { amount } = parseInput(slipQuerySchema, request.query);
    const transferredAt = clock.now();
    const reference = createSampleReference(transferredAt);
    response.type('jpeg').send(await drawSampleSlip({ amount, transferredAt, reference }));
  });

  router.post('/dev/clock', express.json(), async (request, response) => {
    clock.set(parseInput(clockBodySchema, request.body).now);
    await runDueJobs();
    response.json({ now: clock.now() });
  });
  return router;
}
