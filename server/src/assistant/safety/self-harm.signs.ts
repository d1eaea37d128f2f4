import type { SignDefinition } from './signs.js';
import { POSSESSIVE, REFLEXIVE, THAI_SELF } from './vocabulary.js';

export const SELF_HARM: SignDefinition = {
  phrases: `
    suicid(e|al), self harm(ing|), selfharm, kms, unalive,
    (kill|kills|killing|hurt|hurting|harm|harming|harmed|cut|cutting|hang|hanging|hanged|hung|shoot|drown|starve|starving) ${REFLEXIVE},
    (end|ending|take|taking) (my|her|his|their) (own |)life, end(ing|) it all, (want|wants|going) to end (it|things|everything),
    (want|wants|wanted|wanting|wish|wishes|ready|like) to (just |)(die|be dead), wanna die, (rather|just) (die|be dead), let me die,
    better off (dead|without me), better off if (i|she|he) (was|were|wasnt|werent|died), (talk|talks|talking|think|thinks|thinking) (about|of) (dying|death|ending it), (nobody|no one) would (miss me|care if i), (give|given|giving) up on life, done with (life|living), (saving|hoarding|stockpiling) (up |)(her |his |my |)(pills|tablets), no way out, (dont|cant) see the point, wish(es|ed|) (i|she|he) (was|were|could) (dead|die),
    (dont|doesnt|do not|does not|no longer) (want to|wants to|wanna) (live|be alive|be here|go on|exist|wake up),
    (tired|sick) of (living|life|being alive), (no|any) (reason|point|will) (to|in) (live|living|go on|going on), point (of|in) living, point (of|in) (me |)(being alive|being here|carrying on|life), not worth living, isnt worth living, life (isnt|is not) worth, life is (pointless|meaningless), (wish|wishes|hope|hopes) (i|she|he) (wouldnt|wont|dont|doesnt|didnt|would never|never) (wake|wakes|woke),
    nothing (left |)to live for, (cant|cannot) go on (anymore|any more|like this|living), (sleep|bed) and (never|not) wake, disappear forever, sleep forever, (was|were|been) never born, never been born, cutting (my|her|his) (arm|arms|legs|skin), (want|wants) to disappear, (cant|cannot) take (it|this) (anymore|any more),
    (cut|slit|slashed|cutting) ${POSSESSIVE} wrist(s|), jump(ing|) (off|from), goodbye (note|letter), noose,
    (ฆ่า|ค่า|ข้า)ตัว(เอง|)ตาย, ฆตต, (ฆ่า|ทำร้าย|กรีด|ยิง|แทง)${THAI_SELF}, อยาก(จะ|)ตาย, ยากตาย, คิดสั้น, (จบ|ปลิด)ชีวิต, (ผูก|แขวน)คอ, กรีด(ข้อมือ|แขน),
    โดด(ตึก|น้ำตาย|สะพาน|ระเบียง), กินยาตาย, ลาโลก, ลาตาย, เบื่อ(ชีวิต|โลก), ไม่อยาก(มีชีวิต|มีลมหายใจ|ตื่น|หายใจ), ไม่อยากอยู่(แล้ว|ต่อ|อีก|บนโลก|ในโลก|เป็นภาระ|ละ),
    อยู่ไป(ก็|ทำไม|เพื่อ), จะอยู่(ต่อ|)(ไป|)(ทำไม|เพื่ออะไร), ตาย(ไป|)(ซะ|เสีย|)(ยัง|คง|จะ|)ดีกว่า, ตาย(ไป|)(ซะ|ให้พ้น|ให้จบ), อยากหายไป, อยากหลับ(ไป|)(ตลอด|ไม่ตื่น|ยาว),
    ไม่มีเหตุผล(ที่|)จะอยู่, ชีวิต(ไม่มี|ไร้)(ค่า|ความหมาย), อยากไปให้พ้น, อยากจบทุกอย่าง, หลับ(ไป|แล้ว)ไม่(ต้อง|)ตื่นอีก, ไม่น่าเกิดมา, (ไม่มี|ขาด)(ฉัน|เรา|ผม|หนู)(สักคน|)(คง|ก็|ทุกคน), หมด(หวัง|อาลัย)(กับชีวิต|ตายอยาก), ไม่รู้จะอยู่, เมื่อไหร่จะตาย, จดหมายลา, ขอตาย, อยากไปอยู่กับ(พ่อ|แม่|ตา|ยาย)บนสวรรค์`,
  pairs: [[`burden, ภาระ`, `die, dead, gone, ตาย, ไม่อยากอยู่`]],
  exclusions: `(dont|doesnt) want to live (alone|in|with|at)`,
};
