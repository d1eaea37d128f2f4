import type { Readings } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export interface Measure {
  name: 'pressure' | 'pulse' | 'temperature' | 'glucose';
  readingNames: (keyof Readings)[];
  icon: IconName;
  tone: Tone;
}

export const MEASURES: Measure[] = [
  { name: 'pressure', readingNames: ['systolic', 'diastolic'], icon: 'activity', tone: 'primary' },
  { name: 'pulse', readingNames: ['pulse'], icon: 'heart', tone: 'violet' },
  { name: 'temperature', readingNames: ['temperature'], icon: 'thermometer', tone: 'orange' },
  { name: 'glucose', readingNames: ['glucose'], icon: 'droplet', tone: 'teal' },
];

/** Returns the measure's values, or an empty list if it was not taken. */
export function listValues({ readingNames }: Measure, readings: Readings): number[] {
  return readingNames.flatMap(name => readings[name] ?? []);
}

/** "128/82" or "36.6" */
export function formatValues(measure: Measure, readings: Readings): string {
  return listValues(measure, readings).join('/');
}

export function listTakenMeasures(readings: Readings): Measure[] {
  return MEASURES.filter(measure => listValues(measure, readings).length > 0);
}
