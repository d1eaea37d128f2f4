import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError, getErrorCode } from '../api/errors';
import { useFormat } from './useFormat';

/** Returns a function that translates a failed request. `details` named `*At` are shown as times. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormat();

  return useCallback(
    error => {
      const values = Object.entries(getApiError(error)?.details ?? {}).map(([name, value]) => [
        name,
        name.endsWith('At') && typeof value === 'string' ? formatTime(value) : value,
      ]);
      return t(`errors.${getErrorCode(error)}`, {
        replace: Object.fromEntries(values),
        defaultValue: t('common.errors.unknown'),
      });
    },
    [t, formatTime],
  );
}
