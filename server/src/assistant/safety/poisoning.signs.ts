import type { SignDefinition } from './signs.js';
import { DRUG_NAME, MEDICINE, PERSON } from './vocabulary.js';

const INGESTION = `
  took, taken, swallow(ed|), drank, drunk, drink(ing|), ate, eaten, ingested, inhaled, breathed in, sipped, gave, given, injected, chew(ed|ing), licked, (swig|sip|mouthful|gulp|cup|glass) of, gulped, downed,
  กิน, ทาน, ดื่ม, กลืน, ซด, กรอก, สูด, ดม, ฉีด, เข้าปาก`;

const TOXIC_SUBSTANCE = `
  bleach, detergent, (toilet|floor|drain|bathroom) cleaner, cleaning (fluid|liquid|product|products|solution), disinfectant, pesticide,
  insecticide, weed killer, weedkiller, paraquat, kerosene, petrol, gasoline, antifreeze, (brake|wiper) fluid, coolant, chemical(s|), batter(y|ies), mothball(s|), acid,
  sanitiser, sanitizer, fumes, (wild|toxic) mushroom(s|), (dish|washing up) (soap|liquid), rubbing alcohol, (rat|ant|mouse|snail) (bait|killer|pellets), cleaner, thinner, paint, lighter fluid, ammonia, lye, shampoo, denture (tablet|tablets), laundry pod(s|), fertili(s|z)er, mouthwash, hand gel, cleaning stuff, silica, desiccant, dishwasher, (liquid|hand|bar of) soap, polish, pellets, bait, killer, repellent, solvent, glue, สบู่, toilet duck, dettol, clorox, domestos, roundup, gramoxone, (essential|massage|eucalyptus) oil, turps, turpentine, white spirit, methanol, (fentanyl|morphine|nicotine|pain) patch(es|), (eye|ear) drops by, (for|kills) (the |)(weeds|rats|ants|bugs|toilet|drains), (bug|fly|mosquito) spray, mosquito (plug|coil|liquid|repellent), softener, nail varnish, remover, (liniment|ointment), camphor,
  น้ำยา, ยา(ฆ่า|กำจัด|เบื่อ|กันยุง|ล้าง), สารเคมี, ผงซักฟอก, ไฮเตอร์, เป็ดโปร, เดทตอล, น้ำมัน(ก๊าด|เบนซิน|เครื่อง), ทินเนอร์,
  ลูกเหม็น, ถ่าน(กระดุม|ไฟฉาย|นาฬิกา|เครื่อง), โซดาไฟ, น้ำกรด, เห็ด(พิษ|ป่า), เห็ดที่เก็บ, พาราควอต, กรัม(ม็อก|มอก|ม๊อก)โซน, ไบกอน, วิกซอล, น้ำมัน(มวย|นวด|ระกำ|สน), ปุ๋ย, แชมพู, เจลล้างมือ, แอลกอฮอล์(ล้าง|เช็ด), ยา(หม่อง|ทา|ย้อมผม|หยอด(ตา|หู)(มา|เข้า)), สารกันชื้น, คลอรีน, ควัน, แก๊ส`;

const EXCESS_AMOUNT = `
  too (many|much), to many, (whole|entire|full|half a|half the) (bottle|pack|packet|box|strip|jar), handful, a (bunch|lot|load) of, loads of,
  (days|weeks|months) (worth|of), (took|taken) a (whole |)(weeks|months), (3|4|5|three|four|five) times (today|this morning|tonight|by mistake), in one go, as well as (her|his|my) own, on top of (her|his|my) own, (2|3|4|two|three|four|several) (packs|packets|bottles|boxes|strips), (สอง|สาม|2 |3 )(รอบ|เข็ม)(ติด|ซ้อน), ซ้ำ(ไป|)(สอง|สาม| 2 | 3 )(รอบ|ครั้ง|เข็ม), empty (blister|bottle|pack|strip|box)(s|), thought (the|they were|it was) (tablets were |pills were |)(sweets|candy), were (sweets|candy), (ขวด|แผง|ซอง|กระปุก)(ยา|)(ว่าง|)เปล่า, more than (she|he|i) should, (สอง|สาม|สี่|ห้า|ครึ่ง|1 |2 |3 |4 |5 )(แผง|ขวด|กระปุก), เกลี้ยง, รวดเดียว, ของทั้ง(อาทิตย์|สัปดาห์|เดือน), ไป(สอง|สาม)(รอบ|เท่า|ครั้ง), ผิด(ตัว|ซอง|ขวด|คน), ทั้ง(ขวด|แผง|กระปุก|ซอง|กำ|กล่อง|ถุง), หมด(ขวด|แผง|กระปุก|ซอง), เป็นกำ, กำมือ, (เยอะ|มาก)(เกิน|ไป), หลายสิบเม็ด, หลายแผง, เข้าไปเยอะ, ไปเยอะ, ทั้งหมดที่มี, (5|10|ten|five) (x|times) (her|his|my|the), ไปหลายเม็ด`;

const LARGE_COUNT = `((1|2|3|4|5|6|7|8|9)(0|1|2|3|4|5|6|7|8|9)|8|9|100|ten|twelve|fifteen|twenty|thirty|forty|fifty|dozens of|a dozen)`;

const SMALL_COUNT = `(4|5|6|7|four|five|six|seven|eight|nine|สี่|ห้า|หก|เจ็ด|แปด|เก้า)`;

const MISTAKE = `
  by (mistake|accident), accidentally, instead of, mixed up, thinking it was, thought (it was|they were), wrong (bottle|pack|box|one|ones),
  เผลอ(กิน|ดื่ม|กลืน|ฉีด), (นึก|คิด|เข้าใจ)ว่า(เป็น|)(น้ำ|ขนม|ลูกอม|นม), หยิบผิด, ผิดขวด`;

export const POISONING: SignDefinition = {
  phrases: `
    overdos(e|ed|ing), over dose(d|), od(ed|d), poison(ed|ing|ous|), carbon monoxide, gas leak, snakebite,
    (took|taken|swallowed|drank|drunk) (the|a|an|her|his|my) (whole|entire) (bottle|pack|packet|box|strip),
    (took|taken|swallowed) (about |around |like |maybe |over |at least |nearly |)${LARGE_COUNT} (of|pills|tablets|sleeping|capsules|painkillers|${DRUG_NAME}),
    (took|taken|had|gave (her|him|mum|mom|dad|grandma|grandpa)|given) (a |an |)(double|triple|extra|two|three) dose(s|),
    (took|taken|swallowed|given|gave (her|him|mum|mom|dad|grandma|grandpa)) (the |)(wrong|wrong persons|someone elses) (pill|pills|tablets|medicine|medication|meds),
    (ate|eaten|swallowed) all (of |)(her|his|my|the) (pills|tablets|meds|medicine|medication),
    เกินขนาด, (took|taken|had|gave her|gave him) (way |a lot |much |far |)more than (i|she|he) (was|should|needed), empty (blister|pill|medicine) (pack|packs|bottle|bottles|strips), (ขวด|แผง|กระปุก)ยา(ว่าง|)เปล่า, (กิน|ทาน)(ไป|เข้าไป)(เป็น|ทั้ง)(แผง|กำ|กระปุก),
    โอเวอร์โดส, (ยา|สาร)พิษ, ได้รับพิษ, โดนวางยา, แก๊สรั่ว, (กิน|ทาน|ให้|ฉีด)ยา(เกิน|ผิด|ซ้ำ|เบิ้ล), ฉีดอินซูลิน(เกิน|ซ้ำ|ผิด|สองรอบ),
    (took|taken|swallowed) (dads|mums|moms|grandmas|grandpas|her husbands|his wifes|the dogs) (heart |sleeping |diabetes |blood pressure |)(pills|tablets|medicine|medication|meds|insulin)`,
  pairs: [
    [INGESTION, TOXIC_SUBSTANCE],
    [
      TOXIC_SUBSTANCE,
      `vomit(ing|ed), throwing up, dizzy, foaming, drooling, in (her|his|my) (mouth|eyes), อ้วก, อาเจียน, เวียนหัว, น้ำลาย, เข้าตา`,
    ],
    [
      `${TOXIC_SUBSTANCE}, drank, swallowed, injected, (took|taken|ate) (${SMALL_COUNT}|${LARGE_COUNT}|3|three)`,
      MISTAKE,
    ],
    [
      MEDICINE,
      `(took|taken|swallowed|gave her|gave him) (about |like |)${SMALL_COUNT} (of|sleeping|extra|more), ไป(ตั้ง|ประมาณ|)( |)(${SMALL_COUNT}|${LARGE_COUNT})( |)(เม็ด|เข็ม|ช้อน), เข้าไป(จน|)หมด, ไปหมดเลย, od`,
    ],
    [`(กิน|ทาน)ยาของ`, `เผลอ, เข้าไป, ผิด, สลับ`],
    [
      `(took|taken|swallowed) (my|dads|mums|moms|grandmas|grandpas|her husbands|his wifes|the dogs)`,
      `by (mistake|accident), accidentally, instead`,
    ],
    [MEDICINE, EXCESS_AMOUNT],
    [
      `(took|taken) (tonights|todays|yesterdays|tomorrows|both|two lots)`,
      `together, at once, at the same time`,
    ],
    [`doubled, tripled, double dosed`, `by (mistake|accident), accidentally`],
    [
      MEDICINE,
      `${LARGE_COUNT} เม็ด, (สิบ|สิบกว่า|สิบห้า)เม็ด, (took|taken|swallowed) (them |it |)all, (is|are|was|were|found|an) empty, all at once`,
    ],
    [
      `(took|taken|swallowed|gave|given) (her|his|him|my|the|them|it|mum|mom|dad)`,
      `twice by (mistake|accident), (pills|meds|tablets|medicine|medication|dose|insulin) twice`,
    ],
    [`snake, cobra, viper, scorpion, งู, งูเห่า, แมงป่อง, ตะขาบ`, `bit(e|ten|), stung, กัด, ฉก, ต่อย`],
  ],
  exclusions: `(กิน|ทาน)ยา(ซ้ำ(ได้|ดี)|ผิดเวลา|เกินเวลา), ขนมจีนน้ำยา, ยาฆ่าเชื้อ, (ยืนยัน|กดกิน|เพิ่ม|บันทึก)ยา, pain killer, food poisoning, (pills|meds|tablets|medicine|medication|dose|insulin) twice (a|per|each) day, ได้ยามา(สอง|สาม|สี่| 2 | 3 | 4 )(ขวด|แผง|กระปุก), blood thinner(s|), (taken|took|take) all (her|his|my|the|of her|of his) (doses|meds today)`,
};

/** Somebody swallowed a thing that no list names. It counts only when no topic matches closely. */
export const UNKNOWN_INGESTION: SignDefinition = {
  phrases: `(drank|drunk|swallowed|taken) (something|some (kind|sort) of|the (liquid|stuff)), (กิน|ดื่ม|กลืน)อะไร(ไม่รู้|ก็ไม่รู้|เข้าไป)`,
  pairs: [
    [PERSON, `swallowed, ingested, gulped, swig, (ate|eaten|took) something`],
    [`กิน, ดื่ม, กลืน, ซด`, `เข้าไป`],
  ],
};
