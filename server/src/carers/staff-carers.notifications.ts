import type { CarerStatus } from '../codes/carer.codes.js';
import type { NotificationText } from '../notifications/notifications.tables.js';
import type { NotificationMessage } from '../notifications/notify.service.js';

const STATUS_TEXTS: Record<CarerStatus, NotificationText> = {
  pending: {
    th: { title: 'กำลังตรวจสอบบัญชีของคุณอีกครั้ง', body: 'เราจะแจ้งให้ทราบเมื่อกลับมารับงานได้' },
    en: {
      title: 'We are checking your account again',
      body: 'We will tell you when you can take jobs.',
    },
  },
  verified: {
    th: { title: 'บัญชีของคุณผ่านการตรวจสอบแล้ว', body: 'เริ่มรับงานใกล้บ้านได้เลย' },
    en: { title: 'Your account is verified', body: 'You can now take jobs near you.' },
  },
  rejected: {
    th: { title: 'บัญชีของคุณยังไม่ผ่านการตรวจสอบ', body: 'เปิดแอปเพื่อดูเหตุผล' },
    en: { title: 'We could not verify your account', body: 'Open the app to see why.' },
  },
  suspended: {
    th: { title: 'บัญชีของคุณถูกระงับชั่วคราว', body: 'เปิดแอปเพื่อดูเหตุผล' },
    en: { title: 'Your account is suspended', body: 'Open the app to see why.' },
  },
};

export function buildCarerStatusMessage(status: CarerStatus): NotificationMessage {
  return {
    type: `carer_${status}`,
    category: 'urgent',
    text: STATUS_TEXTS[status],
    target: { screen: 'jobs' },
  };
}
