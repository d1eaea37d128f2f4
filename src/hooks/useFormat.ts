import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatter } from '../utils/dateFormatter';
import type { DateFormatter } from '../utils/dateFormatter';
import { isDeviceInThaiTime, toThaiDate } from '../utils/thaiTime';
import { useServerNow } from './useServerNow';

/** Returns date and time formatters for the current language and the server's date. */
export function useFormat(): DateFormatter {
  const { t, i18n } = useTranslation();
  const now = useServerNow();
  const today = toThaiDate(now);
  const isThaiZone = isDeviceInThaiTime(now);
  return useMemo(
    () =>
      createDateFormatter({ t, language: i18n.language, today, isDeviceInThaiTime: isThaiZone }),
    [t, i18n.language, today, isThaiZone],
  );
}
