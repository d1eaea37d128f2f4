import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createDose } from '../../dev/fake-api/handlers/medication';
import {
  createAccount,
  createFamily,
  getThaiDate,
  linkRelative,
  TEST_PHONES,
  type OpenOptions,
} from '../support';
import { LONG_MEDICINE_NAME, openAs, pressUntilText, type Tools } from '../support/careScenes';
import { confirmDose, createOpenDose } from '../support/medication';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

const { relative: RELATIVE, elder: ELDER } = TEST_PHONES;

async function openCalendar(tools: Tools, phone = RELATIVE, options?: OpenOptions): Promise<Page> {
  return waitForText(
    await openAs(tools, phone, '/medicines', options),
    tools.t('medication.list.title'),
  );
}

async function selectDay(page: Page, t: TFunction, dayCount: number): Promise<void> {
  const [date, today] = [await getThaiDate(dayCount), await getThaiDate()];
  if (date.slice(0, 7) !== today.slice(0, 7)) {
    await pressButton(page, t(`common.calendar.${date < today ? 'previousMonth' : 'nextMonth'}`));
  }
  await page.getByRole('radio', { name: new RegExp(` ${Number(date.slice(8))} `) }).click();
  await waitForText(page, t('medication.calendar.backToToday'));
}

async function openDay(
  tools: Tools,
  dayCount: number,
  phone = RELATIVE,
  options?: OpenOptions,
): Promise<Page> {
  const page = await openCalendar(tools, phone, options);
  await selectDay(page, tools.t, dayCount);
  return page;
}

function openDose(page: Page, t: TFunction, name: string): Promise<Page> {
  return pressUntilText(page, name, t('medication.dose.statusLabel'));
}

defineScenes('medication', {
  calendar: tools => openCalendar(tools),
  'calendar-elder': tools => openCalendar(tools, ELDER),
  'calendar-abroad': tools => openCalendar(tools, RELATIVE, { timezoneId: 'Australia/Sydney' }),
  'calendar-late-day': tools => openDay(tools, -2),
  ...createStateScenes('calendar', /\/dose-calendar$/, tools =>
    openAs(tools, RELATIVE, '/medicines'),
  ),
  async 'calendar-day-error'(tools) {
    const page = await openDay(tools, -2, RELATIVE, { failedRequests: /\/doses$/ });
    return waitForText(page, tools.t('common.retry'));
  },
  async 'calendar-empty-day'(tools) {
    const page = await openAs(tools, (await createOpenDose('relative')).account, '/medicines');
    await selectDay(page, tools.t, -1);
    return waitForText(page, tools.t('medication.calendar.emptyDay'));
  },
  async 'calendar-empty'({ openApp, t }) {
    const { account } = await createFamily();
    return waitForText(
      await openApp(account, { path: '/medicines' }),
      t('medication.calendar.emptyTitle'),
    );
  },
  async 'calendar-no-elder'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/medicines' });
    return waitForText(page, t('family.noElder.title'));
  },
  'dose-missed': async tools =>
    openDose(await openDay(tools, -5), tools.t, tools.t('medication.status.missed')),
  async 'dose-missed-elder'(tools) {
    const dose = createDose({
      status: 'missed',
      scheduledAt: `${await getThaiDate(-2)}T08:00:00+07:00`,
    });
    const page = await openDay(tools, -2, ELDER, {
      responsePatches: [[/\/doses$/, { doses: [dose], presentCarerName: null }]],
    });
    return openDose(page, tools.t, dose.name);
  },
  'dose-taken': async tools => openDose(await openDay(tools, -2), tools.t, 'แอมโลดิปีน'),
  'dose-future': async tools => openDose(await openDay(tools, 2), tools.t, 'แอมโลดิปีน'),
  async 'dose-long-name'(tools) {
    const { account } = await createOpenDose('relative', [LONG_MEDICINE_NAME]);
    return openDose(await openAs(tools, account, '/medicines'), tools.t, LONG_MEDICINE_NAME);
  },
  async 'elder-pending'({ openApp, t }) {
    const { account } = await createOpenDose('elder', ['เมตฟอร์มิน 500 มก.']);
    return waitForText(await openApp(account), t('medication.elder.confirm'));
  },
  async 'elder-several'({ openApp, t }) {
    const { account } = await createOpenDose('elder', ['เมตฟอร์มิน 500 มก.', LONG_MEDICINE_NAME]);
    return waitForText(await openApp(account), t('medication.elder.confirmAll'));
  },
  async 'elder-confirmed'({ openApp, t }) {
    const { account, confirm } = await createOpenDose('elder', ['เมตฟอร์มิน 500 มก.']);
    await confirm();
    return waitForText(await openApp(account), t('medication.elder.confirmed'));
  },
  async 'elder-all-taken'({ openApp, t }) {
    const { account, elder, medicationId, scheduledAt } = await createOpenDose('elder');
    await confirmDose(await linkRelative(account, elder.id), elder.id, medicationId, scheduledAt);
    return waitForText(await openApp(account), t('medication.elder.allTaken'));
  },
});
