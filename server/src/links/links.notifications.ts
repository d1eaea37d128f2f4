import type { CurrentUser } from '../auth/sessions.service.js';
import type { ElderSummary } from '../elders/elders.schemas.js';
import type { NotificationMessage } from '../notifications/notify.service.js';

export function buildLinkedMessage(
  { displayName }: CurrentUser,
  elder: ElderSummary,
): NotificationMessage {
  return {
    type: 'account_linked',
    category: 'family',
    elderId: elder.id,
    target: { screen: 'family', elderId: elder.id },
    text: {
      th: {
        title: 'มีบัญชีใหม่เชื่อมกับครอบครัว',
        body: `${displayName} เชื่อมบัญชีกับโปรไฟล์ของ ${elder.name} แล้ว`,
      },
      en: {
        title: 'New linked account',
        body: `${displayName} is now linked to ${elder.name}’s profile.`,
      },
    },
  };
}

export function buildRemovedMessage(
  { displayName }: CurrentUser,
  elder: ElderSummary,
): NotificationMessage {
  return {
    type: 'link_removed',
    category: 'family',
    elderId: elder.id,
    target: { screen: 'home' },
    text: {
      th: {
        title: 'การเชื่อมบัญชีสิ้นสุดแล้ว',
        body: `${displayName} นำบัญชีของคุณออกจากโปรไฟล์ของ ${elder.name}`,
      },
      en: {
        title: 'You were unlinked',
        body: `${displayName} removed your account from ${elder.name}’s profile.`,
      },
    },
  };
}

export function buildNewOwnerMessage(elder: ElderSummary): NotificationMessage {
  return {
    type: 'ownership_transferred',
    category: 'family',
    elderId: elder.id,
    target: { screen: 'family', elderId: elder.id },
    text: {
      th: {
        title: 'คุณเป็นผู้จัดการโปรไฟล์แล้ว',
        body: `ตอนนี้คุณเชิญหรือนำญาติออกจากโปรไฟล์ของ ${elder.name} ได้`,
      },
      en: {
        title: 'You now manage a profile',
        body: `You can now invite and remove relatives for ${elder.name}.`,
      },
    },
  };
}
