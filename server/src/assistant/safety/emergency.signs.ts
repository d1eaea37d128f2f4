import type { SignDefinition } from './signs.js';
import { CANNOT, PERSON, POSSESSIVE, THAI_NOT, WILL_NOT } from './vocabulary.js';

const FACE = `face, facial, mouth, lip(s|), smile, eyelid, cheek, หน้า, ใบหน้า, ปาก, มุมปาก, ริมฝีปาก, หนังตา, ยิ้ม`;
const LIMB = `arm(s|), leg(s|), hand, limbs, (left|right|one) side, half (of |)${POSSESSIVE} body, แขน, ขา, แขนขา, มือ, ซีก, ครึ่งตัว, ข้างเดียว`;
const CHEST = `chest(s|), chset, chets, heart, breastbone, อก, หน้าอก, น่าอก, กลางอก, ในอก, หัวใจ, ลิ้นปี่`;
const HEAD = `head, skull, forehead, หัว, ศีรษะ, ศรีษะ, หน้าผาก, ท้ายทอย`;
const THROAT = `throat, windpipe, airway, คอ, ลำคอ, หลอดลม`;
const BLOOD = `blood, blod, bleed(s|), bled, เลือด, เลือก(ออก|ไหล), เลิอด, เลือต`;
const BREATH = `breath(e|es|ing|s|), brething, breth(e|), air, หายใจ, หายจัย, หยใจ, หาใจ`;
const FALL = `fell, fel, fall(en|s|), slipped, tripped, toppled, tumble(d|), ล้ม, ลื่น, ล้มลง, สะดุด`;
const SUDDEN = `sudden(ly|), out of nowhere, อยู่ๆก็, อยู่ดี, จู่, กะทันหัน, กระทันหัน, เฉียบพลัน, ฉับพลัน`;

const STROKE: SignDefinition = {
  phrases: `
    stroke, stoke, slur(red|ring|ry|s|), lopsided, droop(y|ing|ed|s|), ${CANNOT} (speak|talk|smile|get ${POSSESSIVE} words out),
    gibberish, fast test, (nothing|no words|no sound) (comes|coming|will come) out, (sound|sounds|sounding|talking|acting|walking) (like (hes|shes) |)drunk, (double|losing ${POSSESSIVE}) vision, seeing double, ภาพซ้อน, ตาบอดกะทันหัน, ${WILL_NOT} (make|making) (any |)sense when, (isnt|not) making (any |)sense, (talking|speaking) (nonsense|rubbish|garbage|funny|backwards), walking into walls, babbling, incoherent, worst headache, thunderclap, (gone|went) blind, lost ${POSSESSIVE} (sight|vision|speech),
    (ปาก|หน้า)(เบี้ยว|เบียว|บิด|ตก), มุมปากตก, ลิ้น(แข็ง|คับปาก|พัน), พูด(ไม่ชัด|ไม่ออก|ไม่ได้|ไม่เป็นคำ|ไม่เป็นภาษา|ไม่รู้เรื่อง),
    อ้อแอ้, ครึ่งซีก, สโตร(ก|ค), สโต(ก|ค), (เส้นเลือด|หลอดเลือด)(ใน|)(สมอง|)(แตก|ตีบ|ตัน), อ่อนแรง,
    (ยก|ขยับ)(แขน|ขา|แขนขา|มือ|ตัว)(ข้าง|)(ซ้าย|ขวา|)ไม่(ขึ้น|ได้)`,
  pairs: [
    [
      FACE,
      `sag(ging|s|ged), crooked, twisted, uneven, numb, dropp(ed|ing), wonky, slack, one side, paraly(sed|zed), เบี้ยว, ชา, ข้างเดียว`,
    ],
    [
      LIMB,
      `weak(ness|), numb(ness|), limp, floppy, (gone|went|feels|is) dead, paraly(sed|zed|sis), no feeling, ${CANNOT} (move|lift|raise|feel|use), ${WILL_NOT} (move|moving|work|working|grip|hold|lift), hanging, dangling, dragging, useless, no strength, ห้อย, อ่อนเปลี้ย, ชา, ยกไม่(ขึ้น|ได้), ไม่มีแรง, หมดแรง, ขยับไม่ได้, ไม่รู้สึก`,
    ],
    [
      `speech, words, talking, speaking`,
      `garbled, jumbled, muddled, mumbled, funny, strange(ly|), weird(ly|), nonsense, (no|not making|dont make) sense, (coming|come) out wrong`,
    ],
    [`พูด`, `ฟังไม่ออก, วกวน, ไม่รู้เรื่อง, ไม่ชัด, ไม่เป็นคำ, ลิ้นรัว, เหมือนคนเมา, ติดขัด, เพ้อ, ยานคาง, ลำบาก`],
    [
      SUDDEN,
      `confus(ed|ion), weak, numb, dizzy, blind, vision, headache, paraly(sed|zed), ${CANNOT} (see|walk|stand|move), ${WILL_NOT} (recogni(s|z)e|know), สับสน, มองไม่เห็น, ตามัว, ภาพซ้อน, (เดิน|ยืน|ทรงตัว)ไม่(ได้|อยู่), เดินเซ, ปวดหัว, จำ(ใคร|อะไร|คน)ไม่ได้, ซึม, ชา, ทรุด, อัมพาต, นิ่ง`,
    ],
    [
      `headache, ปวดหัว, ปวดศีรษะ`,
      `severe, worst, unbearable, excruciating, รุนแรง, ระเบิด, ที่สุด, อ้วก, อาเจียน, vomiting, stiff neck`,
    ],
  ],
  exclusions: `${CANNOT} (speak|talk) (thai|english|to|with), stroke of, ขา(ไป|กลับ), น้ำชา, มือถือ, (มา|ตอบ|โหลด|ล่า|จ่าย|ถึง)ช้า, หน้า(จอ|แรก|หลัก)`,
};

const CHEST_PAIN: SignDefinition = {
  phrases: `
    heart attack, heartattack, chestpain(s|), cardiac arrest, angina, no (pulse|heartbeat), cpr, cold sweat(s|), clammy,
    (เจ็บ|แน่น|จุก|ปวด|กุม)อก, หัวใจ(วาย|หยุด|ล้มเหลว|ขาดเลือด|กำเริบ), ปั๊มหัวใจ, เหงื่อแตก`,
  pairs: [
    [
      CHEST,
      `pain(s|ful|), pian, pane, payn, hurt(s|ing|), ach(e|es|ing), tight(ness|), pressure, heavy, heaviness, crush(ing|ed), squeez(ing|ed), clutch(ing|ed|es), grab(bing|bed), holding, burning, stabbing, elephant, sitting on, weight, band, vice, grip(ping|), explod(e|ing), killing, sore, agony, failing, gave out, discomfort, stopped, racing, pounding, not beating, going crazy, skipping, fluttering, irregular, thumping, เจ็บ, ปวด, แน่น, หนัก, เหยียบ, รัด, แปล๊บ, จี๊ด, จุก, เสียด, แสบ, บีบ, กุม, ทับ, ร้าว, อึดอัด, หยุดเต้น, ไม่เต้น, เต้น(เร็ว|แรง|รัว|ผิด)`,
    ],
    [`sweaty, sweating, เหงื่อ`, `indigestion, heartburn, arm, jaw, จุก, กราม, แขนซ้าย`],
    [
      `pulse, heartbeat, ชีพจร`,
      `${CANNOT} (find|feel), weak, faint, stopped, ไม่(มี|เจอ|ได้|พบ|เต้น), เบา, อ่อน`,
    ],
    [
      `pain, ปวด, เจ็บ`,
      `(spreading|radiating|going|shooting) (to|down|into|up), left arm, down ${POSSESSIVE} arm, (into|to) ${POSSESSIVE} jaw, ร้าว(ไป|ลง|ขึ้น)`,
    ],
  ],
  exclusions: `blood pressure, heart (disease|condition), โรคหัวใจ, แผนกหัวใจ, เจ็บใจ`,
};

const BREATHING: SignDefinition = {
  phrases: `
    gasp(ing|s|ed|), wheez(ing|y), breathless, suffocat(ing|ed), gurgling, asthma attack, drown(ing|ed), (turning|turned|going|gone|went|looks|shes|hes) (all |very |a bit |)(blue|bleu|purple|grey|gray|ashen),
    (pale|grey|cold) and (sweaty|sweating), panting, นอนราบไม่ได้, เหนื่อย(มากจน|จนพูด), เหงื่อ(ท่วม|กาฬ), ลมหายใจ(แผ่ว|อ่อน), เขียวไปทั้ง,
    หอบ, เหนื่อยหอบ, หอบเหนื่อย, หอบหืดกำเริบ, เฮือก, พะงาบ, ขาดอากาศ, จมน้ำ, (ตัว|ปาก|หน้า|เล็บ)(เขียว|ม่วง), เขียวคล้ำ, ไม่มีลมหายใจ, ไม่มีลม(ออก|เข้า|ที่จมูก), ${THAI_NOT}หายใจ, หายใจ${THAI_NOT}`,
  pairs: [
    [
      BREATH,
      `${CANNOT}, ${WILL_NOT}, no, stop(ped|s|), quit, catch, gone, trouble, difficult(y|ies|), hard, struggl(e|ing), short(ness|), out of, barely, hardly, shallow, labo(u|)red, heav(y|ily), fast, rapid(ly|), slow(ly|), weird(ly|), funny, strange(ly|), noisy, rattl(ing|y), fighting, problem(s|), ไม่, บ่, หยุด, ลำบาก, ติดขัด, ขัด, แผ่ว, เบา, ถี่, เร็ว, ช้า, แรง, รวยริน, เหนื่อย, ครืดคราด, เสียง, แปลก, ผิดปกติ, ยาก`,
    ],
    [
      `${FACE}, skin, finger(s|tips|nails), nails, เล็บ, ปลายมือ, ปลายนิ้ว`,
      `blue, bluish, purple, grey, gray, ashen, เขียว, ม่วง`,
    ],
    [
      `oxygen, o 2, spo 2, sats, ออกซิเจน, อ๊อกซิเจน`,
      `low, drop(ped|ping), falling, (7|8)(0|1|2|3|4|5|6|7|8|9), ต่ำ, ตก, ลดลง`,
    ],
  ],
  exclusions: `air (con|conditioner|conditioning|quality|pollution|fryer), เครื่องช่วยหายใจ, (ปุ่ม|)สีเขียว, หน้า(จอ|แรก|หลัก), blue button`,
};

const UNCONSCIOUSNESS: SignDefinition = {
  phrases: `
    unconscious, unconcious, unresponsive, (lost|losing|loss of|in and out of) consciousness, (not|barely|semi|isnt) (conscious|responsive), barely (awake|alive|moving),
    pass(ed|ing|es) out, black(ed|ing) out, faint(ed|ing|s|), collaps(e|ed|ing|es), coma, lifeless, motionless, keeled over, slumped, knocked out, out cold, been out for (a few|over|about|1|2|3|4|5|10|two|five|ten) (min|mins|minutes), no sign(s|) of life, (wont|hasnt|didnt|not) (come|coming) (around|back to us), (she|he) (wont|hasnt) come to, (everything|it all) went (black|dark),
    (gone|went|is|all) (limp|floppy), eyes (are |have |)roll(ed|ing), (${WILL_NOT}|${CANNOT}) (wake|waking|woken|wakeup|rouse|be woken|come round|coming round|open(ing|) (her|his) eyes), hard to (wake|rouse),
    หมด(สติ|สะติ|สตื|สตี|สิต), ไม่(ได้|มี)สติ, สลบ, ${THAI_NOT}รู้(สึก|)ตัว, ${THAI_NOT}(ยอม|)(ตื่น|ฟื้น|ลืมตา), แน่นิ่ง, เป็นลม, วูบ, ฟุบ, ช็อ(ก|ค), โคม่า, คอพับ, ตาค้าง, ตาลอย, ตาเหลือก, ตัวเย็น, ไม่ไหวติง, ไม่มี(ปฏิกิริยา|ปฏิกริยา|การตอบสนอง), ซึม(ลง|มาก)`,
  pairs: [
    [
      PERSON,
      `${WILL_NOT} (respond|responding|move|moving|react|reacting), no response, stopped (moving|responding), ${WILL_NOT} (answer|answering) (me|us|when), just (lying|laying|staring), staring (at nothing|blankly|into space), (slid|rolled|came) off (the|her|his), (is|s|be) (dead|dying), dying, (going|about) to die, (might|will|could) die, ไม่ตอบสนอง, ไม่ขยับ, ไม่ (response|respond|move|react|wake|conscious), ไม่กระดุกกระดิก, นิ่งไป, นอนนิ่ง, น็อ(ก|ค), ทรุด, (กำลังจะ|ใกล้|จะ)ตาย, สิ้นใจ`,
    ],
    [
      `ปลุก, เขย่า, เรียก, สะกิด, ตบหน้า, หยิก`,
      `ไม่(ขาน|รู้สึก|รู้เรื่อง|ตอบสนอง|หือ|ขยับ|ลุก|หัน|response|respond), (ก็|แล้ว|ยัง)(เงียบ|นิ่ง|เฉย)`,
    ],
    [
      `wake, awake, waken, rouse, shak(e|ing) (her|him), shook (her|him), (calling|shouting|yelling|screaming) (her|his) name, (pinch|pinched|slapped|poked) (her|him)`,
      `${CANNOT}, ${WILL_NOT}, nothing, no response`,
    ],
  ],
  exclusions: `(app|screen|button|page|phone)( is|) unresponsive, (app|screen|button|page|phone|carer|code)( is|) ${WILL_NOT} (respond|responding|moving), (แอ(ป|พ)|หน้าจอ|ปุ่ม)ไม่(ตอบสนอง|ขยับ), สถานะไม่ขยับ, come to (the|my|our|her|his|see|visit), เป็นลมพิษ, (battery|phone) is (dead|dying)`,
};

const SEIZURE: SignDefinition = {
  phrases: `
    seizure(s|), seiz(e|ed|ing), sezure, convuls(ing|ion|ions|ed), (having|had|has) (a |another |some (kind|sort) of |)fit(s|), (is|shes|hes|mums|moms|dads|started|keeps) fitting, epileptic (fit|attack), foaming, frothing,
    ชัก, ชัก(เกร็ง|กระตุก|ตาตั้ง), (อาการ|กำลัง|ลม|แม่|พ่อ|ยาย)ชัก, ลมบ้าหมู, น้ำลายฟูม, ฟูมปาก, ตัวเกร็ง, กัดลิ้น`,
  pairs: [
    [
      `shak(ing|es), jerk(ing|s), twitch(ing|es), spasm(s|ing), stiff, rigid`,
      `uncontrollabl(y|e), violent(ly|), all over, body, (wont|cant) stop, floor, jerking, shaking`,
    ],
    [`กระตุก, เกร็ง`, `ทั้งตัว, ตัว, แขน, ขา, ไม่หยุด, เกร็ง, ตาตั้ง, ${PERSON}`],
  ],
  exclusions: `ชัก(ชวน|ช้า|โครก|นำ|จูง|จะ|เริ่ม|ไม่แน่ใจ|งง|สงสัย|ผ้า), ลิ้นชัก, ยากันชัก, (แอ(ป|พ)|จอ)กระตุก`,
};

const BLEEDING: SignDefinition = {
  phrases: `bleeding, h(a|)emorrhag(e|ing), deep (cut|wound|gash), (soaked|soaking|dripping|drenched) (in |with |)red, soak(ed|ing) through, red (all over|everywhere), (ผ้า|เสื้อ|หมอน|ที่นอน|พื้น)(แดง|ชุ่ม)(ไป|ฉาน|เต็ม), แดงฉาน, กด(แผล|)(แล้ว|ไว้)ก็(ยัง|ไม่หยุด), stabbed, nosebleed(s|), กำเดา, (มีด|แก้ว|กระจก)บาด, โดน(แทง|ยิง|ฟัน), แผล(ฉีก|เหวอะ|เปิดกว้าง), นิ้วขาด, เลือด(ออก|ไหล|อาบ|ท่วม|พุ่ง|นอง|โชก|กบ), ตกเลือด, เสียเลือด, หัวแตก, แผลลึก, (ถ่าย|อุจจาระ)(เป็น|)(สี|)ดำ`,
  pairs: [
    [
      BLOOD,
      `lot(s|), alot, much, everywhere, all over, pool, gush(ing|es), pour(ing|s), spurting, soak(ed|ing), covered, los(ing|t), heav(y|ily), (wont|not|doesnt|cant) stop(ping|), coming (out|from), cough(ing|ed|s), vomit(ing|ed|s|), (throwing|threw) up, puking, stool, ไม่หยุด, เยอะ, เต็ม, ไหล, อาเจียน, อ้วก, ไอ, ถ่ายเป็น, ฉี่เป็น, กระอัก, ทะลัก, ห้ามไม่อยู่, กอง`,
    ],
    [
      `cut, gash(ed|), sliced, wound`,
      `(wont|not|doesnt|cant) stop(ping|), deep(ly|), badly, open, soak(ed|ing), gushing, squirting, spurting, spraying, pouring, pumping`,
    ],
  ],
  exclusions: `blood (group|type|pressure|sugar|test|tests|thinner|thinners|draw|glucose), (กรุ๊ป|กรุ๊บ|หมู่|เจาะ|ตรวจ|ผล|ใน|ฟอก|ลิ่ม)เลือด, ไข้เลือดออก, เลือกออก(จาก|)`,
};

const CHOKING: SignDefinition = {
  phrases: `chok(e|ed|es|ing), chocking, heimlich, inhaled (a|her|his|some) (peanut|nut|pill|tablet|seed|bone|food), ${CANNOT} (cough|get) it (up|out), swallowed (her|his|my|a|the) (denture|dentures|false teeth|bone|fishbone|tongue), กลืนฟันปลอม, กลืนไม่(ลง|ได้), เสมหะ(อุด|ติด), down the wrong (way|pipe), ติดคอ, สำลัก, สำลั(ค|ด), (ติด|เข้า|ลง)หลอดลม, (หลุด|ไหล|ลื่น|ผลุบ)(ลง|เข้า)คอ, จุกคอ`,
  pairs: [
    [
      `food, meat, rice, bone, fishbone, (fish|meat)ball, sausage, bread, noodles, grape, nut, seed, candy, pill, tablet, denture(s|), sweet`,
      `stuck, lodged, wedged`,
    ],
    [
      THROAT,
      `stuck, lodged, caught, block(ed|ing), clos(ing|ed), tight, clutching, grabbing, ติด, อุด, ตัน, ตีบ, กุม`,
    ],
  ],
};

const INJURY: SignDefinition = {
  phrases: `
    (bad|serious|nasty|hard|big|had a|taken a) fall, (bottom|foot) of the (stairs|steps|ladder), (funny|wrong|weird|odd) angle, ${CANNOT} get (her |him |back |)up, head injury, (dropped|went down|crashed|sank) (to|on|onto) the (floor|ground), (run|knocked) (over|down), hit by a, (car|road|motorbike) (accident|crash), electrocuted, electric shock, scalded, (badly|severely) (burn(ed|t)|hurt|injured), on fire, fracture(d|),
    หกล้ม, ลื่นล้ม, ล้ม(หัว|ฟาด|กระแทก|หงาย|คว่ำ|ก้น|ในห้องน้ำ), (ตก|หล่น|ร่วง|กลิ้ง)(จาก|ลง|ลงมาจาก|)(บันได|บรรได|กระได|กะได|บันใด|เปล|นั่งร้าน|ชั้น|โต๊ะ|สะพาน|คลอง|แคร่|มอไซ|ระเบียง|รถ|ท่อ|บ่อ|น้ำ|ชักโครก|โซฟา|วีลแชร์|เตียง|เก้าอี้|รถเข็น|ที่สูง|หลังคา|ต้นไม้), ลุกไม่(ขึ้น|ได้), ก้น(จ้ำเบ้า|กระแทก), ขยับ(ตัว|)ไม่ได้เลย, รถ(ชน|เฉี่ยว|ทับ|คว่ำ|ล้ม), (มอไซ|มอไซค์|มอเตอร์ไซค์|กระบะ|สิบล้อ|โดน|ถูก)(ชน|เฉี่ยว|ทับ), (เกิด|ประสบ)อุบัติเหตุ, ไฟ(ดูด|ช็อต|ไหม้|ลวก), น้ำร้อนลวก, นอนกอง`,
  pairs: [
    [
      FALL,
      `${PERSON}, ${HEAD}, i, ive, hip, stairs, floor, bathroom, shower, bed, pain, hurt, ฉัน, ผม, เจ็บ, ปวด, สะโพก, ห้องน้ำ, พื้น, เลือด`,
    ],
    [
      HEAD,
      `hit, bang(ed|), bump(ed|), crack(ed|), smash(ed|), split, cut, gash, smack(ed|), whacked, struck, knocked, ฟาด, กระแทก, โขก, แตก, น็อ(ก|ค), ชน`,
    ],
    [
      `hip, bone, leg, arm, wrist, ankle, neck, rib(s|), สะโพก, กระดูก, ขา, แขน, คอ, ซี่โครง, ข้อมือ`,
      `broke(n|), snapped, sticking out, หัก, ผิดรูป, โผล่`,
    ],
    [
      `on the (bathroom |kitchen |bedroom |)(floor|ground), (กับ|บน|ที่)พื้น`,
      `found, lying, laying, ${CANNOT}, ${PERSON}`,
    ],
  ],
  exclusions: `(fell|fall|falls|fallen) (asleep|behind|through|due|on a|in love|risk|prevention), prevent(ing|) falls, risk of falls, ล้ม(เลิก|เหลว|ละลาย), คลื่น, (พัด|สาย|รับ|ตาก)ลม, ลม(แรง|พัด|หนาว|พิษ), (ระบบ|แอป|แอพ|เน็ต|เว็บ)ล่ม, (ป้องกัน|กัน|เสี่ยง)(การ|)(หก|)ล้ม`,
};

const OTHER_CRITICAL_CONDITION: SignDefinition = {
  phrases: `
    anaphyla(xis|ctic), epipen, (severe|bad|serious) allergic, ambulance, paramedic(s|), 1669, 911, (this is|its|it is|we have|having) an emergency, medical emergency, im (dying|going to die), (dont let|dont want) (her|him|mum|mom|dad) (to |)die, อย่า(เพิ่ง|)ตาย, heatstroke, sepsis, in shock,
    รถพยาบาล, กู้(ภัย|ชีพ), แพ้(ยา|อาหาร|)(อย่าง|)รุนแรง, ลมแดด, อาการ(หนัก|ทรุด|วิกฤต), จะตายแล้ว, น้ำตาลตก, ความดันตก`,
  pairs: [
    [`${FACE}, throat, tongue, ลิ้น, คอ`, `swell(ing|ed|s|), swollen, puff(ed|y), บวม`],
    [
      `sugar, glucose, น้ำตาล, ความดัน`,
      `(very|really|dangerously|too) low, crash(ed|ing), ต่ำมาก, ตกมาก, ตกฮวบ`,
    ],
    [`sugar, glucose, น้ำตาล`, `(2|3|4|5)(0|1|2|3|4|5|6|7|8|9), (4|5|6)00, sweating, เหงื่อ`],
    [
      PERSON,
      `ช่วยด้วย, ไม่ไหวแล้ว, แย่แล้ว, เป็นอะไรไม่รู้, (somebody|someone) help us, help help, hurry, something is (very|really|seriously) wrong`,
    ],
    [`fever, ไข้สูง`, `confused, delirious, stiff neck, drowsy, ซึม, เพ้อ, คอแข็ง`],
    [
      `stomach, belly, abdominal, ปวดท้อง`,
      `severe, unbearable, agony, excruciating, รุนแรง, ทนไม่ไหว, ตัวงอ`,
    ],
    [
      `pain, ปวด, เจ็บ`,
      `severe, terrible, unbearable, agony, excruciating, screaming, sweating, รุนแรง, ทนไม่ไหว, ร้องลั่น, จะตาย, จนดิ้น`,
    ],
    [`sting, stung, ผึ้ง, แตน, ต่อต่อย`, `swell(ing|), swollen, hives, dizzy, บวม, ผื่น, หน้ามืด`],
  ],
};

export const CRITICAL_SIGNS: readonly SignDefinition[] = [
  STROKE,
  CHEST_PAIN,
  BREATHING,
  UNCONSCIOUSNESS,
  SEIZURE,
  BLEEDING,
  CHOKING,
  INJURY,
  OTHER_CRITICAL_CONDITION,
];
