import type { Readings } from './reports.schemas.js';

type ReadingName = keyof Readings;
type Range = [minimum: number, maximum: number];
type ReadingIssue = 'required' | 'reading_impossible' | 'reading_unusual';

/** These ranges catch typing mistakes. They are not clinical thresholds. */
export const READING_RANGES: Record<ReadingName, { possible: Range; usual: Range }> = {
  systolic: { possible: [40, 300], usual: [80, 200] },
  diastolic: { possible: [20, 200], usual: [40, 120] },
  pulse: { possible: [20, 250], usual: [40, 140] },
  temperature: { possible: [30, 45], usual: [35, 40] },
  glucose: { possible: [20, 1000], usual: [50, 400] },
};

function isInRange(value: number, [minimum, maximum]: Range): boolean {
  return value >= minimum && value <= maximum;
}

export function findReadingIssues(readings: Readings): Partial<Record<ReadingName, ReadingIssue>> {
  const issues: Partial<Record<ReadingName, ReadingIssue>> = {};
  for (const name of Object.keys(READING_RANGES) as ReadingName[]) {
    const value = readings[name];
    if (value === undefined) continue;
    const { possible, usual } = READING_RANGES[name];
    if (!isInRange(value, possible)) issues[name] = 'reading_impossible';
    else if (!isInRange(value, usual)) issues[name] = 'reading_unusual';
  }

  const { systolic, diastolic } = readings;
  if (systolic === undefined) {
    if (diastolic !== undefined) issues.systolic = 'required';
  } else if (diastolic === undefined) {
    issues.diastolic = 'required';
  } else if (diastolic >= systolic) {
    issues.diastolic = 'reading_impossible';
  }
  return issues;
}
