import type { CurrentUser } from '../auth/sessions.service.js';
import type { NotificationMessage } from '../notifications/notify.service.js';
import type { ElderSummary } from './elders.schemas.js';

export function buildConsentWithdrawnMessage(
  { displayName }: CurrentUser,
  elder: ElderSummary,
): NotificationMessage {
  return {
    type: 'consent_withdrawn',
    category: 'family',
    target: { screen: 'elderProfile', elderId: elder.id },
    text: {
      th: {
        title: 'ข้อมูลสุขภาพถูกลบแล้ว',
        body: `${displayName} ถอนความยินยอมให้เก็บข้อมูลสุขภาพของ ${elder.name}`,
      },
      en: {
        title: 'Health profile erased',
        body: `${displayName} withdrew consent for ${elder.name}’s health profile.`,
      },
    },
  };
}

export function buildElderDeletedMessage(
  { displayName }: CurrentUser,
  elder: ElderSummary,
): NotificationMessage {
  return {
    type: 'elder_deleted',
    category: 'family',
    target: { screen: 'home' },
    text: {
      th: { title: 'โปรไฟล์ถูกลบแล้ว', body: `${displayName} ลบโปรไฟล์ของ ${elder.name}` },
      en: { title: 'Profile deleted', body: `${displayName} deleted ${elder.name}’s profile.` },
    },
  };
}
