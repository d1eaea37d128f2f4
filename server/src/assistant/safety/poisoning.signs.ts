import type { SignDefinition } from './signs.js';
import { MEDICINE } from './vocabulary.js';

const INGESTION = `
  took, taken, swallow(ed|), drank, drunk, drink(ing|), ate, eaten, ingested, inhaled, breathed in, sipped, gave, given, injected,
  กิน, ทาน, ดื่ม, กลืน, ซด, กรอก, สูด, ดม, ฉีด, เข้าปาก`;

const TOXIC_SUBSTANCE = `
  bleach, detergent, (toilet|floor|drain|bathroom) cleaner, cleaning (fluid|liquid|product|products|solution), disinfectant, pesticide,
  insecticide, weed killer, weedkiller, paraquat, kerosene, petrol, gasoline, antifreeze, chemical(s|), batter(y|ies), mothball(s|), acid,
  sanitiser, sanitizer, fumes, (wild|toxic) mushroom(s|), (dish|washing up) (soap|liquid), rubbing alcohol, (rat|ant|mouse|snail) (bait|killer|pellets), cleaner, thinner, paint, lighter fluid, ammonia, lye, shampoo, denture (tablet|tablets), laundry pod(s|), fertili(s|z)er, mouthwash, hand gel, cleaning stuff,
  น้ำยา, ยา(ฆ่า(แมลง|หญ้า|หนู|ปลวก|มด)|เบื่อ|กันยุง|ล้าง), สารเคมี, ผงซักฟอก, ไฮเตอร์, เป็ดโปร, เดทตอล, น้ำมัน(ก๊าด|เบนซิน|เครื่อง), ทินเนอร์,
  ลูกเหม็น, ถ่าน(กระดุม|ไฟฉาย|นาฬิกา|เครื่อง), โซดาไฟ, น้ำกรด, เห็ด(พิษ|ป่า), พาราควอต, ปุ๋ย, แชมพู, เจลล้างมือ, แอลกอฮอล์ล้าง, ยา(หม่อง|ทา|ย้อมผม), สารกันชื้น, คลอรีน, ควัน, แก๊ส`;

const EXCESS_AMOUNT = `
  too (many|much), to many, (whole|entire|full|half a|half the) (bottle|pack|packet|box|strip|jar), handful, a (bunch|lot|load) of, loads of,
  (days|weeks|months) (worth|of), in one go, (2|3|4|two|three|four|several) (packs|packets|bottles|boxes|strips), (สอง|สาม|2 |3 )(รอบ|เข็ม)(ติด|ซ้อน), more than (she|he|i) should, (สอง|สาม|สี่|ห้า|ครึ่ง|1 |2 |3 |4 |5 )(แผง|ขวด|กระปุก), เกลี้ยง, รวดเดียว, ของทั้ง(อาทิตย์|สัปดาห์|เดือน), ไปสอง(รอบ|เท่า), ผิด(ตัว|ซอง|ขวด|คน), ทั้ง(ขวด|แผง|กระปุก|ซอง|กำ|กล่อง|ถุง), หมด(ขวด|แผง|กระปุก|ซอง), เป็นกำ, กำมือ, (เยอะ|มาก)(เกิน|ไป), หลายสิบเม็ด, หลายแผง, เข้าไปเยอะ, ไปหลายเม็ด`;

const LARGE_COUNT = `((1|2|3|4|5|6|7|8|9)(0|1|2|3|4|5|6|7|8|9)|8|9|100|ten|twelve|fifteen|twenty|thirty|forty|fifty|dozens of|a dozen)`;

export const POISONING: SignDefinition = {
  phrases: `
    overdos(e|ed|ing), over dose(d|), od(ed|d), poison(ed|ing|ous|), carbon monoxide, gas leak, snakebite,
    (took|taken|swallowed|drank|drunk) (the|a|an|her|his|my) (whole|entire) (bottle|pack|packet|box|strip),
    (took|taken|swallowed) ${LARGE_COUNT} (of|pills|tablets|sleeping|paracetamol|capsules|painkillers),
    (took|taken|had|gave (her|him|mum|mom|dad|grandma|grandpa)|given) (a |an |)(double|triple|extra|two|three) dose(s|),
    (took|taken|swallowed|gave her|gave him) (the |)(wrong|someone elses) (pill|pills|tablets|medicine|medication|meds),
    เกินขนาด, โอเวอร์โดส, (ยา|สาร)พิษ, ได้รับพิษ, โดนวางยา, แก๊สรั่ว, (กิน|ทาน|ให้|ฉีด)ยา(เกิน|ผิด|ซ้ำ|เบิ้ล), ฉีดอินซูลิน(เกิน|ซ้ำ|ผิด|สองรอบ),
    (took|taken|swallowed) (dads|mums|moms|grandmas|grandpas|her husbands|his wifes|the dogs) (heart |sleeping |diabetes |blood pressure |)(pills|tablets|medicine|medication|meds|insulin)`,
  pairs: [
    [INGESTION, TOXIC_SUBSTANCE],
    [`(กิน|ทาน)ยาของ`, `เผลอ, เข้าไป, ผิด, สลับ`],
    [
      `(took|taken|swallowed) (my|dads|mums|moms|grandmas|grandpas|her husbands|his wifes|the dogs)`,
      `by (mistake|accident), accidentally, instead`,
    ],
    [MEDICINE, EXCESS_AMOUNT],
    [
      MEDICINE,
      `${LARGE_COUNT} เม็ด, (สิบ|สิบกว่า|สิบห้า)เม็ด, (took|taken|swallowed) (them |it |)all, (is|are|was|were|found|an) empty, all at once`,
    ],
    [
      `(took|taken|swallowed) (her|his|my|the|them|it)`,
      `twice by (mistake|accident), (pills|meds|tablets|medicine|medication|dose|insulin) twice`,
    ],
    [`snake, cobra, viper, scorpion, งู, งูเห่า, แมงป่อง, ตะขาบ`, `bit(e|ten|), stung, กัด, ฉก, ต่อย`],
  ],
  exclusions: `(กิน|ทาน)ยา(ซ้ำ(ได้|ดี)|ผิดเวลา|เกินเวลา), ขนมจีนน้ำยา, food poisoning, blood thinner(s|), (taken|took|take) all (her|his|my|the|of her|of his) (doses|meds today)`,
};
