import { useTranslation } from 'react-i18next';

import type { AttentionItem } from '../../../api/generated';
import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatBaht, joinDetails } from '../../../utils/text';
import { MINUTE_MS, toThaiDate } from '../../../utils/thaiTime';

interface CellText {
  title: string;
  detail: string;
}

interface AttentionText {
  describeProblem: (item: AttentionItem) => CellText;
  describeSubject: (item: AttentionItem) => CellText;
  describeTime: (item: AttentionItem) => string;
}

export function useAttentionText(): AttentionText {
  const { t } = useTranslation();
  const now = useServerNow();
  const { today, formatDate, formatDateTime, formatDuration, formatElapsed } = useFormat();

  function describeTime({ kind, at }: AttentionItem): string {
    const elapsedMs = now.getTime() - Date.parse(at);
    const duration = formatDuration(
      Math.max(1, Math.floor(Math.abs(elapsedMs) / MINUTE_MS)) * MINUTE_MS,
    );
    switch (kind) {
      case 'incident':
        return formatElapsed(elapsedMs);
      case 'late_arrival':
        return t('staff.attention.late', { duration });
      case 'overrun':
      case 'overdue_balance':
        return t('staff.attention.overdue', { duration });
      case 'license':
        return t(toThaiDate(at) < today ? 'staff.carers.expiredOn' : 'staff.carers.expiresOn', {
          date: formatDate(at),
        });
      default:
        return elapsedMs < 0 ? t('staff.attention.startsIn', { duration }) : formatDateTime(at);
    }
  }

  return {
    describeTime,
    describeProblem: ({ kind, amount, booking, carerName }) => ({
      title: t(`staff.attention.kinds.${kind}`),
      detail: joinDetails(amount !== null && formatBaht(amount), booking && carerName),
    }),
    describeSubject: ({ booking, elderName, carerName }) =>
      booking
        ? {
            title: elderName || t('staff.deletedName'),
            detail: joinDetails(booking.reference, t(`codes.service.${booking.service}`)),
          }
        : { title: carerName ?? '', detail: t('codes.carerKind.nurse') },
  };
}
