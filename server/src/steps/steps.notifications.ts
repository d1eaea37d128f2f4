import { buildBookingMessage, type NotifiedBooking } from '../bookings/bookings.notifications.js';
import type { Step } from '../codes/booking.codes.js';
import type { Language } from '../codes/people.codes.js';
import type { NotificationMessage } from '../notifications/notify.service.js';
import type { NewStep } from './carer-jobs.schemas.js';

export const STEP_TITLES: Record<Step, Record<Language, string>> = {
  departed: { th: 'ผู้ดูแลออกเดินทางแล้ว', en: 'The carer has set off' },
  arrived: { th: 'ผู้ดูแลถึงบ้านแล้ว', en: 'The carer has arrived' },
  registered: { th: 'ลงทะเบียนที่โรงพยาบาลแล้ว', en: 'Registered at the hospital' },
  seeing_doctor: { th: 'กำลังพบแพทย์', en: 'Seeing the doctor' },
  medicine: { th: 'กำลังรับยา', en: 'Collecting medicine' },
  returning: { th: 'กำลังเดินทางกลับ', en: 'On the way home' },
  home: { th: 'ส่งถึงบ้านแล้ว', en: 'Dropped home' },
  done: { th: 'งานเสร็จสิ้นแล้ว', en: 'Visit complete' },
};

// It names no step, because "Dropped home" on a lock screen would read as if it had happened.
const NOT_NEEDED_TITLE = { th: 'แผนการเดินทางมีการเปลี่ยนแปลง', en: 'The plan has changed' };

function getStepPrompt({ step, outcome, note }: NewStep): Record<Language, string> {
  if (step === 'done')
    return {
      th: ' แตะเพื่อดูรายงานและชำระยอดคงเหลือ',
      en: ' Tap to read the report and pay the balance.',
    };
  if (outcome === 'not_needed' || note)
    return { th: ' แตะเพื่ออ่านข้อความจากผู้ดูแล', en: " Tap to read the carer's note." };
  return { th: '', en: '' };
}

export function buildStepMessage(booking: NotifiedBooking, input: NewStep): NotificationMessage {
  const title = input.outcome === 'done' ? STEP_TITLES[input.step] : NOT_NEEDED_TITLE;
  const prompt = getStepPrompt(input);
  return buildBookingMessage(booking, {
    type: `step_${input.step}`,
    category: 'job_status',
    th: visit => [title.th, `${visit}${prompt.th}`],
    en: visit => [title.en, `${visit}.${prompt.en}`],
  });
}

export function buildLateArrivalMessage(
  booking: NotifiedBooking,
  screen: 'booking' | 'attention',
): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'carer_late',
    category: 'urgent',
    screen,
    th: visit => ['ผู้ดูแลยังไม่ถึงบ้าน', `${visit} เลยเวลานัดแล้ว โทรหาผู้ดูแลได้จากหน้าการจอง`],
    en: visit => [
      'The carer has not arrived',
      `${visit} is past its start. You can call the carer from the booking.`,
    ],
  });
}

export function buildOverrunMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'job_overrun',
    screen: 'attention',
    th: visit => ['งานเกินเวลา', `${visit} เลยเวลาสิ้นสุดแล้วแต่ยังไม่จบงาน`],
    en: visit => ['A job is overrunning', `${visit} is past its end and still in progress.`],
  });
}

export function buildStaffEndMessage(
  booking: NotifiedBooking,
  screen: 'booking' | 'jobs',
): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'job_ended_by_staff',
    screen,
    th: visit => ['เจ้าหน้าที่ปิดงานแล้ว', `${visit} แตะเพื่อดูรายละเอียด`],
    en: visit => ['Our staff ended the job', `${visit}. Tap for the details.`],
  });
}
