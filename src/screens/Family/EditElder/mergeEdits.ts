import { isEqual } from '../../../utils/forms';
import type { ElderFormValues, FieldName } from '../ElderForm/formValues';

function mergeField(base: unknown, local: unknown, remote: unknown): unknown {
  if (Array.isArray(base) && Array.isArray(local) && Array.isArray(remote)) {
    const isKept = (entry: unknown): boolean =>
      !base.includes(entry) || (local.includes(entry) && remote.includes(entry));
    return [...new Set([...remote, ...local])].filter(isKept);
  }
  return isEqual(base, local) ? remote : local;
}

/**
 * Merges two edits of `base`. A list gets the additions and removals of both. Any other field that
 * both changed keeps the `local` value.
 */
export function mergeEdits(
  base: ElderFormValues,
  local: ElderFormValues,
  remote: ElderFormValues,
): ElderFormValues {
  const names = Object.keys(base) as FieldName[];
  const entries = names.map(name => [name, mergeField(base[name], local[name], remote[name])]);
  return Object.fromEntries(entries);
}

/** Lists the `names` that `remote` changed to something other than the `local` value. */
export function listRemoteChanges(
  names: readonly FieldName[],
  base: ElderFormValues,
  local: ElderFormValues,
  remote: ElderFormValues,
): FieldName[] {
  return names.filter(
    name => !isEqual(remote[name], base[name]) && !isEqual(remote[name], local[name]),
  );
}
