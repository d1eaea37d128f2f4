import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createDose, createTakenDose } from '../../dev/fake-api/handlers/medication';
import { SEED_BOOKING_IDS } from '../../server/dev/seed/test-logins';
import type { Job, Step } from '../../src/api/generated';
import {
  createAcceptedJob,
  failRequests,
  signIn,
  TEST_PHONES,
  type Account,
  type OpenOptions,
} from '../support';
import { LONG_ELDER, LONG_NOTE, openAs, pressUntilText, type Tools } from '../support/careScenes';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';

const { carer: CARER } = TEST_PHONES;
const LIVE_JOB_PATH = `/jobs/${SEED_BOOKING_IDS.live}`;
const REPORT_FORM_PATH = `${LIVE_JOB_PATH}/report`;
const JOB_PATTERN = /^\/jobs\/[^/]+$/;
const DOSES_PATTERN = /\/doses$/;
const ESCORT_STEPS: Step[] = [
  'departed',
  'arrived',
  'registered',
  'seeing_doctor',
  'medicine',
  'returning',
  'home',
];

async function openJob(
  tools: Tools,
  path = LIVE_JOB_PATH,
  options?: OpenOptions,
  carer: Account | string = CARER,
): Promise<Page> {
  return waitForText(
    await openAs(tools, carer, path, options),
    tools.t('family.fields.bloodGroup'),
  );
}

/** Opens the seeded escort as it is after `currentStep`, with no dose due. */
async function openJobAtStep(
  tools: Tools,
  currentStep: Step,
  overrides?: Partial<Job>,
): Promise<Page> {
  const job: Job = await (await signIn(CARER)).api.get(LIVE_JOB_PATH);
  const recordedStepCount = ESCORT_STEPS.indexOf(currentStep) + 1;
  const step = ESCORT_STEPS[recordedStepCount] ?? 'done';
  const fields: Partial<Job> = {
    currentStep,
    recordedStepCount,
    nextStep: { step, isSkippable: step === 'medicine', blocker: null },
    steps: job.steps.map((item, index) =>
      index < recordedStepCount
        ? { ...item, outcome: 'done', at: item.at ?? job.currentStepAt }
        : { ...item, outcome: null, at: null, note: null },
    ),
    ...overrides,
  };
  return openJob(tools, LIVE_JOB_PATH, {
    responsePatches: [
      [JOB_PATTERN, fields],
      [DOSES_PATTERN, { doses: [], unresolvedCount: 0 }],
    ],
  });
}

/** Replaces the seeded job's doses, since none may be due at this hour. */
async function openDoseCheck(tools: Tools): Promise<Page> {
  const doses = [
    createTakenDose({ isOwn: true }),
    createDose({ medicationId: 'medication-2', name: 'Aspirin 81 mg', canMarkMissed: true }),
  ];
  const page = await openJob(tools, LIVE_JOB_PATH, {
    responsePatches: [[DOSES_PATTERN, { doses, unresolvedCount: 1 }]],
  });
  await page.getByText(tools.t('medication.dose.addNote')).scrollIntoViewIfNeeded();
  return page;
}

function openStepSheet(page: Page, t: TFunction): Promise<Page> {
  return pressUntilText(page, t('carer.step.next', { step: '' }), t('carer.step.confirm'));
}

async function fillReport(tools: Tools, pulse: string): Promise<Page> {
  const { t } = tools;
  const page = await openAs(tools, CARER, REPORT_FORM_PATH);
  await page.getByRole('radio', { name: t('report.moods.cheerful') }).click();
  await page.getByRole('checkbox', { name: t('report.helpOptions.mobility') }).click();
  await page.getByRole('radio', { name: t('report.mealOptions.ate_well') }).click();
  await page.getByLabel(t('report.readingNames.systolic')).fill('128');
  await page.getByLabel(t('report.readingNames.diastolic')).fill('78');
  await page.getByLabel(t('report.readingNames.pulse')).fill(pulse);
  return page;
}

defineScenes('job', {
  ...Object.fromEntries(
    ESCORT_STEPS.map(step => [
      `after-${step.replace('_', '-')}`,
      (tools: Tools) => openJobAtStep(tools, step),
    ]),
  ),
  ...createStateScenes('job', JOB_PATTERN, tools => openAs(tools, CARER, LIVE_JOB_PATH)),
  confirmed: tools => openJob(tools, `/jobs/${SEED_BOOKING_IDS.confirmed}`),
  late: tools =>
    openJob(tools, `/jobs/${SEED_BOOKING_IDS.confirmed}`, {
      responsePatches: [
        [
          JOB_PATTERN,
          { isLate: true, nextStep: { step: 'departed', isSkippable: false, blocker: null } },
        ],
      ],
    }),
  async 'awaiting-deposit'(tools) {
    const { carer, booking } = await createAcceptedJob({}, LONG_ELDER);
    return openJob(tools, `/jobs/${booking.id}`, {}, carer);
  },
  async completed(tools) {
    const page = await openAs(tools, CARER, `/jobs/${SEED_BOOKING_IDS.closed}`);
    return waitForText(page, tools.t('carer.job.completedMessage'));
  },
  async cancelled(tools) {
    const page = await openAs(tools, CARER, `/jobs/${SEED_BOOKING_IDS.closed}`, {
      responsePatches: [[JOB_PATTERN, { status: 'cancelled' }]],
    });
    return waitForText(page, tools.t('carer.job.cancelledTitle'));
  },
  async 'no-access'(tools) {
    const page = await openAs(tools, CARER, `/jobs/${SEED_BOOKING_IDS.declined}`);
    return waitForText(page, tools.t('carer.job.noAccessTitle'));
  },
  async 'sections-error'(tools) {
    const failedRequests = /\/(emergency-card|doses)$/;
    const page = await openAs(tools, CARER, LIVE_JOB_PATH, { failedRequests });
    return waitForText(page, tools.t('common.retry'));
  },
  step: async tools => openStepSheet(await openJob(tools), tools.t),
  'step-done': async tools =>
    openStepSheet(await openJobAtStep(tools, 'home', { hasReport: true }), tools.t),
  async 'step-not-needed'(tools) {
    const { t } = tools;
    const page = await openStepSheet(await openJob(tools), t);
    await page.getByRole('checkbox', { name: t('carer.step.notNeeded') }).click();
    return pressUntilText(page, t('carer.step.confirmNotNeeded'), t('common.errors.required'));
  },
  async 'step-failed'(tools) {
    const { t } = tools;
    const page = await openStepSheet(await openJob(tools), t);
    await page.getByLabel(t('carer.step.note')).fill(LONG_NOTE);
    await failRequests(page, /\/steps$/);
    return pressUntilText(page, t('carer.step.confirm'), t('common.errors.network'));
  },
  async 'step-discard'(tools) {
    const { t } = tools;
    const page = await openStepSheet(await openJob(tools), t);
    await page.getByLabel(t('carer.step.note')).fill(LONG_NOTE);
    return pressUntilText(page, t('common.close'), t('common.unsavedChanges.title'));
  },
  doses: openDoseCheck,
  async 'dose-note'(tools) {
    const { t } = tools;
    return pressUntilText(
      await openDoseCheck(tools),
      t('medication.dose.addNote'),
      t('medication.dose.statusLabel'),
    );
  },
  async withdraw(tools) {
    const { t } = tools;
    const page = await openJob(tools, `/jobs/${SEED_BOOKING_IDS.confirmed}`);
    return pressUntilText(page, t('carer.withdraw.action'), t('carer.withdraw.keep'));
  },
  async incident(tools) {
    const { t } = tools;
    return pressUntilText(
      await openJob(tools),
      t('emergency.incident.action'),
      t('emergency.incident.kind'),
    );
  },
  async 'last-report'(tools) {
    const { t } = tools;
    return pressUntilText(await openJob(tools), t('report.lastReport'), t('report.readings'));
  },
  async 'emergency-card'(tools) {
    const { t } = tools;
    return pressUntilText(await openJob(tools), t('emergency.title'), t('emergency.address'));
  },
});

defineScenes('report-form', {
  ...createStateScenes('form', /\/reports$/, tools => openAs(tools, CARER, REPORT_FORM_PATH)),
  filled: tools => fillReport(tools, '72'),
  async 'no-consent'(tools) {
    const page = await openAs(tools, CARER, REPORT_FORM_PATH, {
      responsePatches: [[/\/reports$/, { canRecordHealth: false }]],
    });
    return waitForText(page, tools.t('report.form.noConsent'));
  },
  async 'no-access'(tools) {
    const page = await openAs(tools, CARER, `/jobs/${SEED_BOOKING_IDS.closed}/report`);
    return waitForText(page, tools.t('carer.job.noAccessTitle'));
  },
  async impossible(tools) {
    const { t } = tools;
    return pressUntilText(
      await fillReport(tools, '720'),
      t('report.form.send'),
      t('report.errors.reading_impossible'),
    );
  },
  async unusual(tools) {
    const { t } = tools;
    return pressUntilText(
      await fillReport(tools, '172'),
      t('report.form.send'),
      t('report.form.unusualTitle'),
    );
  },
  async failed(tools) {
    const { t } = tools;
    const page = await fillReport(tools, '72');
    await failRequests(page, /\/report$/);
    return pressUntilText(page, t('report.form.send'), t('common.errors.network'));
  },
  async photo(tools) {
    const { t } = tools;
    const page = await openAs(tools, CARER, REPORT_FORM_PATH);
    return pressUntilText(page, t('report.form.addPhoto'), t('common.image.gallery'));
  },
});
