import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import { SEED_ELDER_IDS } from '../../server/dev/seed/test-logins';
import {
  addElder,
  createAccount,
  createFamily,
  createVerifiedCarer,
  getThaiDate,
  pickTime,
  setOffline,
  TEST_PHONES,
  type Account,
} from '../support';
import {
  LONG_ELDER,
  LONG_MEDICINE_NAME,
  openAs,
  pressUntilText,
  type Tools,
} from '../support/careScenes';
import { addMedication, createOpenDose } from '../support/medication';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

const { relative: RELATIVE, elder: ELDER } = TEST_PHONES;
const ELDER_PATH = `/elders/${SEED_ELDER_IDS.malee}`;
const LIST_PATH = `${ELDER_PATH}/medicines`;
const SUMMARY_PATH = `${ELDER_PATH}/doctor-summary`;

async function openList(tools: Tools, phone = RELATIVE): Promise<Page> {
  return waitForText(await openAs(tools, phone, LIST_PATH), tools.t('medication.list.current'));
}

async function openNewForm(tools: Tools, phone = RELATIVE): Promise<Page> {
  const page = await openAs(tools, phone, `${ELDER_PATH}/medicine`);
  return waitForText(page, tools.t('medication.form.timesSection'));
}

async function openEditForm(tools: Tools, phone = RELATIVE): Promise<Page> {
  return pressUntilText(
    await openList(tools, phone),
    'แอมโลดิปีน',
    tools.t('medication.form.editNote'),
  );
}

async function openConflict(tools: Tools): Promise<Page> {
  const { t } = tools;
  const { account, elder, medicationId } = await createOpenDose('relative');
  const page = await openAs(tools, account, `/elders/${elder.id}/medicine/${medicationId}`);
  await pressButton(page, t('medication.form.twoTablets'));
  const path = `/elders/${elder.id}/medications`;
  const [{ name, dose, mealTiming, times, weekdays, startDate, endDate, version }] = (
    await account.api.get(path)
  ).items;
  const fields = { name, dose, mealTiming, times, weekdays, startDate, endDate, version };
  await account.api.put(`${path}/${medicationId}`, { ...fields, notes: 'Do not crush' });
  return pressUntilText(page, t('medication.form.save'), t('medication.form.loadLatest'));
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

function saveUntilWarning(page: Page, t: TFunction): Promise<Page> {
  return pressUntilText(page, t('medication.form.save'), t('medication.warnings.title'));
}

async function openSummary(
  tools: Tools,
  user: Account | string,
  path = SUMMARY_PATH,
): Promise<Page> {
  return waitForText(await openAs(tools, user, path), tools.t('medication.summary.source'));
}

defineScenes('medication', {
  list: tools => openList(tools),
  'list-elder': tools => openList(tools, ELDER),
  ...createStateScenes('list', /\/medications$/, tools => openAs(tools, RELATIVE, LIST_PATH)),
  async 'list-empty'(tools) {
    const { account, elder } = await createFamily();
    const page = await openAs(tools, account, `/elders/${elder.id}/medicines`);
    return waitForText(page, tools.t('medication.calendar.emptyTitle'));
  },
  async 'list-long-text'(tools) {
    const { account, elder } = await createFamily();
    await addMedication(account, elder.id, {
      name: LONG_MEDICINE_NAME,
      times: ['06:00', '10:00', '14:00', '18:00', '22:00'],
      weekdays: [1, 2, 3, 4, 5],
      startDate: await getThaiDate(2),
      endDate: await getThaiDate(30),
    });
    return waitForText(
      await openAs(tools, account, `/elders/${elder.id}/medicines`),
      LONG_MEDICINE_NAME,
    );
  },
  'form-new': tools => openNewForm(tools),
  'form-edit': tools => openEditForm(tools),
  'form-edit-elder': tools => openEditForm(tools, ELDER),
  'form-allergy': fillAllergicMedicine,
  'form-allergy-dialog': async tools =>
    saveUntilWarning(await fillAllergicMedicine(tools), tools.t),
  async 'form-errors'(tools) {
    const page = await openNewForm(tools);
    await page.getByRole('radio', { name: tools.t('medication.schedule.chosenDays') }).click();
    await page.getByRole('button', { name: tools.t('medication.form.save') }).click();
    return waitForText(page, tools.t('medication.form.checkFields'));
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
    return waitForText(page, tools.t('medication.form.deleteMessage'));
  },
  async 'form-discard-dialog'(tools) {
    const { t } = tools;
    const page = await openNewForm(tools);
    await page.getByLabel(t('medication.form.name')).fill('Aspirin');
    return pressUntilText(page, t('common.back'), t('common.unsavedChanges.title'));
  },
  'form-conflict': openConflict,
  'form-conflict-loaded': async tools =>
    pressUntilText(
      await openConflict(tools),
      tools.t('medication.form.loadLatest'),
      tools.t('family.form.conflict.savedValues'),
    ),
  async 'form-offline'(tools) {
    const page = await openEditForm(tools);
    await setOffline(page, true);
    return waitForText(page, tools.t('common.needsConnection'));
  },
  async 'form-deleted'(tools) {
    const page = await openAs(tools, RELATIVE, `${ELDER_PATH}/medicine/${randomUUID()}`);
    return waitForText(page, tools.t('medication.form.goneTitle'));
  },
  'doctor-summary': tools => openSummary(tools, RELATIVE),
  'doctor-summary-elder': tools => openSummary(tools, ELDER),
  ...createStateScenes('doctor-summary', /\/doctor-summary$/, tools =>
    openAs(tools, RELATIVE, SUMMARY_PATH),
  ),
  async 'doctor-summary-empty'(tools) {
    const relative = await createAccount('relative');
    const elder = await addElder(relative, LONG_ELDER);
    return openSummary(tools, relative, `/elders/${elder.id}/doctor-summary`);
  },
  async 'doctor-summary-no-access'(tools) {
    const page = await openAs(tools, await createVerifiedCarer(), SUMMARY_PATH);
    return waitForText(page, tools.t('carer.job.noAccessTitle'));
  },
  reminders: async tools =>
    waitForText(
      await openAs(tools, RELATIVE, '/dose-reminders'),
      tools.t('medication.reminders.intro'),
    ),
  ...createStateScenes('reminders', /\/dose-reminders$/, tools =>
    openAs(tools, RELATIVE, '/dose-reminders'),
  ),
  async 'reminders-blocked'(tools) {
    const storage = { 'dev.permission.notifications': 'blocked' };
    const page = await openAs(tools, ELDER, '/dose-reminders', { storage });
    return waitForText(page, tools.t('notifications.permission.blockedTitle'));
  },
});
