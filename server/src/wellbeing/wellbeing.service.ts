import { eq } from 'drizzle-orm';
import type { Context } from '../context.js';
import { listWeeklyAdherence } from '../doses/adherence.service.js';
import { getElderRow } from '../elders/elders.service.js';
import { selectReports } from '../reports/reports.queries.js';
import { visitReports } from '../reports/reports.tables.js';
import type { Wellbeing } from './wellbeing.schemas.js';

export async function getWellbeing(context: Context, elderId: string): Promise<Wellbeing> {
  const { wellbeingReportCount, wellbeingWeekCount } = context.config.rules;
  const elder = await getElderRow(context, elderId);
  const isElderReport = eq(visitReports.elderId, elderId);
  const reports = await selectReports(context, isElderReport, wellbeingReportCount);
  return {
    elderName: elder.name,
    measurements: reports
      .map(report => ({ at: report.submittedAt, readings: report.content.readings }))
      .filter(({ readings }) => Object.keys(readings).length > 0)
      .reverse(),
    weeks: await listWeeklyAdherence(context, elderId, wellbeingWeekCount),
  };
}
