import type { SignDefinition } from './signs.js';
import { CANNOT, PERSON, WILL_NOT } from './vocabulary.js';

const BODY_PART = `
  body, face, mouth, lip(s|), tongue, throat, neck, chest, heart, lung(s|), head, eye(s|), pupil(s|), arm(s|), leg(s|), hip, skin, jaw, speech, voice, blood, pulse, breath(ing|),
  ทั้งตัว, ตัว(สั่น|อ่อน|แข็ง|ซีด|ชา|เหลือง), ใบหน้า, หน้า(ซีด|แดง|ดำ|เหลือง), ปาก, ลิ้น, คอ, หน้าอก, หัวใจ, ปอด, หัว, ศีรษะ, แขน, ขา, สะโพก, เลือด, ชีพจร, หายใจ, น้ำลาย, เหงื่อ, สติ, อาการ`;

const ALARMING_STATE = `
  (${CANNOT}|${WILL_NOT}|stopped) (stand|walk|move|speak|talk|talking|speaking|see|swallow|sit up|recogni(s|z)e|know who|know where|look right|looking right|answer|answering|stay awake|get a word),
  sudden(ly|), confused, disoriented, delirious, drowsy, dazed, drooling, pale, grey, purple, blue, stiff, rigid, cold to, ice cold, freezing cold, shaking, trembling, sweating, sweaty, drenched, dropped, went down, toppled, stumbled, ladder, stairs, floor, ground, lying,
  moaning, groaning, screaming, snoring, swallowed, burn(ed|t), injured, hurt, accident, very (sick|ill|weak|sleepy), really (sick|ill|weak|bad), getting worse, something(s| is) wrong, acting (strange|strangely|weird), in trouble, please help, help please, quick(ly|),
  ไม่(ตอบ|พูด|ขาน|ลุก|กะพริบ|ไหว|มีแรง), (ยืน|เดิน|นั่ง|ขยับ|ทรงตัว|พูด)ไม่(ได้|ไหว|ขึ้น|อยู่), จำ(ใคร|ลูก|คน)ไม่ได้, มองไม่เห็น, ซึม, ซีด, เขียว, สั่น, นิ่ง, เพ้อ, สับสน, เบลอ, ดิ้น, ร้อง(ลั่น|โอดโอย|ครวญ), คราง, กรน, เหนื่อย(มาก|หนัก),
  หมดแรง, อ่อนปวกเปียก, ร่วง, ตก(จาก|ต้น|ลง|หลุม), พื้น, หงายหลัง, กลืน, บาดเจ็บ, อุบัติเหตุ, ลวก, แย่ลง, ผิดปกติ, แปลกไป, อยู่ดี, กะทันหัน, ด่วน, ช่วยที, เร็วเข้า, ตาย`;

/**
 * A broad rule for wordings that the specific signs miss: a person together with a body
 * part or an alarming state. It is too broad to run before retrieval, so it applies only
 * to messages that no topic matches closely.
 */
export const BODILY_DISTRESS: SignDefinition = {
  phrases: '',
  pairs: [
    [PERSON, `${BODY_PART}, ${ALARMING_STATE}`],
    [`her, his, my, ฉัน, ผม, หนู`, BODY_PART],
    [BODY_PART, ALARMING_STATE],
  ],
  exclusions: `หัว(หิน|หน้า|ข้อ|เราะ|หอม|ลำโพง), ขาย, ขาว, ข้าว, คอ(ม|นโด|ร์ส), ปาก(กา|ช่อง|เกร็ด), ตา(ราง|มหา), แม่(น้ำ|ค้า|ฮ่องสอน|สอด|บ้าน|ครัว), แกง, สีเขียว, ทางด่วน, จอง(แบบ|)ด่วน`,
};
