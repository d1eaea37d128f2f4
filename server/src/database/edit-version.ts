import { ApiError } from '../http/api-error.js';

/** Returns the version after an edit. Throws if the record was edited since `baseVersion`. */
export function getNextVersion(
  recordKind: 'carer' | 'elder' | 'hospital',
  storedVersion: number,
  baseVersion: number | undefined,
): number {
  if (baseVersion !== undefined && baseVersion !== storedVersion) {
    throw new ApiError(
      `${recordKind}_edit_conflict`,
      `version ${baseVersion} is stale; the ${recordKind} is at version ${storedVersion}`,
    );
  }
  return storedVersion + 1;
}
