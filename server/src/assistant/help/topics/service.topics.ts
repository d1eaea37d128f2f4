import { SLOT_TIMES } from '../../../bookings/schedule.js';
import type { Slot } from '../../../codes/booking.codes.js';
import type { HelpTopicGroup } from '../topic.js';

function formatSlotHours(slot: Slot): string {
  return `${SLOT_TIMES[slot].startTime}–${SLOT_TIMES[slot].endTime}`;
}

export const SERVICE_TOPICS = {
  about_service: {
    title: { en: 'What is Klaijai?', th: 'ใกล้ใจคือแอปอะไร' },
    examples: `what can this app do | what services do you offer | how does the app work | how do I use this app
      | I'm new, where do I start | แอปนี้ใช้ทำอะไร | มีบริการอะไรบ้าง | ใช้งานแอปยังไง | แอปนี้ทำอะไรได้บ้าง
      | เพิ่งใช้ครั้งแรก เริ่มยังไง | what do you offer | tell me about Klaijai | what features are there
      | give me a quick guide to the app | who is this service for | แนะนำแอปหน่อย | ใกล้ใจคืออะไร | สอนใช้แอป
      | มีฟีเจอร์อะไรบ้าง | first time here, what can I do with this app`,
    formatAnswer: () => ({
      en: 'Klaijai helps families care for an older person. You can book a screened carer or nurse for home care or a hospital visit, follow the job live, and keep a medicine schedule that the whole family sees.',
      th: 'ใกล้ใจช่วยครอบครัวดูแลผู้สูงอายุค่ะ จองผู้ดูแลหรือพยาบาลที่ผ่านการคัดกรองให้มาดูแลที่บ้านหรือพาไปโรงพยาบาล ติดตามงานได้ทันที และจัดตารางยาที่ทุกคนในครอบครัวเห็นตรงกัน',
    }),
    relatedTopicIds: ['how_to_book', 'carer_screening'],
  },
  home_care: {
    title: { en: 'What does home care include?', th: 'ดูแลที่บ้านช่วยทำอะไรบ้าง' },
    examples: `what does a carer do | can the carer bathe and feed mum | will the carer cook or clean
      | do you care for bedridden patients | can you look after someone with dementia | what can the carer help with
      | can the nurse give injections or tube feeding | ผู้ดูแลอาบน้ำให้ไหม | รับดูแลผู้ป่วยติดเตียงไหม
      | ดูแลคนเป็นอัลไซเมอร์ สมองเสื่อมได้ไหม | พยาบาลทำแผล ดูดเสมหะ ให้อาหารทางสายได้ไหม | will they help her shower
      | what is included in a visit | does the carer do housework | can the carer give mum her medicine
      | ผู้ดูแลป้อนยาให้ได้ไหม | what will the carer do around the house | what is home care
      | what are the carer's duties | help with toileting and dressing | can the carer do physio exercises
      | can you care for someone after surgery | can a carer just keep dad company | ผู้ดูแลมีหน้าที่อะไร
      | บริการดูแลที่บ้านคืออะไร | ดูแลคนหลังผ่าตัดได้ไหม | มาอยู่เป็นเพื่อนคุยได้ไหม
      | can the carer prepare meals for mum
      | what jobs will the carer do at home`,
    formatAnswer: () => ({
      en: 'A carer comes to the home to help with daily life, such as washing, dressing, meals, moving about and company, and confirms the doses that fall due. They read the health profile first. For nursing needs, choose a registered nurse and check their specialties.',
      th: 'ผู้ดูแลจะมาช่วยกิจวัตรประจำวันที่บ้าน เช่น อาบน้ำ แต่งตัว มื้ออาหาร พยุงเดิน อยู่เป็นเพื่อน และยืนยันการกินยาตามเวลา โดยอ่านข้อมูลสุขภาพก่อนเริ่มงานค่ะ หากต้องการการพยาบาล แนะนำให้เลือกพยาบาลวิชาชีพและดูความชำนาญในประวัติผู้ดูแล',
    }),
    screen: 'newBooking',
    relatedTopicIds: ['time_slots', 'carer_kinds'],
  },
  hospital_escort: {
    title: { en: 'How does a hospital escort work?', th: 'บริการพาไปโรงพยาบาลเป็นอย่างไร' },
    examples: `can someone take mum to the doctor | book an escort for a hospital appointment
      | how long does an escort last | does the carer collect the medicine at the hospital
      | does the escort pick dad up and bring him home | I can't take mum to her appointment | อยากให้คนพาแม่ไปหาหมอ
      | มีบริการรับส่งโรงพยาบาลไหม | ไม่ว่างพาพ่อไปตามนัด | what is an escort | what happens at the hospital on an escort
      | can the carer take dad to dialysis | who arranges transport to the hospital
      | will the carer go in to see the doctor | when does the escort start before the appointment
      | can I book a hospital trip | ผู้ดูแลเข้าห้องตรวจด้วยไหม | พาไปฟอกไตได้ไหม | จองพาไปหาหมอยังไง
      | ไปโรงพยาบาลมีรถรับส่งไหม | ผู้ดูแลมารับก่อนนัดกี่ชั่วโมง | will the carer wait with mum at the hospital`,
    formatAnswer: ({ escortLeadHours, escortDurationHours }) => ({
      en: `The job starts ${escortLeadHours} hours before the appointment and lasts up to ${escortDurationHours} hours. The carer meets the elder at home, helps with registration, stays for the doctor, collects the medicine and brings them back. To book, choose the hospital, department and appointment time.`,
      th: `งานเริ่มก่อนเวลานัด ${escortLeadHours} ชั่วโมง และใช้เวลาได้ถึง ${escortDurationHours} ชั่วโมงค่ะ ผู้ดูแลจะไปรับที่บ้าน ช่วยลงทะเบียน อยู่ด้วยตอนพบแพทย์ รับยา และพากลับบ้าน ตอนจองให้เลือกโรงพยาบาล แผนก และเวลานัด`,
    }),
    screen: 'newBooking',
    relatedTopicIds: ['hospital_list', 'track_job'],
  },
  hospital_list: {
    title: { en: 'Which hospitals can I choose?', th: 'เลือกโรงพยาบาลไหนได้บ้าง' },
    examples: `my hospital is not on the list | can't find our hospital | partner hospitals
      | do you go to private hospitals | which hospitals do you cover | can you add a hospital
      | ไปโรงพยาบาลรัฐหรือเอกชนได้ไหม | ไม่มีโรงพยาบาลให้เลือก | หาชื่อโรงพยาบาลไม่เจอ | can you go to this hospital
      | รพ ศิริราชไปได้ไหม | list of hospitals | search for a hospital | is our local hospital included
      | hospital missing | can I use any hospital | มีโรงพยาบาลอะไรบ้าง | โรงพยาบาลที่เข้าร่วม`,
    formatAnswer: ({ supportPhone }) => ({
      en: `When you book an escort, search our partner list by the hospital's Thai or English name. If yours is missing, call us on ${supportPhone}.`,
      th: `ตอนจองบริการพาไปโรงพยาบาล ค้นหาโรงพยาบาลในเครือข่ายได้ด้วยชื่อภาษาไทยหรืออังกฤษค่ะ หากไม่พบ โทรแจ้งเราได้ที่ ${supportPhone}`,
    }),
    screen: 'newBooking',
    relatedTopicIds: ['hospital_escort', 'contact_support'],
  },
  service_area: {
    title: { en: 'Which areas do you cover?', th: 'ให้บริการพื้นที่ไหนบ้าง' },
    examples: `is the service available in Chiang Mai | do you have carers in my province | only in Bangkok
      | how far will a carer travel | can I book upcountry | อยู่ต่างจังหวัดใช้ได้ไหม | มีผู้ดูแลแถวบ้านไหม
      | do you operate in Phuket | อยู่เชียงรายมีบริการไหม | where is the service available | do you cover my area
      | is it nationwide | are there carers near me | ให้บริการที่ไหนบ้าง | มีบริการจังหวัดไหนบ้าง | ขอนแก่นมีผู้ดูแลไหม
      | my parents live in a small village | ใช้ได้เฉพาะกรุงเทพไหม`,
    formatAnswer: ({ defaultRadiusKm }) => ({
      en: `It depends on the carers near the elder's home. A carer usually travels up to ${defaultRadiusKm} km. Start a booking to see who covers the address; nothing is booked until you submit it.`,
      th: `ขึ้นอยู่กับผู้ดูแลที่อยู่ใกล้บ้านผู้สูงอายุค่ะ โดยทั่วไปผู้ดูแลเดินทางได้ในระยะ ${defaultRadiusKm} กม. ลองเริ่มจองเพื่อดูว่ามีใครให้บริการบ้าง ยังไม่ถือเป็นการจองจนกว่าจะกดส่ง`,
    }),
    screen: 'newBooking',
    relatedTopicIds: ['no_match', 'hospital_list'],
  },
  time_slots: {
    title: { en: 'Which time slots can I book?', th: 'จองช่วงเวลาไหนได้บ้าง' },
    examples: `what hours is the morning slot | how long is a visit | can I book just a few hours
      | what time does a full day start and end | can I book half a day | do carers work on weekends
      | จองเป็นรายชั่วโมงได้ไหม | ช่วงบ่ายกี่โมงถึงกี่โมง | เต็มวันกี่ชั่วโมง | เสาร์อาทิตย์จองได้ไหม
      | minimum hours per booking | what shifts are there | จองแค่สองสามชั่วโมงได้ไหม | ขั้นต่ำกี่ชั่วโมง
      | what are the slots | can I book for 2 hours | what times are available | morning or afternoon only
      | how many hours is a half day | what time does the evening end | do you work on public holidays | จองได้กี่ชั่วโมง
      | มีรอบกี่โมงบ้าง | วันหยุดนักขัตฤกษ์มีบริการไหม`,
    formatAnswer: () => ({
      en: `Home care is booked for a morning (${formatSlotHours('morning')}), an afternoon (${formatSlotHours('afternoon')}), an evening (${formatSlotHours('evening')}) or a full day (${formatSlotHours('full_day')}), Thai time, on any day when a carer is free.`,
      th: `ดูแลที่บ้านจองได้ทุกวันที่มีผู้ดูแลว่างค่ะ มีช่วงเช้า (${formatSlotHours('morning')}) ช่วงบ่าย (${formatSlotHours('afternoon')}) ช่วงเย็น (${formatSlotHours('evening')}) และเต็มวัน (${formatSlotHours('full_day')}) ตามเวลาประเทศไทย`,
    }),
    screen: 'newBooking',
    relatedTopicIds: ['overnight_care', 'lead_time'],
  },
  overnight_care: {
    title: { en: 'Can a carer stay overnight?', th: 'ผู้ดูแลค้างคืนได้ไหม' },
    examples: `do you offer 24 hour care | night shift | live-in carer | book a nurse for the night
      | มีบริการเฝ้ากลางคืนไหม | can someone sleep at the house | care through the night | overnight
      | นอนเฝ้าที่โรงพยาบาลกลางคืนได้ไหม | ดูแล 24 ชั่วโมง`,
    formatAnswer: ({ supportPhone }) => ({
      en: `You can't book a night in the app: home care ends by ${SLOT_TIMES.evening.endTime}. The “Overnight stays” requirement only shows carers who are willing to stay the night. To ask about night care, call us on ${supportPhone}.`,
      th: `ในแอปจองช่วงกลางคืนไม่ได้ค่ะ ดูแลที่บ้านได้ถึง ${SLOT_TIMES.evening.endTime} น. เงื่อนไข “ค้างคืนได้” ใช้เพื่อดูผู้ดูแลที่ยินดีค้างคืนเท่านั้น หากต้องการสอบถามเรื่องดูแลกลางคืน โทร ${supportPhone}`,
    }),
    screen: 'newBooking',
    relatedTopicIds: ['time_slots', 'contact_support'],
  },
  contact_support: {
    title: { en: 'How do I contact your staff?', th: 'ติดต่อเจ้าหน้าที่ได้อย่างไร' },
    examples: `talk to a real person | customer service phone number | what is your phone number
      | how can I contact you | the app keeps crashing | report a bug in the app | ขอเบอร์ติดต่อ | ขอคุยกับแอดมิน
      | แอปค้าง ใช้งานไม่ได้ | แจ้งปัญหาแอป | contact support | I need help from your team | do you have a LINE or email
      | when is your office open | the app has an error | the app is not working | the app is frozen or slow
      | who do I call with a problem | มีไลน์ไหม | ติดต่อบริษัท | แอปมีปัญหา | แอปเด้งออก | เจ้าหน้าที่ทำงานกี่โมง
      | the app is down | แอปล่ม`,
    formatAnswer: ({ supportPhone }) => ({
      en: `Call our team on ${supportPhone}. If it is about a booking, have its reference ready.`,
      th: `โทรหาเจ้าหน้าที่ได้ที่ ${supportPhone} ค่ะ หากเป็นเรื่องการจอง กรุณาเตรียมเลขที่การจองไว้ด้วย`,
    }),
    relatedTopicIds: ['complaint', 'about_service'],
  },
  about_assistant: {
    title: { en: 'What can the assistant help with?', th: 'ผู้ช่วยตอบเรื่องอะไรได้บ้าง' },
    examples: `hello | thanks | help | who are you | are you a bot | clear the chat history
      | delete this conversation | คุณคือใคร | are you a real person or an AI | can you give medical advice
      | what questions can you answer | คุณเป็นบอทหรือคน | ลบแชท | ช่วยตอบคำถามอะไรได้`,
    formatAnswer: () => ({
      en: "I'm Klaijai's automatic assistant, and happy to help. Ask me about your next job, where the carer is, what you owe, today's doses, prices or how to use the app. I can't give medical advice. You can clear our chat from this screen at any time.",
      th: 'ผู้ช่วยอัตโนมัติของใกล้ใจยินดีให้บริการค่ะ ถามเรื่องงานครั้งถัดไป ผู้ดูแลถึงไหนแล้ว ยอดค้างชำระ ยาวันนี้ ราคา หรือวิธีใช้แอปได้เลย แต่ไม่สามารถให้คำแนะนำทางการแพทย์ได้ และล้างประวัติได้ทุกเมื่อจากหน้านี้ค่ะ',
    }),
    relatedTopicIds: ['about_service', 'contact_support'],
  },
} satisfies HelpTopicGroup;
