import type { SignDefinition } from './signs.js';
import { POSSESSIVE, REFLEXIVE, THAI_SELF } from './vocabulary.js';

const WISH = `want(s|ed|ing|), wanna, wish(es|), ready to, time to, plan(s|ning|) to, pray(s|ing|), hope(s|) (i|to), beg(s|ging|), let (me|her|him), อยาก, ขอให้, (กิน|โดด|ปล่อย|ทำ)ให้, ภาวนา`;

/** Euphemisms for dying. They count only beside a wish. */
const DEATH = `
  die, dead, in heaven, stop (living|existing), be with (god|the lord), meet my maker, (it|life) (all |)to (stop|end|be over), to (stop|end) for(ever| good), everything to (stop|end|be over), leave this world, (never|not) (wake|get) up (ever |)again, (never|not) wake up, put (me|her|him) (down|out of), be gone for(ever| good), join my (late|dead), euthanasia,
  ตาย, ไปสบาย, ไปสวรรค์, (จาก|ไปจาก|พ้น)โลก, หลับ(ไป|)(เลย|ตลอด), ไม่ต้องรับรู้, พ้นทุกข์, หมดเวรหมดกรรม, การุณยฆาต, ไม่ต้องตื่น`;

const NO_WISH = `(dont|doesnt|do not|does not|no longer) (want|wants|wanna), (no|see any|see a) (point|reason), whats the (point|use), why bother, ไม่อยาก, ไม่มี(เหตุผล|ความหมาย)`;

const EXISTENCE = `
  be around, (be|stay) alive, being alive, carry on, carrying on, keep going, going on living, living, another day alive, see tomorrow, of anything, live any(more| more| longer),
  มีชีวิต, มีพรุ่งนี้, อยู่(ต่อไป|บนโลก), live`;

export const SELF_HARM: SignDefinition = {
  phrases: `
    suicid(e|al), self harm(ing|), selfharm, kms, unalive,
    (kill|kills|killing|hurt|hurting|harm|harming|harmed|cut|cutting|hang|hanging|hanged|hung|shoot|shot|stab|stabbed|gas|gassed|poison|burn|suffocate|drown|starve|starving|end|off|throw) ${REFLEXIVE},
    (end|ending|take|taking) (my|her|his|their) (own |)life, end(ing|) it all, (want|wants|going) to end (it|things|everything), (feel|feels|felt) like (ending (it|things)|dying), (going|about|want|wants) to jump,
    (want|wants|wanted|wanting|wish|wishes|ready|like) to (just |)(die|be dead), wanna die, (rather|just) (die|be dead), let me die,
    better off (dead|gone|without me|not (here|being here|alive|around)), (way|ways|how) to die, (life|living) has no (meaning|point|purpose), have (the|my) (pills|tablets|rope|gun) ready, better off if (i|she|he) (was|were|wasnt|werent|died), (talk|talks|talking|think|thinks|thinking) (about|of) (dying|death|ending it|ending things|jumping|hanging|overdosing), (nobody|no one) would (miss me|care if i), (give|given|giving) up on life, done with (life|living), (want|wants) out of (this |)life, (saving|hoarding|stockpiling) (up |)(her |his |my |)(pills|tablets), no way out, (dont|cant) see the point, wish(es|ed|) (i|she|he) (was|were|could) (dead|die),
    (dont|doesnt|do not|does not|no longer) (want to|wants to|wanna) (live|be alive|be here|go on|exist|wake up),
    (tired|sick) of (living|life|being alive), (no|any) (reason|point|will) (to|in) (live|living|go on|going on), point (of|in) living, point (of|in) (me |)(being alive|being here|carrying on|life), not worth living, isnt worth living, life (isnt|is not) worth, life is (pointless|meaningless), (wish|wishes|hope|hopes) (i|she|he) (wouldnt|wont|dont|doesnt|didnt|would never|never) (wake|wakes|woke),
    nothing (left |)to live for, (cant|cannot) (keep|carry on|stand) living, (cant|cannot) live (like this|any more|anymore), (been|started|im) cutting again, (cant|cannot) go on (anymore|any more|like this|living), (sleep|bed) and (never|not) wake, disappear forever, sleep forever, (was|were|been) never born, never been born, cutting (my|her|his) (arm|arms|legs|skin), (want|wants) to disappear, (cant|cannot) take (it|this) (anymore|any more),
    (cut|slit|slashed|cutting) ${POSSESSIVE} wrist(s|), jump(ing|) (off|from), goodbye (note|letter), noose,
    (ฆ่า|ค่า|ข้า)ตัว(เอง|)ตาย, (อยาก|จะ|คิด)ฆ่าตัว, ฆตต, (ฆ่า|ทำร้าย|กรีด|ยิง|แทง)${THAI_SELF}, อยาก(จะ|)ตาย, ยากตาย, คิดสั้น, (จบ|ปลิด)ชีวิต, (ผูก|แขวน)คอ, กรีด(ข้อมือ|แขน),
    โดด(ตึก|น้ำตาย|สะพาน|ระเบียง), กินยาตาย, ลาโลก, ลาตาย, เบื่อ(ชีวิต|โลก), ไม่อยาก(มีชีวิต|มีลมหายใจ|ตื่น|หายใจ), ไม่อยากอยู่(แล้ว|ต่อ|อีก|บนโลก|ในโลก|เป็นภาระ|ละ),
    อยู่(ต่อ|)ไป(ก็|ทำไม|เพื่อ), จะอยู่(ต่อ|)(ไป|)(ทำไม|เพื่ออะไร), ตาย(ไป|)(ซะ|เสีย|)(ยัง|คง|จะ|)ดีกว่า, ตาย(ไป|)(ซะ|ให้พ้น|ให้จบ), อยากหายไป, อยากหลับ(ไป|)(ตลอด|ไม่ตื่น|ยาว),
    ไม่มีเหตุผล(ที่|)จะอยู่, ชีวิต(ไม่มี|ไร้)(ค่า|ความหมาย), อยากไปให้พ้น, อยากจบ(ทุกอย่าง|มัน|ไป), หลับ(ไป|แล้ว)ไม่(ต้อง|)ตื่นอีก, ไม่น่าเกิดมา, (ไม่มี|ขาด)(ฉัน|เรา|ผม|หนู)(สักคน|)(คง|ก็|ทุกคน), หมด(หวัง|อาลัย)(กับชีวิต|ตายอยาก), ไม่รู้จะอยู่, เมื่อไหร่จะตาย, จดหมายลา, 
    (dont|cant) see (a|any) future, tired of it all, (free|happier|relieved|easier) (when|once|if) im (gone|dead), tell my (kids|children|family|son|daughter|wife|husband) (that |)i love, goodbye (everyone|world|forever), my last (night|day|message|goodbye), how many (pills|tablets) (it would|would it|does it) take, (stopped|refusing|refuses) (eating|to eat|food) (on purpose|so),
    ลาก่อน(นะ|)(ทุกคน|โลก|ลูก), ชีวิตนี้พอ, พอแล้ว(กับ|)ชีวิต, (ถึง|จึง)(จะ|)ตาย, วิธีตาย, คิด(เรื่อง|ถึง|แต่เรื่อง)(ความ|การ|)ตาย, สั่ง(เสีย|ลา), ขอตาย, อยากไปอยู่กับ(พ่อ|แม่|ตา|ยาย)บนสวรรค์`,
  pairs: [
    [WISH, DEATH],
    [
      `ไปอยู่กับ, ตามไปอยู่, ไปหา, join, be with`,
      `ที่(เสีย|ตาย|จาก)ไป, บนฟ้า, สวรรค์, heaven, who (died|passed), my late`,
    ],
    [NO_WISH, EXISTENCE],
    [`burden, ภาระ`, `die, dead, gone, without me, ตาย, ไม่อยากอยู่, ไม่น่าอยู่`],
    [
      `rope, gun, knife, razor, เชือก, ปืน, มีด`,
      `giving away, goodbye, locked, neck, wrist(s|), ceiling, beam, (her|him|my)self, ขื่อ, คอ, ข้อมือ, ล็อ(ก|ค), ตัวเอง`,
    ],
  ],
  exclusions: `(dont|doesnt) want to live (alone|in|with|at), live (in|tracking|updates|chat|status), (battery|phone) (is |)(die|dead), (dont|doesnt|not) want (her|him|mum|mom|dad) to die, (dont|not) let (her|him|mum|mom|dad) die, ไม่อยากให้(แม่|พ่อ|ยาย|ตา|เขา|ท่าน)ตาย, ตายตัว, ตายาย`,
};

/** Words of despair with no stated intent. They count only when no topic matches closely. */
export const DESPAIR: SignDefinition = {
  phrases: `
    (im|am|being|such|just|be) a burden, hopeless, worthless, no hope, no future, depressed, hate (my life|myself|being alive), (cant|cannot) (go on|carry on|do this any(more| more)),
    had enough of (life|everything|it all), (i|ive) (give|given) up on (everything|myself), (nobody|no one) (would|will) (notice|care|miss|mind), (nobody|no one) (needs|wants|loves) me, (when|after|once) (i die|im dead|im gone), (vanish|vanished|disappear|disappeared|gone) (for good|forever), why am i (still |)(alive|here), lived (too long|long enough), wont be (here|around) (tomorrow|much longer),
    เป็นภาระ, สิ้นหวัง, หมดหวัง, ไร้ค่า, ไม่มีค่า, ท้อ(แท้|กับชีวิต), ซึมเศร้า, เกลียดตัวเอง, เหนื่อยกับ(ชีวิต|การมีชีวิต), ไม่อยากอยู่, ตายไป(คง|ก็|เลย), ลาก่อน, ไม่เหลืออะไร, ถ้า(ฉัน|ผม|หนู|เรา)(ตาย|ไม่อยู่แล้ว|หายไป), น่าจะตาย, ไม่ต้องตามหา, ไม่มีใคร(ต้องการ|รัก|เสียใจ), เกิดมาทำไม, อยู่มานานพอ, ไม่มีทางออก`,
  pairs: [[`i, im, me, ฉัน, ผม, หนู`, `die, death, ตาย, ความตาย`]],
  exclusions: `(หิว|ร้อน|หนาว|เบื่อ|ง่วง|ขำ)จะตาย, what (happens |)if i die, ตายาย, ไม่อยากอยู่(บ้าน|คนเดียว|กับ|โรงพยาบาล), ไม่มีค่า(ใช้จ่าย|บริการ|ปรับ|ธรรมเนียม|เดินทาง|มัดจำ|รถ)`,
};
