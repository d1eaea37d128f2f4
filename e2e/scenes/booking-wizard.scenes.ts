import type { Page } from '@playwright/test';

import {
  createAccount,
  createFamily,
  failRequests,
  getThaiDate,
  holdRequests,
  patchResponses,
  pickDate,
  pickTime,
  setOffline,
  signIn,
  TEST_PHONES,
} from '../support';
import {
  asElder,
  createJobWithLongNames,
  openAsRelative,
  pressLastButton,
  type SceneTools,
} from '../support/bookingScenes';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';

const CARERS_PATH = /^\/carers$/;
const FREE_DAY_COUNT = 12;

async function openService(tools: SceneTools): Promise<Page> {
  return waitForText(await openAsRelative(tools, '/book'), '฿600');
}

async function openSchedule(
  tools: SceneTools,
  service: 'home_care' | 'escort',
  dayCount = FREE_DAY_COUNT,
): Promise<Page> {
  const page = await openAsRelative(tools, `/book?service=${service}`);
  await pickDate(page, await getThaiDate(dayCount), tools.t);
  return page;
}

async function chooseFullDay(tools: SceneTools, dayCount?: number): Promise<Page> {
  const page = await openSchedule(tools, 'home_care', dayCount);
  await page.getByRole('radio', { name: tools.t('codes.slot.full_day') }).click();
  return page;
}

async function chooseAppointment(tools: SceneTools, time: string, dayCount?: number) {
  const page = await openSchedule(tools, 'escort', dayCount);
  await pressLastButton(page, tools.t('booking.wizard.schedule.appointmentTime'));
  await pickTime(page, time);
  return page;
}

async function openHospitals(tools: SceneTools): Promise<Page> {
  const page = await chooseAppointment(tools, '09:30');
  await pressLastButton(page, `${tools.t('booking.facts.hospital')}:`);
  return waitForText(page, tools.t('codes.province.TH-10'));
}

async function openDepartments(tools: SceneTools): Promise<Page> {
  const page = await openHospitals(tools);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await pressLastButton(page, `${tools.t('booking.facts.department')}:`);
  return waitForText(page, tools.t('codes.department.cardiology'));
}

async function openRequirements(tools: SceneTools): Promise<Page> {
  const page = await chooseFullDay(tools);
  await pressLastButton(page, tools.t('common.continue'));
  return waitForText(page, tools.t('booking.wizard.requirements.traits'));
}

async function openCarers(tools: SceneTools): Promise<Page> {
  const page = await openRequirements(tools);
  await pressLastButton(page, tools.t('booking.rematch.showCarers'));
  return page;
}

async function openCarerProfile(tools: SceneTools): Promise<Page> {
  const page = await openCarers(tools);
  await page.getByText(tools.t('booking.wizard.carers.bestMatch'), { exact: true }).click();
  return page;
}

async function openSummary(tools: SceneTools): Promise<Page> {
  const page = await openCarers(tools);
  await pressLastButton(page, tools.t('booking.wizard.carers.continueBestMatch'));
  return waitForText(page, tools.t('booking.wizard.summary.health'));
}

async function submitWithRefusal(tools: SceneTools, json: object): Promise<Page> {
  const page = await openSummary(tools);
  await page.route('**/bookings', async route =>
    route.fulfill({ status: 409, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await pressLastButton(page, tools.t('booking.wizard.summary.submit'));
  return page;
}

defineScenes('booking-wizard', {
  service: openService,
  'service-elder': asElder(openService),
  async 'service-long-name'({ openApp }) {
    const { relative } = await createJobWithLongNames();
    return waitForText(await openApp(relative, { path: '/book' }), '฿600');
  },
  async 'no-elder'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/book' });
    return waitForText(page, t('booking.wizard.noElderTitle'));
  },
  async discard(tools) {
    const page = await chooseFullDay(tools);
    await pressLastButton(page, tools.t('common.back'));
    return waitForText(page, tools.t('common.unsavedChanges.title'));
  },

  schedule: tools => chooseFullDay(tools),
  'schedule-elder': asElder(chooseFullDay),
  ...createStateScenes('schedule', /^\/booking-options$/, tools =>
    openAsRelative(tools, '/book?service=home_care'),
  ),
  async 'schedule-too-soon'(tools) {
    const page = await openAsRelative(tools, '/book?service=home_care');
    const { slots } = await (await signIn(TEST_PHONES.relative)).api.get('/booking-options');
    await patchResponses(page, /^\/booking-options$/, {
      slots: slots.map(option => ({
        ...option,
        unavailableReason: option.startTime === '08:00' ? 'too_soon' : null,
      })),
    });
    await pickDate(page, await getThaiDate(2), tools.t);
    return waitForText(page, tools.t('booking.wizard.schedule.unavailable.too_soon'));
  },
  async 'schedule-overlap'(tools) {
    const page = await chooseFullDay(tools, 5);
    return waitForText(page, tools.t('booking.errors.booking_overlap'));
  },
  escort: async tools => waitForText(await chooseAppointment(tools, '09:30'), '07:30'),
  async 'escort-too-soon'(tools) {
    const page = await chooseAppointment(tools, '00:30', 1);
    return waitForText(page, tools.t('booking.errors.booking_too_soon', { minLeadHours: 24 }));
  },
  hospitals: openHospitals,
  async 'hospitals-empty'(tools) {
    const page = await openHospitals(tools);
    await page.getByRole('dialog').getByRole('textbox').fill('zzz');
    return waitForText(page, tools.t('booking.wizard.hospital.emptyTitle'));
  },
  departments: openDepartments,

  requirements: openRequirements,
  'requirements-elder': asElder(openRequirements),

  carers: openCarers,
  'carers-elder': asElder(openCarers),
  ...createStateScenes('carers', CARERS_PATH, openCarers),
  'carer-profile': openCarerProfile,
  'carer-profile-elder': asElder(openCarerProfile),
  ...createStateScenes('carer-profile', /^\/carers\/[^/]+$/, openCarerProfile),
  async 'no-match'(tools) {
    const { t } = tools;
    const page = await openRequirements(tools);
    await page.getByRole('checkbox', { name: t('codes.spokenLanguage.malay') }).click();
    await page.getByRole('checkbox', { name: t('codes.spokenLanguage.thai'), exact: true }).click();
    await page.getByRole('checkbox', { name: t('codes.trait.own_vehicle') }).click();
    await pressLastButton(page, t('booking.rematch.showCarers'));
    return waitForText(page, t('booking.wizard.carers.emptyTitle'));
  },

  summary: openSummary,
  'summary-elder': asElder(openSummary),
  async 'summary-escort'(tools) {
    const { t } = tools;
    const page = await openDepartments(tools);
    await page.getByRole('radio', { name: t('codes.department.cardiology') }).click();
    await pressLastButton(page, t('common.continue'));
    await pressLastButton(page, t('booking.rematch.showCarers'));
    await page.getByText(t('booking.wizard.carers.bestMatch'), { exact: true }).click();
    await page.getByRole('dialog').getByRole('button').last().click();
    return waitForText(page, t('booking.wizard.summary.health'));
  },
  async 'summary-offline'(tools) {
    const page = await openSummary(tools);
    await setOffline(page, true);
    return waitForText(page, tools.t('common.needsConnection'));
  },
  async 'summary-sending'({ openApp, t }) {
    // The held request is sent when the page closes, so it must not book for the seeded family.
    const { account } = await createFamily();
    const page = await openSummary({ t, openApp: (_, options) => openApp(account, options) });
    await holdRequests(page, /^\/bookings$/);
    await pressLastButton(page, t('booking.wizard.summary.submit'));
    return page;
  },
  async 'summary-error'(tools) {
    const page = await openSummary(tools);
    await failRequests(page, /^\/bookings$/);
    await pressLastButton(page, tools.t('booking.wizard.summary.submit'));
    await page.getByRole('alert').waitFor();
    return page;
  },
  async 'price-changed'(tools) {
    const details = { price: 1750, deposit: 525 };
    const page = await submitWithRefusal(tools, { code: 'price_changed', details });
    return waitForText(page, tools.t('booking.wizard.summary.priceChangedTitle'));
  },
  async 'carer-unavailable'(tools) {
    const page = await submitWithRefusal(tools, { code: 'carer_unavailable' });
    return waitForText(page, tools.t('booking.errors.carer_unavailable'));
  },
});
