import type { HelpTopicGroup } from '../topic.js';

export const CARER_TOPICS = {
  carer_kinds: {
    title: {
      en: 'What is the difference between a carer and a nurse?',
      th: 'ผู้ดูแลกับพยาบาลต่างกันอย่างไร',
    },
    examples: `what kinds of carers are there | what is a nursing assistant | should I choose a nurse or a carer
      | nurse or nursing assistant | do you have registered nurses | do I need a nurse or a carer
      | which type of carer suits mum | what can a nurse do that a carer can't | carer vs nursing assistant
      | ผู้ดูแลมีกี่ประเภท | ควรจ้างพยาบาลหรือผู้ดูแล | ผู้ช่วยพยาบาลคืออะไร | เลือกผู้ดูแลแบบไหนดี`,
    formatAnswer: () => ({
      en: 'A carer helps with daily life and keeps the elder company. A nursing assistant adds vital signs and bedridden care. A registered nurse is licensed, and handles wounds, tubes and complex conditions. Each profile lists experience and specialties.',
      th: 'ผู้ดูแลช่วยกิจวัตรประจำวันและอยู่เป็นเพื่อน ผู้ช่วยพยาบาลวัดสัญญาณชีพและดูแลผู้ป่วยติดเตียงได้ด้วย ส่วนพยาบาลวิชาชีพมีใบอนุญาต ทำแผล ดูแลสายต่าง ๆ และอาการที่ซับซ้อนได้ค่ะ ดูประสบการณ์และความชำนาญได้ในประวัติผู้ดูแล',
    }),
    screen: 'newBooking',
    relatedTopicIds: ['choose_carer', 'carer_screening'],
  },
  carer_screening: {
    title: { en: 'Are the carers screened?', th: 'ผู้ดูแลผ่านการตรวจสอบประวัติไหม' },
    examples: `can I trust the carers | do you do background checks | are nurses licensed
      | is it safe to let a stranger in the house | are the carers safe and experienced | ผู้ดูแลไว้ใจได้แค่ไหน
      | ให้คนแปลกหน้าเข้าบ้านปลอดภัยไหม | are carers trained | what qualifications do they have | is their ID checked
      | how do I know the carer is genuine | are your staff qualified | ผู้ดูแลมีประสบการณ์ไหม | พยาบาลจริงหรือเปล่า`,
    formatAnswer: () => ({
      en: "Yes. Our staff check every carer's identity and background before they can take a job, and record each nurse's licence. A nurse whose licence expires is no longer matched. You can also read other families' reviews on each profile.",
      th: 'เจ้าหน้าที่ตรวจสอบตัวตนและประวัติของผู้ดูแลทุกคนก่อนรับงาน และบันทึกใบอนุญาตของพยาบาลค่ะ หากใบอนุญาตหมดอายุจะไม่ได้รับการจับคู่ และอ่านรีวิวจากครอบครัวอื่นได้ในประวัติผู้ดูแล',
    }),
    relatedTopicIds: ['carer_kinds', 'review_carer'],
  },
  choose_carer: {
    title: { en: 'Can I choose the carer myself?', th: 'เลือกผู้ดูแลเองได้ไหม' },
    examples: `I want a carer who speaks English | filter for vaccinated carers
      | we have a dog, is the carer ok with pets | carer with own car
      | can I see a carer's profile and reviews before booking | can I ask for a female or male carer
      | can I change to another carer | อยากได้ผู้ดูแลผู้หญิงหรือผู้ชาย | ผู้ดูแลพูดภาษาอีสานได้ไหม | I prefer a woman
      | can I pick who comes | เลือกเพศได้ไหม | how do I pick a carer | request a specific carer
      | carer who speaks Chinese or Burmese | what filters are there | I'd like a different carer
      | see the carer's experience and photo | are carers vaccinated | ดูโปรไฟล์ผู้ดูแลก่อนได้ไหม | ขอเปลี่ยนผู้ดูแล
      | บ้านเลี้ยงหมา ผู้ดูแลโอเคไหม`,
    formatAnswer: () => ({
      en: 'Yes. When you book, you can require a language, overnight stays, a vehicle, or a pet-friendly or vaccinated carer. There is no filter by sex. Tap a carer to see their photo, experience and reviews. The carer you choose gets the only offer. If they decline, you can choose again.',
      th: 'ได้ค่ะ ตอนจองกำหนดเงื่อนไขได้ เช่น ภาษา ค้างคืนได้ มีรถส่วนตัว อยู่กับสัตว์เลี้ยงได้ หรือฉีดวัคซีนแล้ว แต่กำหนดเพศไม่ได้ แตะชื่อเพื่อดูรูป ประสบการณ์ และรีวิว งานจะเสนอให้คนที่เลือกเท่านั้น หากผู้ดูแลปฏิเสธก็เลือกใหม่ได้',
    }),
    screen: 'newBooking',
    relatedTopicIds: ['matching', 'book_again'],
  },
  contact_carer: {
    title: { en: 'How do I call the carer?', th: 'ติดต่อผู้ดูแลได้อย่างไร' },
    examples: `carer's phone number | can I chat with the carer | talk to the nurse before the visit
      | ขอเบอร์ผู้ดูแล | how do I message the carer | the carer isn't answering the phone
      | I need to tell the carer something | give the carer directions | โทรหาผู้ดูแล | ผู้ดูแลไม่รับสาย
      | แชทกับผู้ดูแลได้ไหม`,
    formatAnswer: ({ supportPhone }) => ({
      en: `Once a carer has accepted, open the booking and tap the call button beside their name. If you can't reach them, call us on ${supportPhone}.`,
      th: `เมื่อผู้ดูแลรับงานแล้ว เปิดการจองและแตะปุ่มโทรข้างชื่อผู้ดูแลได้เลยค่ะ หากติดต่อไม่ได้ โทรหาเราที่ ${supportPhone}`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['track_job', 'carer_late'],
  },
  carer_late: {
    title: { en: 'What if the carer is late?', th: 'ถ้าผู้ดูแลมาสายต้องทำอย่างไร' },
    examples: `the carer didn't show up | nobody came | the nurse still hasn't come, we've waited an hour
      | carer no show | ผู้ดูแลไม่มาตามนัด | เลยเวลาแล้วยังไม่มา | the carer was due an hour ago and isn't here
      | what happens if the carer doesn't come | the carer hasn't arrived | the carer is running late
      | the carer never turned up | still waiting for the nurse to come | ผู้ดูแลมาช้า | ผู้ดูแลไม่มา
      | รอนานแล้วผู้ดูแลยังไม่ถึง`,
    formatAnswer: ({ lateArrivalMinutes, supportPhone }) => ({
      en: `Open the booking to see the latest step and call the carer. If they haven't arrived ${lateArrivalMinutes} minutes after the start, we alert you and our staff. You can also call us on ${supportPhone}.`,
      th: `เปิดการจองเพื่อดูสถานะล่าสุดและโทรหาผู้ดูแลได้ค่ะ หากเลยเวลาเริ่ม ${lateArrivalMinutes} นาทีแล้วยังไม่ถึง ระบบจะแจ้งคุณและเจ้าหน้าที่ หรือโทรหาเราได้ที่ ${supportPhone}`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['contact_carer', 'complaint'],
  },
  carer_withdrawal: {
    title: { en: 'What if the carer withdraws?', th: 'ถ้าผู้ดูแลถอนตัวจะเป็นอย่างไร' },
    examples: `the carer cancelled on us | the carer is sick and can't come | will I get a replacement carer
      | the nurse pulled out of the job | ผู้ดูแลยกเลิกงาน | จะมีคนมาแทนไหม | ผู้ดูแลเทงาน | ผู้ดูแลลาป่วยมาไม่ได้
      | what if my carer cancels last minute | the carer says she can't make it | do I pay again if the carer withdraws
      | will you send a substitute | ผู้ดูแลบอกว่ามาไม่ได้ | ผู้ดูแลถอนตัวแล้วมัดจำล่ะ`,
    formatAnswer: () => ({
      en: "We tell you at once and look for another carer. Your deposit stays with the booking, so you don't pay it twice. If nobody accepts by the start, the booking is cancelled and our staff review a refund.",
      th: 'เราจะแจ้งทันทีและหาผู้ดูแลคนใหม่ให้ค่ะ มัดจำยังอยู่กับการจองเดิม ไม่ต้องจ่ายซ้ำ หากถึงเวลาเริ่มแล้วยังไม่มีคนรับงาน การจองจะถูกยกเลิกและเจ้าหน้าที่จะพิจารณาคืนเงิน',
    }),
    screen: 'bookings',
    relatedTopicIds: ['no_match', 'refund'],
  },
  complaint: {
    title: { en: 'How do I make a complaint?', th: 'ร้องเรียนได้อย่างไร' },
    examples: `the carer was rude | I want to report a carer | I'm not happy with the service
      | the carer did a bad job | something went missing after the visit | ผู้ดูแลทำงานไม่ดี | ผู้ดูแลพูดจาไม่ดีกับแม่
      | the carer stole from us | the carer left early | the carer broke something | problem with the carer
      | poor service | the carer treated dad badly | ผู้ดูแลกลับก่อนเวลา | มีปัญหากับผู้ดูแล | แจ้งพฤติกรรมผู้ดูแล
      | บริการแย่ | I'm disappointed with the carer | ผู้ดูแลพูดไม่เพราะ อยากแจ้งบริษัท`,
    formatAnswer: ({ supportPhone }) => ({
      en: `We're sorry that this happened. Please call us on ${supportPhone} with the booking's reference, so that our staff can look into it. You can also describe it in your review after the job.`,
      th: `ต้องขออภัยกับเรื่องที่เกิดขึ้นค่ะ กรุณาโทร ${supportPhone} พร้อมแจ้งเลขที่การจอง เพื่อให้เจ้าหน้าที่ตรวจสอบ และเขียนเล่าในรีวิวหลังจบงานได้เช่นกัน`,
    }),
    relatedTopicIds: ['review_carer', 'contact_support'],
  },
  review_carer: {
    title: { en: 'How do I review a carer?', th: 'รีวิวผู้ดูแลอย่างไร' },
    examples: `leave a rating | give five stars | can I edit my review | I can't write a review
      | I want to praise the carer | อยากชมผู้ดูแล | เขียนรีวิวตรงไหน | leave feedback for the nurse who came
      | ให้คะแนนคนที่มาดูแล | how do I rate the visit | when can I review | who can leave a review | review twice
      | change my rating | แก้รีวิวได้ไหม | ให้คะแนนหลังจบงาน`,
    formatAnswer: ({ reviewMaxCharacters }) => ({
      en: `When the job is done, open the booking and tap “Review your carer”. Give stars, pick what stood out and write up to ${reviewMaxCharacters} characters. Each booking gets one review, from anyone in the family, and it can't be edited.`,
      th: `เมื่อจบงานแล้ว เปิดการจองแล้วแตะ “รีวิวผู้ดูแล” ให้ดาว เลือกเรื่องที่ประทับใจ และเขียนรีวิวได้ไม่เกิน ${reviewMaxCharacters} ตัวอักษรค่ะ รีวิวได้ครั้งเดียวต่อการจอง โดยใครก็ได้ในครอบครัวที่เชื่อมบัญชีไว้ และแก้ไขภายหลังไม่ได้`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['book_again', 'complaint'],
  },
  become_carer: {
    title: { en: 'How do I become a carer?', th: 'สมัครเป็นผู้ดูแลอย่างไร' },
    examples: `I'm a nurse and want to work with you | are you hiring | sign up as a carer | apply for a job
      | อยากสมัครงาน | I want a job as a caregiver | how do I register as a nurse | how do I get carer work
      | รับสมัครผู้ดูแลไหม | เป็นพยาบาลอยากรับงาน | ลงทะเบียนเป็นผู้ดูแล`,
    formatAnswer: ({ supportPhone }) => ({
      en: `Our staff create carer accounts after identity and background checks. Call ${supportPhone} to apply. Once your account exists, sign in to this app with your mobile number.`,
      th: `เจ้าหน้าที่จะสร้างบัญชีผู้ดูแลให้หลังตรวจสอบตัวตนและประวัติค่ะ สมัครได้ที่ ${supportPhone} เมื่อมีบัญชีแล้ว เข้าสู่ระบบแอปนี้ด้วยเบอร์มือถือได้เลย`,
    }),
    relatedTopicIds: ['carer_screening', 'contact_support'],
  },
  carer_availability: {
    title: { en: 'As a carer, how do I set time off?', th: 'ผู้ดูแลตั้งวันหยุดอย่างไร' },
    examples: `change my working days | set my availability | I need a day off | ลาหยุดยังไง
      | I'm a carer and can't work next week | block out my holiday | ตั้งวันว่างรับงาน | ไม่อยากรับงานวันอาทิตย์`,
    formatAnswer: () => ({
      en: 'In a carer account, open “Week” and set your working days and time off. You get no offers for those days off. To leave a job that you have accepted, open it and tap “Withdraw from this job” before you set off.',
      th: 'ในบัญชีผู้ดูแล เปิด “ตาราง” เพื่อตั้งวันที่รับงานและเพิ่มวันลาได้ค่ะ ระบบจะไม่เสนองานในวันลา หากไปงานที่รับไว้ไม่ได้ ให้เปิดงานนั้นแล้วแตะ “ถอนตัวจากงานนี้” ก่อนออกเดินทาง',
    }),
    relatedTopicIds: ['become_carer', 'contact_support'],
  },
} satisfies HelpTopicGroup;
