import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createDose, createTakenDose } from '../../dev/fake-api/handlers/medication';
import { SEED_BOOKING_IDS } from '../../server/dev/seed/test-logins';
import { toThaiDate, toThaiTime } from '../../src/utils/thaiTime';
import {
  createAccount,
  createFamily,
  getServerNow,
  getThaiDate,
  pickTime,
  signIn,
  TEST_PHONES,
} from '../support';
import type { OpenApp, OpenOptions } from '../support';
import { addMedication, confirmDose } from '../support/medication';
import { defineScenes } from '../support/scenes';

interface Tools {
  openApp: OpenApp;
  t: TFunction;
}

const LONG_NAME = 'โลซาร์แทนโพแทสเซียมและไฮโดรคลอโรไทอะไซด์ 100/12.5 มก. (Losartan/HCTZ)';

/** Opens `path` as a seeded login. `{elder}` stands for Malee's profile. */
async function openSeeded(
  { openApp }: Tools,
  path: string,
  phone = TEST_PHONES.relative,
  options: OpenOptions = {},
) {
  const account = await signIn(phone);
  const { items } = await account.api.get('/elders');
  return openApp(account, { path: path.replace('{elder}', `/elders/${items[0].id}`), ...options });
}

async function openCalendar(tools: Tools, phone?: string, options?: OpenOptions) {
  const page = await openSeeded(tools, '/medicines', phone, options);
  await page.getByText(tools.t('medication.list.title')).waitFor();
  return page;
}

async function openPastDay(tools: Tools, daysAgo: number) {
  const page = await openCalendar(tools);
  const date = await getThaiDate(-daysAgo);
  if (date.slice(0, 7) !== (await getThaiDate()).slice(0, 7)) {
    await page.getByRole('button', { name: tools.t('common.calendar.previousMonth') }).click();
  }
  await page.getByRole('radio', { name: new RegExp(` ${Number(date.slice(8))} `) }).click();
  await page
    .getByRole('button', { name: tools.t('medication.status.taken') })
    .first()
    .waitFor();
  return page;
}

/** Creates an elder with a dose later today that can already be confirmed. */
async function createOpenDose(role: 'relative' | 'elder', names = ['Metformin 500 mg']) {
  const { account, elder } = await createFamily(role);
  const now = await getServerNow();
  const soon = now.getTime() + 30 * 60_000;
  const time = toThaiDate(soon) === toThaiDate(now) ? toThaiTime(soon) : '23:58';
  const medications = [];
  for (const name of names) {
    medications.push(await addMedication(account, elder.id, { name, times: [time] }));
  }
  const medicationId = medications[0]!.id;
  const scheduledAt = `${toThaiDate(now)}T${time}:00+07:00`;
  const confirm = () => confirmDose(account, elder.id, medicationId, scheduledAt);
  return { account, elder, medicationId, confirm };
}

/** Opens the seeded running job. Its doses are replaced, since none may be due at this hour. */
async function openLiveJob({ openApp, t }: Tools) {
  const carer = await signIn(TEST_PHONES.carer);
  const page = await openApp(carer, { path: '/settings' });
  await page.route('**/doses', async route => {
    const response = await route.fetch();
    const visit = await response.json();
    const doses = [
      createTakenDose({ isOwn: true }),
      createDose({ medicationId: 'medication-2', name: 'Aspirin 81 mg', canMarkMissed: true }),
    ];
    await route.fulfill({ response, json: { ...visit, doses, unresolvedCount: 1 } });
  });
  await page.goto(`/jobs/${SEED_BOOKING_IDS.live}`);
  return showText(page, t('medication.dose.addNote'));
}

async function openNewForm(tools: Tools) {
  const page = await openSeeded(tools, '{elder}/medicine');
  await page.getByText(tools.t('medication.form.timesSection')).waitFor();
  return page;
}

async function openEditForm(tools: Tools) {
  const page = await openSeeded(tools, '{elder}/medicines');
  await page.getByRole('button', { name: 'แอมโลดิปีน' }).click();
  await page.getByText(tools.t('medication.form.editNote')).waitFor();
  return page;
}

async function fillAllergicMedicine(tools: Tools) {
  const { t } = tools;
  const page = await openNewForm(tools);
  await page.getByLabel(t('medication.form.name')).fill('Penicillin V 250 mg');
  await page.getByRole('button', { name: t('medication.form.oneTablet') }).click();
  await page.getByRole('checkbox', { name: t('medication.form.morning') }).click();
  await page.getByRole('checkbox', { name: t('medication.form.evening') }).click();
  await page.getByRole('alert').waitFor();
  return page;
}

async function saveUntilWarning(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('medication.form.save') }).click();
  await page.getByText(t('medication.warnings.title')).waitFor();
  return page;
}

async function showText(page: Page, text: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page;
}

defineScenes('medication', {
  calendar: tools => openCalendar(tools),
  'calendar-elder': tools => openCalendar(tools, TEST_PHONES.elder),
  'calendar-abroad': tools => openCalendar(tools, undefined, { timezoneId: 'Australia/Sydney' }),
  'calendar-late-day': tools => openPastDay(tools, 2),
  async 'calendar-offline'(tools) {
    const page = await openCalendar(tools);
    await page.context().setOffline(true);
    return showText(page, tools.t('common.offline'));
  },
  async 'calendar-loading'(tools) {
    const page = await openSeeded(tools, '/');
    await page.route('**/dose-calendar?*', () => undefined);
    await page.getByRole('tab', { name: tools.t('navigation.tabs.Medicines') }).click();
    return showText(page, tools.t('medication.calendar.title'));
  },
  async 'calendar-error'(tools) {
    const page = await openSeeded(tools, '/');
    await page.route('**/dose-calendar?*', route => route.abort());
    await page.getByRole('tab', { name: tools.t('navigation.tabs.Medicines') }).click();
    return showText(page, tools.t('common.loadFailed'));
  },
  async 'calendar-empty'({ openApp, t }) {
    const { account } = await createFamily();
    return showText(
      await openApp(account, { path: '/medicines' }),
      t('medication.calendar.emptyTitle'),
    );
  },
  async 'calendar-no-elder'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/medicines' });
    return showText(page, t('family.noElder.title'));
  },
  async 'dose-missed'(tools) {
    const page = await openPastDay(tools, 5);
    await page.getByRole('button', { name: tools.t('medication.status.missed') }).click();
    return showText(page, tools.t('medication.dose.statusLabel'));
  },
  async 'dose-taken'(tools) {
    const page = await openPastDay(tools, 2);
    await page.getByRole('button', { name: 'แอมโลดิปีน' }).click();
    return showText(page, tools.t('medication.dose.author'));
  },
  async 'dose-long-name'({ openApp, t }) {
    const { account } = await createOpenDose('relative', [LONG_NAME]);
    const page = await openApp(account, { path: '/medicines' });
    await page.getByRole('button', { name: LONG_NAME }).click();
    return showText(page, t('medication.dose.statusLabel'));
  },
  async 'carer-check'({ openApp, t }) {
    const page = await openLiveJob({ openApp, t });
    await page.getByText(t('medication.summary.title')).scrollIntoViewIfNeeded();
    return page;
  },
  async 'carer-note'({ openApp, t }) {
    const page = await openLiveJob({ openApp, t });
    await page
      .getByRole('button', { name: t('medication.dose.addNote') })
      .first()
      .click();
    return showText(page, t('medication.dose.statusLabel'));
  },
  async 'elder-pending'({ openApp, t }) {
    const { account } = await createOpenDose('elder', ['เมตฟอร์มิน 500 มก.']);
    return showText(await openApp(account), t('medication.elder.confirm'));
  },
  async 'elder-several'({ openApp, t }) {
    const { account } = await createOpenDose('elder', ['เมตฟอร์มิน 500 มก.', LONG_NAME]);
    return showText(await openApp(account), t('medication.elder.confirmAll'));
  },
  async 'elder-confirmed'({ openApp, t }) {
    const { account, confirm } = await createOpenDose('elder', ['เมตฟอร์มิน 500 มก.']);
    await confirm();
    return showText(await openApp(account), t('medication.elder.confirmed'));
  },
  list: async tools =>
    showText(await openSeeded(tools, '{elder}/medicines'), tools.t('medication.list.current')),
  'form-new': openNewForm,
  'form-edit': openEditForm,
  'form-allergy': fillAllergicMedicine,
  'form-allergy-dialog': async tools =>
    saveUntilWarning(await fillAllergicMedicine(tools), tools.t),
  async 'form-errors'(tools) {
    const page = await openNewForm(tools);
    await page.getByRole('radio', { name: tools.t('medication.schedule.chosenDays') }).click();
    await page.getByRole('button', { name: tools.t('medication.form.save') }).click();
    return showText(page, tools.t('medication.form.checkFields'));
  },
  async 'form-repeat-dialog'({ openApp, t }) {
    const { account, elder, medicationId, confirm } = await createOpenDose('relative');
    await confirm();
    const page = await openApp(account, { path: `/elders/${elder.id}/medicine/${medicationId}` });
    await page.getByRole('button', { name: t('medication.form.timeLabel', { number: 1 }) }).click();
    await pickTime(page, '23:59');
    return saveUntilWarning(page, t);
  },
  async 'form-delete-dialog'(tools) {
    const page = await openEditForm(tools);
    await page.getByRole('button', { name: tools.t('medication.form.delete') }).click();
    return showText(page, tools.t('medication.form.deleteMessage'));
  },
  'doctor-summary': async tools =>
    showText(
      await openSeeded(tools, '{elder}/doctor-summary'),
      tools.t('medication.summary.share'),
    ),
  reminders: async tools =>
    showText(await openSeeded(tools, '/dose-reminders'), tools.t('medication.reminders.intro')),
  async 'reminders-blocked'(tools) {
    const storage = { 'dev.permission.notifications': 'blocked' };
    const page = await openSeeded(tools, '/dose-reminders', TEST_PHONES.elder, { storage });
    return showText(page, tools.t('notifications.permission.blockedTitle'));
  },
});
