import type { Option } from '../../components';

/** Turns a group of strings, keyed by code, into options. */
export function listOptions<Code extends string>(labels: Record<Code, string>): Option<Code>[] {
  return (Object.keys(labels) as Code[]).map(value => ({ value, label: labels[value] }));
}
