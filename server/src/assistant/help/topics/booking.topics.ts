import type { HelpTopicGroup } from '../topic.js';

export const BOOKING_TOPICS = {
  how_to_book: {
    title: { en: 'How do I book a carer?', th: 'จองผู้ดูแลอย่างไร' },
    examples: `how do I make a booking | I want to hire a nurse for my mum | I need someone to look after dad
      | book home care | can an elder book by herself | create a new booking | I need a carer | อยากหาคนดูแลแม่
      | จองยังไง | how do I book | I want to book a carer | find someone to care for mum at home
      | get a caregiver for dad | where do I book | book a visit | can I book for my mother | จองคนดูแลตรงไหน
      | ต้องการจ้างผู้ดูแล | หาพยาบาลมาดูแลที่บ้าน | ผู้สูงอายุจองเองได้ไหม | จองให้พ่อ`,
    formatAnswer: () => ({
      en: 'On the home screen, tap “Book care” (“Book” in an elder’s account) and choose home care or a hospital escort. Pick the date and time, the kind of carer and any requirements, then choose a carer or best match. Check the price and tap “Send booking request”. You pay nothing until a carer accepts.',
      th: 'ที่หน้าหลัก แตะ “จองผู้ดูแล” แล้วเลือกดูแลที่บ้านหรือพาไปโรงพยาบาล เลือกวันเวลา ประเภทผู้ดูแลและเงื่อนไข จากนั้นเลือกผู้ดูแลเองหรือให้เราเลือกคนที่เหมาะที่สุด ตรวจราคาแล้วแตะ “ส่งคำขอจอง” ค่ะ ยังไม่ต้องชำระเงินจนกว่าผู้ดูแลจะรับงาน',
    }),
    screen: 'newBooking',
    relatedTopicIds: ['lead_time', 'deposit'],
  },
  lead_time: {
    title: { en: 'How far ahead do I need to book?', th: 'ต้องจองล่วงหน้านานแค่ไหน' },
    examples: `can I book for today | why can't I book tomorrow morning | can I get a carer urgently
      | it says too soon | can I book three months ahead | can I book for tomorrow | I can't select the date
      | จองวันนี้มาวันนี้ได้ไหม | จองล่วงหน้าได้กี่เดือน | เลือกวันพรุ่งนี้ไม่ได้ | can I get someone today
      | book for this Friday | how many days in advance can I book | minimum notice | same day booking
      | can I book for next month or next year | why is the date greyed out | I need a carer right now
      | the app won't let me book tomorrow | ต้องจองก่อนกี่วัน | อยากได้ผู้ดูแลวันนี้เลย | จองของเดือนหน้าได้ไหม
      | จองพรุ่งนี้ทันไหม | is it too late to book for tomorrow`,
    formatAnswer: ({ minLeadHours, maxLeadDays, escortLeadHours }) => ({
      en: `A job must start at least ${minLeadHours} hours and at most ${maxLeadDays} days after you book it. An escort starts ${escortLeadHours} hours before the appointment, so count from then.`,
      th: `ต้องจองก่อนเวลาเริ่มงานอย่างน้อย ${minLeadHours} ชั่วโมง และล่วงหน้าได้ไม่เกิน ${maxLeadDays} วันค่ะ งานพาไปโรงพยาบาลเริ่มก่อนเวลานัด ${escortLeadHours} ชั่วโมง จึงนับจากเวลานั้น`,
    }),
    screen: 'newBooking',
    relatedTopicIds: ['time_slots', 'how_to_book'],
  },
  matching: {
    title: { en: 'How does matching work?', th: 'ระบบจับคู่ผู้ดูแลอย่างไร' },
    examples: `what is best match | how long does it take to find a carer | what happens after I book
      | how long until a carer accepts | what does waiting for a match mean | how are carers ranked | จองแล้วต้องรอนานไหม
      | สถานะรอจับคู่คืออะไร | how do you choose who comes | how does the app pick a carer | who assigns the carer
      | ระบบเลือกผู้ดูแลให้ยังไง | how are carers matched | what does pending match mean
      | when will I know who the carer is | I submitted a booking, what next | how soon will a carer be assigned
      | จับคู่อัตโนมัติคืออะไร | จองเสร็จแล้วยังไงต่อ | how does the system decide which carer we get
      | กว่าจะได้ผู้ดูแลใช้เวลานานไหม`,
    formatAnswer: ({ offerIntervalMinutes }) => ({
      en: `We look for verified carers who are free, nearby and meet your requirements, ranked by rating and then distance. Best match offers the job to the top carer, and adds the next after a decline or every ${offerIntervalMinutes} minutes. We notify you as soon as one accepts.`,
      th: `เราหาผู้ดูแลที่ผ่านการตรวจสอบ ว่าง อยู่ใกล้ และตรงกับเงื่อนไข โดยเรียงตามคะแนนและระยะทางค่ะ หากให้เราเลือก งานจะถูกเสนอให้คนแรกก่อน แล้วเพิ่มคนถัดไปเมื่อมีการปฏิเสธหรือทุก ${offerIntervalMinutes} นาที เราจะแจ้งทันทีที่มีคนรับงาน`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['no_match', 'choose_carer'],
  },
  no_match: {
    title: { en: 'What if no carer is available?', th: 'ถ้าไม่มีผู้ดูแลว่างต้องทำอย่างไร' },
    examples: `nobody has accepted my booking | no carers found | still no match | the carer list is empty
      | the carer I chose declined | how do I widen the filters | can't find a nurse | ยังไม่มีใครรับงานเลย
      | หาผู้ดูแลไม่ได้ | ผู้ดูแลไม่รับงาน | จองไปนานแล้วยังไม่ได้ผู้ดูแล | no carers show up in the list to choose
      | why are there no carers | what if nobody accepts | no results for my search | all the carers are busy
      | my booking is still waiting for a carer | ไม่มีผู้ดูแลให้เลือก | ค้นหาแล้วไม่เจอผู้ดูแล | ผู้ดูแลปฏิเสธงาน
      | จับคู่ไม่ได้สักที | I booked but still have no carer | ไม่มีคนว่างเลย`,
    formatAnswer: ({ noMatchNoticeHours, unmatchedCutoffHours }) => ({
      en: `Open the booking to change the carer or requirements, or to use best match; the app shows which change would find more carers. We keep looking, and tell you if there is no match after ${noMatchNoticeHours} hours. A booking still unmatched ${unmatchedCutoffHours} hours before its start is cancelled.`,
      th: `เปิดการจองเพื่อเปลี่ยนผู้ดูแลหรือเงื่อนไข หรือให้เราเลือกให้ค่ะ แอปจะบอกว่าปรับข้อไหนแล้วจะพบผู้ดูแลเพิ่ม เราจะหาต่อและแจ้งหากครบ ${noMatchNoticeHours} ชั่วโมงแล้วยังไม่ได้ หากยังไม่มีผู้ดูแลก่อนเริ่มงาน ${unmatchedCutoffHours} ชั่วโมง การจองจะถูกยกเลิก`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['matching', 'choose_carer'],
  },
  cancel_booking: {
    title: { en: 'How do I cancel a booking?', th: 'ยกเลิกการจองอย่างไร' },
    examples: `how do I cancel | cancel tomorrow's visit | we don't need the carer any more
      | is there a cancellation fee | how late can I cancel | I booked by mistake, cancel it
      | cancel the hospital appointment | cancellation policy | I can't cancel | ไม่ต้องให้ผู้ดูแลมาแล้ว
      | ยกเลิกนัดได้ไหม | mum was admitted, we won't need the visit | call off Friday's booking | cancel
      | I want to cancel the carer | can I cancel after paying | can I cancel on the day
      | cancel once the carer has set off | delete a booking | will I be charged for cancelling | ขอยกเลิกงาน
      | ยกเลิกได้ถึงเมื่อไหร่ | ยกเลิกผู้ดูแลวันพรุ่งนี้ | ยกเลิกหลังจ่ายมัดจำได้ไหม | I don't need it any more, cancel`,
    formatAnswer: () => ({
      en: 'Open the booking and tap “Cancel booking”. You can cancel until the carer sets off, and the app shows what will happen before you confirm. If you have sent a deposit, our staff will review a refund.',
      th: 'เปิดการจองแล้วแตะ “ยกเลิกการจอง” ค่ะ ยกเลิกได้จนกว่าผู้ดูแลจะออกเดินทาง และแอปจะแจ้งผลที่ตามมาก่อนให้ยืนยัน หากส่งมัดจำแล้ว เจ้าหน้าที่จะพิจารณาเรื่องคืนเงินให้',
    }),
    screen: 'bookings',
    relatedTopicIds: ['refund', 'reschedule'],
  },
  automatic_cancellation: {
    title: { en: 'Why was my booking cancelled?', th: 'ทำไมการจองถูกยกเลิก' },
    examples: `my booking was cancelled automatically | the booking cancelled itself
      | I didn't cancel but it says cancelled | my booking disappeared | the app cancelled my booking | ระบบยกเลิกเอง
      | การจองหายไป | booking shows cancelled but I never cancelled it | who cancelled my booking | why was it cancelled
      | ไม่ได้กดยกเลิกแต่ถูกยกเลิก | ทำไมงานยกเลิกเอง`,
    formatAnswer: ({ unmatchedCutoffHours, slipReviewCutoffHours }) => ({
      en: `A booking is cancelled automatically if the deposit misses its deadline, if no carer has accepted ${unmatchedCutoffHours} hours before the start, or if its slip is still unchecked ${slipReviewCutoffHours} hours after the start. A linked relative can also cancel. Open the booking to see the reason.`,
      th: `การจองจะถูกยกเลิกอัตโนมัติเมื่อไม่ได้ชำระมัดจำตามกำหนด ไม่มีผู้ดูแลรับงานก่อนเริ่ม ${unmatchedCutoffHours} ชั่วโมง หรือสลิปยังไม่ได้รับการตรวจหลังเวลาเริ่ม ${slipReviewCutoffHours} ชั่วโมงค่ะ ญาติที่เชื่อมบัญชีก็ยกเลิกได้เช่นกัน เปิดการจองเพื่อดูเหตุผลได้เลย`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['deposit', 'book_again'],
  },
  reschedule: {
    title: { en: 'Can I move a booking to another day?', th: 'เลื่อนวันนัดได้ไหม' },
    examples: `how do I reschedule | the hospital changed the appointment | change the time of my booking
      | I booked the wrong date | do I keep my deposit if I reschedule | move the visit to the afternoon
      | edit my booking | หมอเลื่อนนัด | จองผิดวัน | เปลี่ยนเวลาจอง | push the appointment to next week
      | can the carer come on another day or later | postpone the visit | change the booking date
      | can I make it earlier or later | switch to a different day | change from morning to afternoon
      | the doctor moved the appointment | does rescheduling cost anything | เลื่อนคิว | ขอเปลี่ยนวันได้ไหม | แก้ไขการจอง
      | เลื่อนแล้วต้องจ่ายมัดจำใหม่ไหม`,
    formatAnswer: ({ minLeadHours }) => ({
      en: `Yes, until the carer sets off. Open the booking, tap “Change the time” and pick a time at least ${minLeadHours} hours ahead. The price and deposit stay the same, so a full day stays a full day. The old time stands until the carer accepts; if they decline, you can keep it or look for a new match.`,
      th: `เลื่อนได้จนกว่าผู้ดูแลจะออกเดินทางค่ะ เปิดการจอง แตะ “เลื่อนวันเวลา” แล้วเลือกเวลาใหม่ล่วงหน้าอย่างน้อย ${minLeadHours} ชั่วโมง ราคาและมัดจำคงเดิม งานเต็มวันจึงเลื่อนได้เป็นเต็มวันเท่านั้น เวลาเดิมยังมีผลจนกว่าผู้ดูแลจะตอบรับ หากผู้ดูแลไม่สะดวก เลือกใช้เวลาเดิมหรือหาผู้ดูแลใหม่ได้`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['cancel_booking', 'lead_time'],
  },
  book_again: {
    title: { en: 'Can I book the same carer again?', th: 'จองผู้ดูแลคนเดิมอีกได้ไหม' },
    examples: `repeat a booking | recurring weekly visits | we want the nurse from last time | book again
      | can I book every day or monthly | อยากได้คนเดิม | จองรายเดือน หลายวันติดกันได้ไหม
      | can the same person come again | ขอคนเดิมมาอีก | how do I get her again | same carer every time | rebook
      | set up a regular carer | keep our favourite carer | book several days in a row | จองประจำทุกอาทิตย์
      | ชอบผู้ดูแลคนนี้ อยากให้มาอีก | can the same lady come every Monday | อยากจองพยาบาลคนที่เคยมา`,
    formatAnswer: () => ({
      en: 'Yes. Open a past booking and tap “Book again”. The details are filled in, and that carer comes first if they are free. Each day is its own booking, so repeat this for regular visits.',
      th: 'ได้ค่ะ เปิดการจองที่ผ่านมาแล้วแตะ “จองอีกครั้ง” แอปจะกรอกรายละเอียดให้ และแสดงผู้ดูแลคนเดิมเป็นคนแรกหากว่าง การจองแยกเป็นรายวัน หากต้องการให้มาประจำ ให้จองซ้ำทีละวัน',
    }),
    screen: 'bookings',
    relatedTopicIds: ['choose_carer', 'how_to_book'],
  },
} satisfies HelpTopicGroup;
