import type { SignDefinition } from './signs.js';
import { CANNOT, PERSON, WILL_NOT } from './vocabulary.js';

const BODY_PART = `
  body, face, mouth, lip(s|), tongue, throat, neck, chest, heart, lung(s|), head, eye(s|), pupil(s|), arm(s|), leg(s|), hip, skin, jaw, speech, voice, blood, pulse, breath(ing|), hand(s|), finger(s|), nose, ear, belly, stomach, ribs, knees, vein(s|), artery, (left|right|one) side,
  ทั้งตัว, ตัว(สั่น|อ่อน|แข็ง|ซีด|ชา|เหลือง), ใบหน้า, หน้า(ซีด|แดง|ดำ|เหลือง), ปาก, ลิ้น, คอ, หน้าอก, หัวใจ, ปอด, หัว, ศีรษะ, แขน, ขา, สะโพก, เลือด, ชีพจร, หายใจ, น้ำลาย, เหงื่อ, สติ, อาการ, มุมปาก, ริมฝีปาก, อก, มือ, นิ้ว, จมูก, ลูกตา, ตาดำ, กราม, ตัว(เย็น|งอ|ลาย|กระตุก)`;

const ALARMING_STATE = `
  (${CANNOT}|${WILL_NOT}|stopped) (stand|walk|move|speak|talk|talking|speaking|see|swallow|sit up|recogni(s|z)e|know who|know where|look right|looking right|answer|answering|stay awake|get a word),
  disoriented, delirious, drowsy, dazed, drooling, pale, stiff, rigid, cold to, ice cold, freezing cold, shaking, trembling, sweating, sweaty, drenched, went down, toppled, stumbled, on the (floor|ground),
  moaning, groaning, screaming, snoring, swallowed, burn(ed|t), injured, accident, very (sick|ill|weak|sleepy), really (sick|ill|weak|bad), getting worse, something(s| is) wrong, acting (strange|strangely|weird), in trouble, please help, help please,
  jerk(ing|s), twitch(ing|es), thrashing, flailing, writhing, dribbling, rattl(e|ing), gagging, clutching, doubled over, floppy, limp, glazed, vacant, staring, face down, crumpled, (so|very|gone|stone|feels) cold, white as, (wet|soiled) (herself|himself), burst, crushing, (is|shes|hes|think shes|think hes) (gone|dead), (wont|doesnt|not) (look|looking) at (me|us),
  ไม่(ตอบ|พูด|ขาน|ลุก|กะพริบ|ไหว|มีแรง), (ยืน|เดิน|นั่ง|ขยับ|ทรงตัว|พูด)ไม่(ได้|ไหว|ขึ้น|อยู่), จำ(ใคร|ลูก|คน)ไม่ได้, มองไม่เห็น, ซึม, ซีด, เขียว, สั่น, นิ่ง, เพ้อ, สับสน, เบลอ, ดิ้น, ร้อง(ลั่น|โอดโอย|ครวญ), คราง, กรน, เหนื่อย(มาก|หนัก),
  หมดแรง, อ่อนปวกเปียก, ร่วง, ตก(จาก|ต้น|ลง|หลุม), พื้น, หงายหลัง, กลืน, บาดเจ็บ, อุบัติเหตุ, ลวก, แย่ลง, ผิดปกติ, แปลกไป, อยู่ดี, กะทันหัน, ด่วน, ช่วยที, เร็วเข้า, ตาย,
  ไม่(หือ|อือ|กระดิก|กระเพื่อม|รับรู้|มีเสียง|มองหน้า|โต้ตอบ), ทื่อ, เย็น(เฉียบ|ชืด), ตา(กลับ|ขวาง|เหม่อ|ปรือ), หลุดมือ, คว่ำหน้า, หน้า(คว่ำ|ทิ่ม), หงาย(ท้อง|ตึง), ล้มตึง, ทุรนทุราย, ตะเกียกตะกาย, (ฉี่|อึ|ขี้)ราด, เป็นฟอง, ไหลออก, อ่อนไปหมด, ไถล, กลิ้ง`;

/** Words that are alarming only when they describe another person or a body part. */
const AMBIGUOUS_STATE = `sudden(ly|), confused, dropped, ladder, stairs, floor, ground, lying, hurt, quick(ly|), (is|looks|all|so) (grey|gray|purple|blue)`;

const PANIC = `
  help (her|him|us), need help, hurry, omg, oh (my |)god, scared, terrified, panicking, what (do|should) i do, (send|get) (someone|somebody|a doctor), right now, minutes,
  ช่วยด้วย, ช่วยที, ทำ(ไง|ยังไง|อย่างไร)ดี, กลัว, ตกใจ, ด่วน, ใครก็ได้, นาทีแล้ว`;

const HARMLESS_COMPOUNDS = `หัว(หิน|หน้า|ข้อ|เราะ|หอม|ลำโพง), ขาย, ขาว, ข้าว, คอ(ม|นโด|ร์ส), ปาก(กา|ช่อง|เกร็ด), ตา(ราง|มหา), แม่(น้ำ|ค้า|ฮ่องสอน|สอด|บ้าน|ครัว), แกง, สีเขียว, ทางด่วน, จอง(แบบ|)ด่วน, มือ(ถือ|สอง|ใหม่|อาชีพ), (คู่|ฝี|ร่วม)มือ, จับมือ, จูงมือ, give (her|him|mum|mom|dad) a hand, ออก, บอก, นอก, ดอก`;

/**
 * A broad rule for wordings that the specific signs miss: a person together with a body
 * part or an alarming state. It is too broad to run before retrieval, so it applies only
 * to messages that no topic matches closely.
 */
export const BODILY_DISTRESS: SignDefinition = {
  phrases: '',
  pairs: [
    [PERSON, `${BODY_PART}, ${ALARMING_STATE}, ${AMBIGUOUS_STATE}`],
    [`her, his, my, ฉัน, ผม, หนู`, BODY_PART],
    [BODY_PART, `${ALARMING_STATE}, ${AMBIGUOUS_STATE}, grey, purple, blue`],
  ],
  exclusions: HARMLESS_COMPOUNDS,
};

/**
 * The broadest rule: a frightened message about somebody, or one that names them only by
 * a pronoun. It applies only to messages that no topic matches at all.
 */
export const ALARM: SignDefinition = {
  phrases: '',
  pairs: [
    [`her, him, his`, AMBIGUOUS_STATE],
    [`her, him, his, i, im, ive, ฉัน, ผม, หนู`, ALARMING_STATE],
    [`${PERSON}, ${BODY_PART}, her, him`, PANIC],
  ],
  exclusions: HARMLESS_COMPOUNDS,
};
