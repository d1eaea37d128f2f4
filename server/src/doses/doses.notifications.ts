import type { NotificationMessage } from '../notifications/notify.service.js';
import { formatDateTime } from '../time/format.js';

export function buildMissedDoseMessage(
  elder: { id: string; name: string },
  scheduledAt: Date,
): NotificationMessage {
  return {
    type: 'dose_missed',
    category: 'doses',
    text: {
      th: {
        title: `${elder.name} อาจยังไม่ได้กินยา`,
        body: `ยังไม่มีบันทึกว่ากินยารอบ ${formatDateTime(scheduledAt, 'th')} แตะเพื่อดูรายการ`,
      },
      en: {
        title: `${elder.name} may have missed their medicine`,
        body: `The medicine for ${formatDateTime(scheduledAt, 'en')} is not recorded as taken. Tap to see the list.`,
      },
    },
    target: { screen: 'medication', elderId: elder.id },
    deduplicationKey: `dose_missed:${elder.id}:${scheduledAt.toISOString()}`,
  };
}
