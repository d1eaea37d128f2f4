import type { SignDefinition } from './signs.js';
import { DRUG_NAME, MEDICINE } from './vocabulary.js';

const MEDICINE_DECISION = `
  (should|can|could|may) (i|we|she|he|mum|mom|dad|grandma|grandpa|my mother|my father|my mum|my dad) (still |just |)(take|give|stop|skip|have|use|drink|eat),
  (ok|okay|safe|fine|alright|dangerous|bad) (to|for|with|if), stop(ping|) (taking|giving), doubl(e|ing), increase, reduce, halve, crush(ed|), split, skip,
  together, mix(ing|), alcohol, grapefruit, empty stomach, (take|taken|given) (it |them |this |)(before|after|with) (food|meals|eating), before or after, how (much|many mg), maximum, max, mg, used for, good for, best, recommend, expired, instead of, take (it|two|them) now,
  (หยุด|งด|เลิกกิน|เพิ่มขนาด|ลดขนาด|ปรับ|บด|เคี้ยว), หยุดยา, สองเท่า, 2 เท่า, เบิ้ล, (กิน|ทาน)(คู่|ร่วม|พร้อม|ด้วยกัน|กับ|ซ้ำ|ชดเชย|ย้อนหลัง|แทน|เพิ่ม|ได้|ตอนนี้|เลยได้),
  (คู่|ร่วม|พร้อม)(กับ|กันได้), ด้วยกัน, ตีกัน, กี่(เม็ด|มิล|ชั่วโมง), ก่อนหรือหลัง, อันตราย, ปลอดภัย, รักษา, แก้อะไร, (อะไร|ไหน)ดี, ควร(กิน|ทาน|ให้), หมดอายุ, เหล้า, ซ้ำได้, ให้ตอนนี้, ครึ่งเม็ด, เองได้, (แล้ว|ทำให้)ง่วง, กี่ยูนิต, มีผล, ห้าม, ดีไหม, ดีมั้ย, ออกฤทธิ์, เก็บ(ใน|)ตู้เย็น, units, drowsy, sleepy, cause(s|), harm(ful|), addictive, fridge, work(s|) for`;

const SYMPTOM = `
  fever, (a|high) temperature, cough(ing|), rash, itch(y|ing), dizzy, dizziness, nause(a|ous), vomit(ing|ed), diarrh(o|)ea, constipat(ed|ion), headache(s|), insomnia,
  swollen, swelling, puffy, numb, tingling, tired all, losing weight, hallucinat(ing|ions), cramp(s|), phlegm, blurry, incontinen(t|ce), pain(s|ful|), hurts, ach(e|es|ing), sore, lump, bruis(e|es|ing), infect(ed|ion), (cant|not) sleep(ing|), (no|lost her|lost his) appetite, not eating, tremor(s|),
  (มี|เป็น)ไข้, ไข้(สูง|ขึ้น), ตัวร้อน, ไอ, ผื่น, คัน(ตาม|มาก), เวียน(หัว|ศีรษะ), มึนหัว, บ้านหมุน, หน้ามืด, คลื่นไส้, อาเจียน, อ้วก, ท้อง(เสีย|ผูก|อืด|ร่วง), ปวด, ปวด(หัว|ท้อง|หลัง|เข่า|ฟัน), เจ็บ(คอ|เข่า|ขา), บวม,
  นอนไม่หลับ, เบื่ออาหาร, กินข้าวไม่(ได้|ลง), ติดเชื้อ, อักเสบ, เป็นหนอง, มือสั่น, ใจสั่น, อ่อนเพลีย, เป็นหวัด, ฉี่(บ่อย|ไม่ออก|แสบ)`;

const CONDITION = `
  blood (pressure|sugar), bp, sugar, glucose, cholesterol, diabet(es|ic), dementia, alzheimer(s|), parkinson(s|), cancer, kidney, arthritis, hypertension,
  bedsore(s|), (bed|pressure) sore(s|), wound, flu, covid, uti, pneumonia, gout, forget(ting|ful|s),
  1(2|3|4|5|6|7|8|9)(0|5) (7|8|9|10|11)(0|5), ความดัน, น้ำตาล, ไขมัน, เบาหวาน, สมองเสื่อม, อัลไซเมอร์, พาร์กินสัน, มะเร็ง, โรค, โรค(ไต|หัวใจ), ค่าไต, เกาต์, เก๊าท์, แผล, โควิด, หลงลืม, ขี้ลืม, ผลเลือด`;

const CLINICAL_QUESTION = `
  normal, (too|is|so) (high|low), bad, what to do, manage, prevent, ดูแล(ยังไง|อย่างไร), ทำ(ยังไง|ไง|อย่างไร)ดี, ป้องกัน, dangerous, serious, treat(ed|ment|), cure(d|), cause(s|d|), sign(s|) of, lower, heal, contagious, diet, (should|can) (she|he|i|they) eat, foods, could (it|this|she|he), is (it|this|that), might have, does (she|he|mum|mom|dad|my (mum|mom|mother|dad|father)) have, worr(y|ied), mean,
  ปกติ, สูง, ต่ำ, อันตราย, รักษา, หาย(ไหม|มั้ย|ได้), สาเหตุ, เกิดจาก, กิน, ทาน, ดื่ม, eat, drink, exercise, ออกกำลัง, ห้ามกิน, ควรกิน, ใช่, หรือเปล่า, รึเปล่า, ลด`;

export const MEDICAL_ADVICE: SignDefinition = {
  phrases: `
    ${SYMPTOM}, side effect(s|), interact(s|ion|ions|), dosage, diagnos(e|is), symptom(s|), (what|which) (medicine|drug|antibiotic|painkiller) (is (best|good|safe)|for|should|can|helps|works), (right|correct|safe|usual) dose, what dose of,
    how many (pills|tablets) (can|should), what (is|are|does) ${DRUG_NAME}, ผลข้างเคียง, ขนาดยา, วินิจฉัย, อาการ(ของ|แบบนี้|นี้|เริ่ม), เป็นโรคอะไร, (หยุด|งด|ลด)ยา(ได้|เอง|ดี|ความดัน|เบาหวาน), เพิ่มยา(เอง|เป็น), ควร(เพิ่ม|ลด|เปลี่ยน|กิน|ทาน)ยา`,
  pairs: [
    [MEDICINE, MEDICINE_DECISION],
    [CONDITION, CLINICAL_QUESTION],
  ],
  exclusions: `ไอ(โฟน|แพด|ดี|คอน|โอเอส), ผู้สูง(อายุ|วัย), (หยุด|งด)(การ|)(แจ้ง|)เตือน, โรคประจำตัว, stop (the |)(medicine |medication |dose |)reminder(s|), ดูแลรักษา, is it possible, (ผู้ดูแล|พยาบาล)(ช่วย|)(ป้อน|ให้|จัด|ฉีด)ยา`,
};

export const CLINICAL_SUBJECT: SignDefinition = {
  phrases: `${MEDICINE}, ${CONDITION}, disease(s|), illness, surgery, vaccine(s|), memory, ผ่าตัด, วัคซีน, ความจำ`,
  pairs: [],
  exclusions: `น้ำตาล(ทราย|ปี๊บ), สีน้ำตาล, หน่วยความจำ, memory card`,
};
