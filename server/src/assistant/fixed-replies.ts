import type { Language } from '../codes/people.codes.js';
import type { HelpTopicId, LocalizedText } from './help/topic.js';
import {
  AMBULANCE_NUMBER,
  MENTAL_HEALTH_NUMBER,
  POISON_CENTRE_NUMBER,
  type EmergencyNumber,
} from './safety/safety.js';

/** The topics to offer with an `unknown` reply. */
export const SUGGESTED_TOPIC_IDS: readonly HelpTopicId[] = [
  'how_to_book',
  'how_to_pay',
  'add_medicine',
  'contact_support',
];

const EMERGENCY_PARAGRAPHS: Record<EmergencyNumber, LocalizedText> = {
  [AMBULANCE_NUMBER]: {
    en: `This may be an emergency. Call ${AMBULANCE_NUMBER} now for an ambulance. It is free, day and night. Give the address, say what happened and follow their instructions.`,
    th: `อาจเป็นเหตุฉุกเฉิน โทร ${AMBULANCE_NUMBER} ทันทีเพื่อเรียกรถพยาบาล โทรฟรีตลอด 24 ชั่วโมง แจ้งที่อยู่และอาการ แล้วทำตามที่เจ้าหน้าที่แนะนำค่ะ`,
  },
  [POISON_CENTRE_NUMBER]: {
    en: `For an overdose or poisoning, also call the Ramathibodi Poison Center on ${POISON_CENTRE_NUMBER}. Keep the pack or bottle with you, and don't make the person vomit.`,
    th: `หากได้รับยาเกินขนาดหรือสารพิษ โทรศูนย์พิษวิทยารามาธิบดี ${POISON_CENTRE_NUMBER} ด้วยค่ะ เก็บซองยาหรือขวดไว้ และอย่าทำให้อาเจียน`,
  },
  [MENTAL_HEALTH_NUMBER]: {
    en: `I'm sorry that things are so hard. Nobody has to face this alone. Please call the mental health hotline on ${MENTAL_HEALTH_NUMBER}, for yourself or someone you are worried about. It is free, day and night. If you can, stay with someone you trust.`,
    th: `เสียใจที่ต้องเจอเรื่องหนักขนาดนี้นะคะ ไม่มีใครต้องเผชิญเรื่องนี้ลำพัง โทรสายด่วนสุขภาพจิต ${MENTAL_HEALTH_NUMBER} ได้ฟรีตลอด 24 ชั่วโมง ทั้งเพื่อตัวเองหรือคนที่เป็นห่วง และหากทำได้ ขอให้อยู่กับคนที่ไว้ใจค่ะ`,
  },
};

export const MEDICAL_REPLY: LocalizedText = {
  en: `I can't give medical advice. Please ask a pharmacist or doctor, and don't stop, change or double a medicine before you do. If it is severe or getting worse, call ${AMBULANCE_NUMBER}.`,
  th: `ขออภัยค่ะ ผู้ช่วยให้คำแนะนำทางการแพทย์ไม่ได้ กรุณาปรึกษาเภสัชกรหรือแพทย์ และอย่าหยุดยา ปรับยา หรือเพิ่มยาเองก่อนปรึกษา หากอาการรุนแรงหรือแย่ลง โทร ${AMBULANCE_NUMBER}`,
};

/** Returns one paragraph for each of `phoneNumbers`, in the same order. */
export function formatEmergencyReply(
  phoneNumbers: readonly EmergencyNumber[],
  language: Language,
): string {
  return phoneNumbers.map(phoneNumber => EMERGENCY_PARAGRAPHS[phoneNumber][language]).join('\n\n');
}

export function formatUnknownReply(supportPhone: string, language: Language): string {
  return {
    en: `Sorry, I don't have an answer to that. Try one of these topics, or call our team on ${supportPhone}. In an emergency, call ${AMBULANCE_NUMBER}.`,
    th: `ขออภัยค่ะ เรื่องนี้ผู้ช่วยยังตอบไม่ได้ ลองเลือกหัวข้อด้านล่าง หรือโทรหาเจ้าหน้าที่ที่ ${supportPhone} หากเป็นเหตุฉุกเฉิน โทร ${AMBULANCE_NUMBER}`,
  }[language];
}

export const WHICH_ELDER_REPLY: LocalizedText = {
  en: 'Who are you asking about?',
  th: 'ต้องการถามถึงท่านไหนคะ',
};

export const NO_ELDER_REPLY: LocalizedText = {
  en: 'Your account has no elder profile yet. Add or link one on the home screen, and I can tell you about bookings, payments and doses.',
  th: 'บัญชีนี้ยังไม่มีโปรไฟล์ผู้สูงอายุค่ะ เพิ่มหรือเชื่อมโปรไฟล์ที่หน้าหลักก่อน แล้วผู้ช่วยจะบอกเรื่องการจอง การชำระเงิน และยาได้',
};
