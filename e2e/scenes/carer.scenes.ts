import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  buildEscort,
  createAcceptedJob,
  createConfirmedJob,
  createOfferedJob,
  createPhoneNumber,
  createVerifiedCarer,
  getThaiDate,
  pickDate,
  signIn,
  TEST_PHONES,
  type Account,
} from '../support';
import { LONG_ELDER, openAs, pressUntilText, type Tools } from '../support/careScenes';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

const { carer: CARER } = TEST_PHONES;

async function openUnverified(tools: Tools, status: 'pending' | 'rejected' | 'suspended') {
  const staff = await signIn(TEST_PHONES.staff);
  const [id, phone] = [randomUUID(), createPhoneNumber()];
  const reason = 'The photo on the ID card is too blurred to check.';
  const carer = status === 'suspended' ? await createVerifiedCarer() : undefined;
  if (carer) {
    await staff.api.post(`/staff-api/carers/${carer.user.id}/suspend`, { reason });
  } else {
    await staff.api.post('/staff-api/carers', {
      id,
      phone,
      displayName: 'Napa Chaiyo',
      kind: 'nurse',
      yearsExperience: 4,
      specialties: [],
      traits: [],
      languages: ['thai'],
      province: 'TH-10',
      pin: { lat: 13.73, lng: 100.53 },
    });
  }
  if (status === 'rejected') {
    await staff.api.post(`/staff-api/carers/${id}/reject`, { reason });
  }
  const title = tools.t(`carer.status.${status}Title`);
  return waitForText(await openAs(tools, carer ?? phone, '/'), title);
}

async function openWeek(tools: Tools, carer: Account | string = CARER): Promise<Page> {
  return waitForText(await openAs(tools, carer, '/week'), tools.t('carer.timeOff.add'));
}

/** Opens the week of a carer whose time off covers an accepted job. */
async function openTimeOffWeek(tools: Tools): Promise<Page> {
  const { carer, booking } = await createAcceptedJob({}, LONG_ELDER);
  await carer.api.put('/me/carer/weekdays', { weekdays: [1, 2, 3, 4, 5] });
  await carer.api.post('/me/carer/time-off', {
    id: randomUUID(),
    startDate: await getThaiDate(2),
    endDate: booking.date,
    areJobsAcknowledged: true,
  });
  return openWeek(tools, carer);
}

async function openMonth(tools: Tools): Promise<Page> {
  const page = await openAs(tools, CARER, '/profile');
  await pressButton(page, '฿');
  return page;
}

defineScenes('carer', {
  jobs: async tools => waitForText(await openAs(tools, CARER, '/'), tools.t('carer.jobs.offers')),
  ...createStateScenes('jobs', /^\/(jobs|offers)$/, tools => openAs(tools, CARER, '/')),
  async 'jobs-empty'(tools) {
    const page = await openAs(tools, await createVerifiedCarer(), '/');
    return waitForText(page, tools.t('carer.jobs.emptyTitle'));
  },
  async 'jobs-reschedule'(tools) {
    const { carer, relative, booking } = await createConfirmedJob({}, LONG_ELDER);
    const reschedule = { id: randomUUID(), date: await getThaiDate(6), slot: 'full_day' };
    await relative.api.post(`/bookings/${booking.id}/reschedules`, reschedule);
    return waitForText(await openAs(tools, carer, '/'), tools.t('carer.reschedule.title'));
  },
  async 'offer-decline'(tools) {
    const { t } = tools;
    const { carer } = await createOfferedJob(await buildEscort());
    const page = await openAs(tools, carer, '/');
    return pressUntilText(page, t('carer.offer.decline'), t('carer.offer.declineTitle'));
  },
  pending: tools => openUnverified(tools, 'pending'),
  rejected: tools => openUnverified(tools, 'rejected'),
  suspended: tools => openUnverified(tools, 'suspended'),
  week: tools => openWeek(tools),
  ...createStateScenes('week', /\/agenda$/, tools => openAs(tools, CARER, '/week')),
  'week-time-off': openTimeOffWeek,
  async weekdays(tools) {
    const { t } = tools;
    return pressUntilText(
      await openWeek(tools),
      t('carer.week.weekdays'),
      t('carer.week.weekdaysHint'),
    );
  },
  async 'time-off-warning'(tools) {
    const { t } = tools;
    const page = await openWeek(tools);
    await pressButton(page, t('carer.timeOff.add'));
    await pressButton(page, t('carer.timeOff.endDate'));
    await pickDate(page, await getThaiDate(4), t);
    return pressUntilText(page, t('common.save'), t('carer.timeOff.addAnyway'));
  },
  async 'time-off-remove'(tools) {
    const { t } = tools;
    const label = t('carer.timeOff.remove', { period: '' });
    return pressUntilText(await openTimeOffWeek(tools), label, t('carer.timeOff.removeTitle'));
  },
  profile: async tools =>
    waitForText(await openAs(tools, CARER, '/profile'), tools.t('carer.profile.months')),
  ...createStateScenes('profile', /^\/me\/carer$/, tools => openAs(tools, CARER, '/profile')),
  async 'profile-empty'(tools) {
    const page = await openAs(tools, await createVerifiedCarer(), '/profile');
    return waitForText(page, tools.t('carer.profile.noMonths'));
  },
  month: async tools =>
    waitForText(await openMonth(tools), tools.t('codes.bookingStatus.completed')),
  ...createStateScenes('month', /\/agenda$/, openMonth),
});
