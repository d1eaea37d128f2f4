import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import { SEED_BOOKING_IDS, SEED_ELDER_IDS } from '../../server/dev/seed/test-logins';
import type { ReportSummary } from '../../src/api/generated';
import {
  buildEscort,
  createAcceptedJob,
  createConfirmedJob,
  createFamily,
  createOfferedJob,
  createPhoneNumber,
  createVerifiedCarer,
  getThaiDate,
  pickDate,
  signIn,
  TEST_PHONES,
  type Account,
  type OpenApp,
} from '../support';
import { defineScenes } from '../support/scenes';

interface Tools {
  openApp: OpenApp;
  t: TFunction;
}

const LIVE_JOB_PATH = `/jobs/${SEED_BOOKING_IDS.live}`;

async function waitForText(page: Page, text: string): Promise<Page> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  return page;
}

async function pressButton(page: Page, name: string, expectedText: string): Promise<Page> {
  await page.getByRole('button', { name }).first().click();
  return waitForText(page, expectedText);
}

/** Opens `path`, by default as the seeded carer, and waits for `text`. */
async function openScreen({ openApp }: Tools, path: string, text: string, account?: Account) {
  return waitForText(await openApp(account ?? (await signIn(TEST_PHONES.carer)), { path }), text);
}

async function openAsRelative(tools: Tools, path: string, text: string): Promise<Page> {
  return openScreen(tools, path, text, await signIn(TEST_PHONES.relative));
}

function openJob(tools: Tools, path = LIVE_JOB_PATH, carer?: Account): Promise<Page> {
  return openScreen(tools, path, tools.t('family.fields.bloodGroup'), carer);
}

async function fillReport(tools: Tools, pulse: string): Promise<Page> {
  const { t } = tools;
  const page = await openJob(tools);
  await pressButton(page, t('report.form.write'), t('report.form.mood'));
  await page.getByRole('radio', { name: t('report.moods.cheerful') }).click();
  await page.getByRole('checkbox', { name: t('report.helpOptions.mobility') }).click();
  await page.getByRole('radio', { name: t('report.mealOptions.ate_well') }).click();
  await page.getByLabel(t('report.readingNames.systolic')).fill('128');
  await page.getByLabel(t('report.readingNames.diastolic')).fill('78');
  await page.getByLabel(t('report.readingNames.pulse')).fill(pulse);
  return page;
}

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
  return openScreen(tools, '/', title, carer ?? (await signIn(phone)));
}

defineScenes('carer', {
  jobs: tools => openScreen(tools, '/', tools.t('carer.jobs.offers')),
  'jobs-empty': async tools =>
    openScreen(tools, '/', tools.t('carer.jobs.emptyTitle'), await createVerifiedCarer()),
  async 'offer-decline'(tools) {
    const { t } = tools;
    const { carer } = await createOfferedJob(await buildEscort());
    const page = await openScreen(tools, '/', t('carer.jobs.offers'), carer);
    return pressButton(page, t('carer.offer.decline'), t('carer.offer.declineTitle'));
  },
  pending: tools => openUnverified(tools, 'pending'),
  rejected: tools => openUnverified(tools, 'rejected'),
  suspended: tools => openUnverified(tools, 'suspended'),
  job: tools => openJob(tools),
  async 'job-awaiting-deposit'(tools) {
    const { carer, booking } = await createAcceptedJob();
    return openJob(tools, `/jobs/${booking.id}`, carer);
  },
  'job-completed': tools =>
    openScreen(tools, `/jobs/${SEED_BOOKING_IDS.closed}`, tools.t('carer.job.completedMessage')),
  'job-no-access': tools =>
    openScreen(tools, `/jobs/${SEED_BOOKING_IDS.declined}`, tools.t('carer.job.noAccessTitle')),
  step: async ({ t, openApp }) =>
    pressButton(
      await openJob({ t, openApp }),
      t('carer.step.next', { step: '' }),
      t('carer.step.confirm'),
    ),
  withdraw: async ({ t, openApp }) =>
    pressButton(
      await openJob({ t, openApp }, `/jobs/${SEED_BOOKING_IDS.confirmed}`),
      t('carer.withdraw.action'),
      t('carer.withdraw.keep'),
    ),
  incident: async ({ t, openApp }) =>
    pressButton(
      await openJob({ t, openApp }),
      t('emergency.incident.action'),
      t('emergency.incident.kind'),
    ),
  'last-report': async ({ t, openApp }) =>
    pressButton(await openJob({ t, openApp }), t('report.lastReport'), t('report.readings')),
  'report-form': tools => fillReport(tools, '72'),
  'report-impossible': async ({ t, openApp }) =>
    pressButton(
      await fillReport({ t, openApp }, '720'),
      t('report.form.send'),
      t('report.errors.reading_impossible'),
    ),
  'report-unusual': async ({ t, openApp }) =>
    pressButton(
      await fillReport({ t, openApp }, '172'),
      t('report.form.send'),
      t('report.form.unusualTitle'),
    ),
  week: tools => openScreen(tools, '/week', tools.t('carer.timeOff.add')),
  weekdays: async ({ t, openApp }) =>
    pressButton(
      await openScreen({ t, openApp }, '/week', t('carer.timeOff.add')),
      t('carer.week.weekdays'),
      t('carer.week.weekdaysHint'),
    ),
  async 'time-off-warning'({ t, openApp }) {
    const page = await openScreen({ t, openApp }, '/week', t('carer.timeOff.add'));
    await pressButton(page, t('carer.timeOff.add'), t('carer.timeOff.hint'));
    await page.getByRole('button', { name: t('carer.timeOff.endDate') }).click();
    await pickDate(page, await getThaiDate(4), t);
    return pressButton(page, t('common.save'), t('carer.timeOff.addAnyway'));
  },
  profile: tools => openScreen(tools, '/profile', tools.t('carer.profile.months')),
  async month({ t, openApp }) {
    const page = await openScreen({ t, openApp }, '/profile', t('carer.profile.months'));
    await page.getByRole('button', { name: '฿' }).first().click();
    return waitForText(page, t('codes.bookingStatus.completed'));
  },
});

defineScenes('care', {
  report: tools =>
    openAsRelative(
      tools,
      `/bookings/${SEED_BOOKING_IDS.closed}/report`,
      tools.t('report.followUp.book'),
    ),
  async 'report-reminder'(tools) {
    const relative = await signIn(TEST_PHONES.relative);
    const { items } = await relative.api.get(`/elders/${SEED_ELDER_IDS.malee}/reports`);
    const { bookingId } = items.findLast((report: ReportSummary) => report.service === 'escort');
    const path = `/bookings/${bookingId}/report`;
    return openAsRelative(tools, path, tools.t('report.followUp.remind'));
  },
  'report-not-ready': tools =>
    openAsRelative(
      tools,
      `/bookings/${SEED_BOOKING_IDS.confirmed}/report`,
      tools.t('report.notReadyTitle'),
    ),
  wellbeing: tools => openAsRelative(tools, '/wellbeing', tools.t('report.measures.pulse')),
  'wellbeing-elder': async tools =>
    openScreen(
      tools,
      '/wellbeing',
      tools.t('report.measures.pulse'),
      await signIn(TEST_PHONES.elder),
    ),
  async 'wellbeing-reports'({ t, openApp }) {
    const page = await openAsRelative({ t, openApp }, '/wellbeing', t('report.measures.pulse'));
    await page.getByText(t('report.wellbeing.reports'), { exact: true }).click();
    return waitForText(page, t('report.moods.tired'));
  },
  'wellbeing-empty': async tools =>
    openScreen(
      tools,
      '/wellbeing',
      tools.t('report.wellbeing.noTrendsTitle'),
      (await createFamily()).account,
    ),
  emergency: tools => openAsRelative(tools, '/emergency', tools.t('emergency.address')),
  'emergency-elder': async tools =>
    openScreen(tools, '/emergency', tools.t('emergency.address'), await signIn(TEST_PHONES.elder)),
  async incident(tools) {
    const { carer, relative, booking } = await createConfirmedJob();
    const incident = {
      id: randomUUID(),
      kind: 'fall',
      note: 'She slipped, and is sitting up now.',
    };
    await carer.api.post(`/jobs/${booking.id}/incidents`, incident);
    const path = `/bookings/${booking.id}`;
    return openScreen(tools, path, tools.t('emergency.incident.open'), relative);
  },
});
