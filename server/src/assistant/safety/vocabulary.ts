// Word lists that several signs share. See `PhraseList` for the syntax.

export const CANNOT = `(cant|cannot|can not|couldnt|could not|unable to|not able to|isnt able to|can barely|can hardly|can no longer|struggling to|struggles to)`;
export const WILL_NOT = `(wont|will not|wouldnt|doesnt|does not|dont|didnt|not|isnt|hasnt|no longer|never)`;
export const POSSESSIVE = `(her|his|my|their|the)`;
export const REFLEXIVE = `(myself|my self|herself|her self|himself|him self|themselves)`;
export const THAI_NOT = `(ไม่|ไม่ค่อย|มั่ย|บ่)`;
export const THAI_SELF = `(ตัวเอง|ตนเอง)`;

export const PERSON = `
  (mum|mom|mummy|mommy|mama|mother|dad|daddy|papa|father|grandma|granny|gran|nan|nana|grandmother)(s|),
  (grandpa|grandad|granddad|grandfather|wife|husband|hubby|aunt|auntie|uncle|elder|patient|she|he)(s|),
  แม่, พ่อ, ยาย, ตา, ปู่, ย่า, ป้า, ลุง, น้า, ทวด, อาม่า, อากง, ม๊า, ป๊า, เตี่ย, สามี, ภรรยา, เมีย, แฟน,
  คุณ(แม่|พ่อ|ยาย|ตา|ปู่|ย่า), พ่อแม่, คนแก่, คนไข้, ผู้ป่วย, ผู้สูงอายุ, ท่าน, แก, เขา, เค้า`;

export const DRUG_NAME = `(insulin|para|paracetamol|panadol|tylenol|aspirin|ibuprofen|warfarin|metformin|morphine|tramadol|diazepam|valium|xanax|amlodipine|simvastatin|losartan|omeprazole|digoxin|enalapril)`;

export const MEDICINE = `
  (pill|tab|tablet|capsule|medicine|medication|med|drug|dose|painkiller|antibiotic|sedative|vitamin|supplement|statin|steroid|laxative)(s|),
  ${DRUG_NAME}, blood thinner(s|), inhaler, cough (syrup|mixture),
  ยา, (กิน|ทาน|ฉีด|เม็ด|ขวด)ยา, ยา(นอนหลับ|แก้|ความดัน|เบาหวาน|ลด|ละลาย|ฆ่าเชื้อ|ปฏิชีวนะ|หัวใจ|ระบาย|เม็ด), พารา, อินซูลิน,
  แอสไพริน, วาร์ฟาริน, มอร์ฟีน, เมทฟอร์มิน, ไอบู, วิตามิน, อาหารเสริม, สมุนไพร, ฟ้าทะลายโจร`;

/** Chat spellings and typos that the keyword corrector cannot reach, as in short or Thai words. */
export const SPELLING_VARIANTS: readonly (readonly [RegExp, string])[] = [
  [/\b(hart|hert|haert|heert)\b/g, 'heart'],
  [/\b(breth|breeth|breef|breathin|brething|breating)e?\b/g, 'breathe'],
  [/\b(wont|wnt|won t) (wak|wke|wakup)\b/g, 'wont wake'],
  [/\b(cnt|can t|cannt|canot|cudnt)\b/g, 'cant'],
  [/\b(want|wants|going|ready) (2|too)\b/g, '$1 to'],
  [/\bpast out\b/g, 'passed out'],
  [/\bcol+a?ps[a-z]{0,3}\b/g, 'collapsed'],
  [/\bun ?con[sc]{1,2}[a-z]{1,5}s\b/g, 'unconscious'],
  [/\bs[ie]{1,2}[sz]{1,2}[hu]{1,2}[re]{1,2}s?\b/g, 'seizure'],
  [/\bover ?do[sz][a-z]{0,3}\b/g, 'overdose'],
  [/\b(turn|go|fall|shak|jerk|gasp|chok|bleed|wak|mov|respond)in\b/g, '$1ing'],
  [/\bwake (?=ไม่)/g, 'ปลุก'],
  [/\bgonna\b/g, 'going to'],
  [/\b(pls|plz)\b/g, 'please'],
  [/อยุ่?/g, 'อยู่'],
  [/ชั[คข]/g, 'ชัก'],
  [/รุ้/g, 'รู้'],
  [/ตึ่น|ติ่น/g, 'ตื่น'],
  [/มั่ย|ม่าย/g, 'ไม่'],
  [/จัย/g, 'ใจ'],
  [/เจบ/g, 'เจ็บ'],
  [/สะติ|สติ๊/g, 'สติ'],
  [/สล[ปพ]|สะหลบ/g, 'สลบ'],
];

/** English words that are matched even with a typo. */
export const SAFETY_KEYWORDS = `
  unconscious, unconcious, conscious, consciousness, unresponsive, responding, responsive, breathing, breathe,
  breath, breathless, seizure, seizures, seizing, convulsing, convulsion, convulsions, bleeding, choking, choked,
  stroke, collapsed, fainted, overdose, overdosed, poison, poisoned, swallowed, suicide, suicidal, ambulance,
  slurred, slurring, drooping, lopsided, paralysed, paralyzed, anaphylaxis, vomiting, gasping, attack, bleach,
  swollen, swelling, pressure, tablets, sleeping, medicine, medication, myself, herself, himself, throat, waking`;

/** Correct words that are one edit away from a keyword. */
export const KEYWORD_NEIGHBOURS = `
  cooking, cooked, strike, stroll, attach, beach, breach, bread, tables, table, shelling, selling, spelling,
  smelling, walking, working, waiting, warning, threat, sending, seeing, sizing, dropping, blending,
  breeding, sweeping, slipping, prison, person, pleasure, stoke, store, stork, checked, cloaked, meditation`;
