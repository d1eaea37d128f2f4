import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { SEED_BOOKING_IDS, SEED_ELDER_IDS } from '../../server/dev/seed/test-logins';
import type { FollowUp, ReportSummary } from '../../src/api/generated';
import {
  addElder,
  createAccount,
  createConfirmedJob,
  createFamily,
  signIn,
  TEST_PHONES,
  type Account,
  type OpenOptions,
} from '../support';
import {
  LONG_ELDER,
  LONG_MEDICINE_NAME,
  LONG_NOTE,
  openAs,
  pressUntilText,
  type Tools,
} from '../support/careScenes';
import { addMedication } from '../support/medication';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';

const { relative: RELATIVE, elder: ELDER } = TEST_PHONES;
const REPORT_PATH = `/bookings/${SEED_BOOKING_IDS.closed}/report`;

async function openReport(tools: Tools, phone: string, options?: OpenOptions): Promise<Page> {
  return waitForText(await openAs(tools, phone, REPORT_PATH, options), tools.t('report.hospital'));
}

async function openReportList(tools: Tools, user: Account | string = RELATIVE): Promise<Page> {
  const page = await openAs(tools, user, '/wellbeing');
  await page.getByRole('radio', { name: tools.t('report.wellbeing.reports') }).click();
  return page;
}

async function openWellbeing(tools: Tools, phone: string): Promise<Page> {
  return waitForText(await openAs(tools, phone, '/wellbeing'), tools.t('report.measures.pulse'));
}

async function openEmergencyCard(tools: Tools, user: Account | string): Promise<Page> {
  return waitForText(await openAs(tools, user, '/emergency'), tools.t('emergency.address'));
}

defineScenes('care', {
  report: tools => openReport(tools, RELATIVE),
  'report-elder': tools => openReport(tools, ELDER),
  ...createStateScenes('report', /\/report$/, tools => openAs(tools, RELATIVE, REPORT_PATH)),
  async 'report-reminder'(tools) {
    const relative = await signIn(RELATIVE);
    const { items } = await relative.api.get(`/elders/${SEED_ELDER_IDS.malee}/reports`);
    const { bookingId } = items.findLast((report: ReportSummary) => report.service === 'escort');
    const page = await openAs(tools, relative, `/bookings/${bookingId}/report`);
    return waitForText(page, tools.t('report.followUp.remind'));
  },
  async 'report-booked'(tools) {
    const followUp: FollowUp = {
      status: 'booked',
      reminderDate: null,
      bookingId: SEED_BOOKING_IDS.live,
    };
    const page = await openReport(tools, RELATIVE, {
      responsePatches: [[/\/report$/, { followUp }]],
    });
    await page.getByText(tools.t('report.followUp.viewBooking')).scrollIntoViewIfNeeded();
    return page;
  },
  async 'report-not-ready'(tools) {
    const page = await openAs(tools, RELATIVE, `/bookings/${SEED_BOOKING_IDS.confirmed}/report`);
    return waitForText(page, tools.t('report.notReadyTitle'));
  },
  async 'report-no-access'(tools) {
    const page = await openAs(tools, await createAccount('relative'), REPORT_PATH);
    return waitForText(page, tools.t('common.errors.forbidden'));
  },
  wellbeing: tools => openWellbeing(tools, RELATIVE),
  'wellbeing-elder': tools => openWellbeing(tools, ELDER),
  ...createStateScenes('wellbeing', /\/wellbeing$/, tools => openAs(tools, RELATIVE, '/wellbeing')),
  async 'wellbeing-values'(tools) {
    const { t } = tools;
    return pressUntilText(
      await openWellbeing(tools, RELATIVE),
      t('report.wellbeing.showValues'),
      t('report.wellbeing.hideValues'),
    );
  },
  async 'wellbeing-empty'(tools) {
    const page = await openAs(tools, (await createFamily()).account, '/wellbeing');
    return waitForText(page, tools.t('report.wellbeing.noTrendsTitle'));
  },
  reports: async tools => waitForText(await openReportList(tools), tools.t('report.moods.tired')),
  'reports-elder': async tools =>
    waitForText(await openReportList(tools, ELDER), tools.t('report.moods.tired')),
  ...createStateScenes('reports', /\/reports$/, openReportList),
  async 'reports-empty'(tools) {
    const page = await openReportList(tools, (await createFamily()).account);
    return waitForText(page, tools.t('report.wellbeing.noReportsTitle'));
  },
  emergency: tools => openEmergencyCard(tools, RELATIVE),
  'emergency-elder': tools => openEmergencyCard(tools, ELDER),
  ...createStateScenes('emergency', /\/emergency-cards?$/, tools =>
    openAs(tools, RELATIVE, '/emergency'),
  ),
  async 'emergency-long-text'(tools) {
    const relative = await createAccount('relative');
    const elder = await addElder(relative, LONG_ELDER);
    await addMedication(relative, elder.id, { name: LONG_MEDICINE_NAME });
    return openEmergencyCard(tools, relative);
  },
  async 'emergency-no-elder'(tools) {
    const page = await openAs(tools, await createAccount('relative'), '/emergency');
    return waitForText(page, tools.t('family.noElder.title'));
  },
  async incident(tools) {
    const { carer, relative, booking } = await createConfirmedJob();
    const incident = { id: randomUUID(), kind: 'fall', note: LONG_NOTE };
    await carer.api.post(`/jobs/${booking.id}/incidents`, incident);
    const page = await openAs(tools, relative, `/bookings/${booking.id}`);
    return waitForText(page, tools.t('emergency.incident.open'));
  },
});
